import { subMonths } from 'date-fns/subMonths';
import { range } from 'es-toolkit/math';
import { toDateKey, toLocalMidnight } from './dateFormat';
import type { Locale } from './locale';
import { formatPeriod, getNextPeriod, getPeriod, getPreviousPeriod } from './periods';
import { describeComparisonPeriod, type CalendarPeriod, type PeriodKind } from './periods';
import { MIN_REPORT_NIGHTS } from './reports/report';
import { countDates, fromDayNumber, shiftDate, toDayNumber } from './time';
import type { DateKey, DateRange } from './time';

/** A comparison reads a second period, which for a year would double the time to open it. */
const MAX_COMPARED_DATE_COUNT = 92;

/** The dates that end with last night, about as many as a calendar period of `length` has. */
export interface RecentPeriod extends DateRange {
  kind: 'recent';
  length: PeriodKind;
}

export interface CustomPeriod extends DateRange {
  kind: 'custom';
}

export type PagedPeriod = CalendarPeriod | RecentPeriod;
export type TrendPeriod = PagedPeriod | CustomPeriod;

/** The dates that a trend is compared with. */
export interface ComparisonPeriod extends DateRange {
  /** To follow "than": "in November", "the 7 before". */
  name: string;
  /** How many nights with the metric each of the two periods needs. */
  minNightCount: number;
}

const RECENT_LENGTHS: Record<PeriodKind, { count: number; unit: 'nights' | 'months' }> = {
  week: { count: 7, unit: 'nights' },
  month: { count: 30, unit: 'nights' },
  quarter: { count: 3, unit: 'months' },
  year: { count: 12, unit: 'months' },
};

export function getRecentPeriod(length: PeriodKind, lastNightId: DateKey): RecentPeriod {
  const { count, unit } = RECENT_LENGTHS[length];
  const dateBefore =
    unit === 'nights'
      ? shiftDate(lastNightId, -count)
      : toDateKey(subMonths(toLocalMidnight(lastNightId), count));
  return { kind: 'recent', length, start: shiftDate(dateBefore, 1), end: lastNightId };
}

/** Returns the calendar period of `date` once it is complete, and until then the recent period. */
export function getPagedPeriod(
  kind: PeriodKind,
  date: DateKey | null,
  lastNightId: DateKey,
  locale: Locale,
): PagedPeriod {
  const recentPeriod = getRecentPeriod(kind, lastNightId);
  if (date === null) return recentPeriod;
  const period = getPeriod(kind, date, locale);
  return period.start > getPreviousPage(recentPeriod, locale).start ? recentPeriod : period;
}

/** Before the recent period comes the latest complete calendar period that has other dates. */
export function getPreviousPage(period: PagedPeriod, locale: Locale): CalendarPeriod {
  if (period.kind !== 'recent') return getPreviousPeriod(period, locale);
  const current = getPeriod(period.length, period.end, locale);
  const isOwnPage = current.end === period.end && current.start !== period.start;
  return isOwnPage ? current : getPreviousPeriod(current, locale);
}

export function getNextPage(
  period: CalendarPeriod,
  lastNightId: DateKey,
  locale: Locale,
): PagedPeriod {
  return getPagedPeriod(period.kind, getNextPeriod(period, locale).start, lastNightId, locale);
}

/** Returns null for a period longer than a quarter. */
export function getComparisonPeriod(period: TrendPeriod, locale: Locale): ComparisonPeriod | null {
  const dateCount = countDates(period);
  if (dateCount > MAX_COMPARED_DATE_COUNT) return null;
  const datesBefore = {
    start: shiftDate(period.start, -dateCount),
    end: shiftDate(period.start, -1),
  };

  if (period.kind === 'custom') {
    const minNightCount = Math.max(MIN_REPORT_NIGHTS.week, Math.floor(dateCount / 2));
    return { ...datesBefore, name: `the ${dateCount} nights before`, minNightCount };
  }
  if (period.kind === 'recent') {
    const { count, unit } = RECENT_LENGTHS[period.length];
    const minNightCount = MIN_REPORT_NIGHTS[period.length];
    return { ...datesBefore, name: `the ${count} ${unit} before`, minNightCount };
  }
  const previous = getPreviousPeriod(period, locale);
  const minNightCount = MIN_REPORT_NIGHTS[period.kind];
  return { ...previous, name: describeComparisonPeriod(previous), minNightCount };
}

/** Splits `dates` into calendar weeks. The first and the last can be shorter than 7 dates. */
export function listWeeks(dates: DateRange, locale: Locale): DateRange[] {
  const firstDay = toDayNumber(dates.start);
  const lastDay = toDayNumber(dates.end);
  const firstWeekStart = toDayNumber(getPeriod('week', dates.start, locale).start);
  return range(firstWeekStart, lastDay + 1, 7).map((weekStart) => ({
    start: fromDayNumber(Math.max(weekStart, firstDay)),
    end: fromDayNumber(Math.min(weekStart + 6, lastDay)),
  }));
}

/** "Last 7 nights", "December 2026". */
export function formatPagedPeriod(period: PagedPeriod, locale: Locale): string {
  if (period.kind !== 'recent') return formatPeriod(period, locale);
  const { count, unit } = RECENT_LENGTHS[period.length];
  return `Last ${count} ${unit}`;
}
