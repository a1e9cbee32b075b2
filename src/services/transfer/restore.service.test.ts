import { createFilledPhone } from '../../../tests/logic/createFilledPhone';
import { readJournal, readRawStorage } from '../../../tests/logic/journalContent';
import { createPhoneSleep, createWatchSleep } from '../../../tests/logic/samples';
import { listRecentDates, readBackupText, TestPhone, TODAY } from '../../../tests/logic/TestPhone';
import { getCachedEntitlement } from '../entitlement.service';
import { deleteManualNight, saveManualNight, setNightExcluded } from '../nightEdit.service';
import { getNote, saveNote } from '../note.service';
import { deleteTag, listTags, renameTag } from '../tag.service';
import { previewRestore, restoreBackup } from './restore.service';

let oldPhone;
let exportText;

beforeEach(async () => {
  oldPhone = await createFilledPhone();
  exportText = await oldPhone.exportText();
});

function listLabels({ journal }) {
  return listTags(journal).map(({ label }) => label);
}

test('a new phone gets the whole journal', async () => {
  const phone = new TestPhone();
  await phone.restoreText(exportText);
  phone.relaunch();
  expect(readJournal(phone)).toEqual(readJournal(oldPhone));
});

test('the preview counts what a restore would change, and writes nothing', async () => {
  const phone = new TestPhone();
  phone.advanceDays(-1);
  phone.saveNote(TODAY, ['coffee']);
  const { writeCount } = phone.storage;
  expect(await previewRestore(phone.journal, await readBackupText(exportText))).toEqual({
    addedNight: 4,
    addedExperiment: 1,
    addedNote: 2,
    mergedNote: 1,
    addedTag: 2,
    addedManualNight: 2,
    changedExclusion: 1,
  });
  expect(phone.storage.writeCount).toBe(writeCount);
});

test('a second restore writes nothing', async () => {
  const phone = new TestPhone();
  await phone.restoreText(exportText);
  const { writeCount } = phone.storage;
  await phone.restoreText(exportText);
  expect(phone.storage.writeCount).toBe(writeCount);
});

test('a file with an invalid last row writes nothing', async () => {
  const phone = new TestPhone();
  const text = JSON.stringify({ ...JSON.parse(exportText), exclusions: [{}] });
  const { writeCount } = phone.storage;
  await expect(phone.restoreText(text)).rejects.toThrow('exclusions[0].nightId');
  expect(phone.storage.writeCount).toBe(writeCount);
});

test('a restore never grants the paid tier', async () => {
  const phone = new TestPhone();
  const entitlement = getCachedEntitlement(oldPhone.journal);
  await phone.restoreText(JSON.stringify({ ...JSON.parse(exportText), entitlement }));
  expect(getCachedEntitlement(phone.journal).pro).toBe(false);
  expect(readRawStorage(phone)).not.toContain('lifetime');
});

describe('tags', () => {
  test("merge by label and keep this phone's spelling", async () => {
    const phone = new TestPhone();
    phone.saveNote('2026-01-01', ['COFFEE']);
    await phone.restoreText(exportText);
    expect(phone.getNoteContent(TODAY).tagLabels).toEqual(['COFFEE', 'Café ☕️']);
  });

  test('match by id, so that a renamed tag does not split', async () => {
    renameTag(oldPhone.journal, listTags(oldPhone.journal)[0], 'Caffeine');
    await oldPhone.restoreText(exportText);
    expect(listLabels(oldPhone)).toEqual(['Caffeine', 'Café ☕️', 'Cool bedroom']);
  });

  test('that were deleted return to every note', async () => {
    await deleteTag(oldPhone.journal, listTags(oldPhone.journal)[0].id);
    await oldPhone.restoreText(exportText);
    expect(oldPhone.getNoteContent('2026-03-09').tagLabels).toEqual(['Coffee']);
    expect(oldPhone.getNoteContent(TODAY).tagLabels.sort()).toEqual(['Café ☕️', 'Coffee']);
  });

  test('that are unreadable are repaired in their notes too', async () => {
    const [coffee] = listTags(oldPhone.journal);
    oldPhone.storage.openFile('settings-0').setString(`tag:${coffee.id}`, '{');
    oldPhone.relaunch();
    await oldPhone.restoreText(exportText);
    expect(oldPhone.getNoteContent('2026-03-09').tagLabels).toEqual(['Coffee']);
  });
});

