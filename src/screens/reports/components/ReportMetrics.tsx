import type { ReactElement } from 'react';
import { MetricTable, type MetricRow } from '@/components/metrics/MetricTable';
import {
  formatChange,
  formatMetric,
  METRICS,
  getChangeTone,
  METRIC_FIELDS,
} from '@/domain/metrics';
import { getDisplayedChange, type Report } from '@/domain/reports/report';
import { useLocale } from '@/stores/session/SessionContext';

export function ReportMetrics({ report }: { report: Report }): ReactElement {
  const locale = useLocale();
  const rows = METRIC_FIELDS.map((field): MetricRow => {
    const median = report.medians[field];
    const delta = report.deltas.find(({ metric }) => metric === field);
    const change = delta ? getDisplayedChange(delta) : 0;
    return {
      label: METRICS[field].label,
      value: median === null ? null : formatMetric(field, median, locale),
      basis: delta ? formatChange(field, change) : null,
      tone: getChangeTone(field, change),
    };
  });
  const label =
    report.deltas.length > 0 ? `Medians, against the ${report.period.kind} before` : 'Medians';
  return <MetricTable label={label} rows={rows} />;
}
