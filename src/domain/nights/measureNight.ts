import { getBounds, getCoveredMinutes, getOverlapMs, type Interval } from '../intervals';
import { getMinuteOfDay, MINUTE_MS, wrapClockMinutes } from '../time';
import type { DateKey, UtcOffsetLookup } from '../time';
import type { Episode, LocalSample } from './episodes';
import { fillGapsWithAwake, filterAsleep, getStageMinutes } from './segments';
import type { Recording } from './sources';
import type { BuiltNight, NightSummary, Segment } from './types';

export const MIN_AWAKENING_MS = 2 * MINUTE_MS;

export function measureWatchNight(
  id: DateKey,
  recording: Recording,
  inBedEpisodes: readonly Episode[],
  getUtcOffsetMin: UtcOffsetLookup,
): BuiltNight {
  const { main, hasStages } = recording;
  const samples = main.flatMap((episode) => episode.samples);
  const segments = fillGapsWithAwake(main.flatMap((episode) => episode.segments));
  const sleep = getBounds(filterAsleep(segments));
  const inBedSegments = inBedEpisodes
    .filter((inBed) => main.some((episode) => getOverlapMs(inBed, episode) > 0))
    .flatMap((episode) => episode.segments);
  const inBedIntervals = [...main, ...inBedSegments];

  const summary: NightSummary = {
    id,
    ...locateNight(getBounds(inBedIntervals), samples, getUtcOffsetMin),
    sleepOnset: sleep.start,
    finalWake: sleep.end,
    source: 'watch',
    sourceName: recording.sourceName,
    hasStages,
    isPartial: false,
    metrics: {
      totalSleepMin: recording.restMin,
      timeInBedMin: getCoveredMinutes(inBedIntervals),
      deepMin: hasStages ? getStageMinutes(segments, 'deep') : null,
      remMin: hasStages ? getStageMinutes(segments, 'rem') : null,
      onsetMinutesFromMidnight: getOnsetMinutes(sleep.start, filterAsleep(samples)),
      awakenings: countAwakenings(segments, sleep, hasStages),
      hrLowBpm: null,
    },
  };
  return { summary, timeline: { segments, naps: listNaps(recording) } };
}

export function measurePhoneOnlyNight(
  id: DateKey,
  recording: Recording,
  getUtcOffsetMin: UtcOffsetLookup,
): BuiltNight {
  const samples = recording.main.flatMap((episode) => episode.samples);
  const segments = recording.main.flatMap((episode) => episode.segments);
  const inBed = getBounds(segments);

  const summary: NightSummary = {
    id,
    ...locateNight(inBed, samples, getUtcOffsetMin),
    sleepOnset: null,
    finalWake: null,
    source: 'phoneOnly',
    sourceName: recording.sourceName,
    hasStages: false,
    isPartial: false,
    metrics: {
      totalSleepMin: null,
      timeInBedMin: recording.restMin,
      deepMin: null,
      remMin: null,
      onsetMinutesFromMidnight: getOnsetMinutes(inBed.start, samples),
      awakenings: null,
      hrLowBpm: null,
    },
  };
  return { summary, timeline: { segments, naps: listNaps(recording) } };
}

function locateNight(
  inBed: Interval,
  samples: readonly LocalSample[],
  getUtcOffsetMin: UtcOffsetLookup,
): Pick<NightSummary, 'inBedStart' | 'inBedEnd' | 'utcOffsetMin' | 'wakeUtcOffsetMin'> {
  const utcOffsetMin = getRecordedOffset(inBed.start, samples);
  // A sample records only the offset at its start. The phone's zone knows the offset at its end.
  const isInPhoneZone = utcOffsetMin === getUtcOffsetMin(inBed.start);
  return {
    inBedStart: inBed.start,
    inBedEnd: inBed.end,
    utcOffsetMin,
    wakeUtcOffsetMin: isInPhoneZone
      ? getUtcOffsetMin(inBed.end)
      : getRecordedOffset(inBed.end, samples),
  };
}

/** Returns the offset of the first of the sorted `samples` to end after `time`, or the last. */
function getRecordedOffset(time: number, samples: readonly LocalSample[]): number {
  const sample = samples.find(({ end }) => end > time) ?? samples[samples.length - 1];
  if (!sample) throw new RangeError('samples must not be empty');
  return sample.utcOffsetMin;
}

function getOnsetMinutes(onset: number, samples: readonly LocalSample[]): number {
  return wrapClockMinutes(getMinuteOfDay(onset, getRecordedOffset(onset, samples)));
}

function countAwakenings(
  segments: readonly Segment[],
  sleep: Interval,
  hasStages: boolean,
): number | null {
  const breaks = segments.filter(
    ({ stage, start, end }) => stage === 'awake' && start > sleep.start && end < sleep.end,
  );
  // One unbroken block without stages does not show whether the source detects waking at all.
  if (!hasStages && breaks.length === 0) return null;
  return breaks.filter(({ start, end }) => end - start >= MIN_AWAKENING_MS).length;
}

function listNaps({ naps }: Recording): Interval[] {
  return naps.map(({ start, end }) => ({ start, end }));
}
