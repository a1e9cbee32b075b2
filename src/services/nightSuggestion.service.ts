import { createManualNight, type ManualNightInput } from '@/domain/nights/manualNight';
import { MIN_WHOLE_NIGHT_MIN } from '@/domain/nights/measureNight';
import { MINUTE_MS, shiftDate, type DateKey } from '@/domain/time';
import type { Clock } from '@/lib/device/types';
import { getSettings, type Journal } from './journal/journal';
import { getCurrentMinuteOfDay, getToday, type JournalView } from './journal/view';
import { getManualNightInput, getUsualBedTimes } from './nightEdit.service';

/** Before this time of day, a user who opens the app has not gone to bed yet. */
const EARLIEST_RISE_MINUTE = 3 * 60;
const RISE_STEP_MIN = 5;

/** Returns the usual times for the sleep just past, or null when it is stored or still going on. */
export function findMissingNight({ journal }: JournalView, clock: Clock): ManualNightInput | null {
  if (getSettings(journal).inBedSince !== null) return null;
  const suggestion = suggestLastNight(journal, clock);
  return journal.nights.getNight(suggestion.nightId) ? null : suggestion;
}

/** Returns the usual times for `nightId`. In the early morning, last night is the one just ended. */
export function suggestNewNight(
  { journal, lastNightId }: JournalView,
  nightId: DateKey,
  clock: Clock,
): ManualNightInput {
  const suggestion = suggestLastNight(journal, clock);
  return nightId === lastNightId && suggestion.nightId >= nightId
    ? suggestion
    : getManualNightInput(journal, nightId);
}

/**
 * Returns the usual times on the date of the sleep that the user has most likely just finished.
 * For a user who is up earlier than usual, it ends now.
 */
function suggestLastNight(journal: Journal, clock: Clock): ManualNightInput {
  const now = clock.getTime();
  const today = getToday(clock);
  const minuteOfDay = getCurrentMinuteOfDay(clock);
  const usual = { nightId: today, ...getUsualBedTimes(journal, today) };
  const { start, end } = createManualNight(usual, now, clock.getUtcOffsetMin);
  if (end <= now) return usual;

  const hasSlept =
    minuteOfDay >= EARLIEST_RISE_MINUTE && now - start >= MIN_WHOLE_NIGHT_MIN * MINUTE_MS;
  return hasSlept
    ? { ...usual, wakeMinute: Math.floor(minuteOfDay / RISE_STEP_MIN) * RISE_STEP_MIN }
    : { ...usual, nightId: shiftDate(today, -1) };
}
