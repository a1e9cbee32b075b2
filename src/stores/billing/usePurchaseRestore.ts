import { useState } from 'react';
import { restorePurchases } from './billing.actions';
import { useSession } from '../session/SessionContext';

export function usePurchaseRestore(): { isRestoring: boolean; startRestore: () => Promise<void> } {
  const session = useSession();
  const [isRestoring, setIsRestoring] = useState(false);

  async function startRestore(): Promise<void> {
    if (isRestoring) return;
    setIsRestoring(true);
    await restorePurchases(session);
    setIsRestoring(false);
  }

  return { isRestoring, startRestore };
}
