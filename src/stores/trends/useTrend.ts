import { useEffect, useState } from 'react';
import type { MetricField } from '@/domain/metrics';
import type { TrendPeriod } from '@/domain/trendPeriods';
import type { JournalView } from '@/services/journal/view';
import { getTrend, isBatchedPeriod, loadTrend, type TrendOverview } from '@/services/trend.service';
import { useJournalQuery, useJournalView } from '../session/useJournalQuery';

/** Returns null while a range of several years is loading. */
export function useTrend(field: MetricField, period: TrendPeriod): TrendOverview | null {
  const unbatchedTrend = useJournalQuery(findUnbatchedTrend, field, period);
  const batchedTrend = useBatchedTrend(field, period);
  return unbatchedTrend ?? batchedTrend;
}

function findUnbatchedTrend(
  view: JournalView,
  field: MetricField,
  period: TrendPeriod,
): TrendOverview | null {
  return isBatchedPeriod(period) ? null : getTrend(view, field, period);
}

/** After a change to the journal, the previous result stays until the next one has loaded. */
function useBatchedTrend(field: MetricField, { start, end }: TrendPeriod): TrendOverview | null {
  const view = useJournalView();
  const [trend, setTrend] = useState<TrendOverview | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    if (!isBatchedPeriod({ start, end })) return;
    const controller = new AbortController();
    loadTrend(view, field, { kind: 'custom', start, end }, controller.signal).then((result) => {
      if (result) setTrend(result);
    }, setError);
    return () => controller.abort();
  }, [view, field, start, end]);

  // The error boundary logs and shows this, as it does the error of a synchronous query.
  if (error) throw error;
  const isCurrent =
    trend?.field === field && trend.period.start === start && trend.period.end === end;
  return isCurrent ? trend : null;
}
