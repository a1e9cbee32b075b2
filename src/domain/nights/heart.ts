import { z } from 'zod';
import { bpmSchema, MAX_BPM, MIN_BPM } from '../metrics';
import { defineRow } from '../rowSchema';
import { MINUTE_MS } from '../time';
import type { NightSummary } from './types';

const BUCKET_MS = 5 * MINUTE_MS;

export const heartSampleRow = defineRow((instant) => z.object({ time: instant, bpm: bpmSchema }));
export type HeartSample = z.infer<typeof heartSampleRow.stored>;

/** Returns the lowest plausible sample of each 5 minutes between onset and final wake, sorted. */
export function selectHeartSamples(
  samples: readonly HeartSample[],
  { sleepOnset, finalWake }: NightSummary,
): HeartSample[] {
  if (sleepOnset === null || finalWake === null) return [];

  const lowestByBucket = new Map<number, HeartSample>();
  for (const sample of samples) {
    const { time, bpm } = sample;
    if (time < sleepOnset || time > finalWake || !(bpm >= MIN_BPM && bpm <= MAX_BPM)) continue;
    const bucket = Math.floor(time / BUCKET_MS);
    const lowest = lowestByBucket.get(bucket);
    if (!lowest || bpm < lowest.bpm || (bpm === lowest.bpm && time < lowest.time)) {
      lowestByBucket.set(bucket, sample);
    }
  }
  return [...lowestByBucket.values()].sort((a, b) => a.time - b.time);
}

export function getLowestBpm(samples: readonly HeartSample[]): number | null {
  return samples.length > 0 ? Math.min(...samples.map(({ bpm }) => bpm)) : null;
}
