import { range } from 'es-toolkit/math';
import { formatDate, formatMonthDay } from '@/domain/dateFormat';
import { formatDuration, formatShortClockTime } from '@/domain/format';
import type { Locale } from '@/domain/locale';
import { METRICS, type MetricField, type MetricUnit } from '@/domain/metrics';
import type { Period } from '@/domain/periods';
import { countDates, shiftDate } from '@/domain/time';

const MAX_INTERVAL_COUNT = 4;
const STEPS: Record<MetricUnit, number[]> = {
  duration: [15, 30, 60, 120, 180, 240, 360, 720],
  clock: [30, 60, 120, 180, 240, 360, 720],
  count: [1, 2, 5, 10, 20, 50],
  bpm: [2, 5, 10, 20, 50, 100],
};

export interface ValueAxis {
  min: number;
  max: number;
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
  // The margin keeps the lowest bar visible where the axis has no natural zero.
  const getMin = (step: number): number =>
    Math.floor(lowest / step - (hasBars && !isAmount ? 0.25 : 0)) * step;
  const getMax = (step: number): number =>
    Math.max(Math.ceil(highest / step) * step, getMin(step) + step);

  const step =
    STEPS[unit].find((size) => getMax(size) - getMin(size) <= size * MAX_INTERVAL_COUNT) ??
    Math.ceil(highest / MAX_INTERVAL_COUNT);
  const [min, max] = [getMin(step), getMax(step)];
  const ticks = range(min, max + step, step).map((value) => ({
    value,
    label: formatTick(unit, value, locale),
  }));
  return { min, max, ticks };
}

/** Returns the distance of `value` from the top of a plot of `height`. */
export function getY(value: number, { min, max }: ValueAxis, height: number): number {
  return height * (1 - (value - min) / (max - min));
}

export function getDateLabels(period: Period, locale: Locale): AxisLabel[] {
  const dayCount = countDates(period);
  const createLabel = (dayIndex: number, format: (date: string) => string): AxisLabel => ({
    fraction: (dayIndex + 0.5) / dayCount,
    label: format(shiftDate(period.start, dayIndex)),
  });
  const createLabels = (dayIndexes: number[], pattern: string): AxisLabel[] =>
    dayIndexes.map((dayIndex) => createLabel(dayIndex, (date) => formatDate(date, pattern)));

  switch (period.kind) {
    case 'week':
      return createLabels(range(7), 'EEE');
    case 'month':
      return createLabels(range(0, dayCount, 7), 'd');
    case 'quarter':
      return createLabels([15, 45, 76], 'MMM');
    case 'year':
      return createLabels(
        range(12).map((month) => Math.round(15 + month * 30.4)),
        'MMMMM',
      );
    case 'custom': {
      const format = (date: string): string =>
        dayCount > 366 ? formatDate(date, 'MMM yyyy') : formatMonthDay(date, locale);
      const dayIndexes = [1 / 6, 1 / 2, 5 / 6].map((fraction) => Math.floor(dayCount * fraction));
      return [...new Set(dayIndexes)].map((dayIndex) => createLabel(dayIndex, format));
    }
  }
}

function formatTick(unit: MetricUnit, value: number, locale: Locale): string {
  if (unit === 'clock') return formatShortClockTime(value, locale);
  if (unit !== 'duration' || value === 0) return String(value);
  return formatDuration(value).replace(' 00m', '');
}
