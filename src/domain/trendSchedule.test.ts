import { createNight, PHONE_ONLY } from '../../tests/logic/nights';
import { MINUTE_MS } from './time';
import { alignSpan, getClockSpan, getMedianSpan } from './trendSchedule';

const ONSET = 'onsetMinutesFromMidnight';

test('sleep onset spans the sleep, and time in bed the time in bed', () => {
  const night = createNight();
  night.inBedStart -= 30 * MINUTE_MS;
  expect(getClockSpan(night, ONSET)).toEqual({ start: -60, end: 390 });
  expect(getClockSpan(night, 'timeInBedMin')).toEqual({ start: -90, end: 390 });
});

test('a phone-only night has no span of sleep', () => {
  expect(getClockSpan(createNight(PHONE_ONLY), ONSET)).toBeNull();
});

test('a span ends at the wall time after a clock change', () => {
  const night = { ...createNight(), wakeUtcOffsetMin: 60 };
  expect(getClockSpan(night, ONSET)).toEqual({ start: -60, end: 450 });
});

test('the median span of day sleep ends after noon', () => {
  const spans = [500, 520, 540].map((start) => ({ start, end: start + 420 }));
  expect(getMedianSpan(spans)).toEqual({ start: 520, end: 940 });
});

test('a span from just after noon aligns with one from just before it', () => {
  expect(alignSpan({ start: -710, end: -300 }, 700)).toEqual({ start: 730, end: 1140 });
});
