import type { ReactElement } from 'react';
import { moveBoundary } from '@/domain/moveBoundary';
import type { DateKey, DateRange } from '@/domain/time';
import { DateTimeField, MINIMUM_PICKER_DATE } from './DateTimeField';

const FIELDS = [
  { boundary: 'start', label: 'From' },
  { boundary: 'end', label: 'To' },
] as const;

interface DateRangeFieldsProps {
  range: DateRange;
  maximumDate: DateKey;
  maxDateCount?: number;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({
  range,
  maximumDate,
  maxDateCount,
  onChange,
}: DateRangeFieldsProps): ReactElement[] {
  return FIELDS.map(({ boundary, label }) => (
    <DateTimeField
      key={boundary}
      mode="date"
      accessibilityLabel={label}
      value={range[boundary]}
      minimumDate={MINIMUM_PICKER_DATE}
      maximumDate={maximumDate}
      onChange={(date) => onChange(moveBoundary(range, boundary, date, maxDateCount))}
    />
  ));
}
