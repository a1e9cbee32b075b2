import { screen } from '@testing-library/react-native';
import { saveManualNight } from '@/services/nightEdit.service';
import { openSupportedJournal } from '../../dev/openSupportedJournal';
import { createWatchSleep } from '../logic/samples';
import { getPastDate, TODAY } from '../logic/TestPhone';
import * as app from './driver';

const SAVE = /^Save · /;

/** Launches at `time` for a user who entered 23:00 to 07:00 for the nights up to 9 March. */
async function launchAsManualUser(time = '2026-03-10T08:00Z') {
  const adapters = app.createOnboarded();
  const journal = openSupportedJournal(adapters.storage);
  for (const nightId of [2, 1].map(getPastDate)) {
    saveManualNight(journal, { nightId, bedMinute: 23 * 60, wakeMinute: 7 * 60 }, adapters.clock);
  }
  adapters.clock.time = Date.parse(time);
  return app.launchApp(adapters);
}

describe('the usual times on Today', () => {
  test('are saved with one press', async () => {
    await launchAsManualUser();
    await app.press(SAVE);
    app.expectLabel(/^Time in bed, 8h 00m/);
  });

  test('move in steps of 15 minutes', async () => {
    await launchAsManualUser();
    await app.press('Bedtime, 15 minutes later');
    await app.press('Got up, 15 minutes earlier');
    await app.press(SAVE);
    app.expectLabel(/^Time in bed, 7h 30m/);
  });

  test('can be saved while health access is denied', async () => {
    const adapters = app.createOnboarded();
    adapters.health.accessStatus = 'denied';
    await app.launchApp(adapters);
    await app.press(SAVE);
    app.expectLabel(/^Time in bed, 8h 00m/);
  });

  test('belong at 04:45 to that morning', async () => {
    await launchAsManualUser('2026-03-10T04:45Z');
    await app.press(SAVE);
    await app.openLastNight();
    app.expectText('Mon – Tue, Mar 10');
  });

  test('can be saved for another date', async () => {
    await launchAsManualUser();
    await app.press('Another date');
    await app.pickValue('Morning of', '2026-03-05');
    await app.press(SAVE);
    app.expectLabel(/^Thursday, March 5, no score/);
  });

  test.each([
    [23 * 60, 9 * 60, 'That getting-up time is still in the future.'],
    [6 * 60, 6 * 60, 'Getting up has to come after bedtime.'],
    [60, 90, 'A night needs at least 1 hour in bed.'],
    [19 * 60, 20.5 * 60, /look like a nap/],
  ])('from minute %i to minute %i get a message', async (bedMinute, wakeMinute, message) => {
    await launchAsManualUser();
    await app.pickValue('Bedtime', bedMinute);
    await app.pickValue('Got up', wakeMinute);
    await app.press(SAVE);
    app.expectText(message);
  });

  test('of over 16 hours are saved only after a question', async () => {
    await launchAsManualUser();
    await app.pickValue('Bedtime', 11 * 60);
    await app.press(SAVE);
    app.expectText('20h 00m in bed?');
    await app.press('Save anyway');
    app.expectLabel(/^Time in bed, 20h 00m/);
  });

  test('stay on the screen when the save fails', async () => {
    const { storage } = await launchAsManualUser();
    await app.press('Bedtime, 15 minutes later');
    storage.writeLimit = storage.writeCount;
    await app.press(SAVE);
    app.expectText('Couldn’t save');
    app.expectLabel('Save · 7h 45m in bed');
  });
});

describe('the access banner of a user who enters nights by hand', () => {
  test('shows once access is revoked', async () => {
    const { health } = await launchAsManualUser();
    health.accessStatus = 'denied';
    await app.returnToForeground();
    app.expectText('New nights aren’t coming in');
  });

  test('does not show when access was never given', async () => {
    const adapters = app.createOnboarded();
    adapters.health.accessStatus = 'denied';
    await app.launchApp(adapters);
    await app.press(SAVE);
    app.expectNoText('New nights aren’t coming in');
  });
});

describe('"Going to bed"', () => {
  async function relaunchAfterBedtime(time: string) {
    const adapters = await launchAsManualUser('2026-03-09T23:20Z');
    await app.press('Going to bed');
    adapters.clock.time = Date.parse(time);
    await app.relaunchApp(adapters);
  }

  test("replaces last night's card", async () => {
    await relaunchAfterBedtime('2026-03-09T23:30Z');
    app.expectText('In bed since 11:20 PM');
    app.expectNoText('Try tonight');
  });

  test('survives a relaunch, and "I’m up" saves the night', async () => {
    await relaunchAfterBedtime('2026-03-10T06:45Z');
    await app.press('I’m up');
    app.expectLabel(/^Time in bed, 7h 25m/);
    app.expectNoText(/^In bed since/);
  });

  test('asks for the time when "I’m up" was forgotten', async () => {
    await relaunchAfterBedtime('2026-03-10T15:00Z');
    await app.press('Enter the time');
    await app.pickValue('Got up', 6 * 60 + 20);
    await app.press(SAVE);
    app.expectLabel(/^Time in bed, 7h 00m/);
    app.expectNoText('When did you get up?');
  });

  test('saves nothing for a few minutes in bed', async () => {
    await relaunchAfterBedtime('2026-03-09T23:30Z');
    await app.press('I’m up');
    app.expectText('Too short for a night');
    await app.press('Discard');
    app.expectLabel('Going to bed');
  });
});

describe('a manual night', () => {
  async function openManualNight() {
    await launchAsManualUser();
    await app.press(SAVE);
    await app.openLastNight();
  }

  test("is prefilled with a watch user's usual times", async () => {
    await app.launchApp(app.createOnboarded(createWatchSleep(getPastDate(2), 400)));
    await app.press('Add a night yourself');
    expect(screen.getByLabelText('Got up').props.value).toBe(5 * 60 + 40);
  });

  test('can be added from a day in History', async () => {
    await launchAsManualUser();
    await app.press('History');
    await app.press('Tuesday, March 3, no night');
    await app.press(SAVE);
    app.expectLabel(/^Mon – Tue, Mar 3, 8h 00m in bed/);
  });

  test('can be edited', async () => {
    await openManualNight();
    await app.press('Edit your times');
    await app.pickValue('Got up', 6 * 60);
    await app.press(SAVE);
    app.expectText('7h 00m in bed');
  });

  test('can move to another date', async () => {
    await openManualNight();
    await app.press('Edit your times');
    await app.pickValue('Morning of', '2026-03-05');
    await app.press(SAVE);
    app.expectText('Wed – Thu, Mar 5');
  });

  test('cannot move onto another manual night', async () => {
    await openManualNight();
    await app.press('Edit your times');
    await app.pickValue('Morning of', getPastDate(1));
    await app.press(SAVE);
    app.expectText(/^You already added this night/);
  });

  test('can be deleted', async () => {
    await openManualNight();
    await app.press('Delete your times');
    await app.press('Delete times');
    app.expectText('No sleep recorded last night.');
  });

  test('is superseded by a watch night that arrives later, and can be chosen again', async () => {
    const { health } = await launchAsManualUser();
    await app.press(SAVE);
    health.setData({ sleepSamples: createWatchSleep(TODAY, 420), heartSamples: [] });
    await app.pullToRefresh();
    await app.openLastNight();
    await app.press('Fix this night, You also entered 8h 00m in bed');
    await app.press(/^Your own times/, 'radio');
    await app.press(SAVE);
    app.expectText('Added by you');
  });
});
