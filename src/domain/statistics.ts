import { medianSorted, probit, quantileSorted, wilcoxonRankSum } from 'simple-statistics';
import { getMetricValue, METRICS, type MetricField } from './metrics';
import type { NightSummary } from './nights/types';
import { MINUTES_PER_DAY, wrapClockMinutes } from './time';

const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY;
const MAX_TYPICAL_RANGE_MIN = 180;

/** For clock times the three values are ordered, so they can lie outside -720..720. */
export interface Quartiles {
  lowerQuartile: number;
  median: number;
  upperQuartile: number;
}

export function listValues(nights: readonly NightSummary[], field: MetricField): number[] {
  return nights.map((night) => getMetricValue(night, field)).filter((value) => value !== null);
}

/** Returns the quartiles of the non-empty `values`, by linear interpolation. */
export function getQuartiles(field: MetricField, values: readonly number[]): Quartiles {
  const sorted = sortValues(field, values);
  return {
    lowerQuartile: quantileSorted(sorted, 0.25),
    median: medianSorted(sorted),
    upperQuartile: quantileSorted(sorted, 0.75),
  };
}

/** Returns the median, a clock time in -720..720, or null when `values` is empty. */
export function getMedian(field: MetricField, values: readonly number[]): number | null {
  if (values.length === 0) return null;
  const median = medianSorted(sortValues(field, values));
  return METRICS[field].unit === 'clock' ? wrapClockMinutes(median) : median;
}

/** True when clock times spread too widely, as with rotating shifts, for their median to be typical. */
export function areTimesScattered({ lowerQuartile, upperQuartile }: Quartiles): boolean {
  return upperQuartile - lowerQuartile > MAX_TYPICAL_RANGE_MIN;
}

/** Two-sided Mann-Whitney U test of `a` against `b`. */
export function isDifferenceSignificant(a: number[], b: number[], significance: number): boolean {
  const zScore = toZScore(wilcoxonRankSum(a, b), a.length, b.length);
  return Math.abs(zScore) > probit(1 - significance / 2);
}

/** The plain normal approximation of U, from the first sample's `rankSum` in the pooled samples. */
export function toZScore(rankSum: number, count: number, otherCount: number): number {
  const pooledCount = count + otherCount;
  const expectedRankSum = (count * (pooledCount + 1)) / 2;
  return (rankSum - expectedRankSum) / Math.sqrt((count * otherCount * (pooledCount + 1)) / 12);
}

/** Returns the rank of each of `values`, from 1. Equal values share the mean of their ranks. */
export function listRanks(values: readonly number[]): number[] {
  const sorted = [...values].sort((a, b) => a - b);
  return values.map((value) => (sorted.indexOf(value) + sorted.lastIndexOf(value)) / 2 + 1);
}

/** Returns `values` on one linear scale, so that clock times can be ranked and subtracted. */
export function toLinearValues(field: MetricField, values: readonly number[]): number[] {
  return METRICS[field].unit === 'clock' ? unwrapClockTimes(values) : [...values];
}

function sortValues(field: MetricField, values: readonly number[]): number[] {
  return toLinearValues(field, values).sort((a, b) => a - b);
}

/** Shifts each time by whole days so that it lies within 720 minutes of the circular mean. */
function unwrapClockTimes(times: readonly number[]): number[] {
  let sineSum = 0;
  let cosineSum = 0;
  for (const time of times) {
    sineSum += Math.sin(time * RADIANS_PER_MINUTE);
    cosineSum += Math.cos(time * RADIANS_PER_MINUTE);
  }
  const mean = Math.atan2(sineSum, cosineSum) / RADIANS_PER_MINUTE;
  return times.map((time) => time + Math.round((mean - time) / MINUTES_PER_DAY) * MINUTES_PER_DAY);
}
