import { isCounted } from '@/domain/nights/types';
import { countDates, toDayNumber } from '@/domain/time';
import type { Trend, TrendPoint } from '@/domain/trend';
import { alignSpan } from '@/domain/trendSchedule';

/** In the order of the legend. */
export const SHADES = ['value', 'deep', 'core', 'rem', 'unstaged', 'uncounted'] as const;
export type Shade = (typeof SHADES)[number];

/** A part of a night's bar, between two values of the axis. */
export interface ShadedSegment {
  from: number;
  to: number;
  shade: Shade;
}

/** A range of at most this many dates has a bar for each night. A longer one shows weeks. */
const MAX_COLUMN_COUNT = 31;

export function hasNightColumns({ period }: Trend): boolean {
  return countDates(period) <= MAX_COLUMN_COUNT;
}

export function getColumnIndex({ night }: TrendPoint, { period }: Trend): number {
  return toDayNumber(night.id) - toDayNumber(period.start);
}

/** Returns the segments of each date of the period, from the bottom up. */
export function listNightColumns(trend: Trend): ShadedSegment[][] {
  const columns = Array.from({ length: countDates(trend.period) }, (): ShadedSegment[] => []);
  for (const point of trend.points) {
    columns[getColumnIndex(point, trend)] = listSegments(point, trend);
  }
  return columns;
}

/** Returns the median of the metric or, on a clock axis, the median start and end. */
export function listMedians({ summary }: Trend): number[] {
  if (!summary) return [];
  const { median, medianSpan } = summary;
  return medianSpan ? [medianSpan.start, medianSpan.end] : [median];
}

function listSegments(point: TrendPoint, trend: Trend): ShadedSegment[] {
  const bar = getBar(point, trend);
  if (!isCounted(point.night)) return [{ ...bar, shade: 'uncounted' }];
  if (trend.field !== 'totalSleepMin' || !trend.points.some(hasStages)) {
    return [{ ...bar, shade: 'value' }];
  }
  return hasStages(point) ? listStageSegments(point) : [{ ...bar, shade: 'unstaged' }];
}

function getBar({ value, span }: TrendPoint, trend: Trend): Omit<ShadedSegment, 'shade'> {
  if (span) {
    const reference = trend.summary?.medianSpan ?? trend.points[0]?.span ?? span;
    const { start, end } = alignSpan(span, reference.start);
    return { from: start, to: end };
  }
  // A heart rate axis does not start at 0, so a bar from the bottom would exaggerate differences.
  return trend.field === 'hrLowBpm'
    ? { from: value - 0.5, to: value + 0.5 }
    : { from: 0, to: value };
}

function hasStages({ night }: TrendPoint): boolean {
  return night.metrics.deepMin !== null;
}

/** Core is the sleep that is neither deep nor REM. */
function listStageSegments({ night, value }: TrendPoint): ShadedSegment[] {
  const coreStart = night.metrics.deepMin ?? 0;
  const remStart = value - (night.metrics.remMin ?? 0);
  const segments: ShadedSegment[] = [
    { from: 0, to: coreStart, shade: 'deep' },
    { from: coreStart, to: remStart, shade: 'core' },
    { from: remStart, to: value, shade: 'rem' },
  ];
  return segments.filter(({ from, to }) => to > from);
}
