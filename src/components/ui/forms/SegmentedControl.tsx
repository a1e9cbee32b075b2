import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePlayHaptic } from '@/stores/session/SessionContext';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import type { SelectProps } from './selectProps';

export function SegmentedControl<Value extends string>(props: SelectProps<Value>): ReactElement {
  const playHaptic = usePlayHaptic();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={props.accessibilityLabel}
      className="flex-row flex-wrap rounded-3xl bg-default px-1"
    >
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            accessibilityLabel={label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              props.onChange(value);
            }}
            className="min-h-11 min-w-11 grow py-1"
          >
            <View
              className={cn('grow justify-center rounded-3xl px-1.5', isSelected && 'bg-segment')}
            >
              <AppText
                variant="detail"
                color={isSelected ? 'foreground' : 'muted'}
                className="text-center font-medium"
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
