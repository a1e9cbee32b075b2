import { clamp, sumBy } from 'es-toolkit/math';
import {
  compareLikeWithLike,
  compareMetric,
  type Comparison,
  type BaselineSource,
} from './baseline';
import type { NightSummary } from './nights/types';

const CONSISTENCY_RANGE_MIN = 90;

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
  if (night.isPartial) return null;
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
      ({ value, baseline }) => 1 - value / (2 * baseline.median + 1),
    ),
  ].filter((part) => part !== null);
  if (parts.length === 0) return null;

  const earnedPoints = sumBy(parts, ({ points }) => points);
  const measuredWeight = sumBy(parts, ({ name }) => SCORE_WEIGHTS[name]);
  const total = Math.round((earnedPoints / measuredWeight) * 100);
  return { total, earnedPoints, measuredWeight, parts };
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
