import { compareLikeWithLike, type Comparison, type BaselineSource } from '../baseline';
import { IN_BED_FIELDS, METRICS, type MetricField } from '../metrics';
import type { NightSummary } from '../nights/types';

/** The four aspects of a night that the reading covers, and the metric that a watch gives each. */
export const ASPECT_FIELDS = {
  duration: 'totalSleepMin',
  deep: 'deepMin',
  onset: 'onsetMinutesFromMidnight',
  awakenings: 'awakenings',
} as const satisfies Record<string, MetricField>;

export type Aspect = keyof typeof ASPECT_FIELDS;
export const ASPECTS = Object.keys(ASPECT_FIELDS) as Aspect[];

export interface AspectComparison extends Comparison {
  aspect: Aspect;
}

/** Compares each aspect that has a value and a baseline, like with like. */
export function compareAspects(
  night: NightSummary,
  baselineSource: BaselineSource,
): AspectComparison[] {
  return ASPECTS.flatMap((aspect) => {
    const comparison = compareLikeWithLike(night, baselineSource, ASPECT_FIELDS[aspect]);
    return comparison ? { ...comparison, aspect } : [];
  });
}

/** Returns the aspect that `field` measures, with or without a watch. */
export function findAspect(field: MetricField): Aspect | undefined {
  return ASPECTS.find((aspect) => {
    const watchField = ASPECT_FIELDS[aspect];
    return field === watchField || field === IN_BED_FIELDS[watchField];
  });
}

/** Returns the unusual comparisons, largest first. */
export function rankDeviations(comparisons: readonly AspectComparison[]): AspectComparison[] {
  return comparisons
    .filter(({ isUnusual }) => isUnusual)
    .sort((a, b) => getMagnitude(b) - getMagnitude(a));
}

/** True when one of the two deviations is negative and the other is not. */
export function isContrast(a: Comparison, b: Comparison): boolean {
  return (a.tone === 'negative') !== (b.tone === 'negative');
}

/** The distance from the median in interquartile ranges, which count as the smallest change at least. */
function getMagnitude({ field, difference, baseline }: Comparison): number {
  const interquartileRange = baseline.upperQuartile - baseline.lowerQuartile;
  return Math.abs(difference) / Math.max(interquartileRange, METRICS[field].minChange);
}
