import { METRICS, type MetricField } from '../metrics';
import type { NightSummary } from '../nights/types';
import { getQuartiles, listValues } from '../statistics';
import { wrapClockMinutes } from '../time';

/** Clock times with a wider interquartile range have no typical value. */
const MAX_TYPICAL_RANGE_MIN = 180;

export interface MetricSummary {
  /** The number of nights that have the metric. */
  nightCount: number;
  /** Null when `nightCount` is under the minimum. */
  median: number | null;
  /** True for clock times that spread too widely for their median to be typical. */
  isScattered: boolean;
}

/** The figures of one period. They depend on its counted nights and on nothing else. */
export interface PeriodSummary {
  nightCount: number;
  metrics: Record<MetricField, MetricSummary>;
}

/** The duration and the start of a night, both from a watch or both from the time in bed. */
export type FieldPair = typeof WATCH_PAIR | typeof IN_BED_PAIR;

export const WATCH_PAIR = {
  durationField: 'totalSleepMin',
  onsetField: 'onsetMinutesFromMidnight',
} as const;

export const IN_BED_PAIR = {
  durationField: 'timeInBedMin',
  onsetField: 'bedtimeMinutesFromMidnight',
} as const;

export const SUMMARY_FIELDS = Object.keys(METRICS) as MetricField[];

export function summarizeNights(
  nights: readonly NightSummary[],
  minNightCount: number,
): PeriodSummary {
  const metrics = Object.fromEntries(
    SUMMARY_FIELDS.map((field) => [field, summarizeMetric(nights, field, minNightCount)]),
  ) as PeriodSummary['metrics'];
  return { nightCount: nights.length, metrics };
}

export function summarizeMetric(
  nights: readonly NightSummary[],
  field: MetricField,
  minNightCount: number,
): MetricSummary {
  const values = listValues(nights, field);
  const nightCount = values.length;
  if (nightCount < minNightCount) return { nightCount, median: null, isScattered: false };
  const { lowerQuartile, median, upperQuartile } = getQuartiles(field, values);
  if (METRICS[field].unit !== 'clock') return { nightCount, median, isScattered: false };
  const isScattered = upperQuartile - lowerQuartile > MAX_TYPICAL_RANGE_MIN;
  return { nightCount, median: wrapClockMinutes(median), isScattered };
}

/** Returns the watch pair when each of `groups` has `minNightCount` nights from a watch. */
export function selectFieldPair(
  groups: readonly (readonly NightSummary[])[],
  minNightCount: number,
): FieldPair {
  const hasWatchNights = groups.every(
    (nights) => listValues(nights, 'totalSleepMin').length >= minNightCount,
  );
  return hasWatchNights ? WATCH_PAIR : IN_BED_PAIR;
}
