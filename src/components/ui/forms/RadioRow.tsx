import { cn } from 'heroui-native/utils';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePlayHaptic } from '@/stores/session/SessionContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PlainPressable } from '../PlainPressable';

interface RadioRowProps {
  title: string;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
  className?: string;
}

export function RadioRow(props: RadioRowProps): ReactElement {
  const { title, description, isSelected, onSelect, className } = props;
  const playHaptic = usePlayHaptic();
  return (
    <PlainPressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={description ? `${title}, ${description}` : title}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
      className={cn('min-h-14 flex-row items-center gap-3 py-3', className)}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'accent' : 'muted'}
        size={24}
      />
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        {description && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
    </PlainPressable>
  );
}
