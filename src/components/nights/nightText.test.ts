import { US_LOCALE } from '../../../dev/FakeDevice';
import { describeComparison } from './nightText';

test.each([
  [5, 2, '3 more than your usual 2'],
  [2, 2.5, 'Within your usual 2 or 3'],
  [5, 2.5, 'More than your usual 2 or 3'],
  [1, 2.5, 'Fewer than your usual 2 or 3'],
])('%d awakenings against a median of %d read "%s"', (value, median, expectedText) => {
  const comparison = {
    field: 'awakenings',
    baseline: { median },
    displayedDifference: value - median,
  };
  expect(describeComparison(comparison, US_LOCALE)).toBe(expectedText);
});
