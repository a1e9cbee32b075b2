import { compareLikeWithLike, type Comparison, type BaselineSource } from '../baseline';
import type { MetricField } from '../metrics';
import type { NightSummary } from '../nights/types';

const RECENT_NIGHT_COUNT = 7;
const PERSISTENT_NIGHT_COUNT = 5;

/** The four aspects of a night that the reading covers. */
export type Aspect = 'duration' | 'deep' | 'onset' | 'awakenings';

export interface AspectComparison extends Comparison {
  aspect: Aspect;
}

const ASPECT_FIELDS: [Aspect, MetricField][] = [
  ['duration', 'totalSleepMin'],
  ['deep', 'deepMin'],
  ['onset', 'onsetMinutesFromMidnight'],
  ['awakenings', 'awakenings'],
];

/** Compares each aspect that has a value and a baseline. */
export function compareAspects(
  night: NightSummary,
  baselineSource: BaselineSource,
): AspectComparison[] {
  return ASPECT_FIELDS.flatMap(([aspect, field]) => {
    const comparison = compareLikeWithLike(night, baselineSource, field);
    return comparison ? { ...comparison, aspect } : [];
  });
}

/** Returns the comparisons that lie beyond a quartile, largest first. */
export function rankDeviations(comparisons: readonly AspectComparison[]): AspectComparison[] {
  return comparisons
    .filter(({ tone }) => tone !== 'neutral')
    .sort((a, b) => getMagnitude(b) - getMagnitude(a));
}

/** Returns an aspect that was negative on 5 of the 7 nights that end with `night`, if any. */
export function findPersistentAspect(
  night: NightSummary,
  baselineSource: BaselineSource,
): Aspect | undefined {
  const earlierNights = baselineSource.listNightsBefore(
    night.id,
    'timeInBedMin',
    RECENT_NIGHT_COUNT - 1,
  );
  const negativeAspects = [night, ...earlierNights]
    .flatMap((recentNight) => compareAspects(recentNight, baselineSource))
    .filter(({ tone }) => tone === 'negative')
    .map(({ aspect }) => aspect);
  return negativeAspects.find(
    (aspect) =>
      negativeAspects.filter((other) => other === aspect).length >= PERSISTENT_NIGHT_COUNT,
  );
}

function getMagnitude({ difference, baseline }: Comparison): number {
  return Math.abs(difference) / Math.max(baseline.upperQuartile - baseline.lowerQuartile, 1);
}
