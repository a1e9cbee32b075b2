import type { CalendarPeriod } from '@/domain/periods';
import type { Report } from '@/domain/reports/report';
import { findBatchedReport, findUnbatchedReport } from '@/services/report.service';
import { useAsyncJournalQuery } from '@/stores/session/useAsyncJournalQuery';
import { useJournalQuery } from '@/stores/session/useJournalQuery';

/** Returns null while the report of a year is loading. */
export function useReport(period: CalendarPeriod): Report | null {
  const unbatchedReport = useJournalQuery(findUnbatchedReport, period);
  const batchedReport = useAsyncJournalQuery(findBatchedReport, period);
  return unbatchedReport ?? batchedReport ?? null;
}
