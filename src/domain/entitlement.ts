import { z } from 'zod';
import { storedInstant } from './rowSchema';

const entitlementSchema = z.object({
  pro: z.boolean(),
  kind: z.enum(['none', 'trial', 'yearly', 'lifetime']),
  /** Null for `none` and `lifetime`. */
  expiresAt: storedInstant.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const cachedEntitlementSchema = entitlementSchema.extend({ checkedAt: storedInstant });
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { pro: false, kind: 'none', expiresAt: null };

export function isEntitlementActive({ pro, kind, expiresAt }: Entitlement, now: number): boolean {
  return pro && (kind === 'lifetime' || (expiresAt !== null && now < expiresAt));
}
