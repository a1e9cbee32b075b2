import * as fc from 'fast-check';
import { METRIC_FIELDS } from '@/domain/metrics';
import { trimRecording } from '@/domain/nights/trimRecording';
import { newLabelSchema } from '@/domain/notes';
import { SLEEP_STAGES, type SleepSample } from '@/domain/samples';
import { MINUTE_MS, type DateKey } from '@/domain/time';
import { acceptChange } from '@/services/change.service';
import {
  chooseRecording,
  confirmNight,
  findNightChoices,
  undoCorrection,
} from '@/services/correction.service';
import { updateSettings } from '@/services/journal/journal';
import { saveNote } from '@/services/note.service';
import { deleteManualNight, saveManualNight, setNightExcluded } from '@/services/nightEdit.service';
import { startExperiment } from '@/services/experiment.service';
import { deleteTag, listTags } from '@/services/tag.service';
import { getPastDate, type TestPhone } from './TestPhone';

export const SEED = 20260310;

const SOURCES = [
  { sourceName: 'Watch', deviceType: 'watch' },
  { sourceName: 'Ring', deviceType: 'unknown' },
  { sourceName: 'Phone', deviceType: 'phone' },
] as const;

/** Overlapping samples of three sources, which start between 15:00 and noon around `nightId`. */
function createNightSamplesArbitrary(nightId: DateKey): fc.Arbitrary<SleepSample[]> {
  const sample = fc.record({
    source: fc.constantFrom(...SOURCES),
    stage: fc.constantFrom(...SLEEP_STAGES),
    startStep: fc.integer({ min: -1080, max: 1440 }),
    stepCount: fc.integer({ min: 1, max: 900 }),
  });
  const stepMs = MINUTE_MS / 2;
  return fc.array(fc.noBias(sample), { maxLength: 8 }).map((samples) =>
    samples.map(({ source, stage, startStep, stepCount }) => {
      const start = Date.parse(nightId) + startStep * stepMs;
      return { ...source, stage, start, end: start + stepCount * stepMs, utcOffsetMin: null };
    }),
  );
}

/** The samples record no zone, the phone's zone (UTC) or another one. */
export function createSamplesArbitrary(nightIds: DateKey[]): fc.Arbitrary<SleepSample[]> {
  return fc
    .tuple(fc.tuple(...nightIds.map(createNightSamplesArbitrary)), fc.constantFrom(null, 0, 60))
    .map(([nights, utcOffsetMin]) => nights.flat().map((sample) => ({ ...sample, utcOffsetMin })));
}

/** A change that a user or the health store makes. */
export type Edit = (phone: TestPhone) => unknown;

/** Chooses the night's recording at `index`, and trims `trimMin` off its start where sleep is left. */
function createChoiceEdit([nightId, index, trimMin]: [DateKey, number, number | null]): Edit {
  return ({ view, journal, now }) => {
    const recording = findNightChoices(view, nightId)?.recordings[index];
    if (!recording) return;
    const start = trimMin === null ? null : recording.summary.inBedStart + trimMin * MINUTE_MS;
    const trim = { start, end: null };
    if (trimRecording(recording, trim)) chooseRecording(journal, recording, trim, now);
  };
}

/** Sequences of edits to the last `dayCount` nights. `label` and `text` fill the notes. */
export function createEditsArbitrary(
  dayCount: number,
  label: fc.Arbitrary<string>,
  text: fc.Arbitrary<string>,
): fc.Arbitrary<Edit[]> {
  const nightId = fc.nat(dayCount - 1).map(getPastDate);
  const validLabel = label.filter((item) => newLabelSchema.safeParse(item).success);
  const edit = fc.oneof<fc.Arbitrary<Edit>[]>(
    fc
      .tuple(nightId, fc.array(validLabel, { maxLength: 3 }), text)
      .map((note) => (phone) => phone.saveNote(...note)),
    fc.tuple(validLabel, fc.constantFrom(...METRIC_FIELDS)).map(
      ([label, metric]) =>
        ({ view, now }) =>
          startExperiment(view, { label, metric, avoidedTagId: null }, now),
    ),
    fc.nat(5).map(
      (index) =>
        ({ journal }) =>
          deleteTag(journal, listTags(journal)[index]?.id ?? 'none'),
    ),
    fc.tuple(nightId, fc.integer({ min: 1200, max: 1439 })).map(
      ([id, bedMinute]) =>
        ({ journal, clock }) =>
          saveManualNight(journal, { nightId: id, bedMinute, wakeMinute: 420 }, clock),
    ),
    nightId.map(
      (id) =>
        ({ journal }) =>
          deleteManualNight(journal, id),
    ),
    fc.tuple(nightId, fc.boolean()).map(
      ([id, isExcluded]) =>
        ({ journal, now }) =>
          setNightExcluded(journal, id, isExcluded, now),
    ),
    fc.tuple(nightId, fc.nat(2), fc.option(fc.nat(240))).map(createChoiceEdit),
    fc.tuple(nightId, fc.constantFrom(confirmNight, undoCorrection, acceptChange)).map(
      ([id, saveDecision]) =>
        ({ journal, now }) =>
          saveDecision(journal, id, now),
    ),
    fc.tuple(nightId, fc.integer({ min: 1, max: 5 })).map(
      ([id, rating]) =>
        ({ journal, now }) =>
          saveNote(journal, id, { rating }, now),
    ),
    fc.constantFrom('Watch', 'Ring', null).map(
      (preferredSourceName) =>
        ({ journal }) =>
          updateSettings(journal, { preferredSourceName }),
    ),
    fc.constant((phone) => phone.relaunch()),
  );
  return fc.array(edit, { minLength: 15, maxLength: 35 });
}
