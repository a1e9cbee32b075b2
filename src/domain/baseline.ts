import {
  getDifference,
  getDisplayedDifference,
  getMetricValue,
  getTone,
  IN_BED_FIELDS,
  METRICS,
} from './metrics';
import type { MetricField, Tone } from './metrics';
import { isCounted, type Night, type NightSummary } from './nights/types';
import { getQuartiles, listValues, type Quartiles } from './statistics';
import type { DateKey } from './time';

export const DEFAULT_BASELINE_WINDOW = 28;
export const MIN_BASELINE_NIGHTS = 7;
/** How far back a baseline reaches. */
export const BASELINE_DAY_COUNT = 365;

/** Absorbs floating-point error, so that a value equal to a threshold compares as equal. */
const EPSILON = 1e-9;

/** The nights that count for comparisons, and how many of them form a baseline. */
export interface BaselineSource {
  baselineWindow: number;
  /** Returns at most `limit` counted nights before `nightId` that have `field`, newest first. */
  listNightsBefore(nightId: DateKey, field: MetricField, limit: number): NightSummary[];
}

export interface Baseline extends Quartiles {
  nightCount: number;
}

/** One metric of a night against the user's usual. */
export interface Comparison {
  field: MetricField;
  value: number;
  baseline: Baseline;
  /** `value - median`, unrounded. */
  difference: number;
  /** 0 when the value and the median display alike. */
  displayedDifference: number;
  /** True when the value lies beyond a quartile, and at least the smallest change from the median. */
  isUnusual: boolean;
  /** Neutral for a usual value, and for an early night, which costs consistency points. */
  tone: Tone;
}

/** Returns the baseline of `field` before `nightId`, or null while it has fewer than 7 values. */
export function getBaseline(
  baselineSource: BaselineSource,
  nightId: DateKey,
  field: MetricField,
): Baseline | null {
  const nights = baselineSource.listNightsBefore(nightId, field, baselineSource.baselineWindow);
  if (nights.length < MIN_BASELINE_NIGHTS) return null;
  return { ...getQuartiles(field, listValues(nights, field)), nightCount: nights.length };
}

/** Returns null when the night is partial or lacks `field`, or its baseline is still forming. */
export function compareMetric(
  night: NightSummary,
  baselineSource: BaselineSource,
  field: MetricField,
): Comparison | null {
  const value = getMetricValue(night, field);
  if (value === null || night.isPartial) return null;
  const baseline = getBaseline(baselineSource, night.id, field);
  if (!baseline) return null;

  const { lowerQuartile, median, upperQuartile } = baseline;
  const difference = getDifference(field, value, median);
  const displayedDifference = getDisplayedDifference(field, value, median);
  const isBeyondQuartile =
    difference < lowerQuartile - median - EPSILON || difference > upperQuartile - median + EPSILON;
  const { minChange, unit } = METRICS[field];
  const isUnusual = isBeyondQuartile && Math.abs(difference) >= minChange - EPSILON;
  const isEarly = unit === 'clock' && difference < 0;
  const tone = isUnusual && !isEarly ? getTone(field, difference) : 'neutral';
  return { field, value, baseline, difference, displayedDifference, isUnusual, tone };
}

/** Compares `field`, or its in-bed counterpart when the night or its baseline lacks `field`. */
export function compareLikeWithLike(
  night: NightSummary,
  baselineSource: BaselineSource,
  field: MetricField,
): Comparison | null {
  const inBedField = IN_BED_FIELDS[field];
  const comparison = compareMetric(night, baselineSource, field);
  return comparison ?? (inBedField ? compareMetric(night, baselineSource, inBedField) : null);
}

/** Returns the number of counted nights before `nightId`, up to the baseline window. */
export function countBaselineNights(baselineSource: BaselineSource, nightId: DateKey): number {
  return baselineSource.listNightsBefore(nightId, 'timeInBedMin', baselineSource.baselineWindow)
    .length;
}

/** Returns how many of the 7 nights of a first baseline exist once `night` is recorded. */
export function getBaselineProgress(baselineSource: BaselineSource, night: Night): number {
  const nightCount = countBaselineNights(baselineSource, night.id) + (isCounted(night) ? 1 : 0);
  return Math.min(nightCount, MIN_BASELINE_NIGHTS);
}
