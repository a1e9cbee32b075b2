import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { usePlayHaptic } from '@/stores/SessionContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export const CHIP_CLASSES =
  'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-3xl px-4 py-2';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SelectProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChoiceChipProps {
  label: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceChip({ label, role, isSelected, onPress }: ChoiceChipProps): ReactElement {
  const playHaptic = usePlayHaptic();
  const color = isSelected ? 'accent-foreground' : 'foreground';
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={cn(CHIP_CLASSES, isSelected ? 'bg-accent' : 'bg-default')}
    >
      {isSelected && role === 'checkbox' && <Icon icon={Check} color={color} size={16} />}
      <AppText variant="detail" color={color} className="shrink font-medium">
        {label}
      </AppText>
    </Touchable>
  );
}

/** A row of chips, one of them selected, that scrolls from edge to edge of the screen. */
export function ChipSelect<Value extends string>(props: SelectProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel={props.accessibilityLabel}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {props.options.map(({ value, label }) => (
        <ChoiceChip
          key={value}
          role="radio"
          label={label}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </ScrollView>
  );
}
