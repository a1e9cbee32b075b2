import { getNightStatus } from '@/components/nights/nightStatus';
import { formatFullDate, formatShortDate, isSameYear } from '@/domain/dateFormat';
import { formatClockTime, formatCount, formatList } from '@/domain/format';
import type { Locale } from '@/domain/locale';
import { formatMetric, METRICS, type MetricField } from '@/domain/metrics';
import { countDates, type DateKey } from '@/domain/time';
import type { Trend, TrendPoint, TrendSummary } from '@/domain/trend';
import type { TrendPeriod } from '@/domain/trendPeriods';
import { SPAN_START_FIELDS, type ClockSpan } from '@/domain/trendSchedule';
import { WAKE_LABELS } from '@/domain/wakeTime';

/** Within the last three months, a date needs no year to be understood. */
const MAX_YEARLESS_DATE_COUNT = 92;

/** "Sat, Jan 9", or "Jan 9, 2027" where `period` spans years. */
export function formatTrendDate(date: DateKey, period: TrendPeriod, locale: Locale): string {
  const isRecent = period.kind === 'recent' && countDates(period) <= MAX_YEARLESS_DATE_COUNT;
  const needsYear = !isRecent && !isSameYear(period.start, period.end);
  return needsYear ? formatFullDate(date, locale) : formatShortDate(date, locale);
}

/** "11:05 PM – 6:50 AM". */
function formatSpan({ start, end }: ClockSpan, locale: Locale): string {
  return `${formatClockTime(start, locale)} – ${formatClockTime(end, locale)}`;
}

/** "Sat, Jan 9 · 7h 05m · Left out". */
export function describePoint(point: TrendPoint, { field, period }: Trend, locale: Locale): string {
  const { night, value, span } = point;
  return [
    formatTrendDate(night.id, period, locale),
    METRICS[field].unit !== 'clock' && formatMetric(field, value, locale),
    span && formatSpan(span, locale),
    getNightStatus(night),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The spoken summary of the chart. */
export function describeTrend({ field, points, summary, extremes }: Trend, locale: Locale): string {
  const format = (value: number): string => formatMetric(field, value, locale);
  return [
    `${METRICS[field].label} chart of ${formatCount(points.length, 'night')}`,
    summary && `median ${format(summary.median)}`,
    extremes && `from ${format(extremes.lowest.value)} to ${format(extremes.highest.value)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Accounts for the nights that the median omits. Returns null when it omits none. */
export function describeOmittedNights({ points, nightCount }: Trend): string | null {
  const partialCount = points.filter(({ night }) => night.isPartial).length;
  const excludedCount = points.filter(({ night }) => night.isExcluded && !night.isPartial).length;
  const uncountedTexts = [
    ...(partialCount > 0 ? [formatCount(partialCount, 'partial night')] : []),
    ...(excludedCount > 0 ? [formatCount(excludedCount, 'left-out night')] : []),
  ];
  const unmeasuredCount = nightCount - points.length;
  const sentences = [
    unmeasuredCount > 0 && `Not measured on ${formatCount(unmeasuredCount, 'night')}.`,
    uncountedTexts.length > 0 && `Not counted: ${formatList(uncountedTexts)}.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

export function formatMedianBasis({ nightCount }: TrendSummary): string {
  return nightCount === 1 ? 'From 1 night' : `Median of ${formatCount(nightCount, 'night')}`;
}

/** The median clock times that `field` itself does not state: "Woke up 7:05 AM". */
export function describeMedianSpan(
  { medianSpan }: TrendSummary,
  field: MetricField,
  locale: Locale,
): string | null {
  const startField = SPAN_START_FIELDS[field];
  if (!medianSpan || !startField) return null;
  if (field !== startField) return formatSpan(medianSpan, locale);
  return `${WAKE_LABELS[startField]} ${formatClockTime(medianSpan.end, locale)}`;
}
