import { createNight, PHONE_ONLY } from '../../tests/logic/nights';
import { buildTrend, buildTrendWeek, summarizeDayTypes } from './trend';

/** Monday to Sunday. */
const WEEK = { kind: 'week', start: '2026-03-02', end: '2026-03-08' };
const ONSET = 'onsetMinutesFromMidnight';

function createNights(...changes) {
  return changes.map((metrics, index) => createNight(metrics, `2026-03-0${index + 2}`));
}

function createTrend(nights, field) {
  return buildTrend([buildTrendWeek(nights, field, WEEK)], field, WEEK);
}

test('a night without the metric has no point', () => {
  const trend = createTrend(createNights({ deepMin: 40 }, PHONE_ONLY, { deepMin: 70 }), 'deepMin');
  expect(trend).toMatchObject({
    points: [{ value: 40 }, { value: 70 }],
    nightCount: 3,
    summary: { median: 55, nightCount: 2 },
  });
});

test('a phone-only bedtime is no sleep onset', () => {
  const nights = createNights({ [ONSET]: -60 }, { ...PHONE_ONLY, [ONSET]: -120 });
  expect(createTrend(nights, ONSET).summary).toMatchObject({ median: -60, nightCount: 1 });
});

test.each(['isExcluded', 'isPartial'])('a night with %s has a point and does not count', (flag) => {
  const [first, ...others] = createNights({ deepMin: 5 }, { deepMin: 70 }, { deepMin: 80 });
  expect(createTrend([{ ...first, [flag]: true }, ...others], 'deepMin')).toMatchObject({
    points: [{ value: 5 }, { value: 70 }, { value: 80 }],
    weeks: [{ quartiles: { median: 75 } }],
    summary: { median: 75, nightCount: 2 },
    extremes: { lowest: { value: 70 } },
  });
});

test('a week has the quartiles of its nights', () => {
  const nights = createNights(...[10, 20, 30, 40, 50].map((deepMin) => ({ deepMin })));
  expect(buildTrendWeek(nights, 'deepMin', WEEK).quartiles).toEqual({
    lowerQuartile: 20,
    median: 30,
    upperQuartile: 40,
  });
});

test('an onset just after noon is later than one just before it', () => {
  const nights = createNights(...[690, 700, -710].map((onset) => ({ [ONSET]: onset })));
  expect(createTrend(nights, ONSET).extremes).toMatchObject({
    lowest: { value: 690 },
    highest: { value: -710 },
  });
});

test('equal nights have no extremes', () => {
  expect(createTrend(createNights({}, {}), 'deepMin').extremes).toBeNull();
});

test('a period without nights has no summary', () => {
  expect(createTrend([], 'deepMin')).toMatchObject({ points: [], summary: null, extremes: null });
});

test('the weekend is the nights that end on Saturday and Sunday', () => {
  const onsets = [-60, -60, -60, -60, -60, 30, 50];
  const trend = createTrend(createNights(...onsets.map((onset) => ({ [ONSET]: onset }))), ONSET);
  expect(summarizeDayTypes(trend)).toMatchObject({
    weekdays: { nightCount: 5, median: -60, medianSpan: { end: 390 } },
    weekends: { nightCount: 2, median: 40, medianSpan: { end: 490 } },
  });
});
