import { xor } from 'es-toolkit/array';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CHIP_CLASSES, ChoiceChip } from '@/components/ui/forms/ChoiceChip';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTags } from '@/stores/notes/useTags';

/** More tags than this would push the text field and the save button off the screen. */
const COLLAPSED_TAG_COUNT = 10;

interface TagPickerProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Omit it to hide the "New tag" chip. */
  onNewTag?: () => void;
}

export function TagPicker({ selectedIds, onChange, onNewTag }: TagPickerProps): ReactElement {
  const tags = useTags();
  const [isExpanded, setIsExpanded] = useState(false);
  /** Keeps a deselected chip in view. */
  const [pressedIds, setPressedIds] = useState<string[]>([]);
  const visibleTags = tags.filter(
    ({ id }, index) =>
      isExpanded ||
      index < COLLAPSED_TAG_COUNT ||
      selectedIds.includes(id) ||
      pressedIds.includes(id),
  );
  const hiddenCount = tags.length - visibleTags.length;

  function toggleTag(id: string): void {
    setPressedIds([...pressedIds, id]);
    onChange(xor(selectedIds, [id]));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {visibleTags.map(({ id, label }) => (
        <ChoiceChip
          key={id}
          role="checkbox"
          label={label}
          isSelected={selectedIds.includes(id)}
          onPress={() => toggleTag(id)}
        />
      ))}
      {hiddenCount > 0 && (
        <ActionChip
          icon={ChevronDown}
          label={`${hiddenCount} more`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {onNewTag && <ActionChip icon={Plus} label="New tag" onPress={onNewTag} />}
    </View>
  );
}

interface ActionChipProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function ActionChip({ icon, label, onPress }: ActionChipProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      className={`${CHIP_CLASSES} bg-accent-soft`}
    >
      <Icon icon={icon} color="accent" size={16} />
      <AppText variant="detail" color="accent" className="font-medium">
        {label}
      </AppText>
    </Touchable>
  );
}
