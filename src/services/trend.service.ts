import { getDisplayedDifference, type MetricField } from '@/domain/metrics';
import { getComparisonPeriod, type Period } from '@/domain/periods';
import { getMedian, listValues } from '@/domain/statistics';
import { getEarlierDate } from '@/domain/time';
import { buildTrend, type Trend } from '@/domain/trend';
import type { JournalView } from './journal/view';

export interface TrendOverview extends Trend {
  comparisonPeriod: Period;
  /** The median's displayed change from `comparisonPeriod`, or null when either has none. */
  change: number | null;
}

export function getTrend(view: JournalView, field: MetricField, period: Period): TrendOverview {
  const { journal, today, locale } = view;
  const range = { start: period.start, end: getEarlierDate(period.end, today) };
  const trend = buildTrend(journal.nights.listNights(range), field, period);
  const comparisonPeriod = getComparisonPeriod(period, locale);
  const previousNights = journal.nights.listCountedNights(comparisonPeriod);
  const previousMedian = getMedian(field, listValues(previousNights, field));
  const change =
    trend.median === null || previousMedian === null
      ? null
      : getDisplayedDifference(field, trend.median, previousMedian);
  return { ...trend, comparisonPeriod, change };
}

/** Returns total sleep, or time in bed for a user who has no night from a watch. */
export function getDefaultTrendField({ journal, tonightId }: JournalView): MetricField {
  const watchNights = journal.nights.listCountedNightsBefore(tonightId, 'totalSleepMin', 1);
  return watchNights.length > 0 ? 'totalSleepMin' : 'timeInBedMin';
}
