import { getEarlierDate, getLaterDate, shiftDate, type DateKey, type DateRange } from '../time';

export const MAX_DIARY_NIGHTS = 90;

/** Returns the range that starts on `start`. Its end moves as little as the limits require. */
export function moveRangeStart({ end }: DateRange, start: DateKey): DateRange {
  const latestEnd = shiftDate(start, MAX_DIARY_NIGHTS - 1);
  return { start, end: getEarlierDate(getLaterDate(end, start), latestEnd) };
}

/** Returns the range that ends on `end`. Its start moves as little as the limits require. */
export function moveRangeEnd({ start }: DateRange, end: DateKey): DateRange {
  const earliestStart = shiftDate(end, 1 - MAX_DIARY_NIGHTS);
  return { start: getLaterDate(getEarlierDate(start, end), earliestStart), end };
}
