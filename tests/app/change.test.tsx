import { createWatchSleep } from '../logic/samples';
import { listRecentDates } from '../logic/TestPhone';
import * as app from './driver';

const EARLIER_COUNT = 40;

/** Launches on 40 nights of 7h 30m, then `recentCount` of `recentSleepMin`. */
async function launchWithChange(recentCount, recentSleepMin) {
  const samples = listRecentDates(EARLIER_COUNT + recentCount).flatMap((id, index) =>
    createWatchSleep(id, index < EARLIER_COUNT ? 450 : recentSleepMin),
  );
  const adapters = await app.launchApp(app.createOnboarded(samples));
  await app.advanceTime(2000);
  return adapters;
}

async function acceptChange() {
  await app.press(/^What changed/);
  await app.press('This is my new normal');
  await app.press('Make it my normal');
}

test('Today tells of a decline, and since about when', async () => {
  await launchWithChange(32, 345);
  app.expectLabel('What changed, 1h 45m less sleep, Since about Feb 7');
});

test('Today tells of a change for the better', async () => {
  await launchWithChange(20, 510);
  app.expectText('1h 00m more sleep');
});

test('Today has no card without a change', async () => {
  await launchWithChange(32, 450);
  app.expectNoText(/^Since about/);
});

test('the screen shows the nights on both sides and what moved with them', async () => {
  await launchWithChange(32, 345);
  await app.press(/^What changed/);
  app.expectText('5h 45m over 32 nights, against 7h 30m before');
  app.expectText('1h 45m earlier');
});

test('less sleep for 28 nights mentions a doctor', async () => {
  await launchWithChange(28, 345);
  await app.press(/^What changed/);
  app.expectText(/worth telling a doctor/);
});

test('less sleep for 20 nights does not mention a doctor', async () => {
  await launchWithChange(20, 345);
  await app.press(/^What changed/);
  app.expectNoText(/doctor/);
});

test('a new normal stays hidden after a relaunch', async () => {
  const adapters = await launchWithChange(32, 345);
  await acceptChange();
  await app.relaunchApp(adapters);
  app.expectNoText(/^Since about/);
});
