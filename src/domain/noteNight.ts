import type { DateKey } from './time';

const SWITCH_MINUTE = 14 * 60;
const SWITCH_DELAY_AFTER_WAKE_MIN = 2 * 60;

interface JournalDates {
  today: DateKey;
  lastNightId: DateKey;
  tonightId: DateKey;
  dayWakeMinute: number | null;
}

/**
 * Returns the night that Today's note and the experiment's question are about: last night until
 * 14:00, or until 2 hours after `dayWakeMinute`, and tonight after.
 */
export function getNoteNightId(
  { today, lastNightId, tonightId, dayWakeMinute }: JournalDates,
  minuteOfDay: number,
): DateKey {
  const switchMinute =
    dayWakeMinute === null ? SWITCH_MINUTE : dayWakeMinute + SWITCH_DELAY_AFTER_WAKE_MIN;
  // After midnight and before sleep, last night is yesterday's.
  return lastNightId === today && minuteOfDay < switchMinute ? lastNightId : tonightId;
}
