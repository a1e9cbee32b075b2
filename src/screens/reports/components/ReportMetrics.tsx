import type { ReactElement } from 'react';
import { MetricTable, type MetricRow } from '@/components/MetricTable';
import {
  formatChange,
  formatMetric,
  getMetricLabel,
  getChangeTone,
  METRIC_FIELDS,
} from '@/domain/metrics';
import { getDisplayedChange, type Report } from '@/domain/reports/report';
import { useLocale } from '@/stores/SessionContext';

export function ReportMetrics({ report }: { report: Report }): ReactElement {
  const locale = useLocale();
  const rows = METRIC_FIELDS.map((field): MetricRow => {
    const median = report.medians[field];
    const delta = report.deltas.find(({ metric }) => metric === field);
    const change = delta ? getDisplayedChange(delta) : 0;
    return {
      label: getMetricLabel(field, report.durationField === 'timeInBedMin'),
      value: median === null ? null : formatMetric(field, median, locale),
      basis: delta ? formatChange(field, change) : null,
      tone: getChangeTone(field, change),
    };
  });
  const label =
    report.deltas.length > 0 ? `Medians, against the ${report.period.kind} before` : 'Medians';
  return <MetricTable label={label} rows={rows} />;
}
