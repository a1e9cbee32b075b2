import { US_LOCALE } from '../../../dev/FakeDevice';
import { getValueAxis } from './axes';

function getTickLabels(field, values, hasBars) {
  return getValueAxis(field, values, hasBars, US_LOCALE).ticks.map(({ label }) => label);
}

test('bars of a duration start at 0', () => {
  expect(getTickLabels('totalSleepMin', [400, 470], true)).toEqual(['0', '2h', '4h', '6h', '8h']);
});

test('the sleep onset axis shows clock times across midnight', () => {
  const labels = getTickLabels('onsetMinutesFromMidnight', [-100, 70], false);
  expect(labels).toEqual(['10 PM', '11 PM', '12 AM', '1 AM', '2 AM']);
});

test('equal values still give an axis with a height', () => {
  expect(getTickLabels('awakenings', [0, 0], true)).toEqual(['0', '1']);
});

test('a clock axis starts at the full hour before the earliest time', () => {
  const labels = getTickLabels('onsetMinutesFromMidnight', [-100, 560], true);
  expect(labels).toEqual(['10 PM', '1 AM', '4 AM', '7 AM', '10 AM']);
});

test('a clock axis covers day sleep and night sleep together', () => {
  const labels = getTickLabels('onsetMinutesFromMidnight', [-60, 960], true);
  expect(labels).toEqual(['11 PM', '3 AM', '7 AM', '11 AM', '3 PM', '7 PM']);
});
