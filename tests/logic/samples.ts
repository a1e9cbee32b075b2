import type { DeviceType, SleepSample, SleepStage } from '@/domain/samples';
import type { HeartSample } from '@/domain/nights/heart';
import { MINUTE_MS, type DateKey } from '@/domain/time';

type CreateSample = (stage: SleepStage, start: string, end: string) => SleepSample;

/** Parses an ISO time, or "09 23:10": that day of March 2026 at UTC+1. */
export function parseTime(text: string): number {
  return Date.parse(text.includes('T') ? text : `2026-03-${text.replace(' ', 'T')}+01:00`);
}

function createSampleFactory(sourceName: string, deviceType: DeviceType): CreateSample {
  return (stage, start, end) => ({
    stage,
    start: parseTime(start),
    end: parseTime(end),
    sourceName,
    deviceType,
    utcOffsetMin: Number(/[+-]\d\d(?=:00$)/.exec(start)?.[0] ?? 1) * 60,
  });
}

export const createWatchSample = createSampleFactory('Watch', 'watch');
export const createRingSample = createSampleFactory('Ring', 'unknown');
export const createPhoneSample = createSampleFactory('Phone', 'phone');

/** Returns watch sleep from 23:00 UTC before `nightId`: 1 hour of deep sleep, then core sleep. */
export function createWatchSleep(nightId: DateKey, sleepMin = 480): SleepSample[] {
  const start = Date.parse(nightId) - 60 * MINUTE_MS;
  const midnight = Date.parse(nightId);
  const source = { sourceName: 'Watch', deviceType: 'watch', utcOffsetMin: 0 } as const;
  return [
    { ...source, stage: 'deep', start, end: midnight },
    { ...source, stage: 'core', start: midnight, end: start + sleepMin * MINUTE_MS },
  ];
}

/** Returns a ring's sleep without stages, from 23:00 UTC before `nightId` to 06:40. */
export function createRingSleep(nightId: DateKey): SleepSample[] {
  const start = Date.parse(nightId) - 60 * MINUTE_MS;
  const source = { sourceName: 'Ring', deviceType: 'unknown', utcOffsetMin: 0 } as const;
  return [{ ...source, stage: 'asleepUnspecified', start, end: start + 460 * MINUTE_MS }];
}

/** Returns 75 minutes of watch sleep without stages, from the ISO time `startTime`. */
export function createWatchNap(startTime: string): SleepSample {
  const start = Date.parse(startTime);
  const source = { sourceName: 'Watch', deviceType: 'watch', utcOffsetMin: 0 } as const;
  return { ...source, stage: 'asleepUnspecified', start, end: start + 75 * MINUTE_MS };
}

/** Returns a phone's time in bed from 22:30 UTC before `nightId` to 06:30. */
export function createPhoneSleep(nightId: DateKey): SleepSample[] {
  const start = Date.parse(nightId) - 90 * MINUTE_MS;
  const source = { sourceName: 'Phone', deviceType: 'phone', utcOffsetMin: 0 } as const;
  return [{ ...source, stage: 'inBed', start, end: start + 480 * MINUTE_MS }];
}

export function delaySamples(samples: SleepSample[], delayMin: number): SleepSample[] {
  const delayMs = delayMin * MINUTE_MS;
  return samples.map((sample) => ({
    ...sample,
    start: sample.start + delayMs,
    end: sample.end + delayMs,
  }));
}

/** Returns a heart sample at 03:00 UTC on `nightId`. */
export function createHeartSample(nightId: DateKey, bpm: number): HeartSample {
  return { time: Date.parse(`${nightId}T03:00Z`), bpm };
}
