import { xor } from 'es-toolkit/array';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { CHIP_CLASSES } from '@/components/ui/forms/ChoiceChip';
import { Icon } from '@/components/ui/Icon';
import { PlainPressable } from '@/components/ui/PlainPressable';
import { TagChips } from './TagChips';

/** More tags than this would push the text field and the save button off the screen. */
const COLLAPSED_TAG_COUNT = 10;

interface TagPickerProps {
  labels: string[];
  selectedLabels: string[];
  onChange: (selectedLabels: string[]) => void;
  /** Omit it to hide the "New tag" chip. */
  onNewTag?: () => void;
}

export function TagPicker(props: TagPickerProps): ReactElement {
  const { labels, selectedLabels, onChange, onNewTag } = props;
  const [limit, setLimit] = useState(COLLAPSED_TAG_COUNT);
  return (
    <TagChips
      labels={labels}
      selectedLabels={selectedLabels}
      limit={limit}
      onToggle={(label) => onChange(xor(selectedLabels, [label]))}
      renderActions={(hiddenCount) => (
        <>
          {hiddenCount > 0 && (
            <ActionChip
              icon={ChevronDown}
              label={`${hiddenCount} more`}
              onPress={() => setLimit(Infinity)}
            />
          )}
          {onNewTag && <ActionChip icon={Plus} label="New tag" onPress={onNewTag} />}
        </>
      )}
    />
  );
}

interface ActionChipProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function ActionChip({ icon, label, onPress }: ActionChipProps): ReactElement {
  return (
    <PlainPressable
      accessibilityLabel={label}
      onPress={onPress}
      className={`${CHIP_CLASSES} bg-accent-soft`}
    >
      <Icon icon={icon} color="accent" size={16} />
      <AppText variant="detail" color="accent" className="font-medium">
        {label}
      </AppText>
    </PlainPressable>
  );
}
