import { shiftDate } from '@/domain/time';
import type { JournalView } from './journal/view';
import { listCalendarDays, reviewNight, type CalendarDay, type NightReview } from './night.service';
import { getNote, type NoteWithTags } from './note.service';

const RECENT_DAY_COUNT = 7;

export interface TodayOverview {
  /** The newest night that is not dated after today. */
  latest: NightReview | undefined;
  isLastNight: boolean;
  recentDays: CalendarDay[];
  /** Last night's note while that night is missing. */
  pendingNote: NoteWithTags | undefined;
  tonightNote: NoteWithTags | undefined;
}

export function getTodayOverview(view: JournalView): TodayOverview {
  const { journal, lastNightId, tonightId } = view;
  const night = journal.nights.findNightBefore(tonightId);
  const isLastNight = night?.id === lastNightId;
  const recentRange = { start: shiftDate(lastNightId, 1 - RECENT_DAY_COUNT), end: lastNightId };
  return {
    latest: night && reviewNight(view, night),
    isLastNight,
    recentDays: listCalendarDays(view, recentRange),
    pendingNote: isLastNight ? undefined : getNote(journal, lastNightId),
    tonightNote: getNote(journal, tonightId),
  };
}
