import { partition } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { createRandom } from '../../dev/fixtures/random';
import {
  createEarlierNights,
  createNight,
  PHONE_ONLY,
  repeatMetrics,
} from '../../tests/logic/nights';
import { describeCaveat, describeEffect, describeFinding } from './findings';
import { compareGroups } from './groupComparison';
import { isWeekend, listDates } from './time';

const QUARTER_DATES = listDates({ start: '2026-01-01', end: '2026-03-31' });
const TRIAL_COUNT = 300;

function compareChanges(tagged, untagged, field) {
  const nights = createEarlierNights([...tagged, ...untagged]);
  return compareGroups(nights.slice(0, tagged.length), nights.slice(tagged.length), field);
}

/** Compares total sleep over a quarter whose weekend nights are 90 minutes longer. */
function compareQuarter(random, { weekendRate, weekdayRate, effectMin }) {
  const entries = QUARTER_DATES.map((date) => {
    const isTagged = random.isChosen(isWeekend(date) ? weekendRate : weekdayRate);
    const meanMin = 420 + (isWeekend(date) ? 90 : 0) + (isTagged ? effectMin : 0);
    return { isTagged, night: createNight({ totalSleepMin: random.getNormal(meanMin, 35) }, date) };
  });
  const [tagged, untagged] = partition(entries, ({ isTagged }) => isTagged).map((group) =>
    group.map(({ night }) => night),
  );
  return compareGroups(tagged, untagged, 'totalSleepMin');
}

function getStrongRate(tag) {
  const random = createRandom(11);
  const strongTrials = range(TRIAL_COUNT).filter(
    () => compareQuarter(random, tag)?.strength === 'strong',
  );
  return strongTrials.length / TRIAL_COUNT;
}

describe('with weekend lie-ins', () => {
  const weekendTag = { weekendRate: 0.8, weekdayRate: 0.05, effectMin: 0 };

  test('a weekend tag with no effect is strong in at most 1% of quarters', () => {
    expect(getStrongRate(weekendTag)).toBeLessThanOrEqual(0.01);
  });

  test('a tag that costs 75 minutes on any day is strong in at least 85% of quarters', () => {
    const tag = { weekendRate: 0.25, weekdayRate: 0.25, effectMin: -75 };
    expect(getStrongRate(tag)).toBeGreaterThanOrEqual(0.85);
  });

  test('a weekend tag says that it mostly falls on weekends', () => {
    expect(describeCaveat(compareQuarter(createRandom(1), weekendTag))).toBe(
      'These nights mostly fall on weekends, which could explain it.',
    );
  });

  test('a weekday tag says that it mostly falls on weekdays', () => {
    const tag = { weekendRate: 0, weekdayRate: 0.9, effectMin: 0 };
    expect(compareQuarter(createRandom(1), tag)).toMatchObject({
      strength: 'weak',
      confoundingDayType: 'weekday',
    });
  });
});

test('groups with close medians are compared, and have no strength', () => {
  expect(compareChanges(repeatMetrics(5), repeatMetrics(6), 'deepMin')).toMatchObject({
    taggedNightCount: 5,
    untaggedNightCount: 6,
    strength: null,
  });
});

test('a metric that too few nights have is not compared', () => {
  expect(compareChanges(repeatMetrics(9, PHONE_ONLY), repeatMetrics(9), 'deepMin')).toBeNull();
});

test('bedtime replaces sleep onset when a group has no watch nights', () => {
  const tagged = repeatMetrics(7, { ...PHONE_ONLY, onsetMinutesFromMidnight: -90 });
  const comparison = compareChanges(tagged, repeatMetrics(14), 'onsetMinutesFromMidnight');
  expect(describeFinding(comparison)).toBe('You went to bed 30 minutes earlier.');
});

test('clock times on both sides of noon differ by the shorter way', () => {
  const comparison = compareChanges(
    repeatMetrics(7, { onsetMinutesFromMidnight: -700 }),
    repeatMetrics(21, { onsetMinutesFromMidnight: 700 }),
    'onsetMinutesFromMidnight',
  );
  expect(comparison.strength).toBe('strong');
  expect(describeEffect(comparison)).toBe('falling asleep 40 minutes later');
});
