import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { DataLossKind } from '@/lib/storage/createTables';
import { readAllHistory } from '@/stores/health/sync.actions';
import { dismissDataLoss } from '@/stores/session/session';
import { useSession } from '@/stores/session/SessionContext';

const DATA_LOSS_MESSAGES: Record<DataLossKind, string> = {
  nights: 'A saved night is damaged.',
  entries: 'A note or tag is damaged, and an export can restore it.',
  settings: 'Your settings were damaged and are back to their defaults.',
};

export function DataLossBanner({ kinds }: { kinds: DataLossKind[] }): ReactElement {
  const session = useSession();
  const messages = kinds.map((kind) => DATA_LOSS_MESSAGES[kind]);
  return (
    <Banner
      icon={TriangleAlert}
      title="Some data couldn’t be read"
      message={`${messages.join(' ')} The rest is safe.`}
    >
      <View className="gap-1">
        {kinds.includes('nights') && (
          <Button
            variant="tertiary"
            label="Read all history again"
            onPress={() => {
              dismissDataLoss(session);
              void readAllHistory(session);
            }}
          />
        )}
        <Button variant="text" label="Dismiss" onPress={() => dismissDataLoss(session)} />
      </View>
    </Banner>
  );
}
