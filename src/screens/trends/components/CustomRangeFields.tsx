import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateTimeField, MINIMUM_PICKER_DATE } from '@/components/ui/forms/DateTimeField';
import { setBoundary, type CustomPeriod } from '@/domain/trendPeriods';
import { useDates } from '@/stores/session/SessionContext';

const FIELDS = [
  { boundary: 'start', label: 'From' },
  { boundary: 'end', label: 'To' },
] as const;

interface CustomRangeFieldsProps {
  period: CustomPeriod;
  onChange: (period: CustomPeriod) => void;
}

export function CustomRangeFields({ period, onChange }: CustomRangeFieldsProps): ReactElement {
  const { today } = useDates();
  return (
    <View className="gap-2 border-b border-separator pb-3">
      {FIELDS.map(({ boundary, label }) => (
        <DateTimeField
          key={boundary}
          mode="date"
          accessibilityLabel={label}
          value={period[boundary]}
          minimumDate={MINIMUM_PICKER_DATE}
          maximumDate={today}
          onChange={(date) => onChange(setBoundary(period, boundary, date))}
        />
      ))}
    </View>
  );
}
