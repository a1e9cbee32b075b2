import type { Billing, BillingResult } from './types';

async function reportUnavailable(): Promise<BillingResult<never>> {
  return { kind: 'unavailable' };
}

/** The production `Billing` while no developer account is bound. It never grants the paid tier. */
export const unavailableBilling: Billing = {
  getProducts: reportUnavailable,
  purchaseProduct: reportUnavailable,
  restorePurchases: reportUnavailable,
  getCurrentEntitlement: reportUnavailable,
};
