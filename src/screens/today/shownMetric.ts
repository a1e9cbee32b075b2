import type { Comparison } from '@/domain/baseline';
import { getMetricValue, getShownField, type MetricField, type Metrics } from '@/domain/metrics';
import type { NightReview } from '@/services/night.service';

export interface ShownMetric {
  field: MetricField;
  value: number;
  comparison: Comparison | null;
}

/**
 * Returns `field` or its in-bed counterpart, whichever the reading and the score compare. Returns
 * null when the night has neither.
 */
export function findShownMetric(
  { night, comparisons }: NightReview,
  field: keyof Metrics,
): ShownMetric | null {
  const comparison = comparisons[field];
  const shownField = comparison?.field ?? getShownField(night, field);
  const value = getMetricValue(night, shownField);
  return value === null ? null : { field: shownField, value, comparison };
}
