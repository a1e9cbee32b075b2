import { range } from 'es-toolkit/math';
import { getMedian, getQuartiles, isDifferenceSignificant } from './statistics';

test('quartiles interpolate linearly', () => {
  expect(getQuartiles('deepMin', [80, 10, 40, 20])).toEqual({
    lowerQuartile: 17.5,
    median: 30,
    upperQuartile: 50,
  });
});

test('no values have no median', () => {
  expect(getMedian('deepMin', [])).toBeNull();
});

test('the median of clock times around midnight is midnight', () => {
  expect(getMedian('onsetMinutesFromMidnight', [-30, -10, 10, 30])).toBe(0);
});

test('the median of clock times around noon is near noon', () => {
  expect(getMedian('onsetMinutesFromMidnight', [690, 710, -700, -680])).toBe(-715);
});

test('the quartiles of clock times around noon stay close together', () => {
  const quartiles = getQuartiles('onsetMinutesFromMidnight', [680, 700, 710, -710, -700]);
  expect(quartiles).toEqual({ lowerQuartile: 700, median: 710, upperQuartile: 730 });
});

describe('Mann-Whitney U at p < 0.01', () => {
  const untagged = range(1, 21);

  test('U of 17 for 6 against 20 values is significant', () => {
    expect(isDifferenceSignificant([0, 0, 0, 0, 0, 17.5], untagged, 0.01)).toBe(true);
  });

  test('U of 18 is not', () => {
    expect(isDifferenceSignificant([0, 0, 0, 0, 0, 18.5], untagged, 0.01)).toBe(false);
  });

  test('a tie counts as half', () => {
    expect(isDifferenceSignificant([0, 0, 0, 0, 0, 18], untagged, 0.01)).toBe(true);
  });

  test('equal values are not significant', () => {
    expect(isDifferenceSignificant(Array(6).fill(2), Array(20).fill(2), 0.01)).toBe(false);
  });
});
