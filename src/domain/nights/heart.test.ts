import { createNight, PHONE_ONLY } from '../../../tests/logic/nights';
import { getLowestBpm, selectHeartSamples } from './heart';

function createSamples(bpmByTime) {
  return Object.entries(bpmByTime).map(([time, bpm]) => ({
    time: Date.parse(`2026-03-10T${time}Z`),
    bpm,
  }));
}

test('the lowest heart rate ignores samples after the final wake and a reading of 0', () => {
  const samples = createSamples({ '01:00': 58, '04:00': 52, '04:01': 57, '05:00': 0, '10:00': 45 });
  expect(getLowestBpm(selectHeartSamples(samples, createNight()))).toBe(52);
});

test('each 5 minutes keep their lowest sample, in order of time', () => {
  const samples = createSamples({ '04:05': 60, '04:00': 55, '04:04': 51 });
  expect(selectHeartSamples(samples, createNight())).toEqual(
    createSamples({ '04:04': 51, '04:05': 60 }),
  );
});

test('25 and 250 bpm are the limits', () => {
  const samples = createSamples({
    '01:00': 24,
    '02:00': 25,
    '03:00': 250,
    '04:00': 251,
    '05:00': NaN,
  });
  expect(selectHeartSamples(samples, createNight()).map(({ bpm }) => bpm)).toEqual([25, 250]);
});

test('a phone-only night has no heart rate', () => {
  const samples = selectHeartSamples(createSamples({ '03:00': 55 }), createNight(PHONE_ONLY));
  expect(getLowestBpm(samples)).toBeNull();
});