describe('a note on both sides', () => {
  const NIGHT_ID = '2026-03-09';

  function createPhoneWithNote(tagLabels, text) {
    const phone = new TestPhone();
    phone.advanceDays(1);
    phone.saveNote(NIGHT_ID, tagLabels, text);
    return phone;
  }

  test('keeps both sets of tags', async () => {
    const phone = createPhoneWithNote(['Tea'], '');
    await phone.restoreText(exportText);
    expect(phone.getNoteContent(NIGHT_ID).tagLabels).toEqual(['Tea', 'Coffee']);
  });

  test('keeps both texts, the earlier first', async () => {
    const phone = createPhoneWithNote([], 'Written here');
    await phone.restoreText(exportText);
    expect(phone.getNoteContent(NIGHT_ID).text).toBe('Neighbours had a party\nWritten here');
  });

  test('gains no text from a second restore', async () => {
    const phone = createPhoneWithNote([], 'Written here');
    await phone.restoreText(exportText);
    expect(await previewRestore(phone.journal, await readBackupText(exportText))).toEqual({});
  });

  test('keeps the local text when both do not fit', async () => {
    const phone = createPhoneWithNote([], 'a'.repeat(270));
    await phone.restoreText(exportText);
    expect(phone.getNoteContent(NIGHT_ID).text).toBe('a'.repeat(270));
  });

  test('is counted in the preview when its text does not fit', async () => {
    const phone = createPhoneWithNote([], 'a'.repeat(270));
    const preview = await previewRestore(phone.journal, await readBackupText(exportText));
    expect(preview.skippedText).toBe(1);
  });

  test('keeps a rating that only the earlier side has', async () => {
    saveNote(oldPhone.journal, NIGHT_ID, { rating: 2 }, oldPhone.now);
    const phone = createPhoneWithNote([], 'Written here');
    await phone.restoreText(await oldPhone.exportText());
    expect(getNote(phone.journal, NIGHT_ID).rating).toBe(2);
  });
});

test('a night that was counted again is counted on the other phone', async () => {
  const phone = new TestPhone();
  await phone.restoreText(exportText);
  oldPhone.advanceDays(1);
  setNightExcluded(oldPhone.journal, '2026-03-09', false, oldPhone.now);
  await phone.restoreText(await oldPhone.exportText());
  expect(phone.getNight('2026-03-09').isExcluded).toBe(false);
});

describe('nights', () => {
  async function restoreOver(samples) {
    const phone = new TestPhone();
    phone.setSamples(samples);
    await phone.sync();
    await phone.restoreText(exportText);
    return phone;
  }

  test('a watch night on this phone stays', async () => {
    const phone = await restoreOver(createWatchSleep(TODAY, 300));
    expect(phone.getNight(TODAY).metrics.totalSleepMin).toBe(300);
  });

  test('a night on this phone gains the heart rate that it lacks', async () => {
    const phone = await restoreOver(createWatchSleep(TODAY, 300));
    expect(phone.getNight(TODAY).metrics.hrLowBpm).toBe(52);
  });

  test('a phone-only night is replaced by watch data', async () => {
    const phone = await restoreOver(createPhoneSleep(TODAY));
    expect(phone.getNight(TODAY).metrics.totalSleepMin).toBe(480);
  });

  test('the phone-only night beneath a manual night is restored', async () => {
    const phone = await restoreOver([]);
    deleteManualNight(phone.journal, '2026-03-08');
    expect(phone.getNight('2026-03-08')).toMatchObject({
      origin: 'restore',
      metrics: { timeInBedMin: 480 },
    });
  });

  test('progress is reported up to 1', async () => {
    const text = await (await TestPhone.createWithNights(listRecentDates(40))).exportText();
    const fractions = [];
    await restoreBackup(new TestPhone().journal, await readBackupText(text), (fraction) =>
      fractions.push(fraction),
    );
    expect(fractions.at(-1)).toBe(1);
  });
});

test.each([
  ['a day later', 1],
  ['after the clock was set back', -1],
])('an older export does not undo edits to nights made %s', async (_, dayCount) => {
  oldPhone.advanceDays(dayCount);
  const { journal, clock, now } = oldPhone;
  saveManualNight(journal, { nightId: '2026-03-07', bedMinute: 0, wakeMinute: 300 }, clock);
  setNightExcluded(journal, '2026-03-09', false, now);
  const edited = readJournal(oldPhone);
  await oldPhone.restoreText(exportText);
  expect(readJournal(oldPhone)).toEqual(edited);
});
