import { getSettings, updateSettings } from '@/services/journal/journal';
import { deleteManualNight, setNightExcluded } from '@/services/nightEdit.service';
import { listTags } from '@/services/tag.service';
import { createCorrectedPhone, NIGHT_IDS, SLEEP_SAMPLES } from './createCorrectedPhone';
import { readJournal, readNights, readRawStorage } from './journalContent';
import { TestPhone } from './TestPhone';

let oldPhone;
let exportText;

beforeEach(async () => {
  oldPhone = await createCorrectedPhone();
  exportText = await oldPhone.exportText();
});

describe.each([
  ['an empty phone', []],
  ['a phone that has synced the same samples', SLEEP_SAMPLES],
])('restored onto %s, the journal', (_, samples) => {
  let phone;

  beforeEach(async () => {
    phone = new TestPhone();
    phone.setSamples(samples);
    await phone.sync();
    await phone.restoreText(exportText);
    phone.relaunch();
  });

  test('is whole', () => {
    expect(readJournal(phone)).toEqual(readJournal(oldPhone));
  });

  test('stays whole through a sync', async () => {
    await phone.sync('full');
    expect(readJournal(phone)).toEqual(readJournal(oldPhone));
  });

  test('gains nothing from a second restore', async () => {
    const { writeCount } = phone.storage;
    await phone.restoreText(exportText);
    expect(phone.storage.writeCount).toBe(writeCount);
  });

  test('can be exported and restored again', async () => {
    const nextPhone = new TestPhone();
    await nextPhone.restoreText(await phone.exportText());
    expect(readJournal(nextPhone)).toEqual(readJournal(oldPhone));
  });
});

test("a restored experiment avoids this phone's tag of the same label", async () => {
  const phone = new TestPhone();
  phone.saveNote('2026-01-01', ['coffee']);
  await phone.restoreText(exportText);
  expect(readJournal(phone).experiments).toMatchObject([
    { avoidedTagId: listTags(phone.journal)[0].id },
  ]);
});

test('a source that is preferred on this phone stays', async () => {
  const phone = new TestPhone();
  updateSettings(phone.journal, { preferredSourceName: 'Watch' });
  await phone.restoreText(exportText);
  expect(getSettings(phone.journal).preferredSourceName).toBe('Watch');
});

test('a night that was counted again after the clock was set back is counted on the other phone', async () => {
  const phone = new TestPhone();
  await phone.restoreText(exportText);
  oldPhone.advanceDays(-2);
  setNightExcluded(oldPhone.journal, NIGHT_IDS.excluded, false, oldPhone.now);
  await phone.restoreText(await oldPhone.exportText());
  expect(phone.getNight(NIGHT_IDS.excluded).isExcluded).toBe(false);
});

test("an older export's exclusion of deleted own times does not pass to the watch night", async () => {
  setNightExcluded(oldPhone.journal, NIGHT_IDS.ownTimes, true, oldPhone.now);
  const olderText = await oldPhone.exportText();
  deleteManualNight(oldPhone.journal, NIGHT_IDS.ownTimes);
  await oldPhone.restoreText(olderText);
  expect(oldPhone.getNight(NIGHT_IDS.ownTimes)).toMatchObject({
    source: 'watch',
    isExcluded: false,
  });
});

test('an export that is restored onto its own phone changes no night', async () => {
  const nights = readNights(oldPhone);
  await oldPhone.restoreText(exportText);
  expect(readNights(oldPhone)).toEqual(nights);
});

test('an erase leaves none of the records', () => {
  oldPhone.erase();
  oldPhone.relaunch();
  expect(readRawStorage(oldPhone)).toBe('generation\n1/1\nformatVersion\n2');
});
