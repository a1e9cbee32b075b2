import { range } from 'es-toolkit/math';
import { getCachedEntitlement } from '@/services/entitlement.service';
import { getSettings } from '@/services/journal/journal';
import { listTags } from '@/services/tag.service';
import { createRandom } from '../../dev/fixtures/random';
import { createFilledPhone } from './createFilledPhone';
import { readJournal, readNights } from './journalContent';
import { readScreens } from './readScreens';
import { createHeartSample } from './samples';
import { readBackupText, TestPhone, TODAY } from './TestPhone';

let intact;

beforeAll(async () => {
  intact = await createFilledPhone();
});

/** Launches on a copy of the intact storage, after `corrupt` has changed one file's values. */
function launchCorrupted(fileId, corrupt) {
  const storage = intact.storage.clone();
  corrupt(storage.files.get(fileId));
  const phone = new TestPhone(storage);
  readScreens(phone);
  return phone;
}

describe.each(['{"id":', 'null', '{"id":7}'])('the value %s', (text) => {
  function launchWithValue(fileId, key) {
    return launchCorrupted(fileId, (values) => {
      expect(values.has(key)).toBe(true);
      values.set(key, text);
    });
  }

  test.each([
    ['meta', 'formatVersion'],
    ['meta', 'generation'],
    ['nights-0', 'sync:current'],
  ])('in %s under %s loses nothing and is not reported', (fileId, key) => {
    const phone = launchWithValue(fileId, key);
    expect(readScreens(phone)).toEqual(readScreens(intact));
    expect([...phone.dataLosses]).toEqual([]);
  });

  test('in a night hides that night only', () => {
    const phone = launchWithValue('nights-0', `night:${TODAY}`);
    expect(readNights(phone)).toEqual(readNights(intact).slice(0, -1));
    expect([...phone.dataLosses]).toEqual(['nights']);
  });

  test.each([
    ['nights-0', 'night'],
    ['timelines-0', 'timeline'],
    ['heart-0', 'heart'],
  ])('in %s is reported, and a sync repairs the %s', async (fileId, tableName) => {
    const phone = launchWithValue(fileId, `${tableName}:${TODAY}`);
    expect([...phone.dataLosses]).toEqual(['nights']);
    phone.setWatchNights(['2026-02-27', '2026-03-09', TODAY], [createHeartSample(TODAY, 52)]);
    await phone.sync();
    expect(readNights(phone).at(-1)).toEqual(readNights(intact).at(-1));
  });

  test('in a note hides that note only', () => {
    const phone = launchWithValue('entries-0', `note:${TODAY}`);
    expect(readJournal(phone).notes.map(({ nightId }) => nightId)).toEqual([
      '2026-03-09',
      '2026-03-11',
    ]);
    expect([...phone.dataLosses]).toEqual(['entries']);
  });

  test('in a tag keeps the rest of its notes', () => {
    const phone = launchWithValue('settings-0', `tag:${listTags(intact.journal)[0].id}`);
    expect(phone.getNoteContent(TODAY).tagLabels).toEqual(['Café ☕️']);
    expect([...phone.dataLosses]).toEqual(['entries']);
  });

  test('in a manual night shows the recorded night beneath it', () => {
    const phone = launchWithValue('entries-0', 'manual:2026-03-08');
    expect(phone.getNight('2026-03-08').origin).toBe('healthStore');
    expect([...phone.dataLosses]).toEqual(['entries']);
  });

  test('in an exclusion counts the night again', () => {
    const phone = launchWithValue('entries-0', 'exclusion:2026-03-09');
    expect(phone.getNight('2026-03-09').isExcluded).toBe(false);
    expect([...phone.dataLosses]).toEqual(['entries']);
  });

  test('in the settings gives the defaults, without Onboarding again', () => {
    const phone = launchWithValue('settings-0', 'settings:current');
    expect(getSettings(phone.journal)).toMatchObject({ onboarded: true, theme: 'system' });
    expect([...phone.dataLosses]).toEqual(['settings']);
  });

  test('in the entitlement grants nothing', () => {
    const phone = launchWithValue('settings-0', 'entitlement:current');
    expect(getCachedEntitlement(phone.journal).pro).toBe(false);
  });
});

test('a wrong digit in the generation deletes nothing', () => {
  const phone = launchCorrupted('meta', (values) => values.set('generation', '4/0'));
  expect(readJournal(phone)).toEqual(readJournal(intact));
});

test('a lost meta file after an erase opens the data saved since', async () => {
  const phone = await createFilledPhone();
  phone.erase();
  phone.saveNote(TODAY, ['Tea']);
  phone.storage.deleteFile('meta');
  phone.relaunch();
  expect(phone.getNoteContent(TODAY).tagLabels).toEqual(['Tea']);
});

test('a lost nights file keeps notes and manual nights', () => {
  const phone = launchCorrupted('nights-0', (values) => values.clear());
  expect(phone.listNightIds()).toEqual(['2026-03-07', '2026-03-08']);
  expect(readJournal(phone).notes).toEqual(readJournal(intact).notes);
});

test('a key that is not a date is skipped', () => {
  const phone = launchCorrupted('nights-0', (values) => {
    values.set('night:2026-0#-10', '{}');
  });
  expect(readNights(phone)).toEqual(readNights(intact));
});

test('a night stored under another date is unreadable', () => {
  const phone = launchCorrupted('nights-0', (values) =>
    values.set(`night:${TODAY}`, values.get('night:2026-03-09')),
  );
  expect(readNights(phone)).toEqual(readNights(intact).slice(0, -1));
});

test('after any one wrong digit, the screens open and the export can be restored', async () => {
  const random = createRandom(3);
  const pickItem = (items) => items[Math.floor(random.getUniform(0, items.length))];
  const digits = [...intact.storage.files]
    .filter(([fileId]) => fileId !== 'meta')
    .flatMap(([fileId, values]) =>
      [...values]
        // Tag ids are random, so rows that hold them would make the choice differ between runs.
        .filter(([key]) => !/^(tag|note):/.test(key))
        .flatMap(([key, text]) =>
          [...text.matchAll(/\d/g)].map(({ index }) => ({ fileId, key, text, index })),
        ),
    );

  for (const { fileId, key, text, index } of range(150).map(() => pickItem(digits))) {
    const corruptText = text.slice(0, index) + pickItem(range(10)) + text.slice(index + 1);
    const phone = launchCorrupted(fileId, (values) => values.set(key, corruptText));
    expect((await readBackupText(await phone.exportText())).notes).toHaveLength(3);
  }
});
