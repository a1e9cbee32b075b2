import { US_LOCALE } from '../../../dev/FakeDevice';
import { createNight, PHONE_ONLY, repeatMetrics } from '../../../tests/logic/nights';
import { createChange, createFinding, createReading } from '../../../tests/logic/readings';
import { STARTER_TAG_LABELS } from '../notes';
import { DAY_TIPS, NIGHT_TIPS, STARTER_TAG_TIPS } from './tipTemplates';

const LATE = { onsetMinutesFromMidnight: 30 };

function createTip(changes, options) {
  return createReading(changes, options).tip;
}

test('a tip targets the largest negative deviation, not a larger positive one', () => {
  expect(createTip({ totalSleepMin: 540, awakenings: 4 }).experiment.metric).toBe('awakenings');
});

test("a tip counts back from the usual onset, on the phone's clock", () => {
  expect(createTip(LATE, { locale: US_LOCALE })).toEqual({
    title: 'Try tonight',
    text: 'Swap screens for a book from 10:15 PM.',
    experiment: {
      label: 'Swap screens for a book from 10:15 PM',
      metric: 'onsetMinutesFromMidnight',
      avoidedTagId: null,
    },
  });
});

test("a phone-only night's experiment measures what the phone has", () => {
  const history = repeatMetrics(20, PHONE_ONLY);
  const tip = createTip({ ...PHONE_ONLY, timeInBedMin: 360 }, { history });
  expect(tip.experiment.metric).toBe('timeInBedMin');
});

test.each([
  [180, 'Swap screens for a book from 22:15.'],
  [182, 'Swap screens for a book 45 minutes before bed.'],
])('with onsets spread over %d minutes, the tip is "%s"', (spreadMin, expectedText) => {
  const history = [-1, 1].flatMap((sign) =>
    repeatMetrics(5, { onsetMinutesFromMidnight: -60 + (sign * spreadMin) / 2 }),
  );
  expect(createTip({ onsetMinutesFromMidnight: 120 }, { history }).text).toBe(expectedText);
});

test("a day sleeper's tip is about sleeping in daylight", () => {
  const daySleep = { onsetMinutesFromMidnight: 510 };
  const tip = createTip({ ...daySleep, awakenings: 6 }, { history: repeatMetrics(20, daySleep) });
  expect(tip).toMatchObject({
    title: 'Try before your next sleep',
    text: 'Wear earplugs against daytime noise.',
  });
});

test('a forming baseline offers a tip without an experiment', () => {
  expect(createTip({}, { history: [] })).toMatchObject({
    text: 'Stretch for five minutes before bed.',
    experiment: null,
  });
});

describe('a finding', () => {
  test.each([
    ['Coffee', 'Have your last cup of coffee by 14:00.'],
    ['stress', 'Write your worries down before bed.'],
    ['Night feed', 'Fit in a brisk 20-minute walk by 19:00.'],
  ])('of less deep sleep with "%s" selects "%s"', (tagLabel, expectedText) => {
    expect(createTip(LATE, { findings: [createFinding({ tagLabel })] }).text).toBe(expectedText);
  });

  test.each([
    ['Alcohol', 'tag'],
    ['Stress', null],
  ])('with %s gives the avoided tag id %s', (tagLabel, expectedId) => {
    const findings = [createFinding({ tagId: 'tag', tagLabel })];
    expect(createTip({}, { findings }).experiment.avoidedTagId).toBe(expectedId);
  });

  test.each([
    ['weak', { strength: 'weak' }],
    ['positive', { difference: 15 }],
  ] as const)('that is %s selects no tip', (_, changes) => {
    expect(createTip({}, { findings: [createFinding(changes)] })).toEqual(createTip({}, {}));
  });

  test('has a tip for each starter tag', () => {
    expect(Object.keys(STARTER_TAG_TIPS)).toEqual(STARTER_TAG_LABELS);
  });
});

test.each([
  ['negative', 'Swap screens for a book from 21:15.'],
  ['positive', 'Swap screens for a book from 22:15.'],
] as const)('during a %s change from an onset of 22:00, the tip is "%s"', (tone, expectedText) => {
  expect(createTip(LATE, { change: createChange({ tone }) }).text).toBe(expectedText);
});

test("a usual night's tip targets a change for the worse", () => {
  const change = createChange({ metric: 'awakenings', difference: 3 });
  expect(createTip({}, { change }).experiment.metric).toBe('awakenings');
});

test('a running experiment replaces the tip', () => {
  const experiment = { label: 'No Coffee', metric: 'deepMin', avoidedTagId: 'coffee' };
  expect(createTip({}, { findings: [createFinding()], experiment })).toEqual({
    title: 'Keep to your experiment',
    text: 'No Coffee',
    experiment,
  });
});

test.each([
  ['usual', {}, []],
  ['short', { totalSleepMin: 300 }, []],
  ['tagged', {}, [createFinding()]],
])('two consecutive %s nights have different tips', (_, changes, findings) => {
  const [first, second] = ['2026-03-10', '2026-03-11'].map(
    (id) => createTip({}, { night: createNight(changes, id), findings }).text,
  );
  expect(first).not.toBe(second);
});

test('no tip is in two lists', () => {
  const actions = [NIGHT_TIPS, DAY_TIPS, STARTER_TAG_TIPS]
    .flatMap((lists) => Object.values(lists).flat())
    .map(({ action }) => action);
  expect(new Set(actions).size).toBe(actions.length);
});
