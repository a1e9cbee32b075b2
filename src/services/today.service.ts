import { shiftDate } from '@/domain/time';
import type { JournalView } from './journal/view';
import { listCalendarDays, reviewNight, type CalendarDay, type NightReview } from './night.service';
import { getTrackingMethod, type TrackingMethod } from './trackingMethod.service';

const RECENT_DAY_COUNT = 7;

export interface TodayOverview {
  /** The newest night that is not dated after today. */
  latest: NightReview | undefined;
  isLastNight: boolean;
  recentDays: CalendarDay[];
  trackingMethod: TrackingMethod | null;
}

export function getTodayOverview(view: JournalView): TodayOverview {
  const { journal, lastNightId, tonightId } = view;
  const night = journal.nights.findNightBefore(tonightId);
  const recentRange = { start: shiftDate(lastNightId, 1 - RECENT_DAY_COUNT), end: lastNightId };
  return {
    latest: night && reviewNight(view, night),
    isLastNight: night?.id === lastNightId,
    recentDays: listCalendarDays(view, recentRange),
    trackingMethod: getTrackingMethod(view),
  };
}
