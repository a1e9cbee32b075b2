import { compareLikeWithLike, getBaselineProgress, type Comparison } from '@/domain/baseline';
import { METRIC_FIELDS, type Metrics } from '@/domain/metrics';
import type { Night, Timeline } from '@/domain/nights/types';
import type { Tag } from '@/domain/notes';
import { FINDING_NIGHT_COUNT, writeReading, type Reading } from '@/domain/reading/writeReading';
import type { HeartSample } from '@/domain/nights/heart';
import { scoreNight, type Score } from '@/domain/score';
import { listDates, shiftDate, type DateKey, type DateRange } from '@/domain/time';
import { getBaselineSource } from './journal/journal';
import type { JournalView } from './journal/view';
import { hasManualNight } from './nightEdit.service';
import { attachTagIds, getNote, type NoteWithTags } from './note.service';

/** A night with everything that derives from it. */
export interface NightReview {
  night: Night;
  score: Score | null;
  reading: Reading;
  comparisons: Record<keyof Metrics, Comparison | null>;
  note: NoteWithTags | undefined;
  /** How many of the 7 nights of a first baseline exist with this night, in 0..7. */
  baselineProgress: number;
}

export interface NightDetail extends NightReview {
  timeline: Timeline;
  heartSamples: HeartSample[];
  hasManualEntry: boolean;
  previousNightId: DateKey | undefined;
  nextNightId: DateKey | undefined;
}

export interface ScoredNight {
  night: Night;
  score: number | null;
  tags: Tag[];
}

export interface CalendarDay {
  date: DateKey;
  scoredNight: ScoredNight | undefined;
}

export function reviewNight({ journal, locale }: JournalView, night: Night): NightReview {
  const baselineSource = getBaselineSource(journal);
  const note = getNote(journal, night.id);
  const tags = note?.tags ?? [];
  const nextId = shiftDate(night.id, 1);
  const findingNightCount = tags.length > 0 ? FINDING_NIGHT_COUNT : 0;
  const recentNights = attachTagIds(
    journal,
    journal.nights.listCountedNightsBefore(nextId, 'timeInBedMin', findingNightCount).reverse(),
  );
  const reading = writeReading({ night, baselineSource, tags, recentNights, locale });
  const comparisons = Object.fromEntries(
    METRIC_FIELDS.map((field) => [field, compareLikeWithLike(night, baselineSource, field)]),
  ) as NightReview['comparisons'];
  const baselineProgress = getBaselineProgress(baselineSource, night);
  return {
    night,
    score: scoreNight(night, baselineSource),
    reading,
    comparisons,
    note,
    baselineProgress,
  };
}

export function getNightReview(view: JournalView, nightId: DateKey): NightReview | undefined {
  const night = view.journal.nights.getNight(nightId);
  return night && reviewNight(view, night);
}

export function getNightDetail(view: JournalView, nightId: DateKey): NightDetail | undefined {
  const review = getNightReview(view, nightId);
  if (!review) return undefined;
  const { nights } = view.journal;
  const nextNightId = nights.findNightAfter(nightId)?.id;
  return {
    ...review,
    timeline: nights.getTimeline(nightId),
    heartSamples: nights.getHeartSamples(nightId),
    hasManualEntry: hasManualNight(view.journal, nightId),
    previousNightId: nights.findNightBefore(nightId)?.id,
    nextNightId: nextNightId && nextNightId <= view.today ? nextNightId : undefined,
  };
}

export function listCalendarDays({ journal, today }: JournalView, range: DateRange): CalendarDay[] {
  const baselineSource = getBaselineSource(journal);
  return listDates(range).map((date) => {
    const night = date <= today ? journal.nights.getNight(date) : undefined;
    const scoredNight = night && {
      night,
      score: scoreNight(night, baselineSource)?.total ?? null,
      tags: getNote(journal, date)?.tags ?? [],
    };
    return { date, scoredNight };
  });
}
