import { shiftDate } from '@/domain/time';
import type { JournalView } from './journal/view';

const WATCH_NIGHT_COUNT = 7;
const MANUAL_NIGHT_COUNT = 5;

export type TrackingMethod = 'manual' | 'watch' | 'phone';

/**
 * Returns `manual` when the user entered most of the last 5 counted nights, else `watch` when a
 * watch recorded one of the last 7, else `phone`. Returns null without a counted night.
 */
export function getTrackingMethod({ journal, today }: JournalView): TrackingMethod | null {
  // A night that was entered this evening can be dated tomorrow.
  const endId = shiftDate(today, 2);
  const nights = journal.nights.listCountedNightsBefore(endId, 'timeInBedMin', WATCH_NIGHT_COUNT);
  if (nights.length === 0) return null;
  const latestNights = nights.slice(0, MANUAL_NIGHT_COUNT);
  const manualCount = latestNights.filter(({ origin }) => origin === 'manual').length;
  if (manualCount * 2 > latestNights.length) return 'manual';
  return nights.some(({ source }) => source === 'watch') ? 'watch' : 'phone';
}
