import { createNight, PHONE_ONLY } from '../../../tests/logic/nights';
import { MINUTE_MS } from '../time';
import { EMPTY_TIMELINE } from './recordings';
import { upgradeNight } from './upgradeNight';

function upgradeVersion1(metrics, recordedMin = 450) {
  const segments = [{ stage: 'core', start: 0, end: recordedMin * MINUTE_MS }];
  const night = { ...createNight(metrics), alternatives: [], rulesVersion: 1 };
  return upgradeNight(night, () => ({ ...EMPTY_TIMELINE, segments }));
}

test.each([
  ['a watch fragment', { totalSleepMin: 86 }, 90, true],
  ['little sleep in a long recording', { totalSleepMin: 140 }, 350, false],
  ['a short time in bed', { ...PHONE_ONLY, timeInBedMin: 90 }, 90, true],
])('%s of version 1 gets its isPartial', (_, metrics, recordedMin, isPartial) => {
  expect(upgradeVersion1(metrics, recordedMin).isPartial).toBe(isPartial);
});

test.each([
  [60, 0, { deepMin: 60, remMin: null }],
  [0, 90, { deepMin: 0, remMin: 90 }],
  [0, 0, { deepMin: null, remMin: null }],
])('deepMin %d and remMin %d of version 1 become %j', (deepMin, remMin, expected) => {
  expect(upgradeVersion1({ deepMin, remMin }).metrics).toMatchObject(expected);
});
