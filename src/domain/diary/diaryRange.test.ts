import { moveRangeEnd, moveRangeStart } from './diaryRange';

const RANGE = { start: '2026-03-01', end: '2026-03-10' };

test.each([
  ['2026-02-20', '2026-03-10'],
  ['2026-03-15', '2026-03-15'],
  ['2025-01-01', '2025-03-31'],
])('a range moved to start on %s ends on %s', (start, end) => {
  expect(moveRangeStart(RANGE, start)).toEqual({ start, end });
});

test.each([
  ['2026-03-20', '2026-03-01'],
  ['2026-02-01', '2026-02-01'],
  ['2027-03-31', '2027-01-01'],
])('a range moved to end on %s starts on %s', (end, start) => {
  expect(moveRangeEnd(RANGE, end)).toEqual({ start, end });
});
