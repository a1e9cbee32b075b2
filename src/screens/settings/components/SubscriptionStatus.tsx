import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/List';
import { useSessionState } from '@/stores/session/SessionContext';
import { useMomentText } from '@/stores/session/useMomentText';
import { BILLING_WORDING } from '../billingWording';

/** A list row with the active plan, its end date and how to manage it. Null without a plan. */
export function SubscriptionStatus(): ReactElement | null {
  const isPro = useSessionState((state) => state.isPro);
  const { kind, expiresAt } = useSessionState((state) => state.entitlement);
  const expiryText = useMomentText(expiresAt);
  if (!isPro) return null;
  if (kind === 'lifetime') {
    return <ListRow icon={BadgeCheck} title="Lifetime" description="Reports are yours for life" />;
  }
  // Billing does not report whether a subscription is set to renew.
  return (
    <ListRow
      icon={BadgeCheck}
      title={`${kind === 'trial' ? 'Free trial' : 'Paid year'} ends ${expiryText}`}
      description={`It then renews for a year unless you have cancelled. Manage it in ${BILLING_WORDING.subscriptionsPath}.`}
    />
  );
}
