import type { BaselineSource } from '@/domain/baseline';
import { getMetricValue, type Metrics } from '@/domain/metrics';
import type { Night } from '@/domain/nights/types';
import { HOUR_MS, MINUTE_MS, shiftDate, type DateKey } from '@/domain/time';

export const NIGHT_ID = '2026-03-10';

const USUAL_METRICS: Metrics = {
  totalSleepMin: 420,
  timeInBedMin: 450,
  deepMin: 60,
  remMin: 90,
  onsetMinutesFromMidnight: -60,
  awakenings: 2,
  hrLowBpm: 52,
};

/** The metrics that a phone-only night lacks. */
export const PHONE_ONLY: Partial<Metrics> = {
  totalSleepMin: null,
  deepMin: null,
  remMin: null,
  awakenings: null,
  hrLowBpm: null,
};

/** Returns a night of 7h from 23:00, with 1h of deep sleep and 2 awakenings, but for `changes`. */
export function createNight(changes: Partial<Metrics> = {}, id: DateKey = NIGHT_ID): Night {
  const metrics = { ...USUAL_METRICS, ...changes };
  const isWatch = metrics.totalSleepMin !== null;
  const start = Date.parse(id) + metrics.onsetMinutesFromMidnight * MINUTE_MS;
  const end = start + 7.5 * HOUR_MS;
  return {
    id,
    inBedStart: start,
    inBedEnd: end,
    sleepOnset: isWatch ? start : null,
    finalWake: isWatch ? end : null,
    source: isWatch ? 'watch' : 'phoneOnly',
    sourceName: 'Watch',
    hasStages: metrics.deepMin !== null,
    utcOffsetMin: 0,
    wakeUtcOffsetMin: 0,
    metrics,
    origin: 'healthStore',
    importedAt: end,
    isExcluded: false,
    isPartial: false,
    isCorrected: false,
  };
}

/** Returns one night for each of `changes`, oldest first, on the dates just before `NIGHT_ID`. */
export function createEarlierNights(changes: Partial<Metrics>[]): Night[] {
  return changes.map((item, index) =>
    createNight(item, shiftDate(NIGHT_ID, index - changes.length)),
  );
}

export function repeatMetrics(count: number, changes: Partial<Metrics> = {}): Partial<Metrics>[] {
  return Array.from({ length: count }, () => changes);
}

/** Returns the baseline source of `createEarlierNights(changes)`. */
export function createBaselineSource(changes: Partial<Metrics>[]): BaselineSource {
  const newestFirst = createEarlierNights(changes).reverse();
  return {
    baselineWindow: 28,
    listNightsBefore: (nightId, field, limit) =>
      newestFirst
        .filter((night) => night.id < nightId && getMetricValue(night, field) !== null)
        .slice(0, limit),
  };
}
