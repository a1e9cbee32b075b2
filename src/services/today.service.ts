import type { Night } from '@/domain/nights/types';
import { shiftDate, type DateKey, type DateRange } from '@/domain/time';
import type { StoredReading } from '@/lib/storage/readingSchema';
import { ONLY_ROW } from '@/lib/storage/Table';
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
  const row = night && (findStoredReading(view, night) ?? createStoredReading(view, night));
  const isLastNight = night?.id === lastNightId;
  return {
    latest: night && row && { ...row.review, night, note: getNote(journal, night.id) },
    isLastNight,
    recentDays: listCalendarDays(
      view,
      getRecentRange(lastNightId),
      ({ id }) => row?.recentScores[id] ?? null,
    ),
    pendingNote: isLastNight ? undefined : getNote(journal, lastNightId),
    tonightNote: getNote(journal, tonightId),
  };
}

/**
 * Stores what Today derives from earlier nights, so that the next launch need not read them.
 * Returns true when the stored row changed, as it does after an update rewords the reading.
 */
export function storeLatestReading(view: JournalView): boolean {
  const { nights, tables } = view.journal;
  const night = nights.findNightBefore(view.tonightId);
  const row = night && createStoredReading(view, night);
  if (!row || tables.reading.isRowStored(ONLY_ROW, row)) return false;
  tables.reading.setRow(ONLY_ROW, row);
  return true;
}

function findStoredReading(
  { journal, locale }: JournalView,
  night: Night,
): StoredReading | undefined {
  const row = journal.tables.reading.getRow(ONLY_ROW);
  const isCurrent = row?.nightId === night.id && row.uses24HourClock === locale.uses24HourClock;
  return isCurrent ? row : undefined;
}

function createStoredReading(view: JournalView, night: Night): StoredReading {
  const { score, reading, comparisons, baselinePosition } = reviewNight(view, night);
  const recentDays = listCalendarDays(view, getRecentRange(night.id));
  return {
    nightId: night.id,
    uses24HourClock: view.locale.uses24HourClock,
    review: { score, reading, comparisons, baselinePosition },
    recentScores: Object.fromEntries(
      recentDays.map(({ date, scoredNight }) => [date, scoredNight?.score ?? null]),
    ),
  };
}

function getRecentRange(end: DateKey): DateRange {
  return { start: shiftDate(end, 1 - RECENT_DAY_COUNT), end };
}
