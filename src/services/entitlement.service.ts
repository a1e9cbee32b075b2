import { withTimeout } from 'es-toolkit/promise';
import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import type { BillingResult } from '@/lib/billing/types';
import { ONLY_ROW } from '@/lib/storage/Table';
import type { Journal } from './journal/journal';

const BILLING_TIMEOUT_MS = 10_000;

export function getCachedEntitlement({ tables }: Journal): Entitlement {
  return tables.entitlement.getRow(ONLY_ROW) ?? NO_ENTITLEMENT;
}

export function cacheEntitlement({ tables }: Journal, entitlement: Entitlement, now: number): void {
  tables.entitlement.setRow(ONLY_ROW, { ...entitlement, checkedAt: now });
}

/** Runs a store call that may wait for the user. A rejection becomes a `failed` result. */
export async function callStore<Value>(
  call: () => Promise<BillingResult<Value>>,
): Promise<BillingResult<Value>> {
  try {
    return await call();
  } catch {
    return { kind: 'failed' };
  }
}

/** As `callStore`, for a call that shows no dialog. A timeout is a `failed` result too. */
export function queryStore<Value>(
  query: () => Promise<BillingResult<Value>>,
): Promise<BillingResult<Value>> {
  return callStore(() => withTimeout(query, BILLING_TIMEOUT_MS));
}
