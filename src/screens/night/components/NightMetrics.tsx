import type { ReactElement } from 'react';
import { MetricTable, type MetricRow } from '@/components/metrics/MetricTable';
import { describeComparison } from '@/components/nights/nightText';
import type { Locale } from '@/domain/locale';
import { formatMetric, getMetricValue, METRICS, type MetricField } from '@/domain/metrics';
import type { NightReview } from '@/services/night.service';
import { useLocale } from '@/stores/session/SessionContext';

const FIELDS = Object.keys(METRICS) as MetricField[];

/** The metrics that the night has, each against its own usual. */
export function NightMetrics({ review }: { review: NightReview }): ReactElement {
  const locale = useLocale();
  const rows = FIELDS.map((field) => createRow(review, field, locale)).filter(
    (row) => row !== null,
  );
  const hasComparison = Object.values(review.comparisons).some(Boolean);
  return <MetricTable label={hasComparison ? 'Against your usual' : 'This night'} rows={rows} />;
}

function createRow(review: NightReview, field: MetricField, locale: Locale): MetricRow | null {
  const { night, comparisons } = review;
  const value = getMetricValue(night, field);
  const comparison = Object.values(comparisons).find((other) => other?.field === field) ?? null;
  const isRedundantBedtime =
    field === 'bedtimeMinutesFromMidnight' && night.sleepOnset !== null && !comparison;
  if (value === null || isRedundantBedtime) return null;
  return {
    label: METRICS[field].label,
    value: formatMetric(field, value, locale),
    basis: night.isPartial ? null : describeComparison(comparison, locale),
    tone: comparison?.tone ?? 'neutral',
  };
}
