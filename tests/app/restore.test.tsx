import { openSupportedJournal } from '../../dev/openSupportedJournal';
import { listRecentDates, TestPhone, TODAY } from '../logic/TestPhone';
import * as app from './driver';

let exportText;

beforeAll(async () => {
  jest.useRealTimers();
  const phone = await TestPhone.createWithNights(listRecentDates(10));
  phone.saveNote(TODAY, ['Espresso'], 'From the old phone');
  exportText = await phone.exportText();
  jest.useFakeTimers();
});

async function openSettings(notes = []) {
  const adapters = await app.launchApp(app.createOnboarded([], notes));
  adapters.files.chooseBytes = async () => new TextEncoder().encode(exportText);
  await app.openTab('Settings');
  return adapters;
}

async function previewExport(notes = []) {
  const adapters = await openSettings(notes);
  await app.press('Restore from an export');
  return adapters;
}

function listStoredNightIds({ storage }) {
  return openSupportedJournal(storage).nights.listNightIds();
}

test('a cancelled picker shows no dialog', async () => {
  const { files } = await openSettings();
  files.chooseBytes = async () => null;
  await app.press('Restore from an export');
  app.expectNoText(/Checking your file|Couldn’t restore/);
});

test('a cancelled preview writes no night', async () => {
  const adapters = await previewExport();
  await app.press('Cancel');
  expect(listStoredNightIds(adapters)).toEqual([]);
});

test('the preview counts a note that is on both sides', async () => {
  await previewExport([{ nightId: TODAY, tagLabels: ['Coffee'] }]);
  app.expectText('1 note merged with what is here');
});

test('the preview counts a text that does not fit', async () => {
  await previewExport([{ nightId: TODAY, tagLabels: [], text: 'a'.repeat(280) }]);
  app.expectText('The text of 1 note, too long to join with what is here');
});

test('a refused write is blamed on space', async () => {
  const { storage } = await previewExport();
  storage.writeLimit = storage.writeCount + 3;
  await app.press('Restore');
  app.expectText(/^Only part of the export was restored.*out of space/);
});

describe('a TypeError during a restore', () => {
  const error = new TypeError('undefined is not a function');

  async function restoreWithError() {
    const adapters = await previewExport();
    jest.spyOn(adapters.storage.files.get('entries-0'), 'set').mockImplementation(() => {
      throw error;
    });
    await app.press('Restore');
    return adapters;
  }

  test('is not blamed on space', async () => {
    await restoreWithError();
    app.expectText(/^Only part of the export was restored.*Something went wrong/);
  });

  test('is logged', async () => {
    const { logger } = await restoreWithError();
    expect(logger.entries).toMatchObject([{ cause: error }]);
  });
});
