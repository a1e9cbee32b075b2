import { METRIC_FIELDS } from './metrics';
import { getDefaultField, listTrendFields } from './trendFields';

const BEDTIME = 'bedtimeMinutesFromMidnight';

test('a watch user gets the seven metrics', () => {
  expect(listTrendFields(['watch'], 'totalSleepMin').sort()).toEqual([...METRIC_FIELDS].sort());
});

test('a user without a watch gets time in bed and bedtime', () => {
  expect(listTrendFields(['phoneOnly'], 'timeInBedMin')).toEqual(['timeInBedMin', BEDTIME]);
});

test('a mixed user gets sleep onset and bedtime separately', () => {
  expect(listTrendFields(['watch', 'phoneOnly'], 'timeInBedMin')).toEqual(
    expect.arrayContaining(['onsetMinutesFromMidnight', BEDTIME]),
  );
});

test('the selected metric stays when the nights lack it', () => {
  expect(listTrendFields(['phoneOnly'], 'deepMin')).toContain('deepMin');
});

test('the first metric follows the latest nights, not the older ones', () => {
  const sources = [...Array(5).fill('phoneOnly'), ...Array(23).fill('watch')];
  expect(getDefaultField(sources)).toBe('timeInBedMin');
  expect(getDefaultField(sources.reverse())).toBe('totalSleepMin');
});
