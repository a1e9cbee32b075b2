import { partition } from 'es-toolkit/array';
import { formatList, formatSentence } from '../format';
import { getDisplayedDifference, METRICS, type MetricField } from '../metrics';
import type { NightSummary } from '../nights/types';
import type { PeriodKind } from '../periods';
import { listValues } from '../statistics';
import { isWeekend } from '../time';
import { IN_BED_PAIR, selectFieldPair, summarizeMetric, WATCH_PAIR } from './periodSummary';
import type { FieldPair } from './periodSummary';
import { describeChange } from './phrases';
import { MIN_REPORT_NIGHTS } from './report';

const WEEKEND_SHARE = 2 / 7;

export interface DayTypeRow {
  field: MetricField;
  weekdayMedian: number;
  weekendMedian: number;
  /** Weekend minus weekday, as displayed. */
  difference: number;
}

export interface DayTypeComparison {
  fieldPair: FieldPair;
  weekdayNightCount: number;
  weekendNightCount: number;
  /** The duration, then the onset unless it is scattered on either day type. */
  rows: DayTypeRow[];
}

/** Returns null when a day type has less than the weekend's share of the period's minimum count. */
export function compareDayTypes(
  nights: readonly NightSummary[],
  kind: PeriodKind,
  reportPair: FieldPair,
): DayTypeComparison | null {
  const minNightCount = Math.ceil(MIN_REPORT_NIGHTS[kind] * WEEKEND_SHARE);
  const [weekendNights, weekdayNights] = partition(nights, ({ id }) => isWeekend(id));
  const fieldPair =
    reportPair === WATCH_PAIR
      ? selectFieldPair([weekendNights, weekdayNights], minNightCount)
      : IN_BED_PAIR;
  const rows = [fieldPair.durationField, fieldPair.onsetField].flatMap((field) => {
    const weekday = summarizeMetric(weekdayNights, field, minNightCount);
    const weekend = summarizeMetric(weekendNights, field, minNightCount);
    if (weekday.median === null || weekend.median === null) return [];
    if (weekday.isScattered || weekend.isScattered) return [];
    const difference = getDisplayedDifference(field, weekend.median, weekday.median);
    return { field, weekdayMedian: weekday.median, weekendMedian: weekend.median, difference };
  });
  if (rows.length === 0) return null;
  return {
    fieldPair,
    weekdayNightCount: listValues(weekdayNights, fieldPair.durationField).length,
    weekendNightCount: listValues(weekendNights, fieldPair.durationField).length,
    rows,
  };
}

/** "On weekends you slept 48 minutes more and fell asleep 1 hour later." */
export function describeDayTypes({ rows }: DayTypeComparison): string {
  const changes = rows
    .filter(({ field, difference }) => Math.abs(difference) >= METRICS[field].minChange)
    .map(({ field, difference }) => describeChange(field, difference));
  return changes.length === 0
    ? 'Your weekends were much like your weekdays.'
    : formatSentence(`on weekends you ${formatList(changes)}`);
}
