import { shiftDate, type DateKey } from '../time';

const MORNING_START_MINUTE = 5 * 60;

/**
 * Returns the id of the most recent night that the user has finished. Before 05:00, today's night
 * is still ahead unless it has already been recorded.
 */
export function getLastNightId(
  today: DateKey,
  minuteOfDay: number,
  hasNightToday: boolean,
): DateKey {
  return minuteOfDay < MORNING_START_MINUTE && !hasNightToday ? shiftDate(today, -1) : today;
}
