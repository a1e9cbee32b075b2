import { UK_LOCALE, US_LOCALE } from '../../dev/FakeDevice';
import {
  formatClockTime,
  formatCount,
  formatDuration,
  formatDurationInWords,
  formatList,
  formatShortClockTime,
} from './format';

test.each([
  [425, '7h 05m'],
  [419.7, '7h 00m'],
  [59.5, '1h 00m'],
  [51.2, '51m'],
  [0, '0m'],
])('a duration of %d minutes is "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
  [1, '1 minute'],
  [53, '53 minutes'],
  [59.6, '1 hour'],
  [72, '1h 12m'],
  [120, '2 hours'],
])('%d minutes in words are "%s"', (minutes, expectedText) => {
  expect(formatDurationInWords(minutes)).toBe(expectedText);
});

test.each([
  [-26, '11:34 PM', '23:34'],
  [-0.4, '12:00 AM', '00:00'],
  [-690, '12:30 PM', '12:30'],
  [1505, '1:05 AM', '01:05'],
])('minute %d is "%s" or "%s"', (minutes, expected12Hour, expected24Hour) => {
  expect(formatClockTime(minutes, US_LOCALE)).toBe(expected12Hour);
  expect(formatClockTime(minutes, UK_LOCALE)).toBe(expected24Hour);
});

test('a short clock time drops ":00" on the 12-hour clock only', () => {
  expect(formatShortClockTime(180, US_LOCALE)).toBe('3 AM');
  expect(formatShortClockTime(180, UK_LOCALE)).toBe('03:00');
});

test.each([
  [1, '1 night'],
  [3650, '3,650 nights'],
])('a count of %d is "%s"', (count, expectedText) => {
  expect(formatCount(count, 'night')).toBe(expectedText);
});

test.each([
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('the list %j is "%s"', (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});
