import { range } from 'es-toolkit/math';
import { formatDuration, formatShortClockTime } from '@/domain/format';
import type { Locale } from '@/domain/locale';
import { METRICS, type MetricField, type MetricUnit } from '@/domain/metrics';

const STEPS: Record<MetricUnit, number[]> = {
  duration: [15, 30, 60, 120, 180, 240, 360, 720],
  clock: [30, 60, 120, 180, 240, 300, 360, 480, 720],
  count: [1, 2, 5, 10, 20, 50],
  bpm: [2, 5, 10, 20, 50, 100],
};

export interface ValueAxis {
  min: number;
  max: number;
  /** True when `min` is at the top, as on a clock axis, where time runs downwards. */
  isInverted: boolean;
  /** Evenly spaced, from `min` to `max`. */
  ticks: { value: number; label: string }[];
}

export interface AxisLabel {
  /** The position along the axis, in 0..1. */
  fraction: number;
  label: string;
}

/** Returns round limits around the non-empty `values`. Bars of an amount start at 0. */
export function getValueAxis(
  field: MetricField,
  values: readonly number[],
  hasBars: boolean,
  locale: Locale,
): ValueAxis {
  const { unit } = METRICS[field];
  const isAmount = unit === 'duration' || unit === 'count';
  const lowest = hasBars && isAmount ? 0 : Math.min(...values);
  const highest = Math.max(...values);
  const maxIntervalCount = hasBars ? 5 : 4;

  function getMin(step: number): number {
    // A clock axis can start at any full hour.
    const multiple = unit === 'clock' ? Math.min(step, 60) : step;
    return Math.floor(lowest / multiple) * multiple;
  }
  const countIntervals = (step: number): number =>
    Math.max(Math.ceil((highest - getMin(step)) / step), 1);

  const step =
    STEPS[unit].find((size) => countIntervals(size) <= maxIntervalCount) ??
    Math.ceil(highest / maxIntervalCount);
  const min = getMin(step);
  const max = min + countIntervals(step) * step;
  const ticks = range(min, max + step, step).map((value) => ({
    value,
    label: formatTick(unit, value, locale),
  }));
  return { min, max, isInverted: unit === 'clock', ticks };
}

/** Returns the distance of `value` from the top of a plot of `height`. */
export function getY(value: number, { min, max, isInverted }: ValueAxis, height: number): number {
  const fraction = (value - min) / (max - min);
  return height * (isInverted ? fraction : 1 - fraction);
}

function formatTick(unit: MetricUnit, value: number, locale: Locale): string {
  if (unit === 'clock') return formatShortClockTime(value, locale);
  if (unit !== 'duration' || value === 0) return String(value);
  return formatDuration(value).replace(' 00m', '');
}
