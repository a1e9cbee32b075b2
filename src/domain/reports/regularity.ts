import { formatClockTime } from '../format';
import type { Locale } from '../locale';
import { getDifference, type OnsetField } from '../metrics';
import type { NightSummary } from '../nights/types';
import { getMedian, listValues } from '../statistics';
import { listWakeMinutes, WAKE_LABELS } from '../wakeTime';
import { ONSET_VERBS } from './phrases';

/** A time is regular when it lies within this many minutes of the period's median. */
export const REGULAR_RANGE_MIN = 30;

export interface TimeSpread {
  median: number;
  /** Each night's minutes from `median`. */
  offsets: number[];
  regularNightCount: number;
}

export interface Regularity {
  onsetField: OnsetField;
  nightCount: number;
  onset: TimeSpread;
  wake: TimeSpread;
}

/** Measures sleep onset and final wake, or for bedtime the two ends of the time in bed. */
export function measureRegularity(
  nights: readonly NightSummary[],
  onsetField: OnsetField,
): Regularity {
  const onsets = listValues(nights, onsetField);
  return {
    onsetField,
    nightCount: onsets.length,
    onset: measureSpread(onsetField, onsets),
    wake: measureSpread(onsetField, listWakeMinutes(nights, onsetField)),
  };
}

/** "On 22 of 29 nights you fell asleep within 30 minutes of 23:10". */
export function describeOnsetRegularity(regularity: Regularity, locale: Locale): string {
  const { onsetField, onset, nightCount } = regularity;
  return `On ${onset.regularNightCount || 'none'} of ${nightCount} nights you ${ONSET_VERBS[onsetField]} ${describeRegularRange(onset, locale)}`;
}

export function describeRegularity(regularity: Regularity, locale: Locale): string {
  const { onsetField, wake } = regularity;
  const verb = WAKE_LABELS[onsetField].toLowerCase();
  return `${describeOnsetRegularity(regularity, locale)}, and on ${wake.regularNightCount || 'none'} you ${verb} ${describeRegularRange(wake, locale)}.`;
}

function measureSpread(field: OnsetField, times: readonly number[]): TimeSpread {
  const median = getMedian(field, times) ?? 0;
  const offsets = times.map((time) => getDifference(field, time, median));
  const regularNightCount = offsets.filter(
    (offset) => Math.abs(offset) <= REGULAR_RANGE_MIN,
  ).length;
  return { median, offsets, regularNightCount };
}

function describeRegularRange({ median }: TimeSpread, locale: Locale): string {
  return `within ${REGULAR_RANGE_MIN} minutes of ${formatClockTime(median, locale)}`;
}
