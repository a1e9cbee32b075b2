import { moveBoundary } from './moveBoundary';

const RANGE = { start: '2026-03-01', end: '2026-03-10' };

test.each([
  ['2026-02-20', '2026-03-10'],
  ['2026-03-15', '2026-03-15'],
  ['2025-01-01', '2025-03-31'],
])('a range of at most 90 dates moved to start on %s ends on %s', (start, end) => {
  expect(moveBoundary(RANGE, 'start', start, 90)).toEqual({ start, end });
});

test.each([
  ['2026-03-20', '2026-03-01'],
  ['2026-02-01', '2026-02-01'],
  ['2027-03-31', '2027-01-01'],
])('a range of at most 90 dates moved to end on %s starts on %s', (end, start) => {
  expect(moveBoundary(RANGE, 'end', end, 90)).toEqual({ start, end });
});

test('a range without a limit keeps its other boundary', () => {
  expect(moveBoundary(RANGE, 'start', '2016-01-01').end).toBe(RANGE.end);
});
