import * as fc from 'fast-check';
import { US_LOCALE } from '../../../dev/FakeDevice';
import { createNight, NIGHT_ID, PHONE_ONLY } from '../../../tests/logic/nights';
import { createChange, createReading } from '../../../tests/logic/readings';
import { shiftDate } from '../time';

const watchMetricsArbitrary = fc.record({
  totalSleepMin: fc.double({ min: 60, max: 900, noNaN: true }),
  timeInBedMin: fc.integer({ min: 60, max: 960 }),
  deepMin: fc.option(fc.integer({ min: 0, max: 200 })),
  onsetMinutesFromMidnight: fc.integer({ min: -720, max: 719 }),
  awakenings: fc.option(fc.integer({ min: 0, max: 20 })),
});
const metricsArbitrary = fc.oneof(
  watchMetricsArbitrary,
  watchMetricsArbitrary.map((metrics) => ({ ...metrics, ...PHONE_ONLY })),
);
const changeArbitrary = fc
  .constantFrom('totalSleepMin', 'timeInBedMin', 'bedtimeMinutesFromMidnight', 'awakenings')
  .map((metric) => createChange({ metric }));

const samples = fc.sample(
  fc.record({
    metrics: metricsArbitrary,
    history: fc.array(metricsArbitrary, { maxLength: 30, size: 'max' }),
    change: fc.option(changeArbitrary, { freq: 2 }),
    dayOffset: fc.integer({ min: 0, max: 29 }),
  }),
  { seed: 20260310, numRuns: 1500 },
);
const cases = samples.map(({ metrics, history, change, dayOffset }) => {
  const night = createNight(metrics, shiftDate(NIGHT_ID, dayOffset));
  return { night, change, ...createReading({}, { night, history, change, locale: US_LOCALE }) };
});

function listMatchingTexts(readings, pattern) {
  return readings
    .flatMap(({ headline, paragraph, tip }) => [headline, paragraph, tip.text])
    .filter((text) => pattern.test(text));
}

test('a paragraph has at most 40 words', () => {
  const wordCounts = cases.map(({ paragraph }) => paragraph.split(/\s+/).length);
  expect(Math.max(...wordCounts)).toBeLessThanOrEqual(40);
});

test('every paragraph has a bold figure', () => {
  expect(cases.filter(({ paragraphRuns }) => !paragraphRuns.some((run) => run.isBold))).toEqual([]);
});

test('no text holds a bracket, a semicolon, a bold mark or a fraction', () => {
  expect(listMatchingTexts(cases, /[()[\];*]|\d\.\d/)).toEqual([]);
});

test('no text states a zero amount or a wrong plural', () => {
  expect(listMatchingTexts(cases, /\b0 (minutes|times)|\b1 (minutes|hours|times)/)).toEqual([]);
});

test('no text judges a night in absolute terms or sends to a doctor', () => {
  expect(listMatchingTexts(cases, /\b(long|short|late|early) night|doctor/i)).toEqual([]);
});

test('a phone-only night is never described as sleep', () => {
  const phoneOnly = cases.filter(({ night, change }) => night.source === 'phoneOnly' && !change);
  expect(phoneOnly.length).toBeGreaterThan(100);
  expect(listMatchingTexts(phoneOnly, /\b(you slept|fell asleep|woke|watch)\b/i)).toEqual([]);
});

test('during a change, nothing is normal except for these weeks', () => {
  const changed = cases.filter(({ change }) => change);
  expect(changed.length).toBeGreaterThan(100);
  expect(
    listMatchingTexts(changed, /normal(?! for these weeks)|typical|your usual|as usual/i),
  ).toEqual([]);
});
