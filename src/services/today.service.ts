import type { Night } from '@/domain/nights/types';
import { isDaySleep } from '@/domain/reading/tips';
import { getMedian, listValues } from '@/domain/statistics';
import { shiftDate } from '@/domain/time';
import type { JournalView } from './journal/view';
import { listCalendarDays, reviewNight, type CalendarDay, type NightReview } from './night.service';

const RECENT_DAY_COUNT = 7;
const HABIT_NIGHT_COUNT = 7;

export type TrackingMethod = 'watch' | 'phone' | 'manual';

export interface TodayOverview {
  /** The newest night that is not dated after today. */
  latest: NightReview | undefined;
  isLastNight: boolean;
  recentDays: CalendarDay[];
  /** How the last 7 counted nights came in, or null without any. One watch night makes it `watch`. */
  trackingMethod: TrackingMethod | null;
  isDaySleeper: boolean;
}

export function getTodayOverview(view: JournalView): TodayOverview {
  const { journal, lastNightId, tonightId } = view;
  const night = journal.nights.findNightBefore(tonightId);
  const isLastNight = night?.id === lastNightId;
  const recentRange = { start: shiftDate(lastNightId, 1 - RECENT_DAY_COUNT), end: lastNightId };
  const recentNights = journal.nights.listCountedNightsBefore(
    tonightId,
    'timeInBedMin',
    HABIT_NIGHT_COUNT,
  );
  const field = 'bedtimeMinutesFromMidnight';
  const usualBedtime = getMedian(field, listValues(recentNights, field));
  return {
    latest: night && reviewNight(view, night),
    isLastNight,
    recentDays: listCalendarDays(view, recentRange),
    trackingMethod: getTrackingMethod(recentNights),
    isDaySleeper: usualBedtime !== null && isDaySleep(usualBedtime),
  };
}

function getTrackingMethod(nights: readonly Night[]): TrackingMethod | null {
  if (nights.length === 0) return null;
  if (nights.some(({ source }) => source === 'watch')) return 'watch';
  return nights.some(({ origin }) => origin === 'manual') ? 'manual' : 'phone';
}
