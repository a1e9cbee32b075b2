import { FakeClock } from '../../../dev/FakeClock';
import { createManualNight, createManualRecording, findManualNightError } from './manualNight';

const NOW = Date.parse('2026-03-10T20:00Z');

function createEntry(bedHour, wakeHour, nightId = '2026-03-10', timeZone = 'UTC') {
  const input = { nightId, bedMinute: bedHour * 60, wakeMinute: wakeHour * 60 };
  return createManualNight(input, NOW, new FakeClock(NOW, timeZone).getUtcOffsetMin);
}

test.each([
  ['an evening bedtime', 23, 7, '2026-03-09T23:00Z', '2026-03-10T07:00Z'],
  ['a bedtime after midnight', 1, 9, '2026-03-10T01:00Z', '2026-03-10T09:00Z'],
  ['day sleep', 9, 17, '2026-03-10T09:00Z', '2026-03-10T17:00Z'],
  ['day sleep from the afternoon', 14.5, 19.5, '2026-03-10T14:30Z', '2026-03-10T19:30Z'],
  ['sleep that ends before midnight', 19, 23, '2026-03-09T19:00Z', '2026-03-09T23:00Z'],
])('%s is valid and gets its dates', (_, bedHour, wakeHour, start, end) => {
  const manual = createEntry(bedHour, wakeHour);
  expect(manual).toMatchObject({ start: Date.parse(start), end: Date.parse(end) });
  expect(findManualNightError(manual, NOW)).toBeNull();
});

test.each([
  [23, 7, '2026-03-11', 'bedMinute', 'That bedtime is still in the future.'],
  [19, 7, '2026-03-11', 'wakeMinute', 'That getting-up time is still in the future.'],
  [7, 7, '2026-03-10', 'wakeMinute', 'Getting up has to come after bedtime.'],
  [6, 6.5, '2026-03-10', 'wakeMinute', 'A night needs at least 1 hour in bed.'],
  [15, 17, '2026-03-10', 'bedMinute', expect.stringContaining('look like a nap')],
  [19, 20.5, '2026-03-10', 'bedMinute', expect.stringContaining('look like a nap')],
])('hours %d to %d for %s give an error at %s', (bedHour, wakeHour, nightId, field, message) => {
  const manual = createEntry(bedHour, wakeHour, nightId);
  expect(findManualNightError(manual, NOW)).toEqual({ field, message });
});

test('an entry becomes a phone-only night', () => {
  expect(createManualRecording(createEntry(23, 7)).summary).toMatchObject({
    id: '2026-03-10',
    source: 'phoneOnly',
    metrics: { timeInBedMin: 480, onsetMinutesFromMidnight: -60, totalSleepMin: null },
  });
});

test('an entry that the grouping rules would drop still becomes a whole night', () => {
  expect(createManualRecording(createEntry(15, 17)).summary).toMatchObject({
    id: '2026-03-10',
    isPartial: false,
    metrics: { timeInBedMin: 120 },
  });
});

test.each([
  ['forward', '2026-03-29', 420],
  ['back', '2026-10-25', 540],
])('23:00 to 07:00 when clocks go %s, on %s, is %d minutes', (_, nightId, expectedMin) => {
  const night = createManualRecording(createEntry(23, 7, nightId, 'Europe/Berlin'));
  expect(night.summary.metrics.timeInBedMin).toBe(expectedMin);
});
