import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { PeriodKind } from '@/domain/periods';
import type { Focus } from '@/domain/reports/focus';

export function FocusCard({ focus, kind }: { focus: Focus; kind: PeriodKind }): ReactElement {
  return (
    <Card className="gap-1">
      <View className="flex-row items-center gap-1.5 pb-0.5">
        <Icon icon={Target} color="accent" size={16} />
        <AppText variant="detail" color="accent" className="flex-1 font-medium">
          {`One focus for the next ${kind}`}
        </AppText>
      </View>
      <Heading>{focus.action}</Heading>
      <AppText variant="detail" color="muted">
        {focus.reason}
      </AppText>
    </Card>
  );
}
