import { US_LOCALE } from '../../../dev/FakeDevice';
import { getDateLabels } from './dateAxis';

test('a range of one date has one label, in the middle', () => {
  const period = { kind: 'custom', start: '2026-03-10', end: '2026-03-10' } as const;
  expect(getDateLabels(period, US_LOCALE)).toEqual([{ fraction: 0.5, label: 'Tue' }]);
});

test.each([
  ['month', '2026-02-01', '2026-02-28', '1|8|15|22'],
  ['recent', '2026-12-12', '2027-01-10', 'Dec 16|Dec 24|Jan 1|Jan 9'],
  ['recent', '2026-10-06', '2027-01-05', 'Oct|Nov|Dec'],
  ['year', '2026-01-01', '2026-12-31', 'J|F|M|A|M|J|J|A|S|O|N|D'],
  ['custom', '2026-12-12', '2027-01-10', 'Dec 17, 2026|Dec 27, 2026|Jan 6, 2027'],
  ['custom', '2025-07-01', '2026-12-31', 'Sep 2025|Apr 2026|Oct 2026'],
  ['custom', '2017-01-10', '2027-01-10', '2018|2020|2022|2024|2026'],
])('a %s period from %s to %s is labelled %s', (kind, start, end, expected) => {
  const labels = getDateLabels({ kind, start, end }, US_LOCALE).map(({ label }) => label);
  expect(labels.join('|')).toBe(expected);
});
