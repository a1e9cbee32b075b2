import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useUniwind } from 'uniwind';
import { getLocalDate, getMinuteOfDay, MINUTE_MS } from '@/domain/time';
import { useLocale } from '@/stores/session/SessionContext';
import { AppText } from '../AppText';
import type { DateTimePickerProps } from '../controls';
import { PlainPressable } from '../PlainPressable';
import { useColor } from '../useColor';
import { formatPickerValue } from './formatPickerValue';

/** The date that carries a time of day. The iOS view takes the timestamp 0 to mean no value. */
const TIME_ANCHOR_MS = Date.UTC(2001, 0, 1);

interface NativeOptions {
  mode: 'date' | 'time';
  timeZoneName: 'UTC';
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
    <PlainPressable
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
    </PlainPressable>
  );
}

/**
 * Both modes run in UTC. In local time the system and Hermes disagree on a past date's offset
 * wherever the zone's standard offset has changed since, and a picked time reads an hour off.
 */
function toNativeOptions(props: DateTimePickerProps): NativeOptions {
  if (props.mode === 'time') {
    return {
      mode: 'time',
      timeZoneName: 'UTC',
      value: new Date(TIME_ANCHOR_MS + props.value * MINUTE_MS),
      onValueChange: (_, value) => props.onChange(Math.floor(getMinuteOfDay(value.getTime(), 0))),
    };
  }
  return {
    mode: 'date',
    timeZoneName: 'UTC',
    value: new Date(props.value),
    minimumDate: new Date(props.minimumDate),
    maximumDate: new Date(props.maximumDate),
    onValueChange: (_, value) => props.onChange(getLocalDate(value.getTime(), 0)),
  };
}
