import { getBounds, getCoveredMinutes, mergeIntervals, type Interval } from '../intervals';
import { isDetailedStage } from '../samples';
import { getMinuteOfDay, MINUTE_MS, wrapClockMinutes } from '../time';
import type { DateKey, UtcOffsetLookup } from '../time';
import { listSamples, listSegments, type Episode, type LocalSample } from './episodes';
import { fillGapsWithAwake, filterAsleep, getStageMinutes } from './segments';
import type { SleepPeriod } from './sleepPeriods';
import { getRecordedMinutes, type Candidate } from './sources';
import type { NightSummary, Recording, Segment } from './types';

export const MIN_AWAKENING_MS = 2 * MINUTE_MS;

/** A night with less recorded time is partial. */
export const MIN_WHOLE_NIGHT_MIN = 180;

/** What identifies a recording, and the zone that it was made in. */
export type RecordingHeader = Pick<
  NightSummary,
  'id' | 'sourceName' | 'isPartial' | 'utcOffsetMin' | 'wakeUtcOffsetMin'
>;

/** The measurements that a source is known to make. */
interface SourceTraits {
  hasStages: boolean;
  hasDeep: boolean;
  hasRem: boolean;
}

/** `inBedEpisodes` are the in-bed episodes that overlap the candidate's. */
export function measureWatchNight(
  id: DateKey,
  { sourceName, period }: Candidate,
  inBedEpisodes: readonly Episode[],
  getUtcOffsetMin: UtcOffsetLookup,
): Recording {
  const samples = listSamples(period.episodes);
  const segments = fillGapsWithAwake(listSegments(period.episodes));
  const inBed = mergeIntervals([...period.episodes, ...listSegments(inBedEpisodes)]);
  const onset = getBounds(filterAsleep(segments)).start;
  const header = {
    id,
    sourceName,
    isPartial: getRecordedMinutes(period) < MIN_WHOLE_NIGHT_MIN,
    ...getUtcOffsets(getBounds(inBed), samples, getUtcOffsetMin),
  };
  const traits = {
    hasStages: samples.some(({ stage }) => isDetailedStage(stage)),
    // A source that writes REM writes deep sleep too, so its night without any has 0 minutes.
    hasDeep: samples.some(({ stage }) => stage === 'deep' || stage === 'rem'),
    hasRem: samples.some(({ stage }) => stage === 'rem'),
  };
  const onsetUtcOffsetMin = getRecordedOffset(onset, filterAsleep(samples));
  return {
    summary: summarizeSleep({ ...header, onsetUtcOffsetMin }, traits, segments, inBed),
    segments,
    inBed,
    isInBedRecorded: inBedEpisodes.some(({ start }) => start < onset),
  };
}

/** `period` consists of in-bed samples. */
export function measurePhoneOnlyNight(
  id: DateKey,
  period: SleepPeriod,
  getUtcOffsetMin: UtcOffsetLookup,
): Recording {
  const samples = listSamples(period.episodes);
  const header = {
    id,
    sourceName: samples[0]?.sourceName ?? '',
    isPartial: period.sleepMin < MIN_WHOLE_NIGHT_MIN,
    ...getUtcOffsets(period, samples, getUtcOffsetMin),
  };
  return createInBedRecording(header, mergeIntervals(samples));
}

/** `inBed` is sorted and not empty. */
export function createInBedRecording(header: RecordingHeader, inBed: Interval[]): Recording {
  return {
    summary: summarizeTimeInBed(header, inBed),
    segments: inBed.map((interval) => ({ stage: 'inBed', ...interval })),
    inBed,
    isInBedRecorded: true,
  };
}

/** `segments` have no gaps and hold some sleep. */
export function summarizeSleep(
  header: RecordingHeader & { onsetUtcOffsetMin: number },
  { hasStages, hasDeep, hasRem }: SourceTraits,
  segments: readonly Segment[],
  inBed: readonly Interval[],
): NightSummary {
  const summary = summarizeTimeInBed(header, inBed);
  const asleep = filterAsleep(segments);
  const sleep = getBounds(asleep);
  return {
    ...summary,
    sleepOnset: sleep.start,
    finalWake: sleep.end,
    source: 'watch',
    hasStages,
    metrics: {
      ...summary.metrics,
      totalSleepMin: getCoveredMinutes(asleep),
      deepMin: hasDeep ? getStageMinutes(segments, 'deep') : null,
      remMin: hasRem ? getStageMinutes(segments, 'rem') : null,
      onsetMinutesFromMidnight: getMinutesFromMidnight(sleep.start, header.onsetUtcOffsetMin),
      awakenings: countAwakenings(segments, sleep, hasStages),
    },
  };
}

function summarizeTimeInBed(header: RecordingHeader, inBed: readonly Interval[]): NightSummary {
  const { start, end } = getBounds(inBed);
  return {
    id: header.id,
    inBedStart: start,
    inBedEnd: end,
    utcOffsetMin: header.utcOffsetMin,
    wakeUtcOffsetMin: header.wakeUtcOffsetMin,
    sleepOnset: null,
    finalWake: null,
    source: 'phoneOnly',
    sourceName: header.sourceName,
    hasStages: false,
    isPartial: header.isPartial,
    metrics: {
      totalSleepMin: null,
      timeInBedMin: getCoveredMinutes(inBed),
      deepMin: null,
      remMin: null,
      onsetMinutesFromMidnight: getMinutesFromMidnight(start, header.utcOffsetMin),
      awakenings: null,
      hrLowBpm: null,
    },
  };
}

function getUtcOffsets(
  inBed: Interval,
  samples: readonly LocalSample[],
  getUtcOffsetMin: UtcOffsetLookup,
): Pick<NightSummary, 'utcOffsetMin' | 'wakeUtcOffsetMin'> {
  const utcOffsetMin = getRecordedOffset(inBed.start, samples);
  // A sample records only the offset at its start. The phone's zone knows the offset at its end.
  const isInPhoneZone = utcOffsetMin === getUtcOffsetMin(inBed.start);
  return {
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

function getMinutesFromMidnight(time: number, utcOffsetMin: number): number {
  return wrapClockMinutes(getMinuteOfDay(time, utcOffsetMin));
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
