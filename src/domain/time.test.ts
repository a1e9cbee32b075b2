import { FakeClock } from '../../dev/FakeClock';
import { getLocalDate, getMinuteOfDay, listDates, shiftDate, toInstant } from './time';

test('dates run through 29 February in a leap year', () => {
  expect(listDates({ start: '2028-02-28', end: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test('a date shifts across the turn of the year', () => {
  expect(shiftDate('2027-01-01', -1)).toBe('2026-12-31');
});

test('the local date follows the offset', () => {
  expect(getLocalDate(Date.parse('2026-03-09T18:30Z'), 330)).toBe('2026-03-10');
});

test('the minute of the day keeps the precision of seconds', () => {
  expect(getMinuteOfDay(Date.parse('2026-03-10T00:10:20Z'), 0)).toBeCloseTo(10 + 1 / 3, 11);
});

test.each([
  ['2026-03-08', 90, '2026-03-08T01:30-08:00'],
  ['2026-03-08', 420, '2026-03-08T07:00-07:00'],
  ['2026-11-01', 420, '2026-11-01T07:00-08:00'],
])('on %s in Los Angeles, minute %d is %s', (date, minuteOfDay, expectedTime) => {
  const { getUtcOffsetMin } = new FakeClock(0, 'America/Los_Angeles');
  expect(toInstant(date, minuteOfDay, getUtcOffsetMin)).toBe(Date.parse(expectedTime));
});
