import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatLongDate } from '@/domain/dateFormat';
import { getPeriod, type PeriodKind } from '@/domain/periods';
import { MIN_REPORT_NIGHTS } from '@/domain/reports/report';
import { shiftDate } from '@/domain/time';
import { useDates, useLocale } from '@/stores/session/SessionContext';

/** Says when the current period of `kind` gets its report. */
export function NextReportNotice({
  kind,
  title,
}: {
  kind: PeriodKind;
  title: string;
}): ReactElement {
  const locale = useLocale();
  const period = getPeriod(kind, useDates().today, locale);
  const dateText = formatLongDate(shiftDate(period.end, 1), locale);
  return (
    <Card className="py-0">
      <EmptyState
        icon={NotebookText}
        title={title}
        message={`This ${kind}’s report comes on ${dateText}. It needs at least ${MIN_REPORT_NIGHTS[kind]} nights.`}
      />
    </Card>
  );
}
