import { listCompletedPeriods, type Period } from '@/domain/periods';
import { summarizeNights, type PeriodSummary } from '@/domain/reports/periodSummary';
import { getLaterDate } from '@/domain/time';
import { yieldToUi } from '@/lib/scheduling';
import { ONLY_ROW } from '@/lib/storage/Table';
import type { Journal } from './journal/journal';
import { getSummaryKey, STORED_SUMMARY_KINDS } from './journal/periodSummaryKeys';
import type { JournalView } from './journal/view';

/** Returns the stored summary of `period`, or computes it. The two are always equal. */
export function getPeriodSummary(journal: Journal, period: Period): PeriodSummary {
  const key = findSummaryKey(period);
  const stored = key === null ? undefined : journal.tables.periodSummaries.getRow(key);
  return stored ?? summarizeNights(journal.nights.listCountedNights(period));
}

/** Stores the figures of each completed month, quarter and year that has none, newest first. */
export async function generateReports({ journal, today, locale }: JournalView): Promise<void> {
  const { nights, tables } = journal;
  const watermark = tables.summaryWatermark.getRow(ONLY_ROW)?.date;
  const firstNightId = nights.findFirstNightId();
  if (firstNightId === undefined || watermark === today) return;

  const firstDate = getLaterDate(watermark ?? firstNightId, firstNightId);
  const { changeCount } = nights;
  const periods = listCompletedPeriods(STORED_SUMMARY_KINDS, firstDate, today, locale, Infinity);
  for (const period of periods) {
    const key = findSummaryKey(period);
    if (key === null || tables.periodSummaries.getRow(key)) continue;
    tables.periodSummaries.setRow(key, getPeriodSummary(journal, period));
    await yieldToUi();
    // A change may have removed summaries that this run has passed. The next run starts over.
    if (nights.changeCount !== changeCount) return;
  }
  tables.summaryWatermark.setRow(ONLY_ROW, { date: today });
}

function findSummaryKey({ kind, start }: Period): string | null {
  return kind === 'week' || kind === 'custom' ? null : getSummaryKey(kind, start);
}
