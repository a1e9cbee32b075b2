import type { Interval } from './intervals';

export const SLEEP_STAGES = ['inBed', 'asleepUnspecified', 'core', 'deep', 'rem', 'awake'] as const;
export type SleepStage = (typeof SLEEP_STAGES)[number];

export const DEVICE_TYPES = ['watch', 'phone', 'unknown'] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];

/** One sleep record of the health store. */
export interface SleepSample extends Interval {
  stage: SleepStage;
  sourceName: string;
  deviceType: DeviceType;
  /** Minutes east of UTC at `start`, or null when the source recorded no zone. */
  utcOffsetMin: number | null;
}

export function isAsleepStage(stage: SleepStage): boolean {
  return stage !== 'inBed' && stage !== 'awake';
}

export function isDetailedStage(stage: SleepStage): boolean {
  return stage === 'core' || stage === 'deep' || stage === 'rem';
}
