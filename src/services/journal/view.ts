import type { Locale } from '@/domain/locale';
import { getLastNightId } from '@/domain/nights/tonight';
import { getLocalDate, getMinuteOfDay, shiftDate, type DateKey } from '@/domain/time';
import type { Clock } from '@/lib/device/types';
import type { Journal } from './journal';

/** The input of every query. A new object replaces it when the data, date or locale changes. */
export interface JournalView {
  journal: Journal;
  locale: Locale;
  today: DateKey;
  lastNightId: DateKey;
  tonightId: DateKey;
}

export function createView(journal: Journal, clock: Clock, locale: Locale): JournalView {
  const today = getToday(clock);
  const hasNightToday = journal.nights.getNight(today) !== undefined;
  const lastNightId = getLastNightId(today, getCurrentMinuteOfDay(clock), hasNightToday);
  return { journal, locale, today, lastNightId, tonightId: shiftDate(lastNightId, 1) };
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
