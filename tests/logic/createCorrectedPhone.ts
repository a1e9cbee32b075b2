import { NO_TRIM, type Trim } from '@/domain/nights/correction';
import type { DateKey } from '@/domain/time';
import { acceptChange } from '@/services/change.service';
import {
  chooseRecording,
  confirmNight,
  findNightChoices,
  undoCorrection,
} from '@/services/correction.service';
import { cacheEntitlement } from '@/services/entitlement.service';
import { answerNight, listExperimentIds, startExperiment } from '@/services/experiment.service';
import { updateSettings } from '@/services/journal/journal';
import { saveManualNight, setNightExcluded } from '@/services/nightEdit.service';
import { saveNote } from '@/services/note.service';
import { findOrCreateTag } from '@/services/tag.service';
import {
  createHeartSample,
  createPhoneSleep,
  createRingSleep,
  createWatchNap,
  createWatchSleep,
} from './samples';
import { TestPhone } from './TestPhone';

/** The date of each kind of night on the phone of `createCorrectedPhone`. */
export const NIGHT_IDS = {
  chosenSource: '2026-03-01',
  trimmed: '2026-03-02',
  confirmed: '2026-03-03',
  undone: '2026-03-04',
  ownTimes: '2026-03-05',
  partial: '2026-03-06',
  excluded: '2026-03-07',
  countedAgain: '2026-03-08',
  preferredSource: '2026-03-09',
  withNap: '2026-03-10',
};

export const SLEEP_SAMPLES = [
  ...createWatchSleep(NIGHT_IDS.chosenSource),
  ...createPhoneSleep(NIGHT_IDS.chosenSource),
  ...createWatchSleep(NIGHT_IDS.trimmed),
  ...createWatchSleep(NIGHT_IDS.confirmed, 150),
  ...createWatchSleep(NIGHT_IDS.undone),
  ...createWatchSleep(NIGHT_IDS.ownTimes),
  ...createWatchSleep(NIGHT_IDS.partial, 90),
  ...createPhoneSleep(NIGHT_IDS.excluded),
  ...createPhoneSleep(NIGHT_IDS.countedAgain),
  ...createWatchSleep(NIGHT_IDS.preferredSource),
  ...createRingSleep(NIGHT_IDS.preferredSource),
  ...createWatchSleep(NIGHT_IDS.withNap),
  createWatchNap('2026-03-09T19:00Z'),
];

/** Returns a phone with every kind of correction, and every record that format 1 did not have. */
export async function createCorrectedPhone(): Promise<TestPhone> {
  const phone = new TestPhone();
  phone.setSamples(
    SLEEP_SAMPLES,
    Object.values(NIGHT_IDS).map((id) => createHeartSample(id, 52)),
  );
  await phone.sync();
  const { journal, clock, now } = phone;
  updateSettings(journal, { onboarded: true, preferredSourceName: 'Ring' });
  cacheEntitlement(journal, { pro: true, kind: 'lifetime', expiresAt: null }, now);

  chooseSource(phone, NIGHT_IDS.chosenSource, 'Phone');
  chooseSource(phone, NIGHT_IDS.trimmed, 'Watch', { start: Date.parse(NIGHT_IDS.trimmed) });
  confirmNight(journal, NIGHT_IDS.confirmed, now);
  chooseSource(phone, NIGHT_IDS.undone, 'Watch', { start: Date.parse(NIGHT_IDS.undone) });
  undoCorrection(journal, NIGHT_IDS.undone, now);
  saveManualNight(journal, { nightId: NIGHT_IDS.ownTimes, bedMinute: 90, wakeMinute: 360 }, clock);
  setNightExcluded(journal, NIGHT_IDS.excluded, true, now);
  setNightExcluded(journal, NIGHT_IDS.countedAgain, true, now);
  setNightExcluded(journal, NIGHT_IDS.countedAgain, false, now);

  phone.saveNote(NIGHT_IDS.withNap, ['Coffee'], 'Dozed on the sofa');
  saveNote(journal, NIGHT_IDS.withNap, { rating: 4 }, now);
  acceptChange(journal, '2026-02-01', now);
  const avoidedTagId = findOrCreateTag(journal, 'Coffee', now).id;
  startExperiment(phone.view, { label: 'No coffee', metric: 'deepMin', avoidedTagId }, now);
  phone.advanceDays(1);
  for (const id of listExperimentIds(phone.view)) {
    answerNight(journal, id, { nightId: phone.view.lastNightId, answer: true }, phone.now);
  }
  return phone;
}

export function chooseSource(
  phone: TestPhone,
  nightId: DateKey,
  sourceName: string,
  trim: Partial<Trim> = {},
): void {
  const recording = findNightChoices(phone.view, nightId)?.recordings.find(
    ({ summary }) => summary.sourceName === sourceName,
  );
  if (!recording) throw new RangeError(`Night ${nightId} has no recording by "${sourceName}"`);
  chooseRecording(phone.journal, recording, { ...NO_TRIM, ...trim }, phone.now);
}
