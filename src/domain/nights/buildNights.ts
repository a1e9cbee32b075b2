import { partition, uniq } from 'es-toolkit/array';
import { hasOverlap, omitOverlapping, type Interval } from '../intervals';
import type { SleepSample, SleepStage } from '../samples';
import { DAY_MS, HOUR_MS, type DateKey, type UtcOffsetLookup } from '../time';
import { buildEpisodes, listSamples, type Episode, type LocalSample } from './episodes';
import { measurePhoneOnlyNight, measureWatchNight } from './measureNight';
import { createTimeline } from './recordings';
import { groupByDate, type DatedSleep, type SleepPeriod } from './sleepPeriods';
import { compareNames, MIN_NIGHT_MIN, rankSources } from './sources';
import { RULES_VERSION, type BuiltNight, type Recording } from './types';

/** A longer sample is a session that was left running. Sleep stages have a limit of 24 hours. */
const MAX_SAMPLE_MS: Partial<Record<SleepStage, number>> = {
  awake: 6 * HOUR_MS,
  inBed: 16 * HOUR_MS,
};

/** All that was recorded for one date. */
interface DateInput {
  id: DateKey;
  sleepSources: (DatedSleep & { sourceName: string })[];
  inBedNight: SleepPeriod | undefined;
  /** Of every date, because in-bed time counts for whichever night it overlaps. */
  inBedEpisodes: readonly Episode[];
  getUtcOffsetMin: UtcOffsetLookup;
}

/**
 * Groups `samples` into nights, oldest first, without heart rate. The samples may be unsorted,
 * duplicated and overlapping. `getUtcOffsetMin` supplies the offset of a sample that has none.
 */
export function buildNights(
  samples: readonly SleepSample[],
  getUtcOffsetMin: UtcOffsetLookup,
): BuiltNight[] {
  const [inBedSamples, stageSamples] = partition(
    normalizeSamples(samples, getUtcOffsetMin),
    ({ stage }) => stage === 'inBed',
  );
  const inBedEpisodes = buildEpisodes(inBedSamples);
  const inBedByDate = groupByDate(inBedEpisodes);
  const sources = uniq(stageSamples.map(({ sourceName }) => sourceName)).map((sourceName) => ({
    sourceName,
    sleepByDate: groupByDate(
      buildEpisodes(stageSamples.filter((sample) => sample.sourceName === sourceName)),
    ),
  }));
  const ids = [...inBedByDate.keys(), ...sources.flatMap((item) => [...item.sleepByDate.keys()])];

  return uniq(ids)
    .sort()
    .flatMap((id) => {
      const sleepSources = sources.flatMap(({ sourceName, sleepByDate }) => {
        const sleep = sleepByDate.get(id);
        return sleep ? { ...sleep, sourceName } : [];
      });
      const inBedNight = inBedByDate.get(id)?.night;
      return buildNight({ id, sleepSources, inBedNight, inBedEpisodes, getUtcOffsetMin }) ?? [];
    });
}

function normalizeSamples(
  samples: readonly SleepSample[],
  getUtcOffsetMin: UtcOffsetLookup,
): LocalSample[] {
  return samples
    .map((sample) => ({
      ...sample,
      stage: sample.deviceType === 'phone' ? 'inBed' : sample.stage,
      utcOffsetMin: sample.utcOffsetMin ?? getUtcOffsetMin(sample.start),
    }))
    .filter(
      ({ stage, start, end }) => end > start && end - start <= (MAX_SAMPLE_MS[stage] ?? DAY_MS),
    )
    .sort((a, b) => a.start - b.start || compareNames(a, b) || a.utcOffsetMin - b.utcOffsetMin);
}

function buildNight(input: DateInput): BuiltNight | undefined {
  const candidates = rankSources(
    input.sleepSources.flatMap(({ sourceName, night }) =>
      night ? { sourceName, period: night } : [],
    ),
  );
  const watchRecordings = candidates.map((candidate) => {
    const inBedEpisodes = findInBedEpisodes(input, candidate.sourceName, candidate.period);
    return measureWatchNight(input.id, candidate, inBedEpisodes, input.getUtcOffsetMin);
  });
  const inBedNight = candidates.length > 0 ? findPhoneNight(input) : input.inBedNight;
  const [recording, ...otherRecordings] = [
    ...watchRecordings,
    ...measureInBedNight(input, inBedNight),
  ];
  if (!recording) return undefined;

  const alternatives = watchRecordings
    .filter((_, index) => index > 0 && candidates[index]?.isEligible)
    .map(({ summary }) => summary);
  const naps = listNaps(input, recording.summary.sourceName);
  return {
    summary: { ...recording.summary, alternatives, rulesVersion: RULES_VERSION },
    timeline: createTimeline(recording, naps, otherRecordings),
  };
}

/** Returns the in-bed episodes that overlap `period`, which `sourceName` recorded. */
function findInBedEpisodes(input: DateInput, sourceName: string, period: SleepPeriod): Episode[] {
  const isOverlapping = (episode: Episode): boolean => hasOverlap(episode, period.episodes);
  const samples = listSamples(input.inBedEpisodes.filter(isOverlapping)).filter(
    (sample) => sample.sourceName === sourceName || !isFromSleepSource(input, sample),
  );
  return buildEpisodes(samples).filter(isOverlapping);
}

/** Returns the night in bed according to the sources that record no sleep. */
function findPhoneNight(input: DateInput): SleepPeriod | undefined {
  const samples = listSamples(input.inBedNight?.episodes ?? []).filter(
    (sample) => !isFromSleepSource(input, sample),
  );
  return groupByDate(buildEpisodes(samples)).get(input.id)?.night;
}

function isFromSleepSource({ sleepSources }: DateInput, sample: LocalSample): boolean {
  return sleepSources.some(({ sourceName }) => sourceName === sample.sourceName);
}

function measureInBedNight(input: DateInput, period: SleepPeriod | undefined): Recording[] {
  if (!period || period.sleepMin < MIN_NIGHT_MIN) return [];
  return [measurePhoneOnlyNight(input.id, period, input.getUtcOffsetMin)];
}

/** Lists a nap that several sources recorded once, as `chosenSourceName` has it if it does. */
function listNaps({ sleepSources }: DateInput, chosenSourceName: string): Interval[] {
  const sources = partition(sleepSources, ({ sourceName }) => sourceName === chosenSourceName);
  return omitOverlapping(sources.flat().flatMap(({ naps }) => naps));
}
