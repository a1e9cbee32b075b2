import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { useControls, type DateTimePickerProps } from '../controls';
import { FieldError } from './FieldError';

/** The earliest date that a picker offers. */
export const MINIMUM_PICKER_DATE = '2000-01-01';

type DateTimeFieldProps = DateTimePickerProps & {
  /** Defaults to `accessibilityLabel`. */
  label?: string;
  error?: string;
};

/** A labelled date or time picker with its error beneath. */
export function DateTimeField({ label, error, ...pickerProps }: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useControls();
  return (
    <View className="gap-1">
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <AppText aria-hidden>{label ?? pickerProps.accessibilityLabel}</AppText>
        <DateTimePicker {...pickerProps} />
      </View>
      <FieldError message={error} />
    </View>
  );
}
