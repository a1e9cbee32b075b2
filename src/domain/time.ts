export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 1440;

/** A calendar date as `YYYY-MM-DD`. String order equals date order. */
export type DateKey = string;

/** A range of dates that includes both ends. */
export interface DateRange {
  start: DateKey;
  end: DateKey;
}

/** Returns a zone's offset, in minutes east of UTC, at `time` (epoch milliseconds). */
export type UtcOffsetLookup = (time: number) => number;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: DateKey): number {
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): DateKey {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function isWeekend(date: DateKey): boolean {
  return [0, 6].includes(new Date(date).getUTCDay());
}

export function shiftDate(date: DateKey, dayCount: number): DateKey {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function countDates({ start, end }: DateRange): number {
  return toDayNumber(end) - toDayNumber(start) + 1;
}

export function listDates(range: DateRange): DateKey[] {
  const firstDayNumber = toDayNumber(range.start);
  return Array.from({ length: countDates(range) }, (_, index) =>
    fromDayNumber(firstDayNumber + index),
  );
}

export function isDateInRange(date: DateKey, { start, end }: DateRange): boolean {
  return date >= start && date <= end;
}

export function getEarlierDate(a: DateKey, b: DateKey): DateKey {
  return a < b ? a : b;
}

export function getLaterDate(a: DateKey, b: DateKey): DateKey {
  return a > b ? a : b;
}

export function getLocalDate(time: number, utcOffsetMin: number): DateKey {
  return fromDayNumber(Math.floor((time + utcOffsetMin * MINUTE_MS) / DAY_MS));
}

/** Returns the local time of day in minutes, in 0..1440. */
export function getMinuteOfDay(time: number, utcOffsetMin: number): number {
  return toMinuteOfDay((time % DAY_MS) / MINUTE_MS + utcOffsetMin);
}

/** Wraps `minutes` into 0..1440. */
export function toMinuteOfDay(minutes: number): number {
  return ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Wraps `minutes` into -720..720. For a difference of clock times, this is the shorter way. */
export function wrapClockMinutes(minutes: number): number {
  return toMinuteOfDay(minutes + MINUTES_PER_DAY / 2) - MINUTES_PER_DAY / 2;
}

/** Returns the instant at which local clocks show `minuteOfDay` on `date`. */
export function toInstant(
  date: DateKey,
  minuteOfDay: number,
  getUtcOffsetMin: UtcOffsetLookup,
): number {
  const wallTime = Date.parse(date) + minuteOfDay * MINUTE_MS;
  // The second lookup corrects the estimate when a daylight-saving change lies between the two.
  const estimate = wallTime - getUtcOffsetMin(wallTime) * MINUTE_MS;
  return wallTime - getUtcOffsetMin(estimate) * MINUTE_MS;
}
