import { UK_LOCALE } from '../../dev/FakeDevice';
import { createNight, PHONE_ONLY } from '../../tests/logic/nights';
import {
  formatAwakeningChange,
  formatChange,
  formatMetric,
  getDisplayedDifference,
  getMetricValue,
  getTone,
} from './metrics';

test.each([
  ['totalSleepMin', 424.6, '7h 05m'],
  ['onsetMinutesFromMidnight', -50, '23:10'],
  ['awakenings', 2.5, '2.5'],
  ['hrLowBpm', 51.5, '52 bpm'],
])('%s of %d is "%s"', (field, value, expectedText) => {
  expect(formatMetric(field, value, UK_LOCALE)).toBe(expectedText);
});

test.each([
  ['deepMin', 12, '12m more'],
  ['onsetMinutesFromMidnight', -78, '1h 18m earlier'],
  ['awakenings', -1, '1 fewer'],
  ['hrLowBpm', 0, 'No change'],
])('a change in %s of %d is "%s"', (field, difference, expectedText) => {
  expect(formatChange(field, difference)).toBe(expectedText);
});

test.each([
  ['totalSleepMin', -1],
  ['deepMin', -1],
  ['onsetMinutesFromMidnight', 1],
  ['awakenings', 1],
])('a difference in %s of %d is negative', (field, difference) => {
  expect(getTone(field, difference)).toBe('negative');
});

test('a displayed difference is that of the displayed values', () => {
  expect(getDisplayedDifference('deepMin', 60.4, 50.6)).toBe(9);
});

test('a phone-only night has a bedtime and no sleep onset', () => {
  const night = createNight(PHONE_ONLY);
  expect(getMetricValue(night, 'onsetMinutesFromMidnight')).toBeNull();
  expect(getMetricValue(night, 'bedtimeMinutesFromMidnight')).toBe(-60);
});

test.each([
  [1, '1 more awakening'],
  [-2, '2 fewer awakenings'],
  [-0.5, 'slightly fewer awakenings'],
  [1.5, '1 or 2 more awakenings'],
])('formats a difference of %d awakenings as "%s"', (difference, expectedText) => {
  expect(formatAwakeningChange(difference)).toBe(expectedText);
});
