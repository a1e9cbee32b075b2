import type { Locale } from '@/domain/locale';
import { getDayWakeMinute, getLastNightId } from '@/domain/nights/tonight';
import { getLocalDate, getMinuteOfDay, shiftDate, type DateKey } from '@/domain/time';
import type { Clock } from '@/lib/device/types';
import type { Journal } from './journal';

const WAKE_NIGHT_COUNT = 7;

/** The input of every query. A new object replaces it when the data, date or locale changes. */
export interface JournalView {
  journal: Journal;
  locale: Locale;
  today: DateKey;
  lastNightId: DateKey;
  tonightId: DateKey;
  /** The usual wake time of a day sleeper, as a minute of the day. Null for any other user. */
  dayWakeMinute: number | null;
}

export function createView(journal: Journal, clock: Clock, locale: Locale): JournalView {
  const today = getToday(clock);
  const hasNightToday = journal.nights.getNight(today) !== undefined;
  const dayWakeMinute = getDayWakeMinute(
    journal.nights.listCountedNightsBefore(shiftDate(today, 1), 'timeInBedMin', WAKE_NIGHT_COUNT),
  );
  const minuteOfDay = getCurrentMinuteOfDay(clock);
  const lastNightId = getLastNightId(today, minuteOfDay, hasNightToday, dayWakeMinute);
  const tonightId = shiftDate(lastNightId, 1);
  return { journal, locale, today, lastNightId, tonightId, dayWakeMinute };
}

export function getToday(clock: Clock): DateKey {
  return getDateAt(clock.getTime(), clock);
}

export function getDateAt(time: number, clock: Clock): DateKey {
  return getLocalDate(time, clock.getUtcOffsetMin(time));
}

export function getCurrentMinuteOfDay(clock: Clock): number {
  const now = clock.getTime();
  return getMinuteOfDay(now, clock.getUtcOffsetMin(now));
}
