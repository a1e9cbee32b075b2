import { Tabs } from 'heroui-native/tabs';
import type { ReactElement } from 'react';
import { usePlayHaptic } from '@/stores/session/SessionContext';
import { AppText, SINGLE_LINE_FONT_SCALE } from '../AppText';
import type { SelectProps } from './selectProps';

/** HeroUI's tabs as a radio group. They scroll when large text needs more than the width. */
export function SegmentedControl<Value extends string>(props: SelectProps<Value>): ReactElement {
  const playHaptic = usePlayHaptic();
  return (
    <Tabs
      value={props.value}
      onValueChange={(value) => {
        playHaptic('selection');
        props.onChange(value as Value);
      }}
    >
      <Tabs.List
        role="radiogroup"
        accessibilityLabel={props.accessibilityLabel}
        className="self-stretch bg-default"
      >
        <Tabs.ScrollView>
          <Tabs.Indicator />
          {props.options.map(({ value, label }) => (
            <Tabs.Trigger
              key={value}
              value={value}
              role="radio"
              accessibilityLabel={label}
              aria-checked={value === props.value}
              aria-selected={undefined}
              accessibilityState={undefined}
              className="min-h-11 min-w-11 grow px-1.5"
            >
              <AppText
                variant="detail"
                maxFontSizeMultiplier={SINGLE_LINE_FONT_SCALE}
                color={value === props.value ? 'foreground' : 'muted'}
                className="font-medium"
              >
                {label}
              </AppText>
            </Tabs.Trigger>
          ))}
        </Tabs.ScrollView>
      </Tabs.List>
    </Tabs>
  );
}
