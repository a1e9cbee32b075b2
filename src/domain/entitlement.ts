export const ENTITLEMENT_KINDS = ['none', 'trial', 'yearly', 'lifetime'] as const;

export interface Entitlement {
  pro: boolean;
  kind: (typeof ENTITLEMENT_KINDS)[number];
  /** Epoch milliseconds. Null for `none` and `lifetime`. */
  expiresAt: number | null;
}

export const NO_ENTITLEMENT: Entitlement = { pro: false, kind: 'none', expiresAt: null };

export function isEntitlementActive({ pro, kind, expiresAt }: Entitlement, now: number): boolean {
  return pro && (kind === 'lifetime' || (expiresAt !== null && now < expiresAt));
}
