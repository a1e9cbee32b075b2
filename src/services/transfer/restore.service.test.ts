import { createFilledPhone } from '../../../tests/logic/createFilledPhone';
import { readJournal, readRawStorage } from '../../../tests/logic/journalContent';
import { createPhoneSleep, createWatchSleep } from '../../../tests/logic/samples';
import { listRecentDates, readBackupText, TestPhone, TODAY } from '../../../tests/logic/TestPhone';
import { getCachedEntitlement } from '../entitlement.service';
import { deleteManualNight, saveManualNight, setNightExcluded } from '../nightEdit.service';
import { listTags, renameTag } from '../tag.service';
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
    nightCount: 4,
    newNoteCount: 2,
    replacedNoteCount: 1,
    tagCount: 2,
    manualNightCount: 2,
    exclusionCount: 1,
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

  test('keep a label given since the export, next to the exported one', async () => {
    renameTag(oldPhone.journal, listTags(oldPhone.journal)[0], 'Caffeine');
    await oldPhone.restoreText(exportText);
    expect(listLabels(oldPhone).sort()).toEqual(['Caffeine', 'Café ☕️', 'Coffee', 'Cool bedroom']);
  });

  test('that are unreadable are repaired in their notes too', async () => {
    const [coffee] = listTags(oldPhone.journal);
    oldPhone.storage.openFile('settings-0').setString(`tag:${coffee.id}`, '{');
    oldPhone.relaunch();
    await oldPhone.restoreText(exportText);
    expect(oldPhone.getNoteContent('2026-03-09').tagLabels).toEqual(['Coffee']);
  });
});

describe('notes', () => {
  test.each([
    ['older', -1, 'Neighbours had a party'],
    ['newer', 1, 'Written here'],
  ])('the newer one wins when the one on this phone is %s', async (_, dayCount, expectedText) => {
    const phone = new TestPhone();
    phone.advanceDays(dayCount);
    phone.saveNote('2026-03-09', [], 'Written here');
    await phone.restoreText(exportText);
    expect(phone.getNoteContent('2026-03-09').text).toBe(expectedText);
  });

  test('one that is saved during the restore stays', async () => {
    const phone = new TestPhone();
    phone.advanceDays(1);
    const restore = restoreBackup(phone.journal, await readBackupText(exportText), () => {});
    const { tags } = phone.journal.tables;
    const setRow = tags.setRow.bind(tags);
    // Tags are written after the notes to restore have been selected.
    jest.spyOn(tags, 'setRow').mockImplementationOnce((id, tag) => {
      setRow(id, tag);
      phone.saveNote(TODAY, [], 'Written here');
    });
    await restore;
    expect(phone.getNoteContent(TODAY).text).toBe('Written here');
  });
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
    expect(fractions).toEqual([0.5, 1]);
  });
});

test.each([
  ['a day later', 1],
  ['after the clock was set back', -1],
])('an older export does not undo edits made %s', async (_, dayCount) => {
  oldPhone.advanceDays(dayCount);
  const { journal, clock, now } = oldPhone;
  oldPhone.saveNote(TODAY, [], 'Edited');
  saveManualNight(journal, { nightId: '2026-03-07', bedMinute: 0, wakeMinute: 300 }, clock);
  setNightExcluded(journal, '2026-03-09', false, now);
  const edited = readJournal(oldPhone);
  await oldPhone.restoreText(exportText);
  expect(readJournal(oldPhone)).toEqual(edited);
});
