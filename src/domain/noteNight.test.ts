import { getNoteNightId } from './noteNight';

const AFTER_SLEEP = { today: '2026-03-10', lastNightId: '2026-03-10', tonightId: '2026-03-11' };
const BEFORE_SLEEP = { today: '2026-03-10', lastNightId: '2026-03-09', tonightId: '2026-03-10' };

test.each([
  ['13:59', AFTER_SLEEP, 839, '2026-03-10'],
  ['14:00', AFTER_SLEEP, 840, '2026-03-11'],
  ['01:00', BEFORE_SLEEP, 60, '2026-03-10'],
])("at %s, a night sleeper's note night", (_, dates, minuteOfDay, expectedId) => {
  expect(getNoteNightId({ ...dates, dayWakeMinute: null }, minuteOfDay)).toBe(expectedId);
});

test.each([
  ['07:00', BEFORE_SLEEP, 420, '2026-03-10'],
  ['15:30', AFTER_SLEEP, 930, '2026-03-10'],
  ['17:00', AFTER_SLEEP, 1020, '2026-03-11'],
])('at %s, the note night of a user who gets up at 15:00', (_, dates, minuteOfDay, expectedId) => {
  expect(getNoteNightId({ ...dates, dayWakeMinute: 900 }, minuteOfDay)).toBe(expectedId);
});
