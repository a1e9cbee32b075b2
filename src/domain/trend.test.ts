import { createNight, PHONE_ONLY } from '../../tests/logic/nights';
import { buildTrend } from './trend';

const MARCH = { kind: 'month', start: '2026-03-01', end: '2026-03-31' };

test('a night without the metric is a gap', () => {
  const nights = [
    createNight({ deepMin: 40 }, '2026-03-01'),
    createNight(PHONE_ONLY, '2026-03-02'),
    createNight({ deepMin: 70 }, '2026-03-12'),
  ];
  expect(buildTrend(nights, 'deepMin', MARCH)).toMatchObject({
    points: [
      { dayIndex: 0, value: 40 },
      { dayIndex: 11, value: 70 },
    ],
    nightCount: 3,
    median: 55,
  });
});

test('an excluded night has a point but does not count', () => {
  const nights = [
    { ...createNight({ deepMin: 5 }, '2026-03-01'), isExcluded: true },
    createNight({ deepMin: 70 }, '2026-03-02'),
  ];
  expect(buildTrend(nights, 'deepMin', MARCH)).toMatchObject({
    points: [
      { value: 5, isExcluded: true },
      { value: 70, isExcluded: false },
    ],
    median: 70,
    medianNightCount: 1,
    lowest: { nightId: '2026-03-02' },
  });
});

test('onsets on both sides of noon stay next to each other', () => {
  const nights = [690, 700, -710].map((onset, index) =>
    createNight({ onsetMinutesFromMidnight: onset }, `2026-03-0${index + 1}`),
  );
  const { points } = buildTrend(nights, 'onsetMinutesFromMidnight', MARCH);
  expect(points.map(({ value }) => value)).toEqual([690, 700, 730]);
});

test('a period without nights has no median', () => {
  expect(buildTrend([], 'deepMin', MARCH)).toMatchObject({ points: [], median: null });
});
