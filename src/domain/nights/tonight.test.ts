import { getLastNightId } from './tonight';

test.each([
  ['at 01:00, last night ended yesterday', 60, false, '2026-03-09'],
  ["at 04:00 with today's night recorded, last night ended today", 240, true, '2026-03-10'],
  ['from 05:00, last night ended today', 300, false, '2026-03-10'],
])('%s', (_, minuteOfDay, hasNightToday, expectedId) => {
  expect(getLastNightId('2026-03-10', minuteOfDay, hasNightToday, null)).toBe(expectedId);
});

test.each([
  ['08:00', 480, '2026-03-09'],
  ['12:59', 779, '2026-03-09'],
  ['13:00', 780, '2026-03-10'],
])('at %s, the last night of a user who gets up at 15:00', (_, minuteOfDay, expectedId) => {
  expect(getLastNightId('2026-03-10', minuteOfDay, false, 900)).toBe(expectedId);
});
