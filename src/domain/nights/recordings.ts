import { omit } from 'es-toolkit/object';
import { getBounds, hasOverlap, omitOverlapping, type Interval } from '../intervals';
import { getLowestBpm, selectHeartSamples, type HeartSample } from './heart';
import { filterAsleep } from './segments';
import { isWholeWatchNight } from './sources';
import type { BuiltNight, NightSummary, RecordedNight, Recording, Timeline } from './types';

export const EMPTY_TIMELINE: Timeline = {
  segments: [],
  inBed: [],
  isInBedRecorded: false,
  naps: [],
  otherRecordings: [],
};

/** Returns the timeline of `recording`. What it records as the night's sleep is no nap. */
export function createTimeline(
  recording: Recording,
  naps: readonly Interval[],
  otherRecordings: Recording[],
): Timeline {
  const asleep = filterAsleep(recording.segments);
  return {
    ...omit(recording, ['summary']),
    naps: naps.filter((nap) => !hasOverlap(nap, asleep)),
    otherRecordings,
  };
}

/** Returns the time that any source recorded as the night's sleep, or null when none did. */
export function findHeartRateInterval({ segments, otherRecordings }: Timeline): Interval | null {
  const asleep = filterAsleep([...segments, ...otherRecordings.flatMap((item) => item.segments)]);
  return asleep.length > 0 ? getBounds(asleep) : null;
}

/** Sets the lowest heart rate of `night` and of its alternatives, each over its own sleep. */
export function applyHeartSamples(
  night: RecordedNight,
  samples: readonly HeartSample[],
): RecordedNight {
  return {
    ...applyLowestHeartRate(night, samples),
    alternatives: night.alternatives.map((summary) => applyLowestHeartRate(summary, samples)),
  };
}

export function applyLowestHeartRate<Summary extends NightSummary>(
  summary: Summary,
  samples: readonly HeartSample[],
): Summary {
  const hrLowBpm = getLowestBpm(selectHeartSamples(samples, summary));
  return { ...summary, metrics: { ...summary.metrics, hrLowBpm } };
}

/** Returns every recording of a stored night, one for each source. */
export function listRecordings(night: RecordedNight, timeline: Timeline): Recording[] {
  const { otherRecordings } = timeline;
  // An interrupted change of source leaves the new source's timeline beside the previous night row.
  if (otherRecordings.some(({ summary }) => isSameSource(summary, night))) return otherRecordings;
  const recording = { summary: getSummary(night), ...omit(timeline, ['naps', 'otherRecordings']) };
  return [recording, ...otherRecordings];
}

/** Adds to `built` the stored naps, and the stored recordings of the sources that it lacks. */
export function keepMissingRecordings(
  built: BuiltNight,
  storedNight: RecordedNight,
  storedTimeline: Timeline,
): BuiltNight {
  const { summary, timeline } = built;
  const readSources = [summary, ...timeline.otherRecordings.map((item) => item.summary)];
  const isMissing = (stored: NightSummary): boolean =>
    !readSources.some((read) => isSameSource(read, stored));
  const alternatives = [getSummary(storedNight), ...storedNight.alternatives].filter(
    (stored) => isMissing(stored) && isWholeWatchNight(stored),
  );
  const recordings = listRecordings(storedNight, storedTimeline).filter((stored) =>
    isMissing(stored.summary),
  );
  return {
    summary: { ...summary, alternatives: [...summary.alternatives, ...alternatives] },
    timeline: createTimeline(
      { ...timeline, summary },
      omitOverlapping([...timeline.naps, ...storedTimeline.naps]),
      [...timeline.otherRecordings, ...recordings],
    ),
  };
}

export function getSummary(night: RecordedNight): NightSummary {
  return omit(night, ['alternatives', 'rulesVersion', 'origin', 'importedAt']);
}

/** A night has one phone-only recording at most, whichever apps wrote its time in bed. */
export function isSameSource(a: NightSummary, b: NightSummary): boolean {
  return a.source === b.source && (a.source === 'phoneOnly' || a.sourceName === b.sourceName);
}
