import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { LoadingState } from '@/components/ui/LoadingState';
import { SkyCard } from '@/components/sky/SkyCard';
import { PLAIN_SKY } from '@/components/sky/skyPalette';
import { Screen } from '@/layouts/Screen.layout';
import { usePurchaseRestore } from '@/stores/billing/usePurchaseRestore';
import { useProducts } from '../hooks/useProducts';
import { PlanPicker } from './PlanPicker';

const BENEFITS = [
  'Weeks, months, quarters and years, each read as one',
  'Every period against the one before',
  'What your tagged habits go with',
];

export function Paywall(): ReactElement {
  const { isRestoring, startRestore } = usePurchaseRestore();
  return (
    <Screen isTab title="Reports">
      <SkyCard sky={PLAIN_SKY} className="gap-3 p-5">
        <Heading variant="display" color="white">
          {'See what shapes\nyour sleep'}
        </Heading>
        {BENEFITS.map((benefit) => (
          <View key={benefit} className="flex-row items-center gap-3">
            <Icon icon={Check} color="white" size={18} />
            <AppText color="white" className="flex-1 text-[15px] leading-[21px]">
              {benefit}
            </AppText>
          </View>
        ))}
      </SkyCard>
      <Offer />
      <View className="-mt-2">
        <Button
          variant="text"
          label="Restore purchases"
          isBusy={isRestoring}
          onPress={startRestore}
        />
        <AppText variant="caption" color="muted" className="px-2 text-center">
          Nights, scores, charts and readings stay free.
        </AppText>
      </View>
    </Screen>
  );
}

function Offer(): ReactElement {
  const { result, reloadProducts } = useProducts();

  if (result === null) {
    return (
      <Card>
        <LoadingState message="Loading prices…" />
      </Card>
    );
  }
  if (result.kind === 'success' && result.value.length > 0)
    return <PlanPicker products={result.value} />;
  return (
    <Card className="py-0">
      {result.kind === 'failed' ? (
        <EmptyState
          icon={CloudOff}
          title="Couldn’t load prices"
          message="Check your connection, then try again."
        >
          <Button variant="tertiary" label="Try again" onPress={reloadProducts} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={Store}
          title="The store isn’t available"
          message="Reports can’t be bought right now. Your nights keep adding up, so they will be ready when you unlock them."
        />
      )}
    </Card>
  );
}
