import { range } from 'es-toolkit/math';
import { createRandom } from '../../../dev/fixtures/random';
import {
  createEarlierNights,
  NIGHT_ID,
  PHONE_ONLY,
  repeatMetrics,
} from '../../../tests/logic/nights';
import { shiftDate } from '../time';
import { findSustainedChange } from './sustainedChange';

const LAST_NIGHT_ID = shiftDate(NIGHT_ID, -1);

function findChangeIn(...runs) {
  return findSustainedChange(createEarlierNights(runs.flat()), LAST_NIGHT_ID);
}

function createNoisyMetrics(count, random, totalSleepMin = 450) {
  return range(count).map(() => ({
    totalSleepMin: random.getNormal(totalSleepMin, 60),
    onsetMinutesFromMidnight: random.getNormal(-30, 70),
    deepMin: random.getNormal(70, 22),
    awakenings: Math.round(random.getUniform(0, 7)),
  }));
}

test('32 shorter nights are a change that starts with the first of them', () => {
  expect(
    findChangeIn(
      repeatMetrics(80, { totalSleepMin: 450 }),
      repeatMetrics(32, { totalSleepMin: 345 }),
    ),
  ).toMatchObject({
    metric: 'totalSleepMin',
    since: shiftDate(NIGHT_ID, -32),
    difference: -105,
    tone: 'negative',
  });
});

test('a change for the better is found', () => {
  expect(findChangeIn(repeatMetrics(60), repeatMetrics(20, { deepMin: 80 }))).toMatchObject({
    metric: 'deepMin',
    tone: 'positive',
  });
});

test('a difference under 30 minutes of sleep is no change', () => {
  expect(findChangeIn(repeatMetrics(60), repeatMetrics(30, { totalSleepMin: 391 }))).toBeNull();
});

test('a change has ended when the last 7 nights are back at the earlier median', () => {
  expect(
    findChangeIn(repeatMetrics(60), repeatMetrics(30, { totalSleepMin: 330 }), repeatMetrics(4)),
  ).toBeNull();
});

test('41 nights are too few', () => {
  expect(findChangeIn(repeatMetrics(27), repeatMetrics(14, { totalSleepMin: 300 }))).toBeNull();
});

test('nights that ended over a week ago show no present change', () => {
  const nights = createEarlierNights([
    ...repeatMetrics(60),
    ...repeatMetrics(30, { totalSleepMin: 300 }),
  ]);
  expect(findSustainedChange(nights, shiftDate(LAST_NIGHT_ID, 7))).toBeNull();
});

test('a user without a watch gets a change in time in bed', () => {
  expect(
    findChangeIn(
      repeatMetrics(60, PHONE_ONLY),
      repeatMetrics(20, { ...PHONE_ONLY, timeInBedMin: 380 }),
    ),
  ).toMatchObject({ metric: 'timeInBedMin', difference: -70 });
});

test('no longer wearing the watch is no change', () => {
  expect(findChangeIn(repeatMetrics(60), repeatMetrics(30, PHONE_ONLY))).toBeNull();
});

test("a day sleeper's onset is compared across noon", () => {
  expect(
    findChangeIn(
      repeatMetrics(60, { onsetMinutesFromMidnight: 690 }),
      repeatMetrics(20, { onsetMinutesFromMidnight: -690 }),
    ),
  ).toMatchObject({ difference: 60, earlierOnset: 690 });
});

test.each([
  [{ totalSleepMin: 330 }, 27, false],
  [{ totalSleepMin: 330 }, 28, true],
  [{ awakenings: 5 }, 28, true],
  [{ totalSleepMin: 500 }, 28, false],
  [{ deepMin: 30 }, 28, false],
])('%j for %i nights mentions a doctor: %s', (metrics, nightCount, expected) => {
  expect(
    findChangeIn(repeatMetrics(60), repeatMetrics(nightCount, metrics)).shouldMentionDoctor,
  ).toBe(expected);
});

test('less sleep mentions a doctor when a later onset is the stronger change', () => {
  const later = { onsetMinutesFromMidnight: 30 };
  const change = findChangeIn(
    repeatMetrics(60),
    repeatMetrics(10, later),
    repeatMetrics(30, { ...later, totalSleepMin: 330 }),
  );
  expect(change).toMatchObject({ metric: 'onsetMinutesFromMidnight', shouldMentionDoctor: true });
});

test('at most 5% of unchanging records show a change', () => {
  const random = createRandom(11);
  const changes = range(400).filter(() => findChangeIn(createNoisyMetrics(112, random)));
  expect(changes.length).toBeLessThanOrEqual(20);
});

test('a 90-minute drop over 32 nights is found in at least 90% of noisy records', () => {
  const random = createRandom(12);
  const changes = range(100).map(() =>
    findChangeIn(createNoisyMetrics(80, random), createNoisyMetrics(32, random, 360)),
  );
  expect(
    changes.filter((change) => change?.metric === 'totalSleepMin').length,
  ).toBeGreaterThanOrEqual(90);
});
