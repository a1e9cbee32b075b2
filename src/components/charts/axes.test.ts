import { US_LOCALE } from '../../../dev/FakeDevice';
import { getDateLabels, getValueAxis } from './axes';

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

test('a custom range of one day has one label, in the middle', () => {
  const period = { kind: 'custom', start: '2026-03-10', end: '2026-03-10' } as const;
  expect(getDateLabels(period, US_LOCALE)).toEqual([{ fraction: 0.5, label: 'Mar 10' }]);
});
