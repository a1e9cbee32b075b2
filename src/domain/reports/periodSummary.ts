import { METRICS, type MetricField } from '../metrics';
import type { NightSummary } from '../nights/types';
import { areTimesScattered, getQuartiles, listValues } from '../statistics';
import { wrapClockMinutes } from '../time';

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
  const quartiles = getQuartiles(field, values);
  const { median } = quartiles;
  if (METRICS[field].unit !== 'clock') return { nightCount, median, isScattered: false };
  return {
    nightCount,
    median: wrapClockMinutes(median),
    isScattered: areTimesScattered(quartiles),
  };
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
