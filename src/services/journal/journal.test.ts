import { FakeLogger } from '../../../dev/FakeLogger';
import { createFilledPhone } from '../../../tests/logic/createFilledPhone';
import { readRawStorage } from '../../../tests/logic/journalContent';
import { TestPhone, TODAY } from '../../../tests/logic/TestPhone';
import { getSettings, openJournal, updateSettings } from './journal';

test('changed settings survive a relaunch and keep the others', () => {
  const phone = new TestPhone();
  updateSettings(phone.journal, { onboarded: true });
  updateSettings(phone.journal, { theme: 'dark' });
  phone.relaunch();
  expect(getSettings(phone.journal)).toMatchObject({
    onboarded: true,
    theme: 'dark',
    baselineWindow: 28,
  });
});

describe('an erase', () => {
  test('empties every table and resets Onboarding', async () => {
    const phone = await createFilledPhone();
    phone.erase();
    expect(Object.values(phone.journal.tables).flatMap((table) => table.listIds())).toEqual([]);
    expect(getSettings(phone.journal).onboarded).toBe(false);
  });

  test('leaves no erased value in any file after the next launch', async () => {
    const phone = await createFilledPhone();
    phone.erase();
    expect(readRawStorage(phone)).toContain('Neighbours had a party');
    phone.relaunch();
    expect(readRawStorage(phone).split('\n')).toEqual(['generation', '1/1', 'formatVersion', '2']);
  });

  test('keeps what is saved after it', async () => {
    const phone = await createFilledPhone();
    phone.erase();
    phone.saveNote(TODAY, ['Tea']);
    phone.relaunch();
    expect(phone.getNoteContent(TODAY).tagLabels).toEqual(['Tea']);
  });

  test('that is repeated before a relaunch leaves nothing of either journal', async () => {
    const phone = await createFilledPhone();
    phone.erase();
    phone.saveNote(TODAY, ['Tea']);
    phone.erase();
    phone.relaunch();
    expect(readRawStorage(phone)).not.toMatch(/Coffee|Tea/);
  });

  test('makes writes to the erased journal throw', () => {
    const phone = new TestPhone();
    const { journal } = phone;
    phone.erase();
    expect(() => updateSettings(journal, { onboarded: true })).toThrow('erased generation 0');
  });
});

test('data of a later format version is not opened, and stays as it is', async () => {
  const { storage } = await createFilledPhone();
  const meta = storage.openFile('meta');
  meta.setString('formatVersion', '3');
  meta.setString('generation', '1/1');
  const original = storage.clone();
  expect(openJournal(storage, new FakeLogger(), () => {})).toBeNull();
  expect(storage.files).toEqual(original.files);
});
