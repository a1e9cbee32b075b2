import { screen } from '@testing-library/react-native';
import { listRecentDates, TODAY } from '../logic/TestPhone';
import * as app from './driver';

const NOTES = [{ nightId: TODAY, tagLabels: ['Coffee'], text: 'Espresso' }];

async function openSettings(
  rowName?: RegExp,
  adapters = app.createOnboarded(app.createNights(20), NOTES),
) {
  await app.launchApp(adapters);
  await app.openTab('Settings');
  if (rowName) await app.press(rowName);
  return adapters;
}

describe('Export JSON', () => {
  test('counts as saved once the user confirms it', async () => {
    await openSettings(/^Export JSON/);
    await app.press('Yes, I saved it');
    app.expectText('You saved a copy at 8:00 AM');
  });

  test('does not count as saved after a cancelled share', async () => {
    await openSettings(/^Export JSON/);
    await app.press('Not yet');
    app.expectNoText(/You saved a copy/);
  });

  test('keeps its file through the next launch, for a share target that still reads it', async () => {
    const adapters = await openSettings(/^Export JSON/);
    await app.relaunchApp(adapters);
    expect(adapters.files.exportFiles.size).toBe(1);
  });

  test('reports a full disk', async () => {
    const { files } = await openSettings();
    files.isDiskFull = true;
    await app.press(/^Export JSON/);
    app.expectText(/may be out of space/);
  });
});

describe('an export during a backfill', () => {
  async function startCsvExport() {
    const adapters = app.createOnboarded(app.createNights(120));
    adapters.health.delayMs = 1000;
    await app.launchApp(adapters);
    await screen.findByLabelText('Reading older nights', {}, { timeout: 10_000 });
    await app.openTab('Settings');
    await app.press(/^Export CSV/);
    return adapters.files;
  }

  test('waits, and then holds every night', async () => {
    const files = await startCsvExport();
    await app.advanceTime(30_000);
    expect(files.getExportText().match(/^\d{4}-/gm)).toHaveLength(120);
  });

  test('can be cancelled', async () => {
    const files = await startCsvExport();
    await app.press('Cancel');
    await app.advanceTime(30_000);
    expect(files.sharedFileNames).toEqual([]);
  });
});

describe('Sleep diary', () => {
  test('shares the last 14 nights', async () => {
    const { files } = await openSettings(/^Sleep diary/);
    await app.press('Share PDF');
    expect(files.sharedFileNames).toEqual(['sleep-diary-2026-02-25-to-2026-03-10.pdf']);
  });

  test('omits note text until it is switched on', async () => {
    const { files } = await openSettings(/^Sleep diary/);
    await app.press('Share PDF');
    expect(files.getExportText()).not.toContain('Espresso');
    await app.press('Include note text', 'switch');
    await app.press('Share PDF');
    expect(files.getExportText()).toContain('Espresso');
  });

  test('says how many of 28 nights are recorded', async () => {
    await openSettings(/^Sleep diary/);
    await app.press('28 nights', 'radio');
    app.expectText(/^20 of 28 nights/);
  });

  test('limits a custom range to 90 nights', async () => {
    const { files } = await openSettings(/^Sleep diary/);
    await app.press('Custom', 'radio');
    await app.pickValue('From', '2025-12-01');
    await app.press('Share PDF');
    expect(files.sharedFileNames).toEqual(['sleep-diary-2025-12-01-to-2026-02-28.pdf']);
  });

  test('offers no PDF for a range without nights', async () => {
    await openSettings(/^Sleep diary/, app.createOnboarded());
    app.expectText('No nights in this range.');
    app.expectNoText('Share PDF');
  });

  test('is deleted by an erase', async () => {
    const { files } = await openSettings(/^Sleep diary/);
    await app.press('Share PDF');
    await app.press('Back');
    await app.eraseAllData();
    expect(files.exportFiles.size).toBe(0);
  });
});

describe('with 30 notes that no export holds', () => {
  beforeEach(() => {
    const notes = listRecentDates(30).map((nightId) => ({ nightId, tagLabels: ['Coffee'] }));
    return app.launchApp(app.createOnboarded(app.createNights(3), notes));
  });

  test('the card on Today disappears after a saved export', async () => {
    await app.press('Save an export');
    await app.press('Yes, I saved it');
    app.expectNoText('Keep your notes safe');
  });

  test('Settings still offers an export after the card is dismissed', async () => {
    await app.press('Not now');
    app.expectNoText('Keep your notes safe');
    await app.openTab('Settings');
    app.expectText('Save a copy to keep your notes safe');
  });
});
