import {
  createBaselineSource,
  createNight,
  NIGHT_ID,
  PHONE_ONLY,
  repeatMetrics,
} from '../../tests/logic/nights';
import { findScorePart, getUsualScore, scoreNight } from './score';

const baselineSource = createBaselineSource(repeatMetrics(20));

function getPoints(changes, partName) {
  return findScorePart(scoreNight(createNight(changes), baselineSource), partName)?.points;
}

test('6 hours against a median of 7 earn 42.9 duration points', () => {
  expect(getPoints({ totalSleepMin: 360 }, 'duration').toFixed(1)).toBe('42.9');
});

test('more sleep than usual earns no more than 50 points', () => {
  expect(getPoints({ totalSleepMin: 600 }, 'duration')).toBe(50);
});

test.each([
  [-60, 30],
  [-15, 15],
  [-105, 15],
  [120, 0],
])('an onset of %d against a median of -60 earns %d points', (onset, expectedPoints) => {
  expect(getPoints({ onsetMinutesFromMidnight: onset }, 'consistency')).toBe(expectedPoints);
});

test.each([
  [0, 20],
  [2, 12],
  [9, 0],
])('%d awakenings against a median of 2 earn %d points', (awakenings, expectedPoints) => {
  expect(getPoints({ awakenings }, 'interruptions')).toBe(expectedPoints);
});

test('the total is the rounded sum of three measured parts', () => {
  const score = scoreNight(createNight({ totalSleepMin: 360 }), baselineSource);
  expect(score).toMatchObject({ total: 85, measuredWeight: 100 });
});

test('a phone-only night is scored on time in bed and consistency, rescaled over 80', () => {
  const night = createNight({ ...PHONE_ONLY, timeInBedMin: 405, onsetMinutesFromMidnight: -15 });
  expect(scoreNight(night, baselineSource)).toMatchObject({
    total: 75,
    earnedPoints: 60,
    measuredWeight: 80,
    parts: [
      { name: 'duration', points: 45, comparison: { field: 'timeInBedMin' } },
      { name: 'consistency', points: 15 },
    ],
  });
});

test('a night without a baseline has no score', () => {
  expect(scoreNight(createNight(), createBaselineSource(repeatMetrics(6)))).toBeNull();
});

test('a partial night has no score', () => {
  expect(scoreNight({ ...createNight(), isPartial: true }, baselineSource)).toBeNull();
});

describe('the usual score', () => {
  function findUsualScore(changes, history) {
    const source = createBaselineSource(history);
    return getUsualScore(NIGHT_ID, scoreNight(createNight(changes), source), source);
  }

  test.each([
    [13, null],
    [14, 92],
  ])('after %d nights, of which the first 7 have no score, is %s', (nightCount, expectedScore) => {
    expect(findUsualScore({}, repeatMetrics(nightCount))).toBe(expectedScore);
  });

  test.each([
    ['watch', {}, 92],
    ['phone-only', PHONE_ONLY, 100],
  ])('of a %s night counts only scores with the same parts', (_, changes, expectedScore) => {
    const history = [...repeatMetrics(20), ...repeatMetrics(10, PHONE_ONLY)];
    expect(findUsualScore(changes, history)).toBe(expectedScore);
  });
});
