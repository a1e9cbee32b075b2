import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createWatchSleep } from '../logic/samples';
import { getPastDate, TODAY } from '../logic/TestPhone';
import * as app from './driver';

/** Jest has no layout, so a chart keeps its initial width. */
const CHART_WIDTH = 280;

async function tapChart(fraction: number) {
  const x = fraction * CHART_WIDTH;
  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x }, { x, state: State.END }]));
  await app.advanceTime();
}

describe('History', () => {
  test('opens a night of an earlier month', async () => {
    await app.launchApp(app.createOnboarded(app.createNights(20)));
    await app.press('History');
    await app.press('Previous month');
    await app.press('Saturday, February 28, score 100');
    app.expectText('Stages');
  });
});

describe('Trends', () => {
  test("opens the nearest night from a tap on a year's line", async () => {
    await app.launchApp(app.createOnboarded(app.createNights(60)));
    await app.openTab('Trends');
    await app.press('Year', 'radio');
    await tapChart(31.5 / 365);
    app.expectText('Sat – Sun, Feb 1');
  });

  test('shows the change of the median from the previous period', async () => {
    const samples = [...createWatchSleep('2026-02-20', 400), ...createWatchSleep(TODAY, 430)];
    await app.launchApp(app.createOnboarded(samples));
    await app.openTab('Trends');
    app.expectText('30m more than in February');
  });

  test('shows a custom range of several years', async () => {
    await app.launchApp(
      app.createOnboarded([...createWatchSleep('2025-01-05'), ...app.createNights(3)]),
    );
    await app.openTab('Trends');
    await app.press('Custom', 'radio');
    await app.pickValue('From', '2020-01-01');
    app.expectText('Median of 4 nights');
  });

  test('says why no night has a metric', async () => {
    await app.launchApp(app.createOnboarded(app.createNights(3)));
    await app.openTab('Trends');
    await app.press('Lowest heart rate', 'radio');
    app.expectText(/It needs a watch worn to bed, and access to heart rate\./);
  });

  test('limits a custom range so that it is neither reversed nor in the future', async () => {
    await app.launchApp(app.createOnboarded(app.createNights(3)));
    await app.openTab('Trends');
    await app.press('Custom', 'radio');
    await app.pickValue('To', '2026-03-05');
    expect(screen.getByLabelText('From').props.maximumDate).toBe('2026-03-05');
    expect(screen.getByLabelText('To').props).toMatchObject({
      minimumDate: '2026-02-25',
      maximumDate: TODAY,
    });
  });
});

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
