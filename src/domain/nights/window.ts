import { getOverlapMs, type Interval } from '../intervals';
import { DAY_MS, fromDayNumber, HOUR_MS, MINUTE_MS, type DateKey } from '../time';

const WINDOW_START_HOUR = 18;
export const WINDOW_END_HOUR = 14;

/** The 18:00-14:00 local window of one night. */
export interface NightWindow extends Interval {
  nightId: DateKey;
  midnight: number;
}

/** Returns the window that `interval` overlaps most, the earlier on a tie, or null for none. */
export function findNightWindow(interval: Interval, utcOffsetMin: number): NightWindow | null {
  const offsetMs = utcOffsetMin * MINUTE_MS;
  const firstDayNumber = Math.floor((interval.start + offsetMs) / DAY_MS);
  const lastDayNumber = Math.floor((interval.end + offsetMs) / DAY_MS) + 1;

  let bestWindow: NightWindow | null = null;
  let bestOverlapMs = 0;
  for (let dayNumber = firstDayNumber; dayNumber <= lastDayNumber; dayNumber++) {
    const midnight = dayNumber * DAY_MS - offsetMs;
    const start = midnight - (24 - WINDOW_START_HOUR) * HOUR_MS;
    const end = midnight + WINDOW_END_HOUR * HOUR_MS;
    const overlapMs = getOverlapMs(interval, { start, end });
    if (overlapMs > bestOverlapMs) {
      bestOverlapMs = overlapMs;
      bestWindow = { nightId: fromDayNumber(dayNumber), midnight, start, end };
    }
  }
  return bestWindow;
}
