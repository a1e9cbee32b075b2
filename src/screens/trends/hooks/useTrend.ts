import { isEqual } from 'es-toolkit/predicate';
import type { MetricField } from '@/domain/metrics';
import type { TrendPeriod } from '@/domain/trendPeriods';
import { findBatchedTrend, findUnbatchedTrend, type TrendOverview } from '@/services/trend.service';
import { useAsyncJournalQuery } from '@/stores/session/useAsyncJournalQuery';
import { useJournalQuery } from '@/stores/session/useJournalQuery';

/** Returns null while a range of more than a year is loading. */
export function useTrend(field: MetricField, period: TrendPeriod): TrendOverview | null {
  const unbatchedTrend = useJournalQuery(findUnbatchedTrend, { field, period });
  const batchedTrend = useAsyncJournalQuery(findBatchedTrend, { field, period });
  const isCurrent = batchedTrend?.field === field && isEqual(batchedTrend.period, period);
  return isCurrent ? batchedTrend : unbatchedTrend;
}
