import {
  compareTag,
  listNightsSinceFirstUse,
  LIVE_NIGHT_COUNT,
  sortTagResults,
  splitByTag,
  type TaggedNight,
  type TagResult,
} from '@/domain/findings';
import { isCounted } from '@/domain/nights/types';
import { listDates, shiftDate, type DateKey, type DateRange } from '@/domain/time';
import type { Journal } from './journal/journal';
import type { JournalView } from './journal/view';
import { attachTagIds } from './note.service';
import { listTags } from './tag.service';

/** The live comparison of one tag. */
export interface TagOverview extends TagResult {
  /** The number of recent nights, at most 90, those before the tag's first use too. */
  recentNightCount: number;
  taggedNights: TaggedNight[];
  untaggedNights: TaggedNight[];
}

export interface TagDay {
  date: DateKey;
  isTagged: boolean;
  /** True when the date has a night that counts for comparisons. */
  isCounted: boolean;
}

/** Returns the live comparison of every tag, by its leading finding and then by use. */
export function listLiveTagResults(view: JournalView): TagResult[] {
  const nights = listLiveNights(view.journal, view.today);
  return sortTagResults(
    listTags(view.journal).map((tag) => compareTag(listNightsSinceFirstUse(nights, tag), tag)),
  );
}

/** Returns undefined when the tag no longer exists. */
export function findTagOverview(view: JournalView, tagId: string): TagOverview | undefined {
  const tag = view.journal.tables.tags.getRow(tagId);
  if (!tag) return undefined;
  const recentNights = listLiveNights(view.journal, view.today);
  const nights = listNightsSinceFirstUse(recentNights, tag);
  const [taggedNights, untaggedNights] = splitByTag(nights, tag);
  const recentNightCount = recentNights.length;
  return { ...compareTag(nights, tag), recentNightCount, taggedNights, untaggedNights };
}

export function listTagDays({ journal }: JournalView, tagId: string, range: DateRange): TagDay[] {
  return listDates(range).map((date) => {
    const night = journal.nights.getNight(date);
    return {
      date,
      isTagged: journal.tables.notes.getRow(date)?.tagIds.includes(tagId) ?? false,
      isCounted: night !== undefined && isCounted(night),
    };
  });
}

/** Returns the last 90 counted nights up to `lastNightId`, oldest first. */
export function listLiveNights(journal: Journal, lastNightId: DateKey): TaggedNight[] {
  const nextId = shiftDate(lastNightId, 1);
  const nights = journal.nights.listCountedNightsBefore(nextId, 'timeInBedMin', LIVE_NIGHT_COUNT);
  return attachTagIds(journal, nights.reverse());
}
