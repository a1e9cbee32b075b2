import { screen } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';
import { getPastDate, TODAY } from '../logic/TestPhone';
import { openSupportedJournal } from '../../dev/openSupportedJournal';
import * as app from './driver';

const NOTES = [
  { nightId: TODAY, tagLabels: ['Coffee'], text: 'Espresso' },
  { nightId: getPastDate(1), tagLabels: ['Coffee'] },
];

async function openSettings(rowName?: RegExp) {
  const adapters = await app.launchApp(app.createOnboarded(app.createNights(10), NOTES));
  await app.openTab('Settings');
  if (rowName) await app.press(rowName);
  return adapters;
}

async function exportJournal() {
  const adapters = await openSettings(/^Export JSON/);
  await app.press('Yes, I saved it');
  return adapters;
}

function offerFile({ files }: app.TestAdapters, text: string) {
  files.chooseBytes = async () => new TextEncoder().encode(text);
}

test('the chosen theme is applied on the next launch', async () => {
  const adapters = await openSettings();
  await app.press('Dark', 'radio');
  const setTheme = jest.spyOn(Uniwind, 'setTheme');
  await app.relaunchApp(adapters);
  expect(setTheme).toHaveBeenLastCalledWith('dark');
});

describe('Health access', () => {
  test('shows the status and the last read', async () => {
    await openSettings();
    app.expectText('Connected · Last read at 8:00 AM');
  });

  test('reads all history again', async () => {
    const { health, storage } = await openSettings(/^Health access/);
    health.setData({ sleepSamples: app.createNights(60), heartSamples: [] });
    await app.press(/^Read all history again/);
    expect(openSupportedJournal(storage).nights.listNightIds()).toHaveLength(60);
  });
});

describe('Manage tags', () => {
  beforeEach(() => openSettings(/^Manage tags/));

  test('adds a tag', async () => {
    await app.press('New tag');
    await app.typeText('Tag name', 'Sauna');
    await app.press('Save');
    app.expectText('Sauna');
  });

  test('renames a tag in the reading too', async () => {
    await app.press('Rename Coffee');
    await app.typeText('Tag name', 'Caffeine');
    await app.press('Save');
    await app.press('Back');
    await app.openTab('Today');
    app.expectText(/You tagged this night Caffeine\.$/);
  });

  test("refuses another tag's label", async () => {
    await app.press('Rename Coffee');
    await app.typeText('Tag name', 'ALCOHOL');
    await app.press('Save');
    app.expectText('You already have a tag with this name.');
  });

  test('says how many nights use a tag before deleting it', async () => {
    await app.press('Delete Coffee');
    app.expectText(/removed from 2 nights/);
  });

  test('removes a deleted tag from notes and keeps their text', async () => {
    await app.press('Delete Coffee');
    await app.press('Delete tag');
    await app.press('Back');
    await app.openTab('Today');
    app.expectNoText(/Coffee/);
    app.expectText('Espresso');
  });
});

describe('Reminders', () => {
  test('are off, and ask for no permission, by default', async () => {
    const { notifications } = await openSettings(/^Reminders/);
    expect(notifications).toMatchObject({ scheduled: [], permission: 'notRequested' });
  });

  test('suggest winding down 30 minutes before the usual onset', async () => {
    const { notifications } = await openSettings(/^Reminders/);
    await app.press('Wind down', 'switch');
    expect(notifications.scheduled).toMatchObject([{ id: 'windDown', minuteOfDay: 22 * 60 + 30 }]);
  });

  test('follow a changed time', async () => {
    const { notifications } = await openSettings(/^Reminders/);
    await app.press('Morning reading', 'switch');
    await app.pickValue('Morning reading time', 9 * 60);
    expect(notifications.scheduled).toMatchObject([{ id: 'morning', minuteOfDay: 9 * 60 }]);
  });

  test('are cancelled when switched off', async () => {
    const { notifications } = await openSettings(/^Reminders/);
    await app.press('Wind down', 'switch');
    await app.press('Wind down', 'switch');
    expect(notifications.scheduled).toEqual([]);
  });

  test('stay off and lead to Settings when the permission is refused', async () => {
    const { notifications } = await openSettings(/^Reminders/);
    notifications.requestOutcome = 'denied';
    await app.press('Wind down', 'switch');
    await app.press('Open Settings');
    expect(notifications).toMatchObject({ scheduled: [], hasOpenedSettings: true });
  });
});

describe('Restore', () => {
  async function previewOnNewPhone() {
    const text = (await exportJournal()).files.getExportText();
    const adapters = app.createInstallation();
    offerFile(adapters, text);
    await app.relaunchApp(adapters);
    await app.press('Restore from an export');
    return adapters;
  }

  test('shows what it would add before it writes', async () => {
    const { storage } = await previewOnNewPhone();
    app.expectText('10 nights');
    app.expectText('2 notes');
    expect(openSupportedJournal(storage).nights.listNightIds()).toEqual([]);
  });

  test('from Onboarding keeps the nights and notes through the first sync', async () => {
    await previewOnNewPhone();
    await app.press('Restore');
    await app.completeOnboarding();
    app.expectLabel(/^Duration, 7h 00m/);
    app.expectText('Espresso');
  });

  test('says when the file holds nothing new', async () => {
    const adapters = await exportJournal();
    offerFile(adapters, adapters.files.getExportText());
    await app.press('Restore from an export');
    app.expectText('Nothing to restore');
  });

  test('names the cause for a truncated file', async () => {
    const adapters = await exportJournal();
    offerFile(adapters, adapters.files.getExportText().slice(0, 500));
    await app.press('Restore from an export');
    app.expectText(/This file is cut short/);
  });
});

describe('Erase', () => {
  test('is disabled until ERASE is typed', async () => {
    await openSettings(/^Erase all data/);
    await app.typeText('Type ERASE to confirm', 'ERAS');
    expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
  });

  test('that fails keeps the journal, says so and logs the cause', async () => {
    const { logger, storage } = await openSettings();
    storage.writeLimit = storage.writeCount;
    await app.eraseAllData();
    app.expectText('Couldn’t erase your data');
    expect(logger.entries).toMatchObject([{ message: 'Erasing the journal failed' }]);
    expect(openSupportedJournal(storage).nights.listNightIds()).toHaveLength(10);
  });

  test('deletes the export file', async () => {
    const { files } = await exportJournal();
    await app.eraseAllData();
    expect(files.exportFiles.size).toBe(0);
  });

  test('cancels the reminders', async () => {
    const { notifications } = await openSettings(/^Reminders/);
    await app.press('Wind down', 'switch');
    await app.press('Back');
    await app.eraseAllData();
    expect(notifications.scheduled).toEqual([]);
  });

  test('discards the result of a sync in flight', async () => {
    const { health, storage } = await openSettings();
    health.setData({ sleepSamples: app.createNights(20), heartSamples: [] });
    health.delayMs = 5000;
    await app.returnToForeground();
    await app.eraseAllData();
    const { writeCount } = storage;
    await app.advanceTime(6000);
    expect(storage.writeCount).toBe(writeCount);
  });

  test('leaves a purchase in force', async () => {
    await openSettings();
    await app.openTab('Reports');
    await app.press('Start free trial');
    await app.eraseAllData();
    await app.completeOnboarding();
    await app.openTab('Settings');
    app.expectText(/^Free trial ends/);
  });
});
