import type { Locale } from '../locale';
import { getDifference, getDisplayedDifference, type MetricField } from '../metrics';
import type { NightSummary } from '../nights/types';
import type { CalendarPeriod, PeriodKind } from '../periods';
import { selectFieldPair, summarizeNights, SUMMARY_FIELDS } from './periodSummary';
import type { FieldPair, PeriodSummary } from './periodSummary';
import {
  writeInsufficientText,
  writeReportText,
  type MetricChanges,
  type ReportText,
} from './reportText';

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
  nightCount: number;
  previousNightCount: number;
}

export interface Report extends PeriodSummary, ReportText {
  period: CalendarPeriod;
  status: 'ready' | 'insufficient';
  /** The metrics by which the report describes and compares its nights. */
  fieldPair: FieldPair;
  /** One for each metric that has the minimum count of nights in both periods. */
  deltas: Delta[];
  changes: MetricChanges;
}

/** `nights` and `previousNights` are the counted nights of `period` and of the period before. */
export function buildReport(
  period: CalendarPeriod,
  nights: readonly NightSummary[],
  previousNights: readonly NightSummary[],
  locale: Locale,
): Report {
  const minNightCount = MIN_REPORT_NIGHTS[period.kind];
  const current = summarizeNights(nights, minNightCount);
  const previous = summarizeNights(previousNights, minNightCount);
  const isReady = current.nightCount >= minNightCount;
  const isCompared = isReady && previous.nightCount >= minNightCount;
  const fieldPair = selectFieldPair(
    isCompared ? [nights, previousNights] : [nights],
    Math.min(minNightCount, nights.length),
  );
  const deltas = listDeltas(current, previous);
  const changes = Object.fromEntries(
    deltas
      .filter(
        ({ metric }) => ![current, previous].some(({ metrics }) => metrics[metric].isScattered),
      )
      .map(({ metric, median, previousMedian }) => [
        metric,
        getDisplayedDifference(metric, median, previousMedian),
      ]),
  );
  const text = isReady
    ? writeReportText({ period, summary: current, fieldPair, changes, locale })
    : writeInsufficientText(period, current.nightCount, minNightCount);
  const status = isReady ? 'ready' : 'insufficient';
  return { period, status, ...current, ...text, fieldPair, deltas, changes };
}

function listDeltas(current: PeriodSummary, previous: PeriodSummary): Delta[] {
  return SUMMARY_FIELDS.flatMap((metric) => {
    const { median, nightCount } = current.metrics[metric];
    const { median: previousMedian, nightCount: previousNightCount } = previous.metrics[metric];
    if (median === null || previousMedian === null) return [];
    const difference = getDifference(metric, median, previousMedian);
    return { metric, median, previousMedian, difference, nightCount, previousNightCount };
  });
}
