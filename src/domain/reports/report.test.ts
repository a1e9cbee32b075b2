import { UK_LOCALE } from '../../../dev/FakeDevice';
import { createEarlierNights, PHONE_ONLY, repeatMetrics } from '../../../tests/logic/nights';
import { getPeriod } from '../periods';
import { buildReport } from './report';

function createReport(current, previous, kind = 'month') {
  return buildReport(
    getPeriod(kind, '2026-02-10', UK_LOCALE),
    createEarlierNights(current),
    createEarlierNights(previous),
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

test('one watch night among 30 phone-only nights is neither stated nor compared', () => {
  const badNight = { totalSleepMin: 200, deepMin: 5, awakenings: 9 };
  const report = createReport([...repeatMetrics(30, PHONE_ONLY), badNight], repeatMetrics(28));
  expect(report.headline).toBe('A steady month');
  expect(report.metrics.deepMin).toMatchObject({ nightCount: 1, median: null });
  expect(report.deltas.map(({ metric }) => metric)).not.toContain('deepMin');
});

test('a median of 15 watch nights among 30 names its own count', () => {
  const nights = [...repeatMetrics(15, { totalSleepMin: 360 }), ...repeatMetrics(15, PHONE_ONLY)];
  expect(createReport(nights, []).summary).toContain(
    'Across 15 nights with a watch, you typically fell asleep at 23:00 and slept 6h 00m.',
  );
});

test('a first month with a watch compares time in bed and bedtime', () => {
  const previous = repeatMetrics(14, { ...PHONE_ONLY, onsetMinutesFromMidnight: -90 });
  expect(createReport(repeatMetrics(14), previous)).toMatchObject({
    headline: 'Later bedtimes',
    summary:
      'Across 14 nights, you typically went to bed at 23:00 and spent 7h 30m in bed. You went to bed 30 minutes later than in January. Time in bed held steady.',
  });
});

test('rotating shifts have no typical time, and no change in it', () => {
  const nights = [...repeatMetrics(8), ...repeatMetrics(8, { onsetMinutesFromMidnight: 480 })];
  const report = createReport(nights, repeatMetrics(14));
  expect(report.headline).toBe('Varied times');
  expect(report.summary).toContain('slept 7h 00m, and fell asleep at widely varying times.');
});

test('the short summary compares the duration', () => {
  const report = createReport(repeatMetrics(14, { totalSleepMin: 436 }), repeatMetrics(14));
  expect(report.shortSummary).toBe(
    'Across 14 nights, you typically slept 7h 16m, 16 minutes more than in January.',
  );
});

test('the short summary names the change that leads the headline', () => {
  const current = repeatMetrics(14, { onsetMinutesFromMidnight: -24 });
  expect(createReport(current, repeatMetrics(14)).shortSummary).toBe(
    'Across 14 nights, you typically slept 7h 00m, and fell asleep 36 minutes later than in January.',
  );
});
