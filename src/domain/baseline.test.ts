import {
  createBaselineSource,
  createNight,
  NIGHT_ID,
  PHONE_ONLY,
  repeatMetrics,
} from '../../tests/logic/nights';
import { compareLikeWithLike, compareMetric, getBaseline, getBaselineProgress } from './baseline';

/** Quartiles 50 and 70, median 60. */
const deepHistory = createBaselineSource(
  [30, 40, 50, 55, 60, 65, 70, 80, 90].map((deepMin) => ({ deepMin })),
);

test('6 values form no baseline', () => {
  expect(getBaseline(createBaselineSource(repeatMetrics(6)), NIGHT_ID, 'deepMin')).toBeNull();
});

test('7 values form a baseline', () => {
  const baseline = getBaseline(createBaselineSource(repeatMetrics(7)), NIGHT_ID, 'deepMin');
  expect(baseline).toMatchObject({ median: 60, nightCount: 7 });
});

test('a baseline holds the last 28 values, skipping nights without the metric', () => {
  const baselineSource = createBaselineSource([
    ...repeatMetrics(40, { deepMin: 10 }),
    ...repeatMetrics(28, { deepMin: 70 }),
    ...repeatMetrics(20, PHONE_ONLY),
  ]);
  expect(getBaseline(baselineSource, NIGHT_ID, 'deepMin')).toMatchObject({
    lowerQuartile: 70,
    nightCount: 28,
  });
});

test.each([
  [49, 'negative'],
  [50, 'neutral'],
  [70, 'neutral'],
  [71, 'positive'],
])('deep sleep of %d minutes against quartiles 50 and 70 is %s', (deepMin, expectedTone) => {
  expect(compareMetric(createNight({ deepMin }), deepHistory, 'deepMin').tone).toBe(expectedTone);
});

test.each([
  ['totalSleepMin', 420, -10],
  ['deepMin', 60, -5],
  ['remMin', 90, 5],
  ['onsetMinutesFromMidnight', -60, 10],
  ['awakenings', 2, 1],
  ['hrLowBpm', 52, 2],
] as const)('%s against a constant %d is unusual from a change of %d', (field, usual, change) => {
  const baselineSource = createBaselineSource(repeatMetrics(7));
  const [smaller, exact] = [0.9 * change, change].map((difference) =>
    compareMetric(createNight({ [field]: usual + difference }), baselineSource, field),
  );
  expect([smaller.isUnusual, exact.isUnusual]).toEqual([false, true]);
});

test('an early onset is unusual without being positive', () => {
  const field = 'onsetMinutesFromMidnight';
  const baselineSource = createBaselineSource(repeatMetrics(7));
  expect(compareMetric(createNight({ [field]: -150 }), baselineSource, field)).toMatchObject({
    isUnusual: true,
    tone: 'neutral',
  });
});

test('a partial night is not compared', () => {
  expect(compareMetric({ ...createNight(), isPartial: true }, deepHistory, 'deepMin')).toBeNull();
});

test('a value that displays like the median is level and neutral', () => {
  const comparison = compareMetric(
    createNight({ deepMin: 60.4 }),
    createBaselineSource(repeatMetrics(7)),
    'deepMin',
  );
  expect(comparison).toMatchObject({ displayedDifference: 0, tone: 'neutral' });
});

test('an onset is compared the shorter way round the clock', () => {
  const field = 'onsetMinutesFromMidnight';
  const baselineSource = createBaselineSource(repeatMetrics(7, { [field]: 700 }));
  const comparison = compareMetric(createNight({ [field]: -700 }), baselineSource, field);
  expect(comparison).toMatchObject({ difference: 40, tone: 'negative' });
});

test('duration uses time in bed while total sleep has no baseline', () => {
  const baselineSource = createBaselineSource(repeatMetrics(10, PHONE_ONLY));
  expect(compareLikeWithLike(createNight(), baselineSource, 'totalSleepMin')).toMatchObject({
    field: 'timeInBedMin',
    value: 450,
  });
});

test('baseline progress counts the night itself', () => {
  expect(getBaselineProgress(createBaselineSource(repeatMetrics(2)), createNight())).toBe(3);
});

test('baseline progress does not count an excluded night', () => {
  const night = { ...createNight(), isExcluded: true };
  expect(getBaselineProgress(createBaselineSource(repeatMetrics(6)), night)).toBe(6);
});
