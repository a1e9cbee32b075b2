import { withTimeout } from 'es-toolkit/promise';
import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import type { Adapters } from '@/lib/adapters';
import type { BillingResult, Product, ProductId } from '@/lib/billing/types';
import type { Logger } from '@/lib/logger/types';
import { SINGLETON_ROW_ID } from '@/lib/storage/Table';
import type { Journal } from './journal/journal';

const QUERY_TIMEOUT_MS = 10_000;
/** A restore can show a sign-in dialog. */
const RESTORE_TIMEOUT_MS = 60_000;

type BillingAdapters = Pick<Adapters, 'billing' | 'logger'>;

export function getCachedEntitlement({ tables }: Journal): Entitlement {
  return tables.entitlement.getRow(SINGLETON_ROW_ID) ?? NO_ENTITLEMENT;
}

export function cacheEntitlement({ tables }: Journal, entitlement: Entitlement, now: number): void {
  tables.entitlement.setRow(SINGLETON_ROW_ID, { ...entitlement, checkedAt: now });
}

export function requestProducts({
  billing,
  logger,
}: BillingAdapters): Promise<BillingResult<Product[]>> {
  const reply = withTimeout(() => billing.getProducts(), QUERY_TIMEOUT_MS);
  return catchFailure(reply, logger, 'Loading the products failed');
}

export function requestEntitlement({
  billing,
  logger,
}: BillingAdapters): Promise<BillingResult<Entitlement>> {
  const reply = withTimeout(() => billing.getCurrentEntitlement(), QUERY_TIMEOUT_MS);
  return catchFailure(reply, logger, 'Reading the entitlement failed');
}

export function requestRestore({
  billing,
  logger,
}: BillingAdapters): Promise<BillingResult<Entitlement>> {
  const reply = withTimeout(() => billing.restorePurchases(), RESTORE_TIMEOUT_MS);
  return catchFailure(reply, logger, 'Restoring purchases failed');
}

/** Has no timeout, because the payment dialog stays open until the user closes it. */
export function requestPurchase(
  { billing, logger }: BillingAdapters,
  productId: ProductId,
): Promise<BillingResult<Entitlement>> {
  return catchFailure(billing.purchaseProduct(productId), logger, `Purchasing ${productId} failed`);
}

/** Logs a rejection of `reply` with `message`, and converts it to a `failed` result. */
async function catchFailure<Value>(
  reply: Promise<BillingResult<Value>>,
  logger: Logger,
  message: string,
): Promise<BillingResult<Value>> {
  try {
    return await reply;
  } catch (error) {
    logger.logError(message, error);
    return { kind: 'failed' };
  }
}
