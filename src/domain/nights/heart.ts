import { z } from 'zod';
import type { Interval } from '../intervals';
import { bpmSchema, MAX_BPM, MIN_BPM } from '../metrics';
import { defineRow } from '../rowSchema';
import { DAY_MS, MINUTE_MS } from '../time';
import type { NightSummary } from './types';

const BUCKET_MS = 5 * MINUTE_MS;
/** A watch can upload a night's heart rate this long after its sleep. */
const MAX_UPLOAD_DELAY_MS = 2 * DAY_MS;
/** Heart rate that ends longer than this before the sleep does is incomplete. */
const MAX_FINAL_GAP_MS = 30 * MINUTE_MS;

export const heartSampleRow = defineRow((instant) => z.object({ time: instant, bpm: bpmSchema }));
export type HeartSample = z.infer<typeof heartSampleRow.stored>;

/** Returns the result of `reduceHeartSamples` between onset and final wake. */
export function selectHeartSamples(
  samples: readonly HeartSample[],
  { sleepOnset, finalWake }: NightSummary,
): HeartSample[] {
  if (sleepOnset === null || finalWake === null) return [];
  return reduceHeartSamples(samples, { start: sleepOnset, end: finalWake });
}

/** Returns the lowest plausible sample of each 5 minutes from `start` to `end` inclusive, sorted. */
export function reduceHeartSamples(
  samples: readonly HeartSample[],
  { start, end }: Interval,
): HeartSample[] {
  const lowestByBucket = new Map<number, HeartSample>();
  for (const sample of samples) {
    const { time, bpm } = sample;
    if (time < start || time > end || !(bpm >= MIN_BPM && bpm <= MAX_BPM)) continue;
    const bucket = Math.floor(time / BUCKET_MS);
    const lowest = lowestByBucket.get(bucket);
    if (!lowest || bpm < lowest.bpm || (bpm === lowest.bpm && time < lowest.time)) {
      lowestByBucket.set(bucket, sample);
    }
  }
  return [...lowestByBucket.values()].sort((a, b) => a.time - b.time);
}

/** True when `sleep` has no heart rate, or its sorted `samples` may still be completed at `now`. */
export function lacksHeartRate(
  samples: readonly HeartSample[],
  sleep: Interval,
  now: number,
): boolean {
  const lastSample = samples[samples.length - 1];
  if (!lastSample) return true;
  return now - sleep.end <= MAX_UPLOAD_DELAY_MS && sleep.end - lastSample.time > MAX_FINAL_GAP_MS;
}

export function getLowestBpm(samples: readonly HeartSample[]): number | null {
  return samples.length > 0 ? Math.min(...samples.map(({ bpm }) => bpm)) : null;
}
