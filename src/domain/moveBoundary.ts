import { countDates, shiftDate, type DateKey, type DateRange } from './time';

/**
 * Sets one boundary of `range` to `date`. The other moves as little as it must for the range to
 * stay ordered and to have at most `maxDateCount` dates.
 */
export function moveBoundary(
  range: DateRange,
  boundary: keyof DateRange,
  date: DateKey,
  maxDateCount = Infinity,
): DateRange {
  const moved = { start: range.start, end: range.end, [boundary]: date };
  if (moved.start > moved.end) return { start: date, end: date };
  if (countDates(moved) <= maxDateCount) return moved;
  return boundary === 'start'
    ? { start: date, end: shiftDate(date, maxDateCount - 1) }
    : { start: shiftDate(date, 1 - maxDateCount), end: date };
}
