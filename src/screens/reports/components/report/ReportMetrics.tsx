import type { ReactElement } from 'react';
import { MetricTable, type MetricRow } from '@/components/metrics/MetricTable';
import { formatCount } from '@/domain/format';
import type { Locale } from '@/domain/locale';
import { formatChange, formatMetric, getChangeTone, METRICS } from '@/domain/metrics';
import type { MetricField } from '@/domain/metrics';
import { SUMMARY_FIELDS } from '@/domain/reports/periodSummary';
import type { Report } from '@/domain/reports/report';
import { useLocale } from '@/stores/session/SessionContext';

/** The median of each metric that the period's nights have, with its count and its change. */
export function ReportMetrics({ report }: { report: Report }): ReactElement {
  const locale = useLocale();
  const rows = SUMMARY_FIELDS.filter((field) => report.metrics[field].nightCount > 0).map((field) =>
    createRow(report, field, locale),
  );
  const label =
    report.deltas.length > 0
      ? `A typical night, against the ${report.period.kind} before`
      : 'A typical night';
  return <MetricTable label={label} rows={rows} />;
}

function createRow(report: Report, field: MetricField, locale: Locale): MetricRow {
  const { label } = METRICS[field];
  const { median, nightCount, isScattered } = report.metrics[field];
  const countText = formatCount(nightCount, 'night');
  if (median === null) {
    return { label, value: '–', basis: `${countText}, too few for a figure`, tone: 'neutral' };
  }
  if (isScattered) return { label, value: 'Varied', basis: countText, tone: 'neutral' };
  const value = formatMetric(field, median, locale);
  const change = report.changes[field];
  if (change === undefined) return { label, value, basis: countText, tone: 'neutral' };
  const basis = `${formatChange(field, change)} · ${countText}`;
  return { label, value, basis, tone: getChangeTone(field, change) };
}
