import type { Locale } from '../locale';
import { getDifference, getDisplayedDifference, METRICS } from '../metrics';
import type { MetricField } from '../metrics';
import type { CalendarPeriod, PeriodKind } from '../periods';
import type { PeriodSummary } from './periodSummary';
import { writeInsufficientText, writeReportText } from './reportText';

export const MIN_REPORT_NIGHTS: Record<PeriodKind, number> = {
  week: 4,
  month: 14,
  quarter: 40,
  year: 150,
};

export interface Delta {
  metric: MetricField;
  median: number;
  previousMedian: number;
  difference: number;
}

export interface Report {
  period: CalendarPeriod;
  status: 'ready' | 'insufficient';
  nightCount: number;
  headline: string;
  summary: string;
  medians: PeriodSummary['medians'];
  durationField: PeriodSummary['durationField'];
  /** Empty when this period or the previous one has too few nights. */
  deltas: Delta[];
}

export function buildReport(
  period: CalendarPeriod,
  current: PeriodSummary,
  previous: PeriodSummary,
  locale: Locale,
): Report {
  const minNightCount = MIN_REPORT_NIGHTS[period.kind];
  if (current.nightCount < minNightCount) {
    const text = writeInsufficientText(period, current.nightCount, minNightCount);
    return { period, status: 'insufficient', ...current, ...text, deltas: [] };
  }
  const deltas = previous.nightCount < minNightCount ? [] : listDeltas(current, previous);
  const changes = new Map(deltas.map((delta) => [delta.metric, getDisplayedChange(delta)]));
  const text = writeReportText(period, current, changes, locale);
  return { period, status: 'ready', ...current, ...text, deltas };
}

export function getDisplayedChange({ metric, median, previousMedian }: Delta): number {
  return getDisplayedDifference(metric, median, previousMedian);
}

function listDeltas(current: PeriodSummary, previous: PeriodSummary): Delta[] {
  return (Object.keys(METRICS) as MetricField[]).flatMap((metric) => {
    const median = current.medians[metric];
    const previousMedian = previous.medians[metric];
    if (median === null || previousMedian === null) return [];
    const difference = getDifference(metric, median, previousMedian);
    return { metric, median, previousMedian, difference };
  });
}
