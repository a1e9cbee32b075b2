import { UK_LOCALE } from '../../../dev/FakeDevice';
import { createEarlierNights, PHONE_ONLY, repeatMetrics } from '../../../tests/logic/nights';
import { getPeriod } from '../periods';
import { summarizeNights } from './periodSummary';
import { buildReport } from './report';

function createReport(current, previous, kind = 'month') {
  return buildReport(
    getPeriod(kind, '2026-02-10', UK_LOCALE),
    summarizeNights(createEarlierNights(current)),
    summarizeNights(createEarlierNights(previous)),
    UK_LOCALE,
  );
}

test.each([
  ['week', 4],
  ['month', 14],
  ['quarter', 40],
  ['year', 150],
])('a %s needs %d nights', (kind, minNightCount) => {
  expect(createReport(repeatMetrics(minNightCount - 1), [], kind).status).toBe('insufficient');
  expect(createReport(repeatMetrics(minNightCount), [], kind).status).toBe('ready');
});

test('a month of 10 nights states its count and the minimum', () => {
  expect(createReport(repeatMetrics(10), repeatMetrics(20))).toMatchObject({
    summary: 'Not enough nights yet: this month has 10 nights, and a report needs at least 14.',
    deltas: [],
  });
});

test('an insufficient previous period gives no deltas, and the summary says so', () => {
  expect(createReport(repeatMetrics(20), repeatMetrics(13))).toMatchObject({
    summary:
      'Across 20 nights, you typically fell asleep at 23:00 and slept 7h 00m. The month before has too few nights to compare.',
    deltas: [],
  });
});

test('deltas compare the medians of every metric', () => {
  const current = [
    ...repeatMetrics(14, { totalSleepMin: 390, hrLowBpm: 55 }),
    { totalSleepMin: 90 },
  ];
  const { deltas } = createReport(current, repeatMetrics(14));
  expect(Object.fromEntries(deltas.map(({ metric, difference }) => [metric, difference]))).toEqual({
    totalSleepMin: -30,
    timeInBedMin: 0,
    deepMin: 0,
    remMin: 0,
    onsetMinutesFromMidnight: 0,
    bedtimeMinutesFromMidnight: 0,
    awakenings: 0,
    hrLowBpm: 3,
  });
});

test('the summary names the largest change first, then what held steady', () => {
  const current = repeatMetrics(14, { totalSleepMin: 400, onsetMinutesFromMidnight: -15 });
  expect(createReport(current, repeatMetrics(14))).toMatchObject({
    headline: 'Later starts, shorter nights',
    summary:
      'Across 14 nights, you typically fell asleep at 23:45 and slept 6h 40m. You fell asleep 45 minutes later and slept 20 minutes less than in January. Deep sleep and awakenings held steady.',
  });
});

test('small changes read as a steady period', () => {
  expect(createReport(repeatMetrics(14, { totalSleepMin: 425 }), repeatMetrics(14)).headline).toBe(
    'A steady month',
  );
});

test('a phone-only period is described by bedtime and time in bed', () => {
  const report = createReport(repeatMetrics(14, PHONE_ONLY), repeatMetrics(14));
  expect(report.summary).toContain('went to bed at 23:00 and spent 7h 30m in bed');
  expect(report.deltas.map(({ metric }) => metric)).toEqual([
    'timeInBedMin',
    'bedtimeMinutesFromMidnight',
  ]);
});
