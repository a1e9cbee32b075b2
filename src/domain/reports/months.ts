import { groupBy, maxBy, minBy } from 'es-toolkit/array';
import { METRICS, type DurationField } from '../metrics';
import type { NightSummary } from '../nights/types';
import type { DateKey } from '../time';
import { summarizeMetric } from './periodSummary';
import { MIN_REPORT_NIGHTS } from './report';

export interface MonthFigure {
  /** The first date of the month. */
  start: DateKey;
  median: number;
  nightCount: number;
}

export interface MonthExtremes {
  best: MonthFigure;
  hardest: MonthFigure;
}

/** Returns the median of `field` in each month of `nights` that has a month's minimum count. */
export function listMonthFigures(
  nights: readonly NightSummary[],
  field: DurationField,
): MonthFigure[] {
  const nightsByMonth = groupBy(nights, ({ id }) => `${id.slice(0, 7)}-01`);
  return Object.entries(nightsByMonth).flatMap(([start, monthNights]) => {
    const { median, nightCount } = summarizeMetric(monthNights, field, MIN_REPORT_NIGHTS.month);
    return median === null ? [] : { start, median, nightCount };
  });
}

/**
 * Returns the months with the longest and the shortest nights, or null when they differ by less
 * than the smallest change. Scores cannot rank months, because their baseline follows the user.
 */
export function findMonthExtremes(
  months: readonly MonthFigure[],
  field: DurationField,
): MonthExtremes | null {
  const best = maxBy(months, ({ median }) => median);
  const hardest = minBy(months, ({ median }) => median);
  const hasContrast = best && hardest && best.median - hardest.median >= METRICS[field].minChange;
  return hasContrast ? { best, hardest } : null;
}
