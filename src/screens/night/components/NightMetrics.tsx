import type { ReactElement } from 'react';
import { MetricTable, type MetricRow } from '@/components/metrics/MetricTable';
import { describeComparison } from '@/components/nights/nightText';
import { formatMetric, getShownField, METRIC_FIELDS, METRICS } from '@/domain/metrics';
import type { NightReview } from '@/services/night.service';
import { useLocale } from '@/stores/session/SessionContext';

export function NightMetrics({
  review: { night, comparisons },
}: {
  review: NightReview;
}): ReactElement {
  const locale = useLocale();
  const rows = METRIC_FIELDS.map((field): MetricRow => {
    const value = night.metrics[field];
    return {
      label:
        METRICS[field === 'onsetMinutesFromMidnight' ? getShownField(night, field) : field].label,
      value: value === null ? null : formatMetric(field, value, locale),
      basis: value === null ? null : describeComparison(comparisons[field], locale),
      tone: comparisons[field]?.tone ?? 'neutral',
    };
  });
  return <MetricTable label="Against your usual" rows={rows} />;
}
