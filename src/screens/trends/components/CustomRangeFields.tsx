import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateTimeField, MINIMUM_PICKER_DATE } from '@/components/ui/forms/DateTimeField';
import type { CustomPeriod } from '@/domain/periods';
import { useDates } from '@/stores/session/SessionContext';

interface CustomRangeFieldsProps {
  period: CustomPeriod;
  onChange: (period: CustomPeriod) => void;
}

/** Each picker's limits keep the range in order and out of the future. */
export function CustomRangeFields({ period, onChange }: CustomRangeFieldsProps): ReactElement {
  const { today } = useDates();
  return (
    <View className="gap-2 border-b border-separator pb-3">
      <DateTimeField
        mode="date"
        accessibilityLabel="From"
        value={period.start}
        minimumDate={MINIMUM_PICKER_DATE}
        maximumDate={period.end}
        onChange={(start) => onChange({ ...period, start })}
      />
      <DateTimeField
        mode="date"
        accessibilityLabel="To"
        value={period.end}
        minimumDate={period.start}
        maximumDate={today}
        onChange={(end) => onChange({ ...period, end })}
      />
    </View>
  );
}
