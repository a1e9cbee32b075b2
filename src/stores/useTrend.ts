import { useEffect, useMemo, useState } from 'react';
import type { MetricField } from '@/domain/metrics';
import type { Period } from '@/domain/periods';
import { countDates } from '@/domain/time';
import { getTrend, preloadTrend, type TrendOverview } from '@/services/trend.service';
import { useAppState } from './SessionContext';

/** Reading more nights than this at once would hold up the UI. */
const MAX_IMMEDIATE_DAY_COUNT = 366;

/** Returns null while the nights of a period longer than a year are being read. */
export function useTrend(field: MetricField, period: Period): TrendOverview | null {
  const view = useAppState((state) => state.view);
  const [preloadedPeriod, setPreloadedPeriod] = useState<Period | null>(null);
  const isReady = countDates(period) <= MAX_IMMEDIATE_DAY_COUNT || preloadedPeriod === period;

  useEffect(() => {
    if (isReady) return;
    let isCurrent = true;
    void preloadTrend(view, period).then(() => isCurrent && setPreloadedPeriod(period));
    return () => {
      isCurrent = false;
    };
  }, [view, period, isReady]);

  return useMemo(
    () => (isReady ? getTrend(view, field, period) : null),
    [view, field, period, isReady],
  );
}
