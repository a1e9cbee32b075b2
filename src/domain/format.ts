import type { Locale } from './locale';
import { toMinuteOfDay } from './time';

// `toLocaleString` would build a new formatter on every call.
const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** "1 night", "2 nights". */
export function formatCount(count: number, noun: string): string {
  return `${COUNT_FORMAT.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "12 of 14 nights", or "14 nights" when `count` is all of them. */
export function formatNightShare(count: number, totalCount: number): string {
  return `${count < totalCount ? `${count} of ` : ''}${formatCount(totalCount, 'night')}`;
}

/** "7h 05m", "51m". */
export function formatDuration(minutes: number): string {
  const rounded = Math.round(minutes);
  if (rounded < 60) return `${rounded}m`;
  return `${Math.floor(rounded / 60)}h ${padTwoDigits(rounded % 60)}m`;
}

/** "53 minutes", "1 hour", "1h 12m". */
export function formatDurationInWords(minutes: number): string {
  const rounded = Math.round(minutes);
  if (rounded < 60) return formatCount(rounded, 'minute');
  return rounded % 60 === 0 ? formatCount(rounded / 60, 'hour') : formatDuration(rounded);
}

/** "11:34 PM" or "23:34". `minutes` counts from midnight and may lie outside 0..1440. */
export function formatClockTime(minutes: number, { uses24HourClock }: Locale): string {
  const minuteOfDay = toMinuteOfDay(Math.round(minutes));
  const hour = Math.floor(minuteOfDay / 60);
  const minuteText = padTwoDigits(minuteOfDay % 60);
  if (uses24HourClock) return `${padTwoDigits(hour)}:${minuteText}`;
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** As `formatClockTime`, but "3 AM" for "3:00 AM". */
export function formatShortClockTime(minutes: number, locale: Locale): string {
  return formatClockTime(minutes, locale).replace(':00 ', ' ');
}

/** "once", "twice", "3 times". */
export function formatTimes(count: number): string {
  if (count === 1) return 'once';
  return count === 2 ? 'twice' : `${count} times`;
}

/** "a", "a and b", "a, b and c". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Capitalises `clause` and ends it with a full stop. */
export function formatSentence(clause: string): string {
  return `${capitalize(clause)}.`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
