import type { Entitlement } from '@/domain/entitlement';

export type ProductId = 'yearly_trial' | 'lifetime';

export interface Product {
  id: ProductId;
  /** The price in the billing account's currency and format, such as "$14.99". */
  displayPrice: string;
  /** 0 when the product has no trial or the user has already used it. */
  trialDayCount: number;
}

export type BillingResult<Value> =
  | { kind: 'success'; value: Value }
  | { kind: 'cancelled' }
  | { kind: 'unavailable' }
  | { kind: 'failed' };

/** In-app purchases through the App Store or Google Play. */
export interface Billing {
  getProducts(): Promise<BillingResult<Product[]>>;
  /** A pending payment succeeds with an inactive entitlement. */
  purchaseProduct(productId: ProductId): Promise<BillingResult<Entitlement>>;
  restorePurchases(): Promise<BillingResult<Entitlement>>;
  getCurrentEntitlement(): Promise<BillingResult<Entitlement>>;
}
