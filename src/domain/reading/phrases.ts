import { uniq } from 'es-toolkit/array';
import type { Comparison } from '../baseline';
import { formatClockTime, formatDuration, formatDurationInWords, formatTimes } from '../format';
import type { Locale } from '../locale';
import { getDirectionWord, type MetricField } from '../metrics';
import type { NightSummary } from '../nights/types';
import type { AspectComparison } from './deviations';
import { pickVariant } from './variants';

export interface PhraseContext {
  night: NightSummary;
  locale: Locale;
}

/** Returns what the user did, to follow "you": "slept 6h 12m", "woke twice". */
export function describeValue(field: MetricField, value: number, context: PhraseContext): string {
  switch (field) {
    case 'timeInBedMin':
      return `spent ${formatDuration(value)} in bed`;
    case 'deepMin':
      return `got ${describeDeepSleep(value)}`;
    case 'bedtimeMinutesFromMidnight':
    case 'onsetMinutesFromMidnight':
      return `${getOnsetVerb(context)} at ${formatClockTime(value, context.locale)}`;
    case 'awakenings':
      return value === 0 ? 'stayed asleep throughout' : `woke ${formatTimes(value)}`;
    default:
      return `slept ${formatDuration(value)}`;
  }
}

/** Returns a deviation, to follow "you": "fell asleep 34 minutes later than usual". */
export function describeDeviation(comparison: Comparison, context: PhraseContext): string {
  const { field, value, baseline } = comparison;
  const change = describeChange(comparison);
  switch (field) {
    case 'deepMin':
      return `got ${change} deep sleep`;
    case 'bedtimeMinutesFromMidnight':
    case 'onsetMinutesFromMidnight':
      return `${getOnsetVerb(context)} ${change} than usual`;
    case 'awakenings':
      return value === 0
        ? describeValue(field, value, context)
        : `${describeValue(field, value, context)} rather than ${describeUsualTimes(baseline.median)}`;
    default:
      return `${describeValue(field, value, context)} (${change} than usual)`;
  }
}

/** Returns the opening clause, on the night's largest deviation. */
export function describeLargestDeviation(
  comparison: AspectComparison,
  context: PhraseContext,
): string {
  const { aspect, field, value, baseline, tone } = comparison;
  const { id } = context.night;
  const action = describeValue(field, value, context);
  const change = describeChange(comparison);

  switch (aspect) {
    case 'duration':
      return pickVariant(
        [
          `you ${action}, ${change} than usual`,
          `you ${action}, against your usual ${formatDuration(baseline.median)}`,
          `this night ran ${tone === 'positive' ? 'long' : 'short'}: you ${action}, ${change} than you normally do`,
        ],
        id,
      );
    case 'deep':
      return pickVariant(
        [
          `you ${action}, ${change} than usual`,
          `deep sleep stood out, at ${formatDurationInWords(value)} against your usual ${formatDurationInWords(baseline.median)}`,
          `your sleep ran ${tone === 'positive' ? 'deeper' : 'lighter'} than it normally does, with ${change} deep sleep`,
        ],
        id,
      );
    case 'onset':
      return pickVariant(
        [
          `you ${action}, ${change} than usual`,
          `the night started ${change} than usual, at ${formatClockTime(value, context.locale)}`,
          `you ${action} instead of your usual ${formatClockTime(baseline.median, context.locale)}`,
        ],
        id,
      );
    case 'awakenings':
      return pickVariant(
        [
          `you ${action}, ${describeUsualWaking(baseline.median)}`,
          `this was a more ${tone === 'positive' ? 'settled' : 'wakeful'} night than most: you ${describeDeviation(comparison, context)}`,
        ],
        id,
      );
  }
}

/** "53 minutes less", "34 minutes later". */
export function describeChange({ field, displayedDifference }: Comparison): string {
  const amount = Math.abs(displayedDifference);
  const amountText = field === 'awakenings' ? String(amount) : formatDurationInWords(amount);
  return `${amountText} ${getDirectionWord(field, displayedDifference)}`;
}

function describeDeepSleep(minutes: number): string {
  return Math.round(minutes) === 0
    ? 'no recorded deep sleep'
    : `${formatDurationInWords(minutes)} of deep sleep`;
}

function getOnsetVerb({ night }: PhraseContext): string {
  return night.source === 'phoneOnly' ? 'went to bed' : 'fell asleep';
}

function describeUsualWaking(median: number): string {
  return median === 0
    ? 'when you normally sleep right through'
    : `when you normally wake ${describeMedianTimes(median)}`;
}

function describeUsualTimes(median: number): string {
  if (median === 0) return 'sleeping through';
  return `your usual ${uniq([Math.floor(median), Math.ceil(median)]).join(' or ')}`;
}

/** A median of counts can end in .5, which reads as "2 or 3 times". */
function describeMedianTimes(median: number): string {
  if (Number.isInteger(median)) return formatTimes(median);
  if (median < 1) return 'once at most';
  return median < 2 ? 'once or twice' : `${Math.floor(median)} or ${Math.ceil(median)} times`;
}
