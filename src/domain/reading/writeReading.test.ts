import { UK_LOCALE, US_LOCALE } from '../../../dev/FakeDevice';
import {
  createBaselineSource,
  createNight,
  PHONE_ONLY,
  repeatMetrics,
} from '../../../tests/logic/nights';
import { writeReading } from './writeReading';

const COFFEE = { id: 'coffee', label: 'Coffee', createdAt: 0 };

function createReading(changes, input = {}) {
  return writeReading({
    night: createNight(changes),
    baselineSource: createBaselineSource(repeatMetrics(20)),
    tags: [],
    recentNights: [],
    locale: UK_LOCALE,
    ...input,
  });
}

/** Returns nights of `deepMinutes` with coffee, of which the last `runLength` come after 20 without. */
function createCoffeeInput(deepMinutes, runLength = 1) {
  const tagged = deepMinutes.map((deepMin) => ({
    ...createNight({ deepMin }),
    tagIds: ['coffee'],
  }));
  const untagged = Array(20).fill({ ...createNight(), tagIds: [] });
  const recentNights = [...tagged.slice(runLength), ...untagged, ...tagged.slice(0, runLength)];
  return { tags: [COFFEE], recentNights };
}

describe('a forming baseline', () => {
  test('the third night states its figures and compares nothing', () => {
    const reading = createReading({}, { baselineSource: createBaselineSource(repeatMetrics(2)) });
    expect(reading.paragraph).toBe(
      'Building your baseline: 3 of 7 nights. You fell asleep at 23:00, slept 7h 00m and woke twice.',
    );
  });

  test('the seventh night says that comparisons start tomorrow', () => {
    const reading = createReading({}, { baselineSource: createBaselineSource(repeatMetrics(6)) });
    expect(reading.paragraph).toMatch(
      /^Building your baseline: 7 of 7 nights\..* Comparisons start tomorrow\.$/,
    );
  });

  test('an excluded seventh night does not promise comparisons', () => {
    const night = { ...createNight(), isExcluded: true };
    const reading = createReading(
      {},
      { night, baselineSource: createBaselineSource(repeatMetrics(6)) },
    );
    expect(reading.paragraph).toMatch(/^Building your baseline: 6 of 7 nights\. [^.]*\.$/);
  });

  test('the tip for a phone-only night needs no watch', () => {
    const reading = createReading(PHONE_ONLY, { baselineSource: createBaselineSource([]) });
    expect(reading.tip).toEqual({ text: 'Go to bed when you normally would.', experiment: null });
  });

  test('a new watch says which metrics cannot be compared yet', () => {
    const reading = createReading(
      {},
      { baselineSource: createBaselineSource(repeatMetrics(20, PHONE_ONLY)) },
    );
    expect(reading.paragraph).toContain(
      'There are not yet enough nights to compare deep sleep and awakenings.',
    );
  });
});

describe('comparisons', () => {
  test('an ordinary night reads calmly', () => {
    expect(createReading({})).toMatchObject({
      headline: 'A steady night',
      paragraph:
        'You fell asleep at 23:00 and slept 7h 00m, in step with your recent nights. Deep sleep and awakenings were typical too.',
    });
  });

  test('the largest deviation comes first, then the others, then the rest', () => {
    expect(createReading({ totalSleepMin: 360, deepMin: 45 })).toMatchObject({
      headline: 'A short, light night',
      paragraph:
        'This night ran short: you slept 6h 00m, 1 hour less than you normally do. You also got 15 minutes less deep sleep. Bedtime and awakenings were typical.',
    });
  });

  test('deviations rank by their size relative to the interquartile range', () => {
    const baselineSource = createBaselineSource(
      [360, 380, 400, 420, 440, 460, 480].map((totalSleepMin) => ({ totalSleepMin })),
    );
    expect(createReading({ totalSleepMin: 330, deepMin: 55 }, { baselineSource }).headline).toBe(
      'A light, short night',
    );
  });

  test('a good and a bad deviation are contrasted', () => {
    expect(createReading({ totalSleepMin: 480, awakenings: 5 }).headline).toBe(
      'A long but wakeful night',
    );
  });

  test('a phone-only night speaks of bedtime and time in bed only', () => {
    const reading = createReading({ ...PHONE_ONLY, onsetMinutesFromMidnight: 0 });
    expect(reading.paragraph).toBe(
      'You went to bed at 00:00 instead of your usual 23:00. Your 7h 30m in bed was nothing unusual.',
    );
  });

  test('the same figures read differently on the next night', () => {
    const changes = { totalSleepMin: 360 };
    const nextReading = createReading({}, { night: createNight(changes, '2026-03-11') });
    expect(nextReading.paragraph).not.toBe(createReading(changes).paragraph);
  });
});

