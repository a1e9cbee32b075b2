import { MINUTE_MS } from './time';

/** A half-open range of epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

/** Returns the union of `intervals`, sorted and without overlap. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { start, end } of [...intervals].sort((a, b) => a.start - b.start)) {
    const previous = merged[merged.length - 1];
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

/** Returns the minutes covered by `intervals`. Overlapping time counts once. */
export function getCoveredMinutes(intervals: readonly Interval[]): number {
  const coveredMs = mergeIntervals(intervals).reduce((sum, { start, end }) => sum + end - start, 0);
  return coveredMs / MINUTE_MS;
}

/** True when `interval` shares time with one of `others`. */
export function hasOverlap(interval: Interval, others: readonly Interval[]): boolean {
  return others.some(({ start, end }) => start < interval.end && end > interval.start);
}

/** Returns `intervals`, sorted, without each one that overlaps a kept one earlier in the list. */
export function omitOverlapping(intervals: readonly Interval[]): Interval[] {
  const kept: Interval[] = [];
  for (const interval of intervals) {
    if (!hasOverlap(interval, kept)) kept.push(interval);
  }
  return kept.sort((a, b) => a.start - b.start);
}

/** Cuts each of `items` to `bounds`, and omits those that lie outside. */
export function clipIntervals<Item extends Interval>(
  items: readonly Item[],
  bounds: Interval,
): Item[] {
  return items
    .map((item) => ({
      ...item,
      start: Math.max(item.start, bounds.start),
      end: Math.min(item.end, bounds.end),
    }))
    .filter(({ start, end }) => start < end);
}

/** Returns the smallest interval that contains all of the non-empty `intervals`. */
export function getBounds(intervals: readonly Interval[]): Interval {
  const bounds = { start: Infinity, end: -Infinity };
  for (const { start, end } of intervals) {
    if (start < bounds.start) bounds.start = start;
    if (end > bounds.end) bounds.end = end;
  }
  return bounds;
}
