import { tzOffset } from '@date-fns/tz/tzOffset';

import { DAY_MS } from '@/domain/time';

/** Returns minutes east of UTC at `time`, or null when the runtime cannot resolve `zoneName`. */
export type ZoneOffsetLookup = (zoneName: string, time: number) => number | null;

function queryOffsetMin(zoneName: string, time: number): number | null {
  const offsetMin = tzOffset(zoneName, new Date(time));
  return Number.isNaN(offsetMin) ? null : offsetMin;
}

/**
 * `Intl` is slow on Hermes, so the lookup caches the offset at each UTC midnight. It queries an
 * exact time only on a day on which the zone's offset changes.
 */
export function createZoneOffsetLookup(): ZoneOffsetLookup {
  const midnightOffsets = new Map<string, number | null>();

  function getMidnightOffsetMin(zoneName: string, dayNumber: number): number | null {
    const key = `${zoneName} ${dayNumber}`;
    if (!midnightOffsets.has(key)) {
      midnightOffsets.set(key, queryOffsetMin(zoneName, dayNumber * DAY_MS));
    }
    return midnightOffsets.get(key) ?? null;
  }

  return (zoneName, time) => {
    const dayNumber = Math.floor(time / DAY_MS);
    const offsetMin = getMidnightOffsetMin(zoneName, dayNumber);
    const isConstantAllDay = offsetMin === getMidnightOffsetMin(zoneName, dayNumber + 1);
    return isConstantAllDay ? offsetMin : queryOffsetMin(zoneName, time);
  };
}
