import { maxBy, minBy } from 'es-toolkit/array';
import { findTagFindings, type TagFinding } from '@/domain/findings';
import { getPeriod, getPreviousPeriod, listCompletedPeriods } from '@/domain/periods';
import type { CalendarPeriod, PeriodKind } from '@/domain/periods';
import { summarizeNights } from '@/domain/reports/periodSummary';
import { buildReport, type Report } from '@/domain/reports/report';
import { listTagUsage, type TagUsage } from '@/domain/reports/tagUsage';
import { getEarlierDate, shiftDate, type DateKey } from '@/domain/time';
import { buildTrend, type Trend } from '@/domain/trend';
import type { JournalView } from './journal/view';
import { listCalendarDays, type ScoredNight } from './night.service';
import { attachTagIds } from './note.service';
import { listTags } from './tag.service';

export interface ReportWithFindings extends Report {
  tagFindings: TagFinding[];
  tagsWithoutFinding: TagUsage[];
}

export interface ReportDetail extends ReportWithFindings {
  trend: Trend;
  bestNight: ScoredNight | undefined;
  hardestNight: ScoredNight | undefined;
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

/** Returns the date on which the first of the current periods of `kinds` is complete. */
export function getNextReportDate(
  { today, locale }: JournalView,
  kinds: readonly PeriodKind[],
): DateKey {
  const endDates = kinds.map((kind) => getPeriod(kind, today, locale).end);
  return shiftDate(endDates.reduce(getEarlierDate), 1);
}

export function getReport({ journal, locale }: JournalView, period: CalendarPeriod): Report {
  const current = summarizeNights(journal.nights.listCountedNights(period));
  const previous = summarizeNights(
    journal.nights.listCountedNights(getPreviousPeriod(period, locale)),
  );
  return buildReport(period, current, previous, locale);
}

export function getReportWithFindings(
  view: JournalView,
  period: CalendarPeriod,
): ReportWithFindings {
  const { journal } = view;
  const report = getReport(view, period);
  if (report.status === 'insufficient') {
    return { ...report, tagFindings: [], tagsWithoutFinding: [] };
  }
  const nights = attachTagIds(journal, journal.nights.listCountedNights(period));
  const tags = listTags(journal);
  const tagFindings = findTagFindings(nights, tags);
  const tagsWithoutFinding = listTagUsage(nights, tags).filter(
    ({ tag }) => !tagFindings.some(({ tagId }) => tagId === tag.id),
  );
  return { ...report, tagFindings, tagsWithoutFinding };
}

export function getReportDetail(view: JournalView, period: CalendarPeriod): ReportDetail {
  const report = getReportWithFindings(view, period);
  const scoredNights = listCalendarDays(view, period)
    .flatMap(({ scoredNight }) => scoredNight ?? [])
    .filter(({ night, score }) => score !== null && !night.isExcluded);
  const bestNight = maxBy(scoredNights, ({ score }) => score ?? 0);
  const hardestNight = minBy(scoredNights, ({ score }) => score ?? 0);
  const hasContrast = bestNight?.score !== hardestNight?.score;
  return {
    ...report,
    trend: buildTrend(view.journal.nights.listNights(period), report.durationField, period),
    bestNight: hasContrast ? bestNight : undefined,
    hardestNight: hasContrast ? hardestNight : undefined,
  };
}
