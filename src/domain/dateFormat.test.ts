import { UK_LOCALE, US_LOCALE } from '../../dev/FakeDevice';
import { createNight } from '../../tests/logic/nights';
import {
  formatDateRange,
  formatLongDate,
  formatNightDates,
  formatNightTimes,
  toDateKey,
  toLocalMidnight,
} from './dateFormat';

test.each(['2026-03-08', '2026-11-01', '2028-02-29'])(
  '%s converts to a local date and back',
  (date) => {
    expect(toDateKey(toLocalMidnight(date))).toBe(date);
  },
);

test("a date follows the phone's order of day and month", () => {
  expect(formatLongDate('2027-01-10', US_LOCALE)).toBe('Sunday, January 10');
  expect(formatLongDate('2027-01-10', UK_LOCALE)).toBe('Sunday, 10 January');
});

test('a night is named by its evening and its morning', () => {
  expect(formatNightDates('2027-01-10', US_LOCALE)).toBe('Sat – Sun, Jan 10');
});

test.each([
  ['2026-12-21', 'Dec 21 – 27, 2026', '21 – 27 Dec 2026'],
  ['2026-11-29', 'Nov 29 – Dec 27, 2026', '29 Nov – 27 Dec 2026'],
  ['2026-12-27', 'Dec 27, 2026', '27 Dec 2026'],
])('a range from %s names each month and its year once', (start, usText, ukText) => {
  const range = { start, end: '2026-12-27' };
  expect(formatDateRange(range, US_LOCALE)).toBe(usText);
  expect(formatDateRange(range, UK_LOCALE)).toBe(ukText);
});

test('a range across two years names both', () => {
  const range = { start: '2026-12-28', end: '2027-01-03' };
  expect(formatDateRange(range, US_LOCALE)).toBe('Dec 28, 2026 – Jan 3, 2027');
});

test("a night's times use its own offset at each end", () => {
  const night = { ...createNight(), utcOffsetMin: 60, wakeUtcOffsetMin: 120 };
  expect(formatNightTimes(night, UK_LOCALE)).toBe('00:00 – 08:30');
});
