import { clamp, median, sumBy } from 'es-toolkit/math';
import {
  BASELINE_DAY_COUNT,
  MIN_BASELINE_NIGHTS,
  compareLikeWithLike,
  compareMetric,
  type Comparison,
  type BaselineSource,
} from './baseline';
import { getMetricValue, type MetricField } from './metrics';
import { isCounted, type Night, type NightSummary } from './nights/types';
import { shiftDate, type DateKey } from './time';

export const CONSISTENCY_RANGE_MIN = 90;

export const SCORE_WEIGHTS = { duration: 50, consistency: 30, interruptions: 20 } as const;
export type ScorePartName = keyof typeof SCORE_WEIGHTS;
export const SCORE_PART_NAMES = Object.keys(SCORE_WEIGHTS) as ScorePartName[];

export interface ScorePart {
  name: ScorePartName;
  points: number;
  comparison: Comparison;
}

export interface Score {
  /** An integer in 0..100. */
  total: number;
  earnedPoints: number;
  measuredWeight: number;
  /** The measured parts only. */
  parts: ScorePart[];
}

/** Returns null for a partial night, and when no part is measurable. */
export function scoreNight(night: NightSummary, baselineSource: BaselineSource): Score | null {
  const parts = [
    scorePart(
      'duration',
      compareLikeWithLike(night, baselineSource, 'totalSleepMin'),
      ({ value, baseline }) => value / baseline.median,
    ),
    scorePart(
      'consistency',
      compareLikeWithLike(night, baselineSource, 'onsetMinutesFromMidnight'),
      ({ difference }) => 1 - Math.abs(difference) / CONSISTENCY_RANGE_MIN,
    ),
    scorePart(
      'interruptions',
      compareMetric(night, baselineSource, 'awakenings'),
      ({ value, baseline }) => 1 - value / getAwakeningLimit(baseline.median),
    ),
  ].filter((part) => part !== null);
  if (parts.length === 0) return null;

  const earnedPoints = sumBy(parts, ({ points }) => points);
  const measuredWeight = sumBy(parts, ({ name }) => SCORE_WEIGHTS[name]);
  const total = Math.round((earnedPoints / measuredWeight) * 100);
  return { total, earnedPoints, measuredWeight, parts };
}

/**
 * Scores all the `nights` of a date range, oldest first, as `scoreNight` does. Each baseline is read
 * once, and then moves on by one night at a time.
 */
export function scoreNights(
  nights: readonly Night[],
  baselineSource: BaselineSource,
): (Score | null)[] {
  const { baselineWindow } = baselineSource;
  const windows = new Map<MetricField, NightSummary[]>();

  function listNightsBefore(nightId: DateKey, field: MetricField): NightSummary[] {
    const window =
      windows.get(field) ?? baselineSource.listNightsBefore(nightId, field, baselineWindow);
    windows.set(field, window);
    return window;
  }

  return nights.map((night) => {
    const oldestId = shiftDate(night.id, -BASELINE_DAY_COUNT);
    for (const window of windows.values()) {
      while (window.length > baselineWindow || (window.at(-1)?.id ?? oldestId) < oldestId) {
        window.pop();
      }
    }
    const score = scoreNight(night, { baselineWindow, listNightsBefore });
    for (const [field, window] of windows) {
      if (isCounted(night) && getMetricValue(night, field) !== null) window.unshift(night);
    }
    return score;
  });
}

/**
 * Returns the median score of the baseline nights before `nightId` that have the same parts as
 * `score`, or null with fewer than 7. A score without interruptions runs higher than one with them.
 */
export function getUsualScore(
  nightId: DateKey,
  { measuredWeight }: Score,
  baselineSource: BaselineSource,
): number | null {
  const totals = baselineSource
    .listNightsBefore(nightId, 'timeInBedMin', baselineSource.baselineWindow)
    .map((night) => scoreNight(night, baselineSource))
    .flatMap((score) => (score?.measuredWeight === measuredWeight ? score.total : []));
  return totals.length < MIN_BASELINE_NIGHTS ? null : Math.round(median(totals));
}

/** Returns the number of awakenings at which the interruption points reach 0. */
export function getAwakeningLimit(usualAwakenings: number): number {
  return 2 * usualAwakenings + 1;
}

export function findScorePart(score: Score | null, name: ScorePartName): ScorePart | undefined {
  return score?.parts.find((part) => part.name === name);
}

function scorePart(
  name: ScorePartName,
  comparison: Comparison | null,
  getFraction: (comparison: Comparison) => number,
): ScorePart | null {
  if (!comparison) return null;
  const points = SCORE_WEIGHTS[name] * clamp(getFraction(comparison), 0, 1);
  return { name, points, comparison };
}
