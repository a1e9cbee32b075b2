import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DateRangeFields } from '@/components/ui/forms/DateRangeFields';
import type { DateRange } from '@/domain/time';
import { useDates } from '@/stores/session/SessionContext';

const MAX_DIARY_NIGHTS = 90;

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
        maxDateCount={MAX_DIARY_NIGHTS}
        onChange={onChange}
      />
      <AppText variant="caption" color="muted">
        {`A diary holds up to ${MAX_DIARY_NIGHTS} nights.`}
      </AppText>
    </Card>
  );
}
