import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ChoiceChip } from './ChoiceChip';
import type { SelectProps } from './selectProps';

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
