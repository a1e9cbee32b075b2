import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { ListRow, ListSection } from '@/components/ui/List';
import { usePurchaseRestore } from '@/stores/billing/usePurchaseRestore';
import { useSessionState } from '@/stores/session/SessionContext';
import { SubscriptionStatus } from './SubscriptionStatus';

export function PurchaseSection(): ReactElement {
  const isPro = useSessionState((state) => state.isPro);
  const { isRestoring, startRestore } = usePurchaseRestore();
  return (
    <ListSection label="Purchases">
      {isPro && <SubscriptionStatus />}
      <ListRow
        icon={Receipt}
        title="Restore purchases"
        description={isRestoring ? 'Checking the store…' : undefined}
        onPress={startRestore}
      />
    </ListSection>
  );
}
