import { xor } from 'es-toolkit/array';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CHIP_CLASSES, ChoiceChip } from '@/components/forms/ChoiceChip';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTags } from '@/stores/queries';

interface TagPickerProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Omit it to hide the "New tag" chip. */
  onNewTag?: () => void;
}

export function TagPicker({ selectedIds, onChange, onNewTag }: TagPickerProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {useTags().map(({ id, label }) => (
        <ChoiceChip
          key={id}
          role="checkbox"
          label={label}
          isSelected={selectedIds.includes(id)}
          onPress={() => onChange(xor(selectedIds, [id]))}
        />
      ))}
      {onNewTag && (
        <Touchable
          accessibilityLabel="New tag"
          onPress={onNewTag}
          className={`${CHIP_CLASSES} bg-accent-soft`}
        >
          <Icon icon={Plus} color="accent" size={16} />
          <AppText variant="detail" color="accent" className="font-medium">
            New tag
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
