import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { BestNights } from '@/domain/reports/bestNights';

export function BestNightsCard({ bestNights }: { bestNights: BestNights }): ReactElement {
  const { basis, traits } = bestNights;
  return (
    <Card>
      <Heading>What your best nights shared</Heading>
      {traits.map((trait) => (
        <View key={trait} className="flex-row gap-2.5">
          <View className="pt-0.5">
            <Icon icon={Check} color="accent" size={18} />
          </View>
          <AppText variant="callout" className="flex-1">
            {trait}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color="muted">
        {basis}
      </AppText>
    </Card>
  );
}
