import { screen } from '@testing-library/react-native';
import { createWatchSleep } from '../logic/samples';
import { getPastDate } from '../logic/TestPhone';
import * as app from './driver';

describe('a manual night', () => {
  async function addManualNight(adapters = app.createOnboarded()) {
    await app.launchApp(adapters);
    await app.press('Add a night yourself');
    await app.press('Save night');
    return adapters;
  }

  test('can be added while health access is denied', async () => {
    const adapters = app.createOnboarded();
    adapters.health.accessStatus = 'denied';
    await addManualNight(adapters);
    app.expectLabel(/^Time in bed, 8h 00m/);
  });

  test("is prefilled with the user's usual times", async () => {
    await app.launchApp(app.createOnboarded(createWatchSleep(getPastDate(2), 400)));
    await app.press('Add a night yourself');
    expect(screen.getByLabelText('Got up').props.value).toBe(5 * 60 + 40);
  });

  test('can be added from a day in History', async () => {
    await app.launchApp(app.createOnboarded());
    await app.press('History');
    await app.press('Tuesday, March 3, no night');
    await app.press('Save night');
    app.expectLabel('Mon – Tue, Mar 3, 8h 00m in bed');
  });

  test.each([
    [23 * 60, 9 * 60, 'That getting-up time is still in the future.'],
    [6 * 60, 5 * 60, 'Getting up has to come after bedtime.'],
    [60, 90, 'A night needs at least 1 hour in bed.'],
    [15 * 60, 17 * 60, /look like a nap/],
  ])('from minute %i to minute %i gets a message', async (bedMinute, wakeMinute, message) => {
    await app.launchApp(app.createOnboarded());
    await app.press('Add a night yourself');
    await app.pickValue('Went to bed', bedMinute);
    await app.pickValue('Got up', wakeMinute);
    await app.press('Save night');
    app.expectText(message);
  });

  test('can be edited', async () => {
    await addManualNight();
    await app.openLastNight();
    await app.press('Edit your times');
    await app.pickValue('Got up', 6 * 60);
    await app.press('Save night');
    app.expectText('7h 00m in bed');
  });

  test('can be deleted', async () => {
    await addManualNight();
    await app.openLastNight();
    await app.press('Delete your times');
    await app.press('Delete times');
    app.expectText('No sleep recorded last night.');
  });

  test('gives way to watch data for the same night', async () => {
    const { health } = await addManualNight();
    health.setData({ sleepSamples: app.createNights(1), heartSamples: [] });
    await app.pullToRefresh();
    app.expectLabel(/^Duration, 7h 00m/);
  });
});

describe('a night that is left out', () => {
  beforeEach(async () => {
    await app.launchApp(app.createOnboarded(app.createNights(3)));
    await app.openLastNight();
    await app.press('Leave this night out', 'switch');
  });

  test('stays marked after a sync', async () => {
    await app.returnToForeground();
    app.expectText('Left out');
  });

  test('does not count towards the median of a trend', async () => {
    await app.press('Back');
    await app.openTab('Trends');
    app.expectText('Median of 2 nights');
  });

  test('can be included again', async () => {
    await app.press('Leave this night out', 'switch');
    app.expectNoText('Left out');
  });
});
