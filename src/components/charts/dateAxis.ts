import { range } from 'es-toolkit/math';
import { formatDate, formatFullDate, formatMonthDay, isSameYear } from '@/domain/dateFormat';
import type { Locale } from '@/domain/locale';
import { listPeriods, type PeriodKind } from '@/domain/periods';
import { countDates, getEarlierDate, getLaterDate, listDates, shiftDate } from '@/domain/time';
import { toDayNumber, type DateKey, type DateRange } from '@/domain/time';
import type { TrendPeriod } from '@/domain/trendPeriods';
import type { AxisLabel } from './axes';

const MAX_WEEKDAY_LABEL_COUNT = 7;
const MAX_DAY_LABEL_COUNT = 4;
const MAX_YEAR_LABEL_COUNT = 5;
/** With more months than this, each is labelled by its initial. */
const MAX_MONTH_NAME_COUNT = 6;

/** Returns the position of the middle of `dates` along `period`, in 0..1. */
export function getDateFraction(dates: DateRange, period: DateRange): number {
  const offset = toDayNumber(dates.start) - toDayNumber(period.start);
  return (offset + countDates(dates) / 2) / countDates(period);
}

export function getDateLabels(period: TrendPeriod, locale: Locale): AxisLabel[] {
  const dateCount = countDates(period);
  const labelDates = (dates: DateKey[], format: (date: DateKey) => string): AxisLabel[] =>
    dates.map((date) => ({
      fraction: getDateFraction({ start: date, end: date }, period),
      label: format(date),
    }));

  if (dateCount > 2 * 366) return getYearLabels(period, locale);
  if (period.kind === 'custom' && !isSameYear(period.start, period.end)) {
    return labelDates(listSpacedDates(period, 3), (date) =>
      dateCount > 92 ? formatDate(date, 'MMM yyyy') : formatFullDate(date, locale),
    );
  }
  if (dateCount <= MAX_WEEKDAY_LABEL_COUNT) {
    return labelDates(listDates(period), (date) => formatDate(date, 'EEE'));
  }
  if (period.kind === 'month') {
    const dates = range(0, dateCount, 7).map((offset) => shiftDate(period.start, offset));
    return labelDates(dates, (date) => formatDate(date, 'd'));
  }
  if (dateCount <= 62) {
    const dates = listSpacedDates(period, MAX_DAY_LABEL_COUNT);
    return labelDates(dates, (date) => formatMonthDay(date, locale));
  }
  return getMonthLabels(period, locale);
}

/** Returns at most `maxCount` evenly spaced dates, each in the middle of its part of `period`. */
function listSpacedDates(period: DateRange, maxCount: number): DateKey[] {
  const dateCount = countDates(period);
  const step = Math.ceil(dateCount / maxCount);
  return range(Math.floor(step / 2), dateCount, step).map((offset) =>
    shiftDate(period.start, offset),
  );
}

function getMonthLabels(period: DateRange, locale: Locale): AxisLabel[] {
  const months = listVisibleParts('month', period, locale);
  const pattern = months.length > MAX_MONTH_NAME_COUNT ? 'MMMMM' : 'MMM';
  return months.map((month) => labelPart(month, period, pattern));
}

function getYearLabels(period: DateRange, locale: Locale): AxisLabel[] {
  const years = listVisibleParts('year', period, locale);
  const step = Math.ceil(years.length / MAX_YEAR_LABEL_COUNT);
  return years
    .filter((_, index) => (years.length - 1 - index) % step === 0)
    .map((year) => labelPart(year, period, 'yyyy'));
}

function labelPart(part: DateRange, period: DateRange, pattern: string): AxisLabel {
  return { fraction: getDateFraction(part, period), label: formatDate(part.start, pattern) };
}

/** Returns the part inside `period` of each calendar period, of which a third or more is inside. */
function listVisibleParts(kind: PeriodKind, period: DateRange, locale: Locale): DateRange[] {
  return listPeriods(kind, period, locale).flatMap((whole) => {
    const part = {
      start: getLaterDate(whole.start, period.start),
      end: getEarlierDate(whole.end, period.end),
    };
    return countDates(part) * 3 >= countDates(whole) ? part : [];
  });
}
