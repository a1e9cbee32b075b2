// Each phrase follows "you", and marks its key figure with `markBold`.
import type { Comparison } from '../baseline';
import { formatClockTime, formatDuration, formatDurationInWords, formatTimes } from '../format';
import type { Locale } from '../locale';
import { getDirectionWord, type MetricField } from '../metrics';
import { markBold } from './textRuns';

/** "slept 6h 12m", "went to bed at 11:35 PM", "woke twice". */
export function describeValue(field: MetricField, value: number, locale: Locale): string {
  switch (field) {
    case 'timeInBedMin':
      return `spent ${markBold(formatDuration(value))} in bed`;
    case 'bedtimeMinutesFromMidnight':
      return `went to bed at ${markBold(formatClockTime(value, locale))}`;
    case 'onsetMinutesFromMidnight':
      return `fell asleep at ${markBold(formatClockTime(value, locale))}`;
    case 'awakenings':
      return value === 0 ? markBold('had no awakenings') : `woke ${markBold(formatTimes(value))}`;
    default:
      return `slept ${markBold(formatDuration(value))}`;
  }
}

/** "slept 53 minutes less", "fell asleep 34 minutes later", "woke more often". */
export function describeDifference(field: MetricField, difference: number): string {
  const { pastVerb, complement } = getDifferenceWords(field, difference);
  return `${pastVerb} ${complement}`;
}

/** "have been sleeping 1h 20m less". */
export function describeOngoingDifference(field: MetricField, difference: number): string {
  const { ongoingVerb, complement } = getDifferenceWords(field, difference);
  return `have been ${ongoingVerb} ${complement}`;
}

/** "slept 53 minutes less than usual", "woke 5 times, more often than usual". */
export function describeLargestDeviation(comparison: Comparison, locale: Locale): string {
  const { field, value, displayedDifference } = comparison;
  if (field !== 'awakenings') return `${describeDifference(field, displayedDifference)} than usual`;
  if (value === 0) return `${markBold('slept right through')}, unlike most nights`;
  const frequency = describeFrequency(displayedDifference);
  return `${describeValue(field, value, locale)}, ${frequency} than usual`;
}

function getDifferenceWords(
  field: MetricField,
  difference: number,
): { pastVerb: string; ongoingVerb: string; complement: string } {
  const minutes = formatDurationInWords(Math.abs(difference));
  const amount = markBold(`${minutes} ${getDirectionWord(field, difference)}`);
  switch (field) {
    case 'timeInBedMin':
      return { pastVerb: 'spent', ongoingVerb: 'spending', complement: `${amount} in bed` };
    case 'deepMin':
      return { pastVerb: 'got', ongoingVerb: 'getting', complement: `${amount} deep sleep` };
    case 'bedtimeMinutesFromMidnight':
      return { pastVerb: 'went to bed', ongoingVerb: 'going to bed', complement: amount };
    case 'onsetMinutesFromMidnight':
      return { pastVerb: 'fell asleep', ongoingVerb: 'falling asleep', complement: amount };
    case 'awakenings':
      return {
        pastVerb: 'woke',
        ongoingVerb: 'waking',
        complement: markBold(describeFrequency(difference)),
      };
    default:
      return {
        pastVerb: 'slept',
        ongoingVerb: 'sleeping',
        complement: difference > 0 ? markBold(`${minutes} longer`) : amount,
      };
  }
}

function describeFrequency(difference: number): string {
  return difference > 0 ? 'more often' : 'less often';
}
