import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DateRangeFields } from '@/components/ui/forms/DateRangeFields';
import { MAX_DIARY_NIGHTS, moveRangeEnd, moveRangeStart } from '@/domain/diary/diaryRange';
import type { DateRange } from '@/domain/time';
import { useDates } from '@/stores/session/SessionContext';

interface DiaryRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DiaryRangeFields({ range, onChange }: DiaryRangeFieldsProps): ReactElement {
  const { lastNightId } = useDates();
  return (
    <Card>
      <DateRangeFields
        range={range}
        maximumDate={lastNightId}
        onChange={(boundary, date) =>
          onChange(boundary === 'start' ? moveRangeStart(range, date) : moveRangeEnd(range, date))
        }
      />
      <AppText variant="caption" color="muted">
        {`A diary holds up to ${MAX_DIARY_NIGHTS} nights.`}
      </AppText>
    </Card>
  );
}
