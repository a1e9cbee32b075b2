import type { NightSummary } from './nights/types';
import { getMedian } from './statistics';
import { toMinuteOfDay, type DateKey } from './time';
import { listWakeMinutes } from './wakeTime';

const NOON_MINUTE = 12 * 60;
const SWITCH_MINUTE = 14 * 60;
const SWITCH_DELAY_AFTER_WAKE_MIN = 2 * 60;

interface JournalDates {
  today: DateKey;
  lastNightId: DateKey;
  tonightId: DateKey;
}

/** The night that Today's note and the experiment's question are about. */
export interface NoteNight {
  nightId: DateKey;
  /** The night's name inside a sentence. */
  name: 'last night' | 'tonight' | 'today’s sleep' | 'tomorrow’s sleep';
}

/** Returns the median minute of the day at which the user got up, or null without `nights`. */
export function getUsualWakeMinute(nights: readonly NightSummary[]): number | null {
  const field = 'bedtimeMinutesFromMidnight';
  const median = getMedian(field, listWakeMinutes(nights, field));
  return median === null ? null : toMinuteOfDay(median);
}

/** Last night until 14:00, or until 2 hours after a later usual wake time, and tonight after. */
export function selectNoteNight(
  { today, lastNightId, tonightId }: JournalDates,
  minuteOfDay: number,
  usualWakeMinute: number | null,
): NoteNight {
  const wakeMinute = usualWakeMinute ?? 0;
  const switchMinute = Math.max(SWITCH_MINUTE, wakeMinute + SWITCH_DELAY_AFTER_WAKE_MIN);
  // After midnight and before sleep, last night is yesterday's.
  const isLastNight = lastNightId === today && minuteOfDay < switchMinute;
  const nightId = isLastNight ? lastNightId : tonightId;
  if (wakeMinute < NOON_MINUTE) return { nightId, name: isLastNight ? 'last night' : 'tonight' };
  return { nightId, name: nightId === today ? 'today’s sleep' : 'tomorrow’s sleep' };
}
