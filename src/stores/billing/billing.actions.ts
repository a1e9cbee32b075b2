import { isEntitlementActive, type Entitlement } from '@/domain/entitlement';
import type { BillingResult, Product, ProductId } from '@/lib/billing/types';
import {
  cacheEntitlement,
  requestEntitlement,
  requestProducts,
  requestPurchase,
  requestRestore,
} from '@/services/entitlement.service';
import { getJournal, type Session } from '../session/session';
import { confirmSuccess } from '../session/commitChange';
import { showError, showToast } from '../session/toasts';

const UNLOCKED_MESSAGE = 'Reports unlocked';

/** Queries billing for the entitlement. Without a reply, the cached one stays in force. */
export async function refreshEntitlement(session: Session): Promise<void> {
  const { entitlement: entitlementAtStart } = session.store.getState();
  const journal = getJournal(session);
  const result = await requestEntitlement(session.adapters);
  // A purchase or an erase that finished in the meantime is newer than this reply.
  const isStale =
    session.store.getState().entitlement !== entitlementAtStart || journal.generation.isErased;
  if (result.kind === 'success' && !isStale) applyEntitlement(session, result.value);
}

export function loadProducts({ adapters }: Session): Promise<BillingResult<Product[]>> {
  return requestProducts(adapters);
}

export async function purchaseProduct(session: Session, productId: ProductId): Promise<void> {
  const result = await requestPurchase(session.adapters, productId);
  if (result.kind !== 'success') return showBillingProblem(result.kind, 'Purchase');
  if (applyEntitlement(session, result.value)) confirmSuccess(session, UNLOCKED_MESSAGE);
  else showToast('info', 'Purchase pending', 'Reports unlock once the store confirms it.');
}

export async function restorePurchases(session: Session): Promise<void> {
  const result = await requestRestore(session.adapters);
  if (result.kind !== 'success') return showBillingProblem(result.kind, 'Restore');
  if (applyEntitlement(session, result.value)) confirmSuccess(session, UNLOCKED_MESSAGE);
  else showToast('info', 'No purchases found', 'This store account has no active purchase.');
}

/** Returns true when `entitlement` unlocks Reports. */
function applyEntitlement(session: Session, entitlement: Entitlement): boolean {
  const now = session.adapters.clock.getTime();
  const isPro = isEntitlementActive(entitlement, now);
  session.store.setState({ entitlement, isPro });
  try {
    cacheEntitlement(getJournal(session), entitlement, now);
  } catch (error) {
    // A full disk must not undo a purchase. The next launch queries billing again.
    session.adapters.logger.logError('Caching the entitlement failed', error);
  }
  return isPro;
}

function showBillingProblem(
  kind: Exclude<BillingResult<never>['kind'], 'success'>,
  actionName: 'Purchase' | 'Restore',
): void {
  switch (kind) {
    case 'cancelled':
      return showToast('info', `${actionName} cancelled`, 'Nothing has changed.');
    case 'unavailable':
      return showToast('info', 'The store isn’t available', 'Nothing has changed.');
    case 'failed':
      return showError(`${actionName} didn’t go through`, 'Check your connection and try again.');
  }
}
