import { useEffect, useState } from 'react';
import type { BillingResult, Product } from '@/lib/billing/types';
import { loadProducts } from '@/stores/billing/billing.actions';
import { useSession } from '@/stores/session/SessionContext';

export interface ProductsState {
  /** Null while loading. */
  result: BillingResult<Product[]> | null;
  reloadProducts: () => void;
}

export function useProducts(): ProductsState {
  const session = useSession();
  const [result, setResult] = useState<ProductsState['result']>(null);
  const isLoading = result === null;
  useEffect(() => {
    if (isLoading) void loadProducts(session).then(setResult);
  }, [session, isLoading]);
  return { result, reloadProducts: () => setResult(null) };
}
