import { createNight, PHONE_ONLY, repeatMetrics } from '../../../tests/logic/nights';
import { COFFEE, createChange, createFinding, createReading } from '../../../tests/logic/readings';

const STRESS = { id: 'stress', label: 'Stress', createdAt: 0 };

function listBoldTexts(runs) {
  return runs.filter(({ isBold }) => isBold).map(({ text }) => text);
}

describe('a forming baseline', () => {
  test('the third night states its figures and compares nothing', () => {
    expect(createReading({}, { history: repeatMetrics(2) }).paragraph).toBe(
      'Building your baseline: 3 of 7 nights. You fell asleep at 23:00, slept 7h 00m and woke twice.',
    );
  });

  test('a phone-only night states its bedtime and time in bed', () => {
    expect(createReading(PHONE_ONLY, { history: [] }).paragraph).toBe(
      'Building your baseline: 1 of 7 nights. You went to bed at 23:00 and spent 7h 30m in bed.',
    );
  });

  test('the seventh night completes it', () => {
    expect(createReading({}, { history: repeatMetrics(6) }).paragraph).toMatch(
      /^Building your baseline: 7 of 7 nights\. [^.]*\.$/,
    );
  });

  test('an excluded seventh night does not complete it', () => {
    const night = { ...createNight(), isExcluded: true };
    expect(createReading({}, { night, history: repeatMetrics(6) }).paragraph).toMatch(
      /^Building your baseline: 6 of 7 nights\. [^.]*\.$/,
    );
  });
});

describe('comparisons', () => {
  test('a usual night gives its onset and duration', () => {
    expect(createReading({})).toMatchObject({
      headline: 'In your usual range',
      paragraph:
        'You fell asleep at 23:00 and slept 7h 00m, both normal for you. Your deep sleep and awakenings were typical too.',
    });
  });

  test('the largest deviation comes first, then the other, then the rest', () => {
    expect(createReading({ totalSleepMin: 367, onsetMinutesFromMidnight: -26 })).toMatchObject({
      headline: 'Shorter and later than usual',
      paragraph:
        'You slept 53 minutes less than usual, and fell asleep 34 minutes later. Your deep sleep and awakenings were typical.',
    });
  });

  test('the key figures are bold', () => {
    const { paragraphRuns } = createReading({ totalSleepMin: 367, onsetMinutesFromMidnight: -26 });
    expect(listBoldTexts(paragraphRuns)).toEqual(['53 minutes less', '34 minutes later']);
  });

  test('deviations rank by their size relative to the interquartile range', () => {
    const history = [360, 380, 400, 420, 440, 460, 480].map((totalSleepMin) => ({ totalSleepMin }));
    expect(createReading({ totalSleepMin: 330, deepMin: 45 }, { history }).headline).toBe(
      'Lighter and shorter than usual',
    );
  });

  test('a good and a bad deviation are set against each other', () => {
    const reading = createReading({ totalSleepMin: 480, deepMin: 50 });
    expect(reading.headline).toBe('Longer but lighter than usual');
    expect(reading.paragraph).toMatch(
      /^You slept 1 hour longer than usual, but got 10 minutes less deep sleep\./,
    );
  });

  test('four deviations take two sentences', () => {
    const changes = { totalSleepMin: 300, deepMin: 80, onsetMinutesFromMidnight: 0, awakenings: 5 };
    expect(createReading(changes).paragraph).toBe(
      'You slept 2 hours less than usual. You also fell asleep 1 hour later and woke more often, but got 20 minutes more deep sleep.',
    );
  });

  test('5h 15m against a usual 4h 30m is longer than usual, not a long night', () => {
    const history = repeatMetrics(20, { totalSleepMin: 270 });
    expect(createReading({ totalSleepMin: 315 }, { history }).headline).toBe('Longer than usual');
  });

  test('3 minutes later than a constant onset is not a late night', () => {
    expect(createReading({ onsetMinutesFromMidnight: -57 }).headline).toBe('In your usual range');
  });

  test.each([
    [7, 'You woke 7 times, more often than usual.'],
    [1, 'You woke once, less often than usual.'],
    [0, 'You slept right through, unlike most nights.'],
  ])('%d awakenings against a median of 4.5 name no fraction', (awakenings, expectedSentence) => {
    const history = [
      ...repeatMetrics(5, { awakenings: 4 }),
      ...repeatMetrics(5, { awakenings: 5 }),
    ];
    expect(createReading({ awakenings }, { history }).paragraph).toContain(expectedSentence);
  });

  test('a week of short nights brings no advice to see a doctor', () => {
    const history = [...repeatMetrics(28), ...repeatMetrics(6, { totalSleepMin: 300 })];
    expect(createReading({ totalSleepMin: 300 }, { history }).paragraph).not.toContain('doctor');
  });

  test('a first watch night is told by bedtime and time in bed', () => {
    expect(createReading({}, { history: repeatMetrics(20, PHONE_ONLY) }).paragraph).toBe(
      'You went to bed at 23:00 and spent 7h 30m in bed, both normal for you. Comparing total sleep, deep sleep and awakenings takes more nights.',
    );
  });

  test('a partial night is not compared', () => {
    const night = { ...createNight({ totalSleepMin: 86 }), isPartial: true };
    expect(createReading({}, { night })).toMatchObject({
      headline: 'Only part of the night?',
      paragraph:
        'Only 1h 26m of sleep was recorded. This night won’t count until you fix it or confirm it.',
    });
  });
});

