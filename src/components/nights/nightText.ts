import type { Comparison } from '@/domain/baseline';
import { formatLongDate } from '@/domain/dateFormat';
import { capitalize, formatDuration } from '@/domain/format';
import type { Locale } from '@/domain/locale';
import { formatChange, formatMetric, getDirectionWord } from '@/domain/metrics';
import type { NightSummary } from '@/domain/nights/types';
import type { CalendarDay } from '@/services/night.service';

/** "7h 22m", or "7h 40m in bed" for a phone-only night. */
export function formatNightDuration({ metrics }: NightSummary): string {
  return metrics.totalSleepMin === null
    ? `${formatDuration(metrics.timeInBedMin)} in bed`
    : formatDuration(metrics.totalSleepMin);
}

/** "Usual 7h 05m". */
export function formatUsual(comparison: Comparison | null, locale: Locale): string {
  if (!comparison) return 'No usual yet';
  return `Usual ${formatMedian(comparison, locale)}`;
}

/** "53m less than your usual 7h 05m". */
export function describeComparison(comparison: Comparison | null, locale: Locale): string {
  if (!comparison) return 'No usual yet';
  const { field, displayedDifference } = comparison;
  if (displayedDifference === 0) return 'The same as usual';
  const usual = `your usual ${formatMedian(comparison, locale)}`;
  if (!hasFractionalMedian(comparison)) {
    return `${formatChange(field, displayedDifference)} than ${usual}`;
  }
  if (Math.abs(displayedDifference) < 1) return `Within ${usual}`;
  return `${capitalize(getDirectionWord(field, displayedDifference))} than ${usual}`;
}

/** A median of 2.5 awakenings reads "2 or 3". */
function formatMedian(comparison: Comparison, locale: Locale): string {
  const { median } = comparison.baseline;
  return hasFractionalMedian(comparison)
    ? `${Math.floor(median)} or ${Math.ceil(median)}`
    : formatMetric(comparison.field, median, locale);
}

function hasFractionalMedian({ field, baseline }: Comparison): boolean {
  return field === 'awakenings' && !Number.isInteger(baseline.median);
}

/** The spoken summary of one day of a calendar. */
export function describeCalendarDay({ date, scoredNight }: CalendarDay, locale: Locale): string {
  const dateText = formatLongDate(date, locale);
  if (!scoredNight) return `${dateText}, no night`;
  if (scoredNight.night.isPartial) return `${dateText}, partial night`;
  const scoreText = scoredNight.score === null ? 'no score yet' : `score ${scoredNight.score}`;
  return `${dateText}, ${scoreText}${scoredNight.night.isExcluded ? ', left out' : ''}`;
}

/** A day's score, a question mark for a partial night, a dot for no score, or a dash for no night. */
export function formatDayScore({ scoredNight }: CalendarDay): string {
  if (!scoredNight) return '–';
  return scoredNight.night.isPartial ? '?' : String(scoredNight.score ?? '•');
}

/** Says why a partial night is short, and that it does not count yet. */
export function describePartialNight({ source }: NightSummary): string {
  const cause =
    source === 'watch'
      ? 'Your watch may have stopped early.'
      : 'Your phone may have missed some of it.';
  return `${cause} This night won’t count until you say so.`;
}
