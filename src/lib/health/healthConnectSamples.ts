import {
  DeviceType as HealthConnectDeviceType,
  RecordingMethod,
  SleepStageType,
  type RecordResult,
} from 'react-native-health-connect';

import type { Interval } from '@/domain/intervals';
import type { DeviceType, SleepSample, SleepStage } from '@/domain/samples';
import type { HeartSample } from '@/domain/nights/heart';

import { getAppName } from './androidAppNames';

// The native module returns these two values and `startZoneOffset`; the 4.1 types omit them.
const STAGE_AWAKE_IN_BED = 7;
const DEVICE_TYPE_WATCH = 1;
type SleepSession = RecordResult<'SleepSession'> & {
  startZoneOffset?: { totalSeconds: number } | null;
};

const STAGES_BY_VALUE = new Map<number, SleepStage>([
  [SleepStageType.AWAKE, 'awake'],
  [SleepStageType.SLEEPING, 'asleepUnspecified'],
  [SleepStageType.OUT_OF_BED, 'awake'],
  [SleepStageType.LIGHT, 'core'],
  [SleepStageType.DEEP, 'deep'],
  [SleepStageType.REM, 'rem'],
  [STAGE_AWAKE_IN_BED, 'awake'],
]);

function toInterval({ startTime, endTime }: { startTime: string; endTime: string }): Interval {
  return { start: Date.parse(startTime), end: Date.parse(endTime) };
}

function getDeviceType({ metadata }: SleepSession, hasStages: boolean): DeviceType {
  const reportedType: number | undefined = metadata?.device?.type;
  if (reportedType === DEVICE_TYPE_WATCH) return 'watch';
  // Some apps label a watch's session with the phone that uploaded it.
  return reportedType === HealthConnectDeviceType.TYPE_PHONE && !hasStages ? 'phone' : 'unknown';
}

/**
 * Converts a session to an in-bed sample, an unspecified-asleep sample that fills the gaps between
 * its stages, and the stages. A phone's or a manual session without stages is in-bed only.
 */
export function toSleepSamples(session: SleepSession): SleepSample[] {
  const { metadata, startZoneOffset, stages = [] } = session;
  const knownStages = stages.flatMap((sessionStage) => {
    const stage = STAGES_BY_VALUE.get(sessionStage.stage);
    return stage ? { ...toInterval(sessionStage), stage } : [];
  });
  const hasStages = knownStages.length > 0;
  const origin = {
    sourceName: getAppName(metadata?.dataOrigin),
    deviceType: getDeviceType(session, hasStages),
    utcOffsetMin: startZoneOffset ? startZoneOffset.totalSeconds / 60 : null,
  };
  const inBedSample: SleepSample = { ...origin, ...toInterval(session), stage: 'inBed' };

  const isManual = metadata?.recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY;
  if (!hasStages && (isManual || origin.deviceType === 'phone')) return [inBedSample];
  return [
    inBedSample,
    { ...inBedSample, stage: 'asleepUnspecified' },
    ...knownStages.map((stage) => ({ ...origin, ...stage })),
  ];
}

export function toHeartSamples({ samples }: RecordResult<'HeartRate'>): HeartSample[] {
  return samples.map(({ time, beatsPerMinute }) => ({
    time: Date.parse(time),
    bpm: beatsPerMinute,
  }));
}
