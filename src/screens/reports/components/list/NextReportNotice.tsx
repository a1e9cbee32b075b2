import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatLongDate } from '@/domain/dateFormat';
import { getPeriod, type PeriodKind } from '@/domain/periods';
import { MIN_REPORT_NIGHTS } from '@/domain/reports/report';
import { shiftDate } from '@/domain/time';
import { useDates, useLocale } from '@/stores/session/SessionContext';
import { REPORT_NAMES } from '../../describeReport';

interface NextReportNoticeProps {
  /** Null when the list is not filtered. */
  kind: PeriodKind | null;
  /** True when the only report is the one at the top of the tab. */
  hasReport: boolean;
}

/** Takes the position of an empty list, and says when the current period gets its report. */
export function NextReportNotice({ kind, hasReport }: NextReportNoticeProps): ReactElement {
  const locale = useLocale();
  const period = getPeriod(kind ?? 'week', useDates().today, locale);
  const dateText = formatLongDate(shiftDate(period.end, 1), locale);
  const unfilteredTitle = hasReport ? 'No earlier reports' : 'No reports yet';
  return (
    <Card className="py-0">
      <EmptyState
        icon={NotebookText}
        title={kind ? `No ${REPORT_NAMES[kind].toLowerCase()} report yet` : unfilteredTitle}
        message={`This ${period.kind}’s report comes on ${dateText}. It needs at least ${MIN_REPORT_NIGHTS[period.kind]} nights.`}
      />
    </Card>
  );
}
