import sortedIndex from 'es-toolkit/compat/sortedIndex';
import { minBy } from 'es-toolkit/array';
import { getNightUtcOffsetMin } from '../dateFormat';
import type { SleepSample } from '../samples';
import { DAY_MS, HOUR_MS } from '../time';
import type { RecordedNight } from './types';

/** Within this time of a night, the phone or a sample is taken to be in that night's zone. */
const SAME_ZONE_MS = 2 * DAY_MS;
/** A sample this close to a stored night belongs to it, as a nap or a late upload does. */
const NIGHT_MARGIN_MS = 8 * HOUR_MS;

/**
 * Gives each sample without a zone the offset of its stored night, if that was first read within 2
 * days of waking, or else the nearest recorded offset within 2 days. Any other stays without one.
 */
export function inferUtcOffsets(
  samples: readonly SleepSample[],
  storedNights: readonly RecordedNight[],
): SleepSample[] {
  const promptlyReadNights = storedNights.filter(
    ({ importedAt, inBedEnd }) => importedAt - inBedEnd <= SAME_ZONE_MS,
  );
  const findRecordedOffsetMin = createRecordedOffsetLookup(samples);
  return samples.map((sample) => {
    if (sample.utcOffsetMin !== null) return sample;
    const utcOffsetMin =
      findNightOffsetMin(promptlyReadNights, sample.start) ?? findRecordedOffsetMin(sample.start);
    return { ...sample, utcOffsetMin };
  });
}

function findNightOffsetMin(nights: readonly RecordedNight[], time: number): number | null {
  const getDistanceMs = ({ inBedStart, inBedEnd }: RecordedNight): number =>
    Math.max(inBedStart - time, time - inBedEnd);
  const night = minBy(nights, getDistanceMs);
  return night && getDistanceMs(night) <= NIGHT_MARGIN_MS
    ? getNightUtcOffsetMin(time, night)
    : null;
}

function createRecordedOffsetLookup(
  samples: readonly SleepSample[],
): (time: number) => number | null {
  const zonedSamples = samples
    .filter(({ utcOffsetMin }) => utcOffsetMin !== null)
    .sort((a, b) => a.start - b.start);
  const startTimes = zonedSamples.map(({ start }) => start);
  return (time) => {
    const getDistanceMs = ({ start }: SleepSample): number => Math.abs(start - time);
    const nextIndex = sortedIndex(startTimes, time);
    const nearest = minBy(
      zonedSamples.slice(Math.max(0, nextIndex - 1), nextIndex + 1),
      getDistanceMs,
    );
    return nearest && getDistanceMs(nearest) <= SAME_ZONE_MS ? nearest.utcOffsetMin : null;
  };
}
