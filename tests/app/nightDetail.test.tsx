import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  createHeartSample,
  createPhoneSleep,
  createWatchSample,
  createWatchSleep,
} from '../logic/samples';
import { getPastDate, TODAY } from '../logic/TestPhone';
import * as app from './driver';

/** Jest has no layout, so the plot keeps its initial width. */
const PLOT_WIDTH = 234;

async function openNight(sleepSamples, heartSamples = []) {
  const adapters = app.createOnboarded();
  adapters.health.setData({ sleepSamples, heartSamples });
  await app.launchApp(adapters);
  await app.openLastNight();
}

test('reads out the time, stage and heart rate at a touch', async () => {
  await openNight(createWatchSleep(TODAY, 480), [createHeartSample(TODAY, 52)]);
  const x = PLOT_WIDTH / 2;
  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x }, { x, state: State.END }]));
  app.expectText('3:00 AM · Light · 52 bpm');
});

test("shows each stage's time and share", async () => {
  await openNight(createWatchSleep(TODAY, 400));
  app.expectLabel('Light, 5h 40m, 85%');
  app.expectLabel('Deep, 1h 00m, 15%');
});

test('shows the time to fall asleep and the share asleep when time in bed was recorded', async () => {
  await openNight([...createWatchSleep(TODAY, 360), ...createPhoneSleep(TODAY)]);
  app.expectLabel('To fall asleep, 30m');
  app.expectLabel('Asleep in bed, 75%');
});

test('shows neither without recorded time in bed', async () => {
  await openNight(createWatchSleep(TODAY));
  app.expectNoText(/To fall asleep|Asleep in bed/);
});

test('names a nap beside the duration', async () => {
  const nap = createWatchSample('core', '2026-03-09T19:10+00:00', '2026-03-09T19:35+00:00');
  await openNight([nap, ...createWatchSleep(TODAY)]);
  app.expectText('and a nap of 25m at 7:10 PM');
});

test('lists only time in bed and bedtime for a night without a watch', async () => {
  await openNight(createPhoneSleep(TODAY));
  const rows = screen.getAllByLabelText(/No usual yet$/);
  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Time in bed, 8h 00m, No usual yet',
    'Bedtime, 10:30 PM, No usual yet',
  ]);
});

test('does not compare total sleep with the time in bed of phone-only nights', async () => {
  const phoneNights = [1, 2, 3, 4, 5, 6, 7].flatMap((age) => createPhoneSleep(getPastDate(age)));
  await openNight([...phoneNights, ...createWatchSleep(TODAY, 420)]);
  app.expectLabel('Total sleep, 7h 00m, No usual yet');
  app.expectLabel('Bedtime, 11:00 PM, 30m later than your usual 10:30 PM');
});

test('moves to the previous night across a gap', async () => {
  await openNight([...createWatchSleep(getPastDate(4)), ...createWatchSleep(TODAY)]);
  await app.press('Previous night');
  app.expectText('Thu – Fri, Mar 6');
});

test('has no next night after the newest', async () => {
  await openNight(app.createNights(3));
  expect(screen.getByRole('button', { name: 'Next night' })).toBeDisabled();
});
