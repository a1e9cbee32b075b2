import { getBounds, getCoveredMinutes, type Interval } from '../intervals';
import type { SleepSample } from '../samples';
import { HOUR_MS } from '../time';
import { resolveSegments } from './segments';
import type { Segment } from './types';

const EPISODE_GAP_MS = HOUR_MS;

export interface LocalSample extends SleepSample {
  utcOffsetMin: number;
}

/** A stretch of sleep in local time. For in-bed samples, time in bed stands for sleep. */
export interface SleepSpan extends Interval {
  utcOffsetMin: number;
  sleepMin: number;
}

/** A run of samples less than 1 hour apart. */
export interface Episode extends SleepSpan {
  /** Sorted by start. */
  samples: LocalSample[];
  segments: Segment[];
}

/** Groups `samples`, sorted by start, into episodes. */
export function buildEpisodes(samples: readonly LocalSample[]): Episode[] {
  const runs: [LocalSample, ...LocalSample[]][] = [];
  let runEnd = -Infinity;
  for (const sample of samples) {
    const run = runs[runs.length - 1];
    if (run && sample.start - runEnd < EPISODE_GAP_MS) run.push(sample);
    else runs.push([sample]);
    runEnd = Math.max(runEnd, sample.end);
  }

  return runs.map((run) => {
    const segments = resolveSegments(run);
    const sleepMin = getCoveredMinutes(segments.filter(({ stage }) => stage !== 'awake'));
    return {
      ...getBounds(run),
      utcOffsetMin: run[0].utcOffsetMin,
      sleepMin,
      samples: run,
      segments,
    };
  });
}

export function listSamples(episodes: readonly Episode[]): LocalSample[] {
  return episodes.flatMap(({ samples }) => samples);
}

export function listSegments(episodes: readonly Episode[]): Segment[] {
  return episodes.flatMap(({ segments }) => segments);
}
