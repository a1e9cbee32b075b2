import { groupBy, partition } from 'es-toolkit/array';
import { medianBy } from 'es-toolkit/math';
import { getDifference, getDisplayedDifference, getMetricValue } from './metrics';
import { IN_BED_FIELDS, METRICS, type MetricField } from './metrics';
import type { NightSummary } from './nights/types';
import { getMedian, isDifferenceSignificant, listValues } from './statistics';
import { isWeekend } from './time';

export const MIN_FINDING_NIGHTS = 5;
const MIN_DIFFERENCE_PERCENT = 10;
const SIGNIFICANCE_LEVEL = 0.01;

export type Strength = 'strong' | 'weak';
export type DayType = 'weekend' | 'weekday';

/** One metric of the nights with a habit ("tagged") against the nights without it. */
export interface GroupComparison {
  metric: MetricField;
  taggedMedian: number;
  untaggedMedian: number;
  /** Tagged minus untagged. */
  difference: number;
  taggedNightCount: number;
  untaggedNightCount: number;
  /** Null when the medians are too close to count as different. */
  strength: Strength | null;
  /** The day type of most tagged nights, when that alone keeps the difference from being strong. */
  confoundingDayType: DayType | null;
}

interface Observation {
  value: number;
  isTagged: boolean;
  dayType: DayType;
}

/**
 * Compares `field`, or its in-bed counterpart when a group has fewer than 5 nights with `field`.
 * Returns null when a group has too few nights for either.
 */
export function compareGroups(
  tagged: readonly NightSummary[],
  untagged: readonly NightSummary[],
  field: MetricField,
): GroupComparison | null {
  const inBedField = IN_BED_FIELDS[field];
  const comparison = compareField(tagged, untagged, field);
  return comparison ?? (inBedField ? compareField(tagged, untagged, inBedField) : null);
}

function getDayType({ id }: NightSummary): DayType {
  return isWeekend(id) ? 'weekend' : 'weekday';
}

function compareField(
  tagged: readonly NightSummary[],
  untagged: readonly NightSummary[],
  metric: MetricField,
): GroupComparison | null {
  const taggedValues = listValues(tagged, metric);
  if (taggedValues.length < MIN_FINDING_NIGHTS) return null;
  const untaggedValues = listValues(untagged, metric);
  if (untaggedValues.length < MIN_FINDING_NIGHTS) return null;
  const taggedMedian = getMedian(metric, taggedValues) ?? 0;
  const untaggedMedian = getMedian(metric, untaggedValues) ?? 0;
  const comparison: GroupComparison = {
    metric,
    taggedMedian,
    untaggedMedian,
    difference: getDifference(metric, taggedMedian, untaggedMedian),
    taggedNightCount: taggedValues.length,
    untaggedNightCount: untaggedValues.length,
    strength: null,
    confoundingDayType: null,
  };
  if (!isLargeEnough(comparison)) return comparison;

  const observations = [
    ...listObservations(tagged, comparison, true),
    ...listObservations(untagged, comparison, false),
  ];
  if (!isSignificant(observations)) return { ...comparison, strength: 'weak' };
  if (isSignificant(subtractDayTypeMedians(observations))) {
    return { ...comparison, strength: 'strong' };
  }
  return { ...comparison, strength: 'weak', confoundingDayType: findTaggedDayType(observations) };
}

/** A percentage of a clock time has no meaning, so clock times use their smallest change. */
function isLargeEnough(comparison: GroupComparison): boolean {
  const { metric, taggedMedian, untaggedMedian, difference } = comparison;
  if (METRICS[metric].unit === 'clock') return Math.abs(difference) >= METRICS[metric].minChange;
  return (
    getDisplayedDifference(metric, taggedMedian, untaggedMedian) !== 0 &&
    Math.abs(difference) * 100 >= untaggedMedian * MIN_DIFFERENCE_PERCENT
  );
}

/** Values count from the untagged median, which makes clock times linear. */
function listObservations(
  nights: readonly NightSummary[],
  { metric, untaggedMedian }: GroupComparison,
  isTagged: boolean,
): Observation[] {
  return nights.flatMap((night) => {
    const value = getMetricValue(night, metric);
    if (value === null) return [];
    const dayType = getDayType(night);
    return { value: getDifference(metric, value, untaggedMedian), isTagged, dayType };
  });
}

function isSignificant(observations: readonly Observation[]): boolean {
  const [tagged, untagged] = partition(observations, ({ isTagged }) => isTagged);
  return isDifferenceSignificant(tagged.map(getValue), untagged.map(getValue), SIGNIFICANCE_LEVEL);
}

function subtractDayTypeMedians(observations: readonly Observation[]): Observation[] {
  return Object.values(groupBy(observations, ({ dayType }) => dayType)).flatMap((group) => {
    const groupMedian = medianBy(group, getValue);
    return group.map(({ value, isTagged, dayType }) => ({
      value: value - groupMedian,
      isTagged,
      dayType,
    }));
  });
}

/** Returns the day type that has most tagged nights, and a larger share of them than of the rest. */
function findTaggedDayType(observations: readonly Observation[]): DayType | null {
  const [tagged, untagged] = partition(observations, ({ isTagged }) => isTagged);
  const taggedShare = getWeekendShare(tagged);
  const untaggedShare = getWeekendShare(untagged);
  if (taggedShare > Math.max(0.5, untaggedShare)) return 'weekend';
  return taggedShare < Math.min(0.5, untaggedShare) ? 'weekday' : null;
}

function getWeekendShare(observations: readonly Observation[]): number {
  return observations.filter(({ dayType }) => dayType === 'weekend').length / observations.length;
}

function getValue({ value }: Observation): number {
  return value;
}
