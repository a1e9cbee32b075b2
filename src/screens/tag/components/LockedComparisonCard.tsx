import type { ReactElement } from 'react';
import { AppText, Heading } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { describeNightCounts, type TagResult } from '@/domain/findings';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function LockedComparisonCard({ result }: { result: TagResult }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Card className="gap-3">
      <Heading>Enough nights to compare</Heading>
      <AppText variant="detail" color="muted">
        {`You have ${describeNightCounts(result)}. Reports sets them side by side, and says whether they differ.`}
      </AppText>
      <Button
        label="See it with Reports"
        onPress={() => navigation.navigate('Tabs', { screen: 'Reports' }, { pop: true })}
      />
    </Card>
  );
}
