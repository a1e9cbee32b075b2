import { createNight, PHONE_ONLY, repeatMetrics } from '../../tests/logic/nights';
import { compareTag } from './findings';
import { describeLiveResult, describeNeededNights, explainMissingFinding } from './tagResultText';

function compareCoffee(tagged, untagged) {
  const nights = [
    ...tagged.map((changes) => ({ ...createNight(changes), tagIds: ['coffee'] })),
    ...untagged.map((changes) => ({ ...createNight(changes), tagIds: [] })),
  ];
  return compareTag(nights, { id: 'coffee', label: 'Coffee' });
}

test.each([
  [4, 20, 'Too few to compare', 'Needs 1 more night with it'],
  [20, 2, 'Too few nights without it to compare', 'Needs 3 more nights without it'],
])(
  '%d tagged and %d untagged nights ask for more only in a live comparison',
  (taggedCount, untaggedCount, expectedPeriodText, expectedLiveText) => {
    const result = compareCoffee(repeatMetrics(taggedCount), repeatMetrics(untaggedCount));
    expect(explainMissingFinding(result)).toBe(expectedPeriodText);
    expect(describeLiveResult(result)).toBe(expectedLiveText);
  },
);

test('a tag with four watch nights names only the metric that was compared', () => {
  const tagged = [...repeatMetrics(4, { deepMin: 10 }), ...repeatMetrics(3, PHONE_ONLY)];
  expect(explainMissingFinding(compareCoffee(tagged, repeatMetrics(20)))).toBe(
    'No clear difference in time in bed',
  );
});

test('the needed nights cover both groups', () => {
  expect(describeNeededNights(compareCoffee(repeatMetrics(4), repeatMetrics(1)))).toBe(
    'A comparison needs 1 more night with this tag and 4 more nights without it.',
  );
});
