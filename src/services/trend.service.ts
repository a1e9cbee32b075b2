import { getDisplayedDifference, type MetricField } from '@/domain/metrics';
import { getComparisonPeriod, type Period } from '@/domain/periods';
import { getEarlierDate, getLaterDate, shiftDate } from '@/domain/time';
import { buildTrend, type Trend } from '@/domain/trend';
import { yieldToUi } from '@/lib/scheduling';
import type { JournalView } from './journal/view';
import { getPeriodSummary } from './periodSummary.service';

const PRELOAD_DAY_COUNT = 200;

export interface TrendOverview extends Trend {
  comparisonPeriod: Period;
  /** The median's displayed change from `comparisonPeriod`, or null when either has none. */
  change: number | null;
}

/** Reads the nights that `getTrend` needs into memory, and yields to the UI between batches. */
export async function preloadTrend(
  { journal, locale }: JournalView,
  period: Period,
): Promise<void> {
  const firstNightId = journal.nights.findFirstNightId() ?? period.end;
  let start = getLaterDate(getComparisonPeriod(period, locale).start, firstNightId);
  for (; start <= period.end; start = shiftDate(start, PRELOAD_DAY_COUNT)) {
    journal.nights.listNights({ start, end: shiftDate(start, PRELOAD_DAY_COUNT - 1) });
    await yieldToUi();
  }
}

export function getTrend(view: JournalView, field: MetricField, period: Period): TrendOverview {
  const { journal, today, locale } = view;
  const range = { start: period.start, end: getEarlierDate(period.end, today) };
  const trend = buildTrend(journal.nights.listNights(range), field, period);
  const comparisonPeriod = getComparisonPeriod(period, locale);
  const previousMedian = getPeriodSummary(journal, comparisonPeriod).medians[field];
  const change =
    trend.median === null || previousMedian === null
      ? null
      : getDisplayedDifference(field, trend.median, previousMedian);
  return { ...trend, comparisonPeriod, change };
}
