import { getDisplayedDifference } from '@/domain/metrics';
import type { ScorePart } from '@/domain/score';
import { UK_LOCALE } from '../../../dev/FakeDevice';
import { explainPart } from './scoreText';

function explain(name, field, value, median) {
  const displayedDifference = getDisplayedDifference(field, value, median);
  const comparison = { field, value, baseline: { median }, displayedDifference };
  return explainPart({ name, comparison } as ScorePart, UK_LOCALE);
}

test.each([
  [
    360,
    'You slept 6h 00m, which is 85.7% of your usual 7h 00m and earns that share of the points.',
  ],
  [450, 'You slept 7h 30m, and reaching your usual 7h 00m earns every point.'],
])('explains the duration points of %i minutes', (sleepMin, expected) => {
  expect(explain('duration', 'totalSleepMin', sleepMin, 420)).toBe(expected);
});

test.each([
  [
    -90,
    '30 minutes earlier than your usual 23:00, and every 3 minutes, early or late, costs a point',
  ],
  [-60, 'your usual time'],
  [40, '1h 40m later than your usual 23:00, and 90 minutes or more, early or late, costs every'],
])('explains the consistency points of an onset at minute %i', (onsetMin, expected) => {
  expect(explain('consistency', 'onsetMinutesFromMidnight', onsetMin, -60)).toContain(expected);
});

test.each([
  [0, 'You had no awakenings, which earns every point.'],
  [1, 'You had 1 awakening, and it costs 4 points'],
  [2, 'each costs 4 points, because the points run out at 5: twice your usual 2, plus one.'],
  [6, 'You had 6 awakenings, and the points run out at 5'],
])('explains the interruption points of %i awakenings', (count, expected) => {
  expect(explain('interruptions', 'awakenings', count, 2)).toContain(expected);
});
