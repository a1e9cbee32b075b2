import { withTimeout } from 'es-toolkit/promise';
import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import type { BillingResult } from '@/lib/billing/types';
import { SINGLETON_ROW_ID } from '@/lib/storage/Table';
import type { Journal } from './journal/journal';

const BILLING_TIMEOUT_MS = 10_000;

export function getCachedEntitlement({ tables }: Journal): Entitlement {
  return tables.entitlement.getRow(SINGLETON_ROW_ID) ?? NO_ENTITLEMENT;
}

export function cacheEntitlement({ tables }: Journal, entitlement: Entitlement, now: number): void {
  tables.entitlement.setRow(SINGLETON_ROW_ID, { ...entitlement, checkedAt: now });
}

/** Runs a store call that may wait for the user. A rejection becomes a `failed` result. */
export async function callBilling<Value>(
  call: () => Promise<BillingResult<Value>>,
): Promise<BillingResult<Value>> {
  try {
    return await call();
  } catch {
    return { kind: 'failed' };
  }
}

/** As `callBilling`, for a call that shows no dialog. A timeout is a `failed` result too. */
export function queryBilling<Value>(
  query: () => Promise<BillingResult<Value>>,
): Promise<BillingResult<Value>> {
  return callBilling(() => withTimeout(query, BILLING_TIMEOUT_MS));
}
