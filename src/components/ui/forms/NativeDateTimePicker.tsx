import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useUniwind } from 'uniwind';
import { toDateKey, toLocalMidnight } from '@/domain/dateFormat';
import { useLocale } from '@/stores/session/SessionContext';
import { AppText } from '../AppText';
import type { DateTimePickerProps } from '../controls';
import { Touchable } from '../Touchable';
import { useColor } from '../useColor';
import { formatPickerValue } from './formatPickerValue';

interface NativeOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, value: Date) => void;
}

/** On iOS, the system's compact picker. On Android, a button that opens the system's dialog. */
export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const locale = useLocale();
  const accentColor = useColor('accent');
  const { theme } = useUniwind();
  const options = toNativeOptions(props);

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        display="compact"
        accessibilityLabel={props.accessibilityLabel}
        accentColor={accentColor}
        themeVariant={theme === 'dark' ? 'dark' : 'light'}
      />
    );
  }

  const valueText = formatPickerValue(props, locale);
  return (
    <Touchable
      accessibilityLabel={`${props.accessibilityLabel}, ${valueText}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...options,
          is24Hour: locale.uses24HourClock,
          firstDayOfWeek: locale.firstWeekday,
        })
      }
      className="min-h-11 justify-center rounded-xl bg-default px-4"
    >
      <AppText variant="label">{valueText}</AppText>
    </Touchable>
  );
}

function toNativeOptions(props: DateTimePickerProps): NativeOptions {
  if (props.mode === 'time') {
    return {
      mode: 'time',
      // No zone changes its clocks on this date, so every time of day exists.
      value: new Date(2001, 0, 10, 0, props.value),
      onValueChange: (_, value) => props.onChange(value.getHours() * 60 + value.getMinutes()),
    };
  }
  return {
    mode: 'date',
    value: toLocalMidnight(props.value),
    minimumDate: toLocalMidnight(props.minimumDate),
    maximumDate: toLocalMidnight(props.maximumDate),
    onValueChange: (_, value) => props.onChange(toDateKey(value)),
  };
}
