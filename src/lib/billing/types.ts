import type { Entitlement } from '@/domain/entitlement';

export type ProductId = 'yearly_trial' | 'lifetime';

export interface Product {
  id: ProductId;
  /** The price in the store's currency and format, such as "$14.99". */
  displayPrice: string;
  /** 0 when the product has no trial or the user has already used it. */
  trialDayCount: number;
}

export type BillingResult<Value> =
  | { kind: 'success'; value: Value }
  | { kind: 'cancelled' }
  | { kind: 'unavailable' }
  | { kind: 'failed' };

/** The app store's billing. */
export interface Billing {
  getProducts(): Promise<BillingResult<Product[]>>;
  purchaseProduct(productId: ProductId): Promise<BillingResult<Entitlement>>;
  restorePurchases(): Promise<BillingResult<Entitlement>>;
  getCurrentEntitlement(): Promise<BillingResult<Entitlement>>;
}
