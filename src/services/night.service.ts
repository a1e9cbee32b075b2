import { keyBy } from 'es-toolkit/array';
import { compareLikeWithLike, getBaselineProgress, type Comparison } from '@/domain/baseline';
import { findLiveTagFindings } from '@/domain/findings';
import { METRIC_FIELDS, type Metrics } from '@/domain/metrics';
import type { Night, Timeline } from '@/domain/nights/types';
import { writeReading, type Reading } from '@/domain/reading/writeReading';
import type { HeartSample } from '@/domain/nights/heart';
import { getUsualScore, scoreNight, scoreNights, type Score } from '@/domain/score';
import { getEarlierDate, listDates, shiftDate, type DateKey, type DateRange } from '@/domain/time';
import { findActiveChange } from './change.service';
import { findExperimentOnNight } from './experiment.service';
import { listLiveNights } from './findings.service';
import { getBaselineSource } from './journal/journal';
import type { JournalView } from './journal/view';
import { getNote, type NoteWithTags } from './note.service';

/** A night with everything that derives from it. */
export interface NightReview {
  night: Night;
  score: Score | null;
  /** The median of the earlier scores that have the same parts. */
  usualScore: number | null;
  reading: Reading;
  /** Like with like: a comparison's own `field` names the metric that was compared. */
  comparisons: Record<keyof Metrics, Comparison | null>;
  note: NoteWithTags | undefined;
  /** How many of the 7 nights of a first baseline exist with this night, in 0..7. */
  baselineProgress: number;
}

export interface NightDetail extends NightReview {
  timeline: Timeline;
  heartSamples: HeartSample[];
  previousNightId: DateKey | undefined;
  nextNightId: DateKey | undefined;
}

export interface ScoredNight {
  night: Night;
  score: number | null;
}

export interface CalendarDay {
  date: DateKey;
  scoredNight: ScoredNight | undefined;
}

export function reviewNight({ journal, locale }: JournalView, night: Night): NightReview {
  const baselineSource = getBaselineSource(journal);
  const note = getNote(journal, night.id);
  const tags = note?.tags ?? [];
  const score = scoreNight(night, baselineSource);
  const comparisons = Object.fromEntries(
    METRIC_FIELDS.map((field) => [field, compareLikeWithLike(night, baselineSource, field)]),
  ) as NightReview['comparisons'];
  const reading = writeReading({
    night,
    baselineSource,
    tags,
    findings: tags.length > 0 ? findLiveTagFindings(listLiveNights(journal, night.id), tags) : [],
    change: findActiveChange(journal, night.id),
    experiment: findExperimentOnNight(journal, shiftDate(night.id, 1)) ?? null,
    locale,
  });
  return {
    night,
    score,
    usualScore: score && getUsualScore(night.id, score, baselineSource),
    reading,
    comparisons,
    note,
    baselineProgress: getBaselineProgress(baselineSource, night),
  };
}

export function getNightReview(view: JournalView, nightId: DateKey): NightReview | undefined {
  const night = view.journal.nights.getNight(nightId);
  return night && reviewNight(view, night);
}

export function getNightTimeline({ journal }: JournalView, nightId: DateKey): Timeline {
  return journal.nights.getTimeline(nightId);
}

export function getNightDetail(view: JournalView, nightId: DateKey): NightDetail | undefined {
  const review = getNightReview(view, nightId);
  if (!review) return undefined;
  const { nights } = view.journal;
  const nextNightId = nights.findNightAfter(nightId)?.id;
  return {
    ...review,
    timeline: nights.getTimeline(nightId),
    heartSamples: nights.getSleepHeartSamples(nightId),
    previousNightId: nights.findNightBefore(nightId)?.id,
    nextNightId: nextNightId && nextNightId <= view.today ? nextNightId : undefined,
  };
}

/** Returns every night of `range` up to today with its score, oldest first. */
export function listScoredNights({ journal, today }: JournalView, range: DateRange): ScoredNight[] {
  const nights = journal.nights.listNights({ ...range, end: getEarlierDate(range.end, today) });
  const scores = scoreNights(nights, getBaselineSource(journal));
  return nights.map((night, index) => ({
    night,
    score: scores[index]?.total ?? null,
  }));
}

export function listCalendarDays(view: JournalView, range: DateRange): CalendarDay[] {
  const nightsById = keyBy(listScoredNights(view, range), ({ night }) => night.id);
  return listDates(range).map((date) => ({ date, scoredNight: nightsById[date] }));
}
