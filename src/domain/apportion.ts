import { orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

/**
 * Pairs each of the distinct `items` with its value rounded up or down, by the largest remainder
 * method, so that the results add up to `total`: the sum of the values, rounded either way.
 */
export function apportion<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  total: number,
): [Item, number][] {
  const getFloor = (item: Item): number => Math.floor(getValue(item));
  const byRemainder = orderBy(
    items.map((item) => ({ item, remainder: getValue(item) % 1 })),
    ['remainder'],
    ['desc'],
  );
  const raisedItems = byRemainder.slice(0, total - sumBy(items, getFloor)).map(({ item }) => item);
  return items.map((item) => [item, getFloor(item) + (raisedItems.includes(item) ? 1 : 0)]);
}
