import type { Night } from '@/domain/nights/types';

/** Says why `night` counts for nothing, or returns null when it counts. */
export function getNightStatus({ isPartial, isExcluded }: Night): string | null {
  if (isPartial) return 'Partial';
  return isExcluded ? 'Left out' : null;
}
