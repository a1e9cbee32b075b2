import { createWatchSleep } from '../logic/samples';
import { getPastDate, TODAY } from '../logic/TestPhone';
import * as app from './driver';

async function openScore(sleepSamples) {
  await app.launchApp(app.createOnboarded(sleepSamples));
  await app.press(/^(Sleep score|No sleep score)/);
}

function createBaseline() {
  return [1, 2, 3, 4, 5, 6, 7].flatMap((age) => createWatchSleep(getPastDate(age), 420));
}

test('adds the parts up to the score', async () => {
  await openScore([...createBaseline(), ...createWatchSleep(TODAY, 360)]);
  app.expectLabel('Points earned, 92.9 of 100, 42.9 + 30.0 + 20.0');
  app.expectLabel('Sleep score, 93, 92.9, rounded');
});

test('says on the seventh night that scores start tomorrow', async () => {
  await openScore(app.createNights(7));
  app.expectText('Scores start tomorrow');
});

test('says on the sixth night what a score needs', async () => {
  await openScore(app.createNights(6));
  app.expectText('A score needs 7 earlier nights to compare with.');
});

test('says why a partial night has no score', async () => {
  const partialNight = createWatchSleep(getPastDate(1), 90);
  await app.launchApp(app.createOnboarded([...partialNight, ...createWatchSleep(TODAY)]));
  await app.openLastNight();
  await app.press('Previous night');
  await app.press(/^No sleep score/);
  app.expectText('No score for a partial night');
});
