import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { usePlayHaptic } from '@/stores/session/SessionContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PlainPressable } from '../PlainPressable';

export const CHIP_CLASSES =
  'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-3xl px-4 py-2';

interface ChoiceChipProps {
  label: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceChip({ label, role, isSelected, onPress }: ChoiceChipProps): ReactElement {
  const playHaptic = usePlayHaptic();
  const color = isSelected ? 'accent-foreground' : 'foreground';
  const hasCheck = isSelected && role === 'checkbox';
  // The check takes its space from the padding, so that a tap never moves the other chips.
  const spacing = hasCheck ? 'gap-1 px-[9px]' : 'px-[18px]';
  return (
    <PlainPressable
      role={role}
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={cn(CHIP_CLASSES, spacing, isSelected ? 'bg-accent' : 'bg-default')}
    >
      {hasCheck && <Icon icon={Check} color={color} size={14} />}
      <AppText variant="detail" color={color} className="shrink font-medium">
        {label}
      </AppText>
    </PlainPressable>
  );
}
