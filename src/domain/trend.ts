import { maxBy, minBy } from 'es-toolkit/array';
import { getDifference, getMetricValue, type MetricField } from './metrics';
import { isCounted, type Night } from './nights/types';
import type { Period } from './periods';
import { getMedian, listValues } from './statistics';
import { toDayNumber, type DateKey } from './time';

export interface TrendPoint {
  nightId: DateKey;
  /** The number of dates from the period's start. */
  dayIndex: number;
  /** A clock time is shifted by whole days to lie within 720 minutes of the median. */
  value: number;
  isExcluded: boolean;
}

export interface Trend {
  field: MetricField;
  period: Period;
  /** One point for each night that has the metric, oldest first. */
  points: TrendPoint[];
  /** The number of nights in the period, with or without the metric. */
  nightCount: number;
  /** The number of nights behind `median`. */
  medianNightCount: number;
  median: number | null;
  highest: TrendPoint | undefined;
  lowest: TrendPoint | undefined;
}

export function buildTrend(nights: readonly Night[], field: MetricField, period: Period): Trend {
  const countedValues = listValues(nights.filter(isCounted), field);
  const median = getMedian(field, countedValues);
  const center = median ?? 0;
  const firstDayNumber = toDayNumber(period.start);

  const points = nights.flatMap((night) => {
    const { id, isExcluded } = night;
    const value = getMetricValue(night, field);
    if (value === null) return [];
    return {
      nightId: id,
      dayIndex: toDayNumber(id) - firstDayNumber,
      value: center + getDifference(field, value, center),
      isExcluded,
    };
  });
  const countedPoints = points.filter(({ isExcluded }) => !isExcluded);
  return {
    field,
    period,
    points,
    nightCount: nights.length,
    medianNightCount: countedValues.length,
    median,
    highest: maxBy(countedPoints, ({ value }) => value),
    lowest: minBy(countedPoints, ({ value }) => value),
  };
}
