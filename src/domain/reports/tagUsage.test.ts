import { explainMissingFinding, listTagUsage } from './tagUsage';

test('used tags are listed by use', () => {
  const tags = [{ id: 'tea' }, { id: 'run' }, { id: 'unused' }];
  const nights = [{ tagIds: ['tea', 'run'] }, { tagIds: ['run'] }, { tagIds: [] }];
  expect(listTagUsage(nights, tags)).toEqual([
    { tag: { id: 'run' }, taggedNightCount: 2, untaggedNightCount: 1 },
    { tag: { id: 'tea' }, taggedNightCount: 1, untaggedNightCount: 2 },
  ]);
});

test.each([
  [4, 20, 'Needs 1 more night with this tag'],
  [20, 2, 'Needs 3 more nights without this tag'],
  [5, 5, 'No clear difference'],
])(
  '%d tagged and %d untagged nights: "%s"',
  (taggedNightCount, untaggedNightCount, expectedText) => {
    expect(explainMissingFinding({ taggedNightCount, untaggedNightCount })).toBe(expectedText);
  },
);
