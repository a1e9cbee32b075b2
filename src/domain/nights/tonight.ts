import { getMedian } from '../statistics';
import { shiftDate, toMinuteOfDay, type DateKey } from '../time';
import { listWakeMinutes } from '../wakeTime';
import type { NightSummary } from './types';

const MORNING_START_MINUTE = 5 * 60;
const NOON_MINUTE = 12 * 60;
/** A day sleeper's morning starts this long before their usual wake time. */
const DAY_SLEEPER_LEAD_MIN = 2 * 60;

/** Returns the median minute of the day at which `nights` end, or null when it is before noon. */
export function getDayWakeMinute(nights: readonly NightSummary[]): number | null {
  const field = 'bedtimeMinutesFromMidnight';
  const median = getMedian(field, listWakeMinutes(nights, field));
  return median !== null && toMinuteOfDay(median) >= NOON_MINUTE ? toMinuteOfDay(median) : null;
}

/**
 * Returns the id of the most recent night that the user has finished. Before the user's morning,
 * today's night is still ahead unless it has already been recorded.
 */
export function getLastNightId(
  today: DateKey,
  minuteOfDay: number,
  hasNightToday: boolean,
  dayWakeMinute: number | null,
): DateKey {
  const morningStartMinute =
    dayWakeMinute === null ? MORNING_START_MINUTE : dayWakeMinute - DAY_SLEEPER_LEAD_MIN;
  return minuteOfDay < morningStartMinute && !hasNightToday ? shiftDate(today, -1) : today;
}
