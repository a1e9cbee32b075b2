import { getCalendars } from 'expo-localization';

import { createZoneOffsetLookup } from '../health/zoneOffsets';
import type { Clock } from './types';

// Hermes caches the zone of `Date` until the process ends, so the zone comes from the system.
const getZoneOffsetMin = createZoneOffsetLookup();
let zoneName = readZoneName();

function readZoneName(): string | null {
  return getCalendars()[0].timeZone;
}

/** Uses the zone of `Date` when `Intl` cannot resolve `zoneName`. */
function getUtcOffsetMin(time: number): number {
  const offsetMin = zoneName === null ? null : getZoneOffsetMin(zoneName, time);
  // Subtracting from 0 avoids -0 in UTC.
  return offsetMin ?? 0 - new Date(time).getTimezoneOffset();
}

function refreshTimeZone(): boolean {
  const previousZoneName = zoneName;
  zoneName = readZoneName();
  return zoneName !== previousZoneName;
}

export const systemClock: Clock = { getTime: () => Date.now(), getUtcOffsetMin, refreshTimeZone };
