import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { endOfWeek } from 'date-fns/endOfWeek';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import { formatDate, formatDateRange, toDateKey, toLocalMidnight } from './dateFormat';
import type { Locale, Weekday } from './locale';
import { countDates, shiftDate, type DateKey, type DateRange } from './time';

export const PERIOD_KINDS = ['week', 'month', 'quarter', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface CalendarPeriod extends DateRange {
  kind: PeriodKind;
}

type GetBoundary = (date: Date, options: { weekStartsOn: Weekday; in?: undefined }) => Date;

const BOUNDARIES: Record<PeriodKind, [GetBoundary, GetBoundary]> = {
  week: [startOfWeek, endOfWeek],
  month: [startOfMonth, endOfMonth],
  quarter: [startOfQuarter, endOfQuarter],
  year: [startOfYear, endOfYear],
};

/** Returns the calendar period that contains `date`. */
export function getPeriod(kind: PeriodKind, date: DateKey, locale: Locale): CalendarPeriod {
  const [getStart, getEnd] = BOUNDARIES[kind];
  const localDate = toLocalMidnight(date);
  const options = { weekStartsOn: locale.firstWeekday };
  return {
    kind,
    start: toDateKey(getStart(localDate, options)),
    end: toDateKey(getEnd(localDate, options)),
  };
}

export function getPreviousPeriod(period: CalendarPeriod, locale: Locale): CalendarPeriod {
  return getPeriod(period.kind, shiftDate(period.start, -1), locale);
}

export function getNextPeriod(period: CalendarPeriod, locale: Locale): CalendarPeriod {
  return getPeriod(period.kind, shiftDate(period.end, 1), locale);
}

/** Returns the calendar periods of `kind` that overlap `dates`, oldest first. */
export function listPeriods(kind: PeriodKind, dates: DateRange, locale: Locale): CalendarPeriod[] {
  const periods: CalendarPeriod[] = [];
  let period = getPeriod(kind, dates.start, locale);
  while (period.start <= dates.end) {
    periods.push(period);
    period = getNextPeriod(period, locale);
  }
  return periods;
}

/**
 * Returns at most `limit` periods of `kinds` that ended before `today` and on or after
 * `firstNightId`. The latest end comes first and, on a tie, the longer period.
 */
export function listCompletedPeriods(
  kinds: readonly PeriodKind[],
  firstNightId: DateKey,
  today: DateKey,
  locale: Locale,
  limit: number,
): CalendarPeriod[] {
  const periods: CalendarPeriod[] = [];
  const candidates = kinds.map((kind) => getPreviousPeriod(getPeriod(kind, today, locale), locale));
  while (periods.length < limit) {
    const [latest] = candidates.sort(
      (a, b) => Date.parse(b.end) - Date.parse(a.end) || countDates(b) - countDates(a),
    );
    if (!latest || latest.end < firstNightId) break;
    periods.push(latest);
    candidates[0] = getPreviousPeriod(latest, locale);
  }
  return periods;
}

export function getPeriodId({ kind, start }: CalendarPeriod): string {
  return `${kind}-${start}`;
}

/** "Dec 21 – 27, 2026", "December 2026", "Oct – Dec 2026", "2026". */
export function formatPeriod(period: CalendarPeriod, locale: Locale): string {
  switch (period.kind) {
    case 'month':
      return formatDate(period.start, 'MMMM yyyy');
    case 'quarter':
      return `${formatDate(period.start, 'MMM')} – ${formatDate(period.end, 'MMM yyyy')}`;
    case 'year':
      return formatDate(period.start, 'yyyy');
    default:
      return formatDateRange(period, locale);
  }
}

/** Names a comparison period, to follow "than": "in November", "the week before". */
export function describeComparisonPeriod({ kind, start }: CalendarPeriod): string {
  switch (kind) {
    case 'month':
      return `in ${formatDate(start, 'MMMM')}`;
    case 'year':
      return `in ${formatDate(start, 'yyyy')}`;
    default:
      return `the ${kind} before`;
  }
}
