import { findTagFindings, type TagFinding } from '@/domain/findings';
import { getPreviousPeriod, listCompletedPeriods } from '@/domain/periods';
import type { CalendarPeriod, PeriodKind } from '@/domain/periods';
import { buildReport, type Report } from '@/domain/reports/report';
import { yieldToUi } from '@/lib/scheduling';
import type { JournalView } from './journal/view';
import { attachTagIds } from './note.service';
import { listTags } from './tag.service';

export interface ReportWithFindings extends Report {
  tagFindings: TagFinding[];
}

/** Returns the latest `limit` periods that have a report, newest first. */
export function listReportPeriods(
  { journal, today, locale }: JournalView,
  kinds: readonly PeriodKind[],
  limit: number,
): CalendarPeriod[] {
  const firstNightId = journal.nights.findFirstNightId();
  return firstNightId ? listCompletedPeriods(kinds, firstNightId, today, locale, limit) : [];
}

export function getReport({ journal, locale }: JournalView, period: CalendarPeriod): Report {
  const nights = journal.nights.listCountedNights(period);
  const previousNights = journal.nights.listCountedNights(getPreviousPeriod(period, locale));
  return buildReport(period, nights, previousNights, locale);
}

/** Returns null for a year, whose two periods take too long to read in one task. */
export function findUnbatchedReport(view: JournalView, period: CalendarPeriod): Report | null {
  return period.kind === 'year' ? null : getReport(view, period);
}

/** Returns the report of a year, and null for a shorter period. It yields to the UI. */
export async function findBatchedReport(
  view: JournalView,
  period: CalendarPeriod,
): Promise<Report | null> {
  if (period.kind !== 'year') return null;
  const { journal, locale } = view;
  const nights = journal.nights.listCountedNights(period);
  await yieldToUi();
  const previousNights = journal.nights.listCountedNights(getPreviousPeriod(period, locale));
  await yieldToUi();
  return buildReport(period, nights, previousNights, locale);
}

export function getReportWithFindings(
  view: JournalView,
  period: CalendarPeriod,
): ReportWithFindings {
  const { journal } = view;
  const report = getReport(view, period);
  // A week cannot hold 5 nights with a tag and 5 without.
  if (report.status === 'insufficient' || period.kind === 'week') {
    return { ...report, tagFindings: [] };
  }
  const nights = attachTagIds(journal, journal.nights.listCountedNights(period));
  return { ...report, tagFindings: findTagFindings(nights, listTags(journal)) };
}
