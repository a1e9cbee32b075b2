import { maxBy, minBy } from 'es-toolkit/array';
import type { TaggedNight } from '../findings';
import { formatList, formatSentence } from '../format';
import { getMetricValue, getTone, METRICS, type DurationField } from '../metrics';
import { SCORE_WEIGHTS, type Score, type ScorePart } from '../score';
import { describeChange } from './phrases';

const MAX_REASON_COUNT = 2;

export interface RankedNight {
  night: TaggedNight;
  score: Score;
}

export interface NightExtremes {
  best: RankedNight;
  hardest: RankedNight;
}

/** A phone-only night loses no points to awakenings, so it does not compete with watch nights. */
export function listComparableNights(
  nights: readonly RankedNight[],
  durationField: DurationField,
): RankedNight[] {
  return nights.filter(({ night }) => getMetricValue(night, durationField) !== null);
}

/** Returns the nights with the highest and the lowest score, or null when all score alike. */
export function findNightExtremes(
  nights: readonly RankedNight[],
  durationField: DurationField,
): NightExtremes | null {
  const best = maxBy(listComparableNights(nights, durationField), ({ score }) => score.total);
  const hardest = minBy(nights, ({ score }) => score.total);
  return best && hardest && best.score.total > hardest.score.total ? { best, hardest } : null;
}

/** Names the unusual parts that cost `score` the most points. Returns null when it has none. */
export function explainLowScore({ parts }: Score): string | null {
  const reasons = parts
    .filter(isUnusualLoss)
    .sort((a, b) => getLostPoints(b) - getLostPoints(a))
    .slice(0, MAX_REASON_COUNT)
    .map(({ comparison }) => describeChange(comparison.field, comparison.displayedDifference));
  return reasons.length === 0 ? null : formatSentence(`you ${formatList(reasons)} than usual`);
}

/** A usual number of awakenings costs points too, and an early start costs as much as a late one. */
function isUnusualLoss({ name, comparison: { field, displayedDifference } }: ScorePart): boolean {
  if (Math.abs(displayedDifference) < METRICS[field].minChange) return false;
  return name === 'consistency' || getTone(field, displayedDifference) === 'negative';
}

function getLostPoints({ name, points }: ScorePart): number {
  return SCORE_WEIGHTS[name] - points;
}
