import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateRangeFields } from '@/components/ui/forms/DateRangeFields';
import type { CustomPeriod } from '@/domain/trendPeriods';
import { useDates } from '@/stores/session/SessionContext';

interface CustomRangeFieldsProps {
  period: CustomPeriod;
  onChange: (period: CustomPeriod) => void;
}

export function CustomRangeFields({ period, onChange }: CustomRangeFieldsProps): ReactElement {
  const { today } = useDates();
  return (
    <View className="gap-2 border-b border-separator pb-3">
      <DateRangeFields
        range={period}
        maximumDate={today}
        onChange={(range) => onChange({ ...period, ...range })}
      />
    </View>
  );
}
