import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@/domain/time';
import { getNoteDraft } from '@/services/note.service';
import { openSupportedJournal } from '../../dev/openSupportedJournal';
import { createWatchSleep } from '../logic/samples';
import { TODAY } from '../logic/TestPhone';
import * as app from './driver';

const TOMORROW = '2026-03-11';

function readDraft({ storage }: app.TestAdapters, nightId: string) {
  return getNoteDraft(openSupportedJournal(storage), nightId);
}

async function openNoteSheet(notes = []) {
  const adapters = await app.launchApp(app.createOnboarded(app.createNights(10), notes));
  await app.press('Add note');
  return adapters;
}

async function addNextNight({ clock, health }: app.TestAdapters) {
  const sleepSamples = [...app.createNights(10), ...createWatchSleep(TOMORROW, 420)];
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
    const adapters = await openNoteSheet();
    await app.press('New tag');
    await app.typeText('Tag name', '昼寝 😴');
    await app.press('Save');
    expect(readDraft(adapters, TODAY).tagLabels).toEqual(['昼寝 😴']);
  });

  test('refuses a label without a visible character', async () => {
    await openNoteSheet();
    await app.press('New tag');
    await app.typeText('Tag name', '\u2060\u3164');
    await app.press('Add');
    app.expectText('Give the tag a name.');
  });

  test('discards the tag that was created for a discarded note', async () => {
    const { storage } = await openNoteSheet();
    await app.press('New tag');
    await app.typeText('Tag name', 'Sauna');
    await app.press('Add');
    await app.press('Close');
    await app.press('Discard');
    expect(openSupportedJournal(storage).tables.tags.listIds()).toHaveLength(6);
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

  test('saves only the night that it names', async () => {
    const adapters = await openNoteSheet();
    await app.press('Coffee', 'checkbox');
    await app.press('Tonight', 'radio');
    await app.press('Coffee', 'checkbox');
    await app.press('Save');
    expect(readDraft(adapters, TODAY).tagLabels).toEqual([]);
    expect(readDraft(adapters, TOMORROW).tagLabels).toEqual(['Coffee']);
  });

  test('moves typed text to the other night when that has none', async () => {
    const adapters = await openNoteSheet();
    await app.typeText('Note', 'Late espresso');
    await app.press('Tonight', 'radio');
    await app.press('Save');
    expect(readDraft(adapters, TOMORROW).text).toBe('Late espresso');
  });

  test("asks before the other night's text replaces typed text", async () => {
    await openNoteSheet([{ nightId: TOMORROW, tagLabels: [], text: 'Early flight' }]);
    await app.typeText('Note', 'Noisy street');
    await app.press('Tonight', 'radio');
    await app.press('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Noisy street');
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
    app.expectNoText('Save');
    app.expectNoText('Draft');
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
    await addNextNight(adapters);
    expect(screen.getByRole('checkbox', { name: 'Alcohol' })).toBeChecked();
  });

  test('belongs to the night under way at 01:00', async () => {
    const adapters = app.createOnboarded(app.createNights(10));
    adapters.clock.time = Date.parse('2026-03-11T01:00Z');
    await app.launchApp(adapters);
    await app.press('Add note');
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

describe('the note card', () => {
  const NOTES = [{ nightId: '2026-03-09', tagLabels: ['Stress'] }];

  function listChipLabels() {
    return screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
  }

  test('offers the most used tags first', async () => {
    await app.launchApp(app.createOnboarded(app.createNights(10), NOTES));
    expect(listChipLabels()).toEqual(['Stress', 'Coffee', 'Phone in bed', 'Alcohol', 'Late meal']);
  });

  test('keeps its order after a tap', async () => {
    await app.launchApp(app.createOnboarded(app.createNights(10), NOTES));
    const labels = listChipLabels();
    await app.press('Late meal', 'checkbox');
    expect(listChipLabels()).toEqual(labels);
  });

  test('tags last night in the morning', async () => {
    const adapters = await app.launchApp(app.createOnboarded(app.createNights(10)));
    await app.press('Coffee', 'checkbox');
    app.expectText('Last night’s note');
    expect(readDraft(adapters, TODAY).tagLabels).toEqual(['Coffee']);
  });

  test('mentions in the morning what is noted for tonight', async () => {
    const notes = [{ nightId: TOMORROW, tagLabels: ['Alcohol'], text: 'Party' }];
    await app.launchApp(app.createOnboarded(app.createNights(10), notes));
    app.expectText('Tonight’s note: Alcohol · Party');
  });

  test('tags tonight from 14:00', async () => {
    const adapters = await app.launchApp(app.createOnboarded(app.createNights(10)));
    adapters.clock.time = Date.parse(`${TODAY}T14:00Z`);
    await app.returnToForeground();
    await app.press('Coffee', 'checkbox');
    app.expectText('Tonight’s note');
    expect(readDraft(adapters, TOMORROW).tagLabels).toEqual(['Coffee']);
  });
});

describe('a rating', () => {
  async function rateLastNight() {
    const notes = [{ nightId: TODAY, tagLabels: [], text: 'Espresso' }];
    const adapters = await app.launchApp(app.createOnboarded(app.createNights(10), notes));
    await app.press('Good', 'radio');
    return adapters;
  }

  test('survives a relaunch', async () => {
    await app.relaunchApp(await rateLastNight());
    expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
  });

  test('is asked in the past tense from 14:00', async () => {
    const { clock } = await rateLastNight();
    clock.time = Date.parse(`${TODAY}T14:00Z`);
    await app.returnToForeground();
    app.expectText('How did you feel on waking?');
  });

  test('is removed by a second tap', async () => {
    await rateLastNight();
    await app.press('Good', 'radio');
    expect(screen.getByRole('radio', { name: 'Good' })).not.toBeChecked();
  });

  test('stays when the note is deleted', async () => {
    await rateLastNight();
    await app.press('Edit note');
    await app.press('Delete this note');
    await app.press('Delete note');
    app.expectNoText('Espresso');
    expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
  });
});

describe('the back button in the tag name dialog', () => {
  beforeEach(async () => {
    await app.launchApp(app.createOnboarded());
    await app.openTab('Settings');
    await app.press(/^Manage tags/);
    await app.press('New tag');
  });

  test('closes it when nothing was typed', async () => {
    await app.pressBackButton();
    expect(screen.queryByLabelText('Tag name')).not.toBeOnTheScreen();
  });

  test('keeps a typed name unless the user discards it', async () => {
    await app.typeText('Tag name', 'Sauna');
    await app.pressBackButton();
    await app.press('Keep editing');
    expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('Sauna');
  });
});
