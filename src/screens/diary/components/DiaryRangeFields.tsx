import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DateTimeField, MINIMUM_PICKER_DATE } from '@/components/ui/forms/DateTimeField';
import { MAX_DIARY_NIGHTS, moveRangeEnd, moveRangeStart } from '@/domain/diary/diaryRange';
import type { DateRange } from '@/domain/time';
import { useDates } from '@/stores/session/SessionContext';

interface DiaryRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DiaryRangeFields({ range, onChange }: DiaryRangeFieldsProps): ReactElement {
  const limits = { minimumDate: MINIMUM_PICKER_DATE, maximumDate: useDates().lastNightId };
  return (
    <Card>
      <DateTimeField
        {...limits}
        mode="date"
        accessibilityLabel="From"
        value={range.start}
        onChange={(start) => onChange(moveRangeStart(range, start))}
      />
      <DateTimeField
        {...limits}
        mode="date"
        accessibilityLabel="To"
        value={range.end}
        onChange={(end) => onChange(moveRangeEnd(range, end))}
      />
      <AppText variant="caption" color="muted">
        {`A diary holds up to ${MAX_DIARY_NIGHTS} nights.`}
      </AppText>
    </Card>
  );
}
