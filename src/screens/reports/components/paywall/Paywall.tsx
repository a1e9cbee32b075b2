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
import { LegalLinks } from '@/screens/settings/components/LegalLinks';
import { usePurchaseRestore } from '@/stores/billing/usePurchaseRestore';
import { useProducts } from '../../hooks/useProducts';
import { PlanPicker } from './PlanPicker';
import { ReportTeaser } from './ReportTeaser';

const BENEFITS = [
  'What your habits go with, night by night',
  'Every week, month, quarter and year',
  'One thing to focus on next',
];

export function Paywall(): ReactElement {
  const { isRestoring, startRestore } = usePurchaseRestore();
  return (
    <Screen isTab title="Reports">
      <SkyCard sky={PLAIN_SKY} className="gap-3">
        <View className="gap-2 px-1 pt-1">
          <Heading variant="headline" color="white">
            Get to know your sleep
          </Heading>
          {BENEFITS.map((benefit) => (
            <View key={benefit} className="flex-row items-center gap-2.5">
              <Icon icon={Check} color="white" size={18} />
              <AppText variant="callout" color="white" className="flex-1">
                {benefit}
              </AppText>
            </View>
          ))}
        </View>
        <ReportTeaser />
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
        <LegalLinks />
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
          message="Reports can’t be bought right now. They’ll cover all your nights, whenever you unlock them."
        />
      )}
    </Card>
  );
}
