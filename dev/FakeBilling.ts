import { delay } from 'es-toolkit/promise';
import { isEntitlementActive, NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import { DAY_MS } from '@/domain/time';
import type { Billing, BillingResult, Product, ProductId } from '@/lib/billing/types';
import type { Clock } from '@/lib/device/types';

const TRIAL_DAY_COUNT = 7;

export const BILLING_MODES = [
  'working',
  'cancel',
  'pending',
  'fail',
  'offline',
  'unavailable',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

/** Sandbox billing. `cancel`, `pending` and `fail` affect purchases only; `offline` fails every call. */
export class FakeBilling implements Billing {
  mode: BillingMode = 'working';
  delayMs = 0;
  isTrialAvailable = true;
  /** What this installation has bought or restored. */
  entitlement = NO_ENTITLEMENT;
  /** A purchase from another phone, which only `restorePurchases` finds. */
  restorableEntitlement: Entitlement | null = null;

  constructor(private readonly clock: Clock) {}

  getProducts(): Promise<BillingResult<Product[]>> {
    const trialDayCount = this.isTrialAvailable ? TRIAL_DAY_COUNT : 0;
    return this.respond(() => [
      { id: 'yearly_trial', displayPrice: '$14.99', trialDayCount },
      { id: 'lifetime', displayPrice: '$39.99', trialDayCount: 0 },
    ]);
  }

  async purchaseProduct(productId: ProductId): Promise<BillingResult<Entitlement>> {
    if (this.mode === 'cancel') return { kind: 'cancelled' };
    if (this.mode === 'fail') return { kind: 'failed' };
    if (this.mode === 'pending') return { kind: 'success', value: NO_ENTITLEMENT };
    const yearlyKind = this.isTrialAvailable ? 'trial' : 'yearly';
    return this.respond(() => {
      this.entitlement = this.createEntitlement(productId === 'lifetime' ? 'lifetime' : yearlyKind);
      this.isTrialAvailable = false;
      return this.entitlement;
    });
  }

  restorePurchases(): Promise<BillingResult<Entitlement>> {
    return this.respond(() => {
      this.entitlement = this.restorableEntitlement ?? this.entitlement;
      return this.getActiveEntitlement();
    });
  }

  getCurrentEntitlement(): Promise<BillingResult<Entitlement>> {
    return this.respond(() => this.getActiveEntitlement());
  }

  createEntitlement(kind: 'trial' | 'yearly' | 'lifetime'): Entitlement {
    const dayCount = kind === 'trial' ? TRIAL_DAY_COUNT : 365;
    const expiresAt = kind === 'lifetime' ? null : this.clock.getTime() + dayCount * DAY_MS;
    return { pro: true, kind, expiresAt };
  }

  expireSubscription(): void {
    this.entitlement = { pro: true, kind: 'yearly', expiresAt: this.clock.getTime() };
    this.isTrialAvailable = false;
  }

  private getActiveEntitlement(): Entitlement {
    const isActive = isEntitlementActive(this.entitlement, this.clock.getTime());
    return isActive ? this.entitlement : NO_ENTITLEMENT;
  }

  private async respond<Value>(getValue: () => Value): Promise<BillingResult<Value>> {
    if (this.delayMs > 0) await delay(this.delayMs);
    if (this.mode === 'offline') return { kind: 'failed' };
    if (this.mode === 'unavailable') return { kind: 'unavailable' };
    return { kind: 'success', value: getValue() };
  }
}
