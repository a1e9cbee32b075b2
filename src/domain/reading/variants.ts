import { toDayNumber, type DateKey } from '../time';

export type Variants<Item> = readonly [Item, ...Item[]];

/** Returns the same variant for the same night, and a different one for the next night. */
export function pickVariant<Item>(variants: Variants<Item>, nightId: DateKey): Item {
  return variants[Math.abs(toDayNumber(nightId)) % variants.length] ?? variants[0];
}
