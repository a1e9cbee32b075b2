import { getMetricValue, type OnsetField } from './metrics';
import type { NightSummary } from './nights/types';
import { getMinuteOfDay, wrapClockMinutes } from './time';

/** The name of the time that ends what an onset field starts. */
export const WAKE_LABELS: Record<OnsetField, string> = {
  onsetMinutesFromMidnight: 'Woke up',
  bedtimeMinutesFromMidnight: 'Got up',
};

/**
 * Returns the clock times, in -720..720, of the nights that have `onsetField`: the final wake for
 * sleep onset, and getting up for bedtime.
 */
export function listWakeMinutes(nights: readonly NightSummary[], onsetField: OnsetField): number[] {
  return nights
    .filter((night) => getMetricValue(night, onsetField) !== null)
    .map(({ finalWake, inBedEnd, wakeUtcOffsetMin }) => {
      const time = onsetField === 'onsetMinutesFromMidnight' ? (finalWake ?? inBedEnd) : inBedEnd;
      return wrapClockMinutes(getMinuteOfDay(time, wakeUtcOffsetMin));
    });
}
