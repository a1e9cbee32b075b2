import {
  CategoryValueSleepAnalysis,
  type CategorySampleTyped,
  type SourceRevision,
} from '@kingstinct/react-native-healthkit';

import type { DeviceType, SleepSample, SleepStage } from '@/domain/samples';

import type { ZoneOffsetLookup } from './zoneOffsets';

export type HealthKitSleepSample = CategorySampleTyped<'HKCategoryTypeIdentifierSleepAnalysis'>;

const STAGES_BY_VALUE = new Map<number, SleepStage>([
  [CategoryValueSleepAnalysis.inBed, 'inBed'],
  [CategoryValueSleepAnalysis.asleepUnspecified, 'asleepUnspecified'],
  [CategoryValueSleepAnalysis.awake, 'awake'],
  [CategoryValueSleepAnalysis.asleepCore, 'core'],
  [CategoryValueSleepAnalysis.asleepDeep, 'deep'],
  [CategoryValueSleepAnalysis.asleepREM, 'rem'],
]);

/** Matches the system (`com.apple.health.<UUID>`) and manual entries (`com.apple.Health`). */
const APPLE_HEALTH_BUNDLE_ID = /^com\.apple\.health/i;

function getDeviceType({ productType, source }: SourceRevision): DeviceType {
  if (productType?.startsWith('Watch')) return 'watch';
  // The app of a ring or band also reports the iPhone's product type, under its own bundle id.
  const isPhone =
    productType?.startsWith('iPhone') && APPLE_HEALTH_BUNDLE_ID.test(source.bundleIdentifier);
  return isPhone ? 'phone' : 'unknown';
}

/** Converts HealthKit's samples, and drops those whose `value` is not a known stage. */
export function toSleepSamples(
  samples: readonly HealthKitSleepSample[],
  getZoneOffsetMin: ZoneOffsetLookup,
): SleepSample[] {
  return samples.flatMap(({ value, startDate, endDate, sourceRevision, metadata }) => {
    const stage = STAGES_BY_VALUE.get(value);
    if (!stage) return [];
    const start = startDate.getTime();
    return {
      stage,
      start,
      end: endDate.getTime(),
      sourceName: sourceRevision.source.name,
      deviceType: getDeviceType(sourceRevision),
      utcOffsetMin: metadata.HKTimeZone ? getZoneOffsetMin(metadata.HKTimeZone, start) : null,
    };
  });
}
