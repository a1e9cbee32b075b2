import { selectNoteNight } from './noteNight';

const DAYTIME = { today: '2026-03-10', lastNightId: '2026-03-10', tonightId: '2026-03-11' };
const BEFORE_SLEEP = { today: '2026-03-10', lastNightId: '2026-03-09', tonightId: '2026-03-10' };

test.each([
  ['13:59', DAYTIME, 839, { nightId: '2026-03-10', name: 'last night' }],
  ['14:00', DAYTIME, 840, { nightId: '2026-03-11', name: 'tonight' }],
  ['01:00', BEFORE_SLEEP, 60, { nightId: '2026-03-10', name: 'tonight' }],
])('at %s, the note of someone who gets up at 07:00', (_, dates, minuteOfDay, expected) => {
  expect(selectNoteNight(dates, minuteOfDay, 420)).toEqual(expected);
});

test.each([
  ['02:00', BEFORE_SLEEP, 120, { nightId: '2026-03-10', name: 'today’s sleep' }],
  ['07:00', DAYTIME, 420, { nightId: '2026-03-10', name: 'today’s sleep' }],
  ['15:30', DAYTIME, 930, { nightId: '2026-03-10', name: 'today’s sleep' }],
  ['17:00', DAYTIME, 1020, { nightId: '2026-03-11', name: 'tomorrow’s sleep' }],
])('at %s, the note of someone who gets up at 15:00', (_, dates, minuteOfDay, expected) => {
  expect(selectNoteNight(dates, minuteOfDay, 900)).toEqual(expected);
});

test('without nights the note switches at 14:00', () => {
  expect(selectNoteNight(DAYTIME, 840, null).name).toBe('tonight');
});
