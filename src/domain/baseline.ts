import { getDifference, getDisplayedDifference, getTone } from './metrics';
import type { MetricField, Tone } from './metrics';
import type { Night, NightSummary } from './nights/types';
import { getQuartiles, listValues, type Quartiles } from './statistics';
import type { DateKey } from './time';

export const DEFAULT_BASELINE_WINDOW = 28;
export const MIN_BASELINE_NIGHTS = 7;

/** Absorbs floating-point error, so that a value equal to a quartile is never beyond it. */
const EPSILON = 1e-9;

/** The nights that count for comparisons, and how many of them form a baseline. */
export interface History {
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
  /** Neutral unless the value lies beyond a quartile. */
  tone: Tone;
}

/** Returns the baseline of `field` before `nightId`, or null while it has fewer than 7 values. */
export function getBaseline(
  history: History,
  nightId: DateKey,
  field: MetricField,
): Baseline | null {
  const nights = history.listNightsBefore(nightId, field, history.baselineWindow);
  if (nights.length < MIN_BASELINE_NIGHTS) return null;
  return { ...getQuartiles(field, listValues(nights, field)), nightCount: nights.length };
}

/** Returns null when the night lacks `field` or its baseline is still forming. */
export function compareMetric(
  night: NightSummary,
  history: History,
  field: MetricField,
): Comparison | null {
  const value = night.metrics[field];
  if (value === null) return null;
  const baseline = getBaseline(history, night.id, field);
  if (!baseline) return null;

  const { lowerQuartile, median, upperQuartile } = baseline;
  const difference = getDifference(field, value, median);
  const displayedDifference = getDisplayedDifference(field, value, median);
  const isBeyondQuartile =
    difference < lowerQuartile - median - EPSILON || difference > upperQuartile - median + EPSILON;
  const tone = isBeyondQuartile ? getTone(field, displayedDifference) : 'neutral';
  return { field, value, baseline, difference, displayedDifference, tone };
}

/** Compares total sleep, or time in bed where the night or its baseline has no total sleep. */
export function compareDuration(night: NightSummary, history: History): Comparison | null {
  return (
    compareMetric(night, history, 'totalSleepMin') ?? compareMetric(night, history, 'timeInBedMin')
  );
}

/** Returns the number of counted nights before `nightId`, up to the baseline window. */
export function countBaselineNights(history: History, nightId: DateKey): number {
  return history.listNightsBefore(nightId, 'timeInBedMin', history.baselineWindow).length;
}

/** Returns how many of the 7 nights of a first baseline exist once `night` is recorded. */
export function getBaselineProgress(history: History, night: Night): number {
  const nightCount = countBaselineNights(history, night.id) + (night.isExcluded ? 0 : 1);
  return Math.min(nightCount, MIN_BASELINE_NIGHTS);
}
