import { compareDuration, compareMetric, type Comparison, type History } from '../baseline';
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
  ['deep', 'deepMin'],
  ['onset', 'onsetMinutesFromMidnight'],
  ['awakenings', 'awakenings'],
];

/** Compares each aspect that has a value and a baseline. */
export function compareAspects(night: NightSummary, history: History): AspectComparison[] {
  const candidates: [Aspect, Comparison | null][] = [
    ['duration', compareDuration(night, history)],
    ...ASPECT_FIELDS.map(([aspect, field]): [Aspect, Comparison | null] => [
      aspect,
      compareMetric(night, history, field),
    ]),
  ];
  return candidates.flatMap(([aspect, comparison]) =>
    comparison ? { ...comparison, aspect } : [],
  );
}

/** Returns the comparisons that lie beyond a quartile, largest first. */
export function rankDeviations(comparisons: readonly AspectComparison[]): AspectComparison[] {
  return comparisons
    .filter(({ tone }) => tone !== 'neutral')
    .sort((a, b) => getMagnitude(b) - getMagnitude(a));
}

/** Returns an aspect that was negative on 5 of the 7 nights that end with `night`, if any. */
export function findPersistentAspect(night: NightSummary, history: History): Aspect | undefined {
  const earlierNights = history.listNightsBefore(night.id, 'timeInBedMin', RECENT_NIGHT_COUNT - 1);
  const negativeAspects = [night, ...earlierNights]
    .flatMap((recentNight) => compareAspects(recentNight, history))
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
