import { isEntitlementActive, NO_ENTITLEMENT } from './entitlement';

test.each(['trial', 'yearly'])('a %s subscription is active until it expires', (kind) => {
  const entitlement = { pro: true, kind, expiresAt: 1000 };
  expect(isEntitlementActive(entitlement, 999)).toBe(true);
  expect(isEntitlementActive(entitlement, 1000)).toBe(false);
});

test('a lifetime purchase never expires', () => {
  const entitlement = { pro: true, kind: 'lifetime', expiresAt: null };
  expect(isEntitlementActive(entitlement, Date.parse('2200-01-01'))).toBe(true);
});

test('no purchase is not active', () => {
  expect(isEntitlementActive(NO_ENTITLEMENT, 0)).toBe(false);
});
