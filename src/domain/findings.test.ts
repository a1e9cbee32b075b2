import { range } from 'es-toolkit/math';
import { createRandom } from '../../dev/fixtures/random';
import { createNight, PHONE_ONLY, repeatMetrics } from '../../tests/logic/nights';
import {
  describeFinding,
  describeNightCounts,
  findLiveTagFindings,
  findTagFindings,
} from './findings';

const COFFEE = { id: 'coffee', label: 'Coffee', createdAt: 0 };

function findCoffeeFindings(tagged, untagged) {
  const nights = [
    ...tagged.map((changes) => ({ ...createNight(changes), tagIds: ['coffee'] })),
    ...untagged.map((changes) => ({ ...createNight(changes), tagIds: [] })),
  ];
  return findTagFindings(nights, [COFFEE]);
}

test('6 coffee nights of 40 minutes against 20 of 55 show deep sleep 15 minutes lower', () => {
  const findings = findCoffeeFindings(
    repeatMetrics(6, { deepMin: 40 }),
    repeatMetrics(20, { deepMin: 55 }),
  );
  expect(findings).toMatchObject([{ metric: 'deepMin', difference: -15, strength: 'strong' }]);
  expect(describeFinding(findings[0])).toBe('Deep sleep was 15 minutes lower.');
  expect(describeNightCounts(findings[0])).toBe('6 nights with, 20 without');
});

test('overlapping groups give a weak finding that could be chance', () => {
  const [finding] = findCoffeeFindings(
    [20, 30, 40, 70, 80].map((deepMin) => ({ deepMin })),
    [25, 35, 55, 65, 75].map((deepMin) => ({ deepMin })),
  );
  expect(finding.strength).toBe('weak');
  expect(describeFinding(finding)).toBe('Deep sleep was 15 minutes lower. This could be chance.');
});

test.each([
  [5, 5, 1],
  [4, 20, 0],
  [20, 4, 0],
])(
  '%d tagged and %d untagged nights give %d findings',
  (taggedCount, untaggedCount, expectedCount) => {
    const findings = findCoffeeFindings(
      repeatMetrics(taggedCount, { deepMin: 40 }),
      repeatMetrics(untaggedCount),
    );
    expect(findings).toHaveLength(expectedCount);
  },
);

test('the minimum counts apply to nights that have the metric', () => {
  const tagged = [...repeatMetrics(4, { deepMin: 20 }), ...repeatMetrics(4, { deepMin: null })];
  expect(findCoffeeFindings(tagged, repeatMetrics(20))).toEqual([]);
});

test.each([
  [54, 1],
  [54.5, 0],
  [66, 1],
])('a median of %d against 60 gives %d findings', (deepMin, expectedCount) => {
  expect(findCoffeeFindings(repeatMetrics(5, { deepMin }), repeatMetrics(5))).toHaveLength(
    expectedCount,
  );
});

test('two medians of 0 give no finding', () => {
  const nights = repeatMetrics(5, { awakenings: 0 });
  expect(findCoffeeFindings(nights, nights)).toEqual([]);
});

test('more awakenings than a median of 0 are a finding', () => {
  const [finding] = findCoffeeFindings(
    repeatMetrics(6, { awakenings: 1 }),
    repeatMetrics(6, { awakenings: 0 }),
  );
  expect(describeFinding(finding)).toBe('You had 1 more awakening a night.');
});

test('phone-only nights compare time in bed', () => {
  const findings = findCoffeeFindings(
    repeatMetrics(5, { ...PHONE_ONLY, timeInBedMin: 390 }),
    repeatMetrics(5, PHONE_ONLY),
  );
  expect(findings).toMatchObject([{ metric: 'timeInBedMin', difference: -60 }]);
});

test('enough watch nights compare total sleep, also when most nights are phone-only', () => {
  const findings = findCoffeeFindings(repeatMetrics(5, { totalSleepMin: 360 }), [
    ...repeatMetrics(5),
    ...repeatMetrics(15, PHONE_ONLY),
  ]);
  expect(findings).toMatchObject([
    { metric: 'totalSleepMin', difference: -60, untaggedNightCount: 5 },
  ]);
});

test('a strong finding comes before a larger weak one', () => {
  const tagged = [10, 10, 10, 10, 90, 90].map((deepMin) => ({ deepMin, totalSleepMin: 370 }));
  expect(findCoffeeFindings(tagged, repeatMetrics(20))).toMatchObject([
    { metric: 'totalSleepMin', strength: 'strong' },
    { metric: 'deepMin', strength: 'weak' },
  ]);
});

test.each([6, 13])(
  'a tag with no effect on %d of 26 nights is a clear pattern in at most 5%% of periods',
  (taggedCount) => {
    const random = createRandom(7);
    const createRandomMetrics = () => ({
      totalSleepMin: random.getNormal(420, 70),
      deepMin: random.getNormal(60, 18),
      awakenings: Math.round(random.getNormal(4, 1.3)),
    });
    const periodsWithPattern = range(1000).filter(() =>
      findCoffeeFindings(
        range(taggedCount).map(createRandomMetrics),
        range(26 - taggedCount).map(createRandomMetrics),
      ).some(({ strength }) => strength === 'strong'),
    );
    expect(periodsWithPattern.length).toBeLessThanOrEqual(50);
  },
);

test('a live comparison starts at the first night with the tag', () => {
  const nights = [
    ...repeatMetrics(20, { deepMin: 90 }).map((changes) => ({ changes, tagIds: [] })),
    ...repeatMetrics(5, { deepMin: 40 }).map((changes) => ({ changes, tagIds: ['coffee'] })),
    ...repeatMetrics(6, { deepMin: 55 }).map((changes) => ({ changes, tagIds: [] })),
  ].map(({ changes, tagIds }) => ({ ...createNight(changes), tagIds }));
  expect(findLiveTagFindings(nights, [COFFEE])).toMatchObject([
    { difference: -15, untaggedNightCount: 6 },
  ]);
});
