import { maxBy, minBy, partition, uniq } from 'es-toolkit/array';
import { getDifference, getMetricValue, type MetricField } from './metrics';
import { isCounted, type Night } from './nights/types';
import { summarizeMetric } from './reports/periodSummary';
import { getQuartiles, type Quartiles } from './statistics';
import { isWeekend, type DateRange } from './time';
import type { NightSource } from './trendFields';
import type { TrendPeriod } from './trendPeriods';
import { getClockSpan, getMedianSpan, SPAN_START_FIELDS, type ClockSpan } from './trendSchedule';

/** One night does not describe weekdays or weekends. */
const MIN_DAY_TYPE_NIGHTS = 2;

/** A night that has the metric. */
export interface TrendPoint {
  night: Night;
  value: number;
  /** Null unless the metric has a clock axis. */
  span: ClockSpan | null;
}

/** One week of a trend. It depends on no other week, so a long range is computed in batches. */
export interface TrendWeek extends DateRange {
  /** The source of each night, with or without the metric. */
  sources: NightSource[];
  points: TrendPoint[];
  quartiles: Quartiles | null;
}

/** The medians of a non-empty group of counted points. */
export interface TrendSummary {
  nightCount: number;
  median: number;
  /** True for clock times that spread too widely for their median to be typical. */
  isScattered: boolean;
  medianSpan: ClockSpan | null;
}

export interface Trend {
  field: MetricField;
  period: TrendPeriod;
  weeks: TrendWeek[];
  /** Oldest first, with partial and left-out nights. */
  points: TrendPoint[];
  /** The number of nights in the period, with or without the metric. */
  nightCount: number;
  /** The distinct sources of those nights. */
  sources: NightSource[];
  summary: TrendSummary | null;
  /** Null when the counted points do not differ. */
  extremes: { highest: TrendPoint; lowest: TrendPoint } | null;
}

export interface DayTypeSummaries {
  weekdays: TrendSummary;
  weekends: TrendSummary;
}

export function buildTrendWeek(
  nights: readonly Night[],
  field: MetricField,
  dates: DateRange,
): TrendWeek {
  const points = nights.flatMap((night) => {
    const value = getMetricValue(night, field);
    return value === null ? [] : { night, value, span: getClockSpan(night, field) };
  });
  return {
    ...dates,
    sources: nights.map(({ source }) => source),
    points,
    quartiles: getCountedQuartiles(points, field),
  };
}

export function buildTrend(weeks: TrendWeek[], field: MetricField, period: TrendPeriod): Trend {
  const points = weeks.flatMap((week) => week.points);
  const sources = weeks.flatMap((week) => week.sources);
  const countedPoints = listCountedPoints(points);
  const summary = summarizePoints(countedPoints, field, 1);
  return {
    field,
    period,
    weeks,
    points,
    nightCount: sources.length,
    sources: uniq(sources),
    summary,
    extremes: summary && findExtremes(countedPoints, field, summary.median),
  };
}

/**
 * Groups the nights by the date of waking. Returns null for a metric without a clock axis, and
 * when a day type has too few nights.
 */
export function summarizeDayTypes({ points, field }: Trend): DayTypeSummaries | null {
  if (!SPAN_START_FIELDS[field]) return null;
  const [weekendPoints, weekdayPoints] = partition(listCountedPoints(points), ({ night }) =>
    isWeekend(night.id),
  );
  const weekdays = summarizePoints(weekdayPoints, field, MIN_DAY_TYPE_NIGHTS);
  const weekends = summarizePoints(weekendPoints, field, MIN_DAY_TYPE_NIGHTS);
  return weekdays && weekends && { weekdays, weekends };
}

/** Returns null when none of `points` counts. */
export function getCountedQuartiles(
  points: readonly TrendPoint[],
  field: MetricField,
): Quartiles | null {
  const values = listCountedPoints(points).map(({ value }) => value);
  return values.length > 0 ? getQuartiles(field, values) : null;
}

function listCountedPoints(points: readonly TrendPoint[]): TrendPoint[] {
  return points.filter(({ night }) => isCounted(night));
}

function summarizePoints(
  points: readonly TrendPoint[],
  field: MetricField,
  minNightCount: number,
): TrendSummary | null {
  const nights = points.map(({ night }) => night);
  const { nightCount, median, isScattered } = summarizeMetric(nights, field, minNightCount);
  if (median === null) return null;
  const spans = points.map(({ span }) => span).filter((span) => span !== null);
  return { nightCount, median, isScattered, medianSpan: getMedianSpan(spans) };
}

/** Ranks `points` by their difference from `median`, because clock times are circular. */
function findExtremes(
  points: readonly TrendPoint[],
  field: MetricField,
  median: number,
): Trend['extremes'] {
  const getRank = ({ value }: TrendPoint): number => getDifference(field, value, median);
  const highest = maxBy(points, getRank);
  const lowest = minBy(points, getRank);
  return highest && lowest && highest !== lowest ? { highest, lowest } : null;
}
