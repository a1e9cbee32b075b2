import { partition, uniq } from 'es-toolkit/array';
import type { SleepSample } from '../samples';
import { DAY_MS, type DateKey, type UtcOffsetLookup } from '../time';
import { buildEpisodes, type Episode, type LocalSample } from './episodes';
import { measurePhoneOnlyNight, measureWatchNight } from './measureNight';
import { compareNames, createRecording, MIN_NIGHT_MIN, selectRecording } from './sources';
import type { BuiltNight } from './types';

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
  const episodesBySource = uniq(stageSamples.map(({ sourceName }) => sourceName)).map((name) =>
    buildEpisodes(stageSamples.filter(({ sourceName }) => sourceName === name)),
  );
  const nightIds = uniq(
    [...inBedEpisodes, ...episodesBySource.flat()].map(({ window }) => window.nightId),
  ).sort();

  return nightIds.flatMap((id) => {
    const inBed = createRecording(filterByNight(inBedEpisodes, id));
    const recording = selectRecording(
      episodesBySource.map((episodes) => createRecording(filterByNight(episodes, id))),
    );
    if (recording) return measureWatchNight(id, recording, inBed.main, getUtcOffsetMin);
    return inBed.restMin >= MIN_NIGHT_MIN ? measurePhoneOnlyNight(id, inBed, getUtcOffsetMin) : [];
  });
}

function normalizeSamples(
  samples: readonly SleepSample[],
  getUtcOffsetMin: UtcOffsetLookup,
): LocalSample[] {
  return samples
    .filter(({ start, end }) => end > start && end - start <= DAY_MS)
    .map((sample) => ({
      ...sample,
      stage: sample.deviceType === 'phone' ? 'inBed' : sample.stage,
      utcOffsetMin: sample.utcOffsetMin ?? getUtcOffsetMin(sample.start),
    }))
    .sort((a, b) => a.start - b.start || compareNames(a, b) || a.utcOffsetMin - b.utcOffsetMin);
}

function filterByNight(episodes: readonly Episode[], nightId: DateKey): Episode[] {
  return episodes.filter(({ window }) => window.nightId === nightId);
}
