import { getCoveredMinutes } from '../intervals';
import { MIN_WHOLE_NIGHT_MIN } from './measureNight';
import { RULES_VERSION, type RecordedNight, type Timeline } from './types';

/**
 * Applies the current rules to a night that version 1 built, as far as its stored data allows.
 * That version knew no partial nights, and stored 0 minutes for a stage that was never written.
 */
export function upgradeNight(night: RecordedNight, getTimeline: () => Timeline): RecordedNight {
  if (night.rulesVersion >= RULES_VERSION) return night;
  const { deepMin, remMin } = night.metrics;
  return {
    ...night,
    isPartial: isTooShort(night, getTimeline),
    metrics: {
      ...night.metrics,
      deepMin: deepMin || remMin ? deepMin : null,
      remMin: remMin || null,
    },
  };
}

function isTooShort({ metrics }: RecordedNight, getTimeline: () => Timeline): boolean {
  if ((metrics.totalSleepMin ?? metrics.timeInBedMin) >= MIN_WHOLE_NIGHT_MIN) return false;
  return getCoveredMinutes(getTimeline().segments) < MIN_WHOLE_NIGHT_MIN;
}
