import { formatMonthDayRange, isSameYear } from '@/domain/dateFormat';
import { formatCount } from '@/domain/format';
import type { Locale } from '@/domain/locale';
import { formatPeriod, getPeriod, type CalendarPeriod, type PeriodKind } from '@/domain/periods';
import type { Report } from '@/domain/reports/report';
import { shiftDate, type DateKey } from '@/domain/time';

export const REPORT_NAMES: Record<PeriodKind, string> = {
  week: 'Weekly',
  month: 'Monthly',
  quarter: 'Quarterly',
  year: 'Yearly',
};

/** "Monthly report · 29 nights". */
export function describeReport({ period, nightCount }: Report): string {
  return `${REPORT_NAMES[period.kind]} report · ${formatCount(nightCount, 'night')}`;
}

/** As `formatPeriod`, but a week that ends in the current year has no year: "Jan 3 – 9". */
export function formatShortPeriod(period: CalendarPeriod, today: DateKey, locale: Locale): string {
  return period.kind === 'week' && isSameYear(period.end, today)
    ? formatMonthDayRange(period, locale)
    : formatPeriod(period, locale);
}

/** "Last week · Jan 3 – 9", or "Weekly report · …" for an earlier week. */
export function describeLatestPeriod(
  period: CalendarPeriod,
  today: DateKey,
  locale: Locale,
): string {
  const isPrevious = shiftDate(period.end, 1) === getPeriod(period.kind, today, locale).start;
  const name = isPrevious ? `Last ${period.kind}` : `${REPORT_NAMES[period.kind]} report`;
  return `${name} · ${formatShortPeriod(period, today, locale)}`;
}
