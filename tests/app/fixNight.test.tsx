import { fireEvent, screen } from '@testing-library/react-native';
import { createPhoneSleep, createWatchSleep } from '../logic/samples';
import { getPastDate, TODAY } from '../logic/TestPhone';
import * as app from './driver';

const SAVE = /^Save · /;
const FIX = /^Fix this night, /;

const TWO_SOURCES = [
  ...createWatchSleep(TODAY, 360),
  ...createWatchSleep(TODAY, 391).map((sample) => ({
    ...sample,
    sourceName: 'Oura',
    deviceType: 'unknown' as const,
  })),
];

async function openNight(samples = TWO_SOURCES) {
  const adapters = await app.launchApp(app.createOnboarded(samples));
  await app.openLastNight();
  return adapters;
}

async function expectDurationOnToday(label: RegExp) {
  await app.press('Back');
  app.expectLabel(label);
}

describe('Fix this night', () => {
  test("mentions another source's record of the night", async () => {
    await openNight();
    app.expectText('Oura also recorded 6h 31m');
  });

  test('switches to another source, also after a relaunch', async () => {
    const adapters = await openNight();
    await app.press(FIX);
    await app.press('Oura, 11:00 PM – 5:31 AM · 6h 31m asleep', 'radio');
    await app.press(SAVE);
    await app.relaunchApp(adapters);
    app.expectLabel(/^Duration, 6h 31m/);
  });

  test('trims both ends', async () => {
    await openNight();
    await app.press(FIX);
    await app.press('From, 15 minutes later');
    await app.pickValue('To', 4 * 60);
    await app.press('Save · 4h 45m asleep');
    await expectDurationOnToday(/^Duration, 4h 45m/);
  });

  test('cannot extend a recording', async () => {
    await openNight();
    await app.press(FIX);
    await app.pickValue('To', 8 * 60);
    expect(screen.getByLabelText('To').props.value).toBe(5 * 60);
  });

  test('refuses a trim that leaves under 1 hour', async () => {
    await openNight();
    await app.press(FIX);
    await app.pickValue('To', 23 * 60 + 30);
    await app.press(SAVE);
    app.expectText('Keep at least 1 hour of the night.');
  });

  test("replaces the phone's time in bed with the user's own times", async () => {
    await openNight(createPhoneSleep(TODAY));
    await app.press(FIX);
    await app.press(/^Your own times/, 'radio');
    await app.pickValue('Bedtime', 90);
    await app.pickValue('Got up', 6 * 60);
    await app.press(SAVE);
    await expectDurationOnToday(/^Time in bed, 4h 30m/);
  });

  test('undoes a change', async () => {
    await openNight();
    await app.press(FIX);
    await app.press(/^Oura/, 'radio');
    await app.press(SAVE);
    await app.press('Fix this night, You chose Oura');
    await app.press('Undo my changes');
    await expectDurationOnToday(/^Duration, 6h 00m/);
  });

  test('asks before it discards a change', async () => {
    await openNight();
    await app.press(FIX);
    await app.press(/^Oura/, 'radio');
    await app.press('Close');
    app.expectText('Discard your changes?');
  });
});

describe('a partial night on Night Detail', () => {
  beforeEach(async () => {
    const samples = [...createWatchSleep(getPastDate(1), 86), ...createWatchSleep(TODAY)];
    await openNight([...samples, ...createPhoneSleep(getPastDate(1))]);
    await app.press('Previous night');
    app.expectText('Only part of the night?');
  });

  test('counts once the user confirms it', async () => {
    await app.press('That was the whole night');
    app.expectNoText('Only part of the night?');
  });

  test("can take the phone's time in bed instead", async () => {
    fireEvent.press(screen.getByLabelText('Fix this night'));
    await app.advanceTime();
    await app.press(/^Phone/, 'radio');
    await app.press('Save · 8h 00m in bed');
    app.expectText('You chose Phone');
  });
});

describe('the preferred source', () => {
  async function openHealthAccess(samples = TWO_SOURCES) {
    await app.launchApp(app.createOnboarded(samples));
    await app.openTab('Settings');
    await app.press(/^Health access/);
  }

  test('changes a stored night', async () => {
    await openHealthAccess();
    await app.press('Oura', 'radio');
    await app.press('Back');
    await app.openTab('Today');
    app.expectLabel(/^Duration, 6h 31m/);
  });

  test('is not offered with one source', async () => {
    await openHealthAccess(createWatchSleep(TODAY));
    app.expectNoText('Preferred source');
  });
});