describe('during a sustained change', () => {
  test('a usual night is only normal for these weeks', () => {
    expect(createReading({}, { change: createChange() })).toMatchObject({
      headline: 'Normal for these weeks',
      paragraph:
        'You fell asleep at 23:00 and slept 7h 00m, both normal for these weeks. Lately you have been sleeping 1h 20m less than before.',
    });
  });

  test('the difference is that of the rounded medians, as on the card', () => {
    const change = createChange({ earlierMedian: 500.5, recentMedian: 420.4, difference: -80.1 });
    expect(createReading({}, { change }).paragraph).toContain('1h 21m less');
  });

  test('a night longer than usual still names the change', () => {
    expect(createReading({ totalSleepMin: 450 }, { change: createChange() }).paragraph).toMatch(
      /sleeping 1h 20m less than before\.$/,
    );
  });
});

describe('the tag sentence', () => {
  test('is absent without tags', () => {
    expect(createReading({}).tagSentence).toBeNull();
  });

  test('only names a tag without a finding', () => {
    expect(createReading({}, { tags: [COFFEE] }).tagSentence).toMatchObject({
      text: 'You tagged this night Coffee.',
      tagId: 'coffee',
    });
  });

  test('counts the tags after the third', () => {
    const tags = [...'ABCDEFG'].map((label) => ({ id: label, label, createdAt: 0 }));
    expect(createReading({}, { tags }).tagSentence.text).toContain('A, B, C and 4 more.');
  });

  test('states a strong finding as a tendency', () => {
    const input = { tags: [COFFEE], findings: [createFinding()] };
    expect(createReading({}, input).tagSentence.text).toBe(
      'On nights tagged Coffee, you tend to have 15 minutes less deep sleep.',
    );
  });

  test('says that a weak finding could be chance', () => {
    const input = { tags: [COFFEE], findings: [createFinding({ strength: 'weak' })] };
    expect(createReading({}, input).tagSentence.text).toBe(
      'On nights tagged Coffee, you’ve had 15 minutes less deep sleep. This could be chance.',
    );
  });

  test('belongs to the tag that has the finding', () => {
    const input = { tags: [STRESS, COFFEE], findings: [createFinding()] };
    expect(createReading({}, input).tagSentence).toMatchObject({
      text: expect.stringMatching(/^On nights tagged Coffee, .* You also tagged Stress\.$/),
      tagId: 'coffee',
    });
  });

  test('keeps asterisks in a label as text', () => {
    const tags = [{ ...COFFEE, label: '*wine*' }];
    expect(createReading({}, { tags }).tagSentence.runs).toEqual([
      { text: 'You tagged this night *wine*.', isBold: false },
    ]);
  });
});
