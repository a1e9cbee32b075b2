import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { formatClockTime } from './format';
import type { Locale } from './locale';
import type { NightSummary } from './nights/types';
import { getMinuteOfDay, shiftDate, type DateKey, type DateRange } from './time';

/** Returns local midnight of `date`, for date-fns and the date picker. */
export function toLocalMidnight(date: DateKey): Date {
  return parseISO(date);
}

export function toDateKey(localDate: Date): DateKey {
  return formatISO(localDate, { representation: 'date' });
}

/** Formats `date` with a date-fns `pattern`. */
export function formatDate(date: DateKey, pattern: string): string {
  return format(toLocalMidnight(date), pattern);
}

/** "Jan 10" or "10 Jan". */
export function formatMonthDay(date: DateKey, locale: Locale): string {
  return formatDate(date, locale.isDayBeforeMonth ? 'd MMM' : 'MMM d');
}

/** "Jan 10, 2027" or "10 Jan 2027". */
export function formatFullDate(date: DateKey, locale: Locale): string {
  return formatDate(date, locale.isDayBeforeMonth ? 'd MMM yyyy' : 'MMM d, yyyy');
}

/** "Sun, Jan 10". */
export function formatShortDate(date: DateKey, locale: Locale): string {
  return `${formatDate(date, 'EEE')}, ${formatMonthDay(date, locale)}`;
}

/** "Sunday, January 10". */
export function formatLongDate(date: DateKey, locale: Locale): string {
  return formatDate(date, locale.isDayBeforeMonth ? 'EEEE, d MMMM' : 'EEEE, MMMM d');
}

/** "Sat – Sun, Jan 10". */
export function formatNightDates(nightId: DateKey, locale: Locale): string {
  return `${formatDate(shiftDate(nightId, -1), 'EEE')} – ${formatShortDate(nightId, locale)}`;
}

/** "Dec 21 – 27, 2026", "Dec 28, 2026 – Jan 3, 2027". */
export function formatDateRange(range: DateRange, locale: Locale): string {
  const { start, end } = range;
  if (!isSameYear(start, end)) {
    return `${formatFullDate(start, locale)} – ${formatFullDate(end, locale)}`;
  }
  const year = formatDate(end, locale.isDayBeforeMonth ? ' yyyy' : ', yyyy');
  return formatMonthDayRange(range, locale) + year;
}

/** "Dec 21 – 27" or "21 – 27 Dec", and "Nov 29 – Dec 5" across two months. */
export function formatMonthDayRange({ start, end }: DateRange, locale: Locale): string {
  if (start === end) return formatMonthDay(start, locale);
  if (start.slice(0, 7) !== end.slice(0, 7)) {
    return `${formatMonthDay(start, locale)} – ${formatMonthDay(end, locale)}`;
  }
  return locale.isDayBeforeMonth
    ? `${formatDate(start, 'd')} – ${formatMonthDay(end, locale)}`
    : `${formatMonthDay(start, locale)} – ${formatDate(end, 'd')}`;
}

export function isSameYear(a: DateKey, b: DateKey): boolean {
  return a.slice(0, 4) === b.slice(0, 4);
}

/** Formats `time` in the local time of `night`. */
export function formatNightTime(time: number, night: NightSummary, locale: Locale): string {
  return formatClockTime(getMinuteOfDay(time, getNightUtcOffsetMin(time, night)), locale);
}

/** "12:08 AM – 6:36 AM": onset to final wake, or time in bed for a phone-only night. */
export function formatNightTimes(night: NightSummary, locale: Locale): string {
  const start = formatNightTime(night.sleepOnset ?? night.inBedStart, night, locale);
  return `${start} – ${formatNightTime(night.finalWake ?? night.inBedEnd, night, locale)}`;
}

/** Returns the offset of the nearer end of `night`. The instant of a clock change is not stored. */
export function getNightUtcOffsetMin(time: number, night: NightSummary): number {
  const midpoint = (night.inBedStart + night.inBedEnd) / 2;
  return time < midpoint ? night.utcOffsetMin : night.wakeUtcOffsetMin;
}
