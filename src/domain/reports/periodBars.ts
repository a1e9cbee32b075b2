import { groupBy } from 'es-toolkit/array';
import type { DurationField } from '../metrics';
import type { NightSummary } from '../nights/types';
import type { CalendarPeriod } from '../periods';
import { countDates, toDayNumber, type DateKey } from '../time';
import { summarizeMetric } from './periodSummary';
import { MIN_REPORT_NIGHTS } from './report';

/** Returns `field` for each date of a week or month, each 7 days of a quarter, each month of a year. */
export function listPeriodBars(
  period: CalendarPeriod,
  nights: readonly NightSummary[],
  field: DurationField,
): (number | null)[] {
  const { barCount, minNightCount, getBarIndex } = getBarLayout(period);
  const nightsByBar = groupBy(nights, ({ id }) => getBarIndex(id));
  return Array.from(
    { length: barCount },
    (_, index) => summarizeMetric(nightsByBar[index] ?? [], field, minNightCount).median,
  );
}

function getBarLayout(period: CalendarPeriod): {
  barCount: number;
  minNightCount: number;
  getBarIndex: (date: DateKey) => number;
} {
  if (period.kind === 'year') {
    const getBarIndex = (date: DateKey): number => Number(date.slice(5, 7)) - 1;
    return { barCount: 12, minNightCount: MIN_REPORT_NIGHTS.month, getBarIndex };
  }
  const isQuarter = period.kind === 'quarter';
  const daysPerBar = isQuarter ? 7 : 1;
  const firstDayNumber = toDayNumber(period.start);
  return {
    barCount: Math.round(countDates(period) / daysPerBar),
    minNightCount: isQuarter ? MIN_REPORT_NIGHTS.week : 1,
    getBarIndex: (date) => Math.floor((toDayNumber(date) - firstDayNumber) / daysPerBar),
  };
}
