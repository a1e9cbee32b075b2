import { getBounds, hasOverlap, type Interval } from '../intervals';
import { isAsleepStage, type SleepSample } from '../samples';
import { keepMissingRecordings } from './recordings';
import { isRicherNight } from './sources';
import type { BuiltNight, NightSummary, RecordedNight, Timeline } from './types';

// A health store loses old data, for example when a tracker's app is removed. These rules keep a
// protected night, one that is restored or no longer recent, from losing it too.

/** Returns what replaces the protected `night` after `samples` gave `built`, or null to keep it. */
export function mergeProtectedNight(
  night: RecordedNight,
  timeline: Timeline,
  built: BuiltNight,
  samples: readonly SleepSample[],
): BuiltNight | null {
  const isSourceRead = isSourceInRead(night, built, samples);
  if (!isSourceRead && !isRicherNight(built.summary, night)) return null;
  // A remaining fragment of the source's samples is no reason to accept a poorer night.
  if (isRicherNight(night, built.summary) && !isNightInRead(night, samples)) return null;
  // After a change of zone, the stored recordings can be the sleep of a neighbouring date.
  const hasMoved = isSourceRead && !hasOverlap(getTimeInBed(night), [getTimeInBed(built.summary)]);
  if (hasMoved) return built;
  const naps = timeline.naps.filter((nap) => !isSleepInRead(nap, samples));
  return keepMissingRecordings(built, night, { ...timeline, naps });
}

/**
 * True when `samples` hold the recording of `night` from its start to its end. If they give no night
 * for its date, a change of zone or of the rules has moved that sleep to another date or to a nap.
 */
export function isNightInRead(night: NightSummary, samples: readonly SleepSample[]): boolean {
  const { start, end } = getBounds(listSourceSamples(night, samples));
  return (
    start <= (night.sleepOnset ?? night.inBedStart) && end >= (night.finalWake ?? night.inBedEnd)
  );
}

function isSourceInRead(
  night: NightSummary,
  built: BuiltNight,
  samples: readonly SleepSample[],
): boolean {
  return (
    listSummaries(built).some(
      ({ source, sourceName }) => source === night.source && sourceName === night.sourceName,
    ) || listSourceSamples(night, samples).length > 0
  );
}

function isSleepInRead(interval: Interval, samples: readonly SleepSample[]): boolean {
  return samples.some((sample) => isAsleepStage(sample.stage) && hasOverlap(sample, [interval]));
}

function listSummaries({ summary, timeline }: BuiltNight): NightSummary[] {
  return [summary, ...timeline.otherRecordings.map((recording) => recording.summary)];
}

/** Returns the samples that the source of `night` has during it. Time in bed is no watch's sleep. */
function listSourceSamples(night: NightSummary, samples: readonly SleepSample[]): SleepSample[] {
  const timeInBed = [getTimeInBed(night)];
  return samples.filter(
    (sample) =>
      sample.sourceName === night.sourceName &&
      (night.source === 'phoneOnly' || sample.stage !== 'inBed') &&
      hasOverlap(sample, timeInBed),
  );
}

function getTimeInBed({ inBedStart, inBedEnd }: NightSummary): Interval {
  return { start: inBedStart, end: inBedEnd };
}
