import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@/domain/time';
import { createWatchSleep } from '../logic/samples';
import { TODAY } from '../logic/TestPhone';
import * as app from './driver';

async function openNoteSheet() {
  const adapters = await app.launchApp(app.createOnboarded(app.createNights(10)));
  await app.press('Add note');
  return adapters;
}

async function addNextNight({ clock, health }: app.TestServices, sleepMin = 420) {
  const sleepSamples = [...app.createNights(10), ...createWatchSleep('2026-03-11', sleepMin)];
  health.setData({ sleepSamples, heartSamples: [] });
  clock.time = Date.parse(`${TODAY}T08:00Z`) + DAY_MS;
  await app.returnToForeground();
}

describe('Tag Sheet', () => {
  test('selects the existing tag for a label that differs in case and spacing', async () => {
    await openNoteSheet();
    await app.press('New tag');
    await app.typeText('Tag name', '  cOFFEE ');
    await app.press('Add');
    expect(screen.getByRole('checkbox', { name: 'Coffee' })).toBeChecked();
    expect(screen.getAllByRole('checkbox')).toHaveLength(6);
  });

  test('saves a label that was typed but not added', async () => {
    await openNoteSheet();
    await app.press('New tag');
    await app.typeText('Tag name', '昼寝 😴');
    await app.press('Save');
    app.expectText(/You tagged this night 昼寝 😴\.$/);
  });

  test('refuses a label of 31 characters at the field', async () => {
    await openNoteSheet();
    await app.press('New tag');
    await app.typeText('Tag name', 'a'.repeat(31));
    await app.press('Add');
    app.expectText('A tag can have up to 30 characters.');
  });

  test('keeps a text of 281 characters unsaved, with its error', async () => {
    await openNoteSheet();
    await app.typeText('Note', 'a'.repeat(281));
    await app.press('Save');
    app.expectText('A note can have up to 280 characters.');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(281));
  });

  test('keeps the draft of each night when switching between them', async () => {
    await openNoteSheet();
    await app.typeText('Note', 'Noisy street');
    await app.press('Tonight', 'radio');
    await app.typeText('Note', 'Late espresso');
    await app.press('Save');
    app.expectText('Noisy street');
    app.expectText('Late espresso');
  });

  test('plays a haptic for a selection and for a save', async () => {
    const { device } = await openNoteSheet();
    await app.press('Coffee', 'checkbox');
    await app.press('Save');
    expect(device.playedHaptics).toEqual(['selection', 'success']);
  });

  test('closes on the back button when nothing was typed', async () => {
    await openNoteSheet();
    await app.pressBackButton();
    app.expectNoText('Save');
  });

  test('asks before the back button discards a draft', async () => {
    await openNoteSheet();
    await app.typeText('Note', 'Draft');
    await app.pressBackButton();
    await app.press('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
  });

  test('discards a draft once that is confirmed', async () => {
    await openNoteSheet();
    await app.typeText('Note', 'Draft');
    await app.press('Close');
    await app.press('Discard');
    app.expectText('Add note');
    app.expectNoText('Last night’s note');
  });

  test('keeps the draft when the disk is full', async () => {
    const { storage } = await openNoteSheet();
    storage.writeLimit = storage.writeCount;
    await app.typeText('Note', 'Draft');
    await app.press('Save');
    app.expectText('Couldn’t save');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
  });
});

describe("tonight's note", () => {
  test('attaches to the night when it arrives', async () => {
    const adapters = await openNoteSheet();
    await app.press('Tonight', 'radio');
    await app.press('Alcohol', 'checkbox');
    await app.press('Save');
    app.expectText('Tonight’s note');
    await addNextNight(adapters);
    app.expectText(/You tagged this night Alcohol\.$/);
  });

  test('belongs to the night under way at 01:00', async () => {
    const adapters = app.createOnboarded(app.createNights(10));
    adapters.clock.time = Date.parse('2026-03-11T01:00Z');
    await app.launchApp(adapters);
    await app.press('Add note');
    await app.press('Tonight', 'radio');
    app.expectText('Tue – Wed, Mar 11');
  });
});

describe('Night Detail', () => {
  beforeEach(async () => {
    const notes = [{ nightId: TODAY, tagLabels: ['Coffee'], text: 'Espresso' }];
    await app.launchApp(app.createOnboarded(app.createNights(10), notes));
    await app.openLastNight();
  });

  test('edits the note', async () => {
    await app.press('Edit your note');
    await app.typeText('Note', 'Two espressos');
    await app.press('Save');
    app.expectText('Two espressos');
  });

  test('deletes the note after a confirmation', async () => {
    await app.press('Delete your note');
    await app.press('Delete note');
    app.expectNoText('Espresso');
    app.expectText('Add note');
  });
});

describe('a tried tip', () => {
  test("adds its tag to tonight's note", async () => {
    await app.launchApp(app.createOnboarded(app.createNights(10)));
    await app.press('I’ll try it');
    app.expectText('Tonight’s note');
    app.expectText('Warm shower');
  });

  test('is followed up by the next reading', async () => {
    const adapters = await app.launchApp(app.createOnboarded(app.createNights(10)));
    await app.press('I’ll try it');
    await addNextNight(adapters, 450);
    app.expectText(/You tried “Warm shower” and slept 7h 30m \(30 minutes more than usual\)/);
  });
});