describe('the advice to see a doctor', () => {
  const short = { totalSleepMin: 300 };

  function createBaselineSourceWithShortNights(count) {
    return createBaselineSource([...repeatMetrics(28), ...repeatMetrics(count, short)]);
  }

  test('follows 5 short nights of the last 7', () => {
    expect(
      createReading(short, { baselineSource: createBaselineSourceWithShortNights(4) }).paragraph,
    ).toContain(
      'Most of your last seven nights were on the short side; if that continues, it is worth seeing a doctor.',
    );
  });

  test('does not follow 4', () => {
    expect(
      createReading(short, { baselineSource: createBaselineSourceWithShortNights(3) }).paragraph,
    ).not.toContain('doctor');
  });
});

describe('tags', () => {
  test('a tag without a finding is only named', () => {
    expect(createReading({}, { tags: [COFFEE] }).paragraph).toMatch(
      / You tagged this night Coffee\.$/,
    );
  });

  test('more than 5 tags are counted', () => {
    const tags = [...'ABCDEFG'].map((label) => ({ id: label, label, createdAt: 0 }));
    expect(createReading({}, { tags }).paragraph).toContain('A, B, C, D, E and 2 more.');
  });

  test('a strong finding is stated with both night counts', () => {
    expect(createReading({}, createCoffeeInput(Array(6).fill(45))).paragraph).toContain(
      'such nights show a clear pattern of 15 minutes less deep sleep (6 nights with, 20 without).',
    );
  });

  test('a weak finding could be chance', () => {
    expect(createReading({}, createCoffeeInput([45, 45, 45, 45, 90, 90])).paragraph).toContain(
      'an early sign of 15 minutes less deep sleep (6 nights with, 20 without), though this could be chance.',
    );
  });
});

describe('the tip', () => {
  test('targets the largest negative deviation, not a larger positive one', () => {
    expect(createReading({ totalSleepMin: 540, awakenings: 4 }).tip.experiment.metric).toBe(
      'awakenings',
    );
  });

  test("uses the user's usual onset on the phone's clock", () => {
    const { tip } = createReading({ onsetMinutesFromMidnight: 30 }, { locale: US_LOCALE });
    expect(tip.text).toBe('Swap screens for a book at 10:15 PM.');
  });

  test('follows a strong negative finding', () => {
    expect(createReading({}, createCoffeeInput(Array(6).fill(45))).tip).toEqual({
      text: 'If you can, steer clear of “Coffee” today.',
      experiment: { label: 'No Coffee', metric: 'deepMin', avoidedTagId: 'coffee' },
    });
  });

  test.each([
    ['a weak finding', createCoffeeInput([45, 45, 45, 45, 90, 90])],
    ['a strong positive finding', createCoffeeInput(Array(6).fill(80))],
    ['the same finding two nights running', createCoffeeInput(Array(6).fill(45), 2)],
    [
      'a finding on an excluded night',
      { ...createCoffeeInput(Array(6).fill(45)), night: { ...createNight(), isExcluded: true } },
    ],
  ])('does not follow %s', (_, input) => {
    expect(createReading({}, input).tip.text).not.toContain('Coffee');
  });

  test.each([
    ['ordinary', {}],
    ['good', { totalSleepMin: 500 }],
    ['short', { totalSleepMin: 300 }],
    ['light', { deepMin: 20 }],
    ['late', { onsetMinutesFromMidnight: 60 }],
    ['wakeful', { awakenings: 8 }],
  ])('differs over three consecutive %s nights', (_, changes) => {
    const tips = ['2026-03-10', '2026-03-11', '2026-03-12'].map(
      (id) => createReading({}, { night: createNight(changes, id) }).tip.text,
    );
    expect(new Set(tips).size).toBe(3);
  });
});
