import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { startSync } from '@/stores/health/sync.actions';
import { useSession, useSessionState } from '@/stores/session/SessionContext';
import { BackfillProgress } from '../sync/BackfillProgress';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

/** Replaces figures that would still change while older nights are being read. */
export function BackfillNotice(): ReactElement {
  const session = useSession();
  const hasSyncFailed = useSessionState((state) => state.hasSyncFailed);
  const isSyncing = useSessionState((state) => state.syncMode !== null);
  return (
    <Card className="py-0">
      <EmptyState
        icon={History}
        title="Still reading your history"
        message="Reports and comparisons appear once every night is in, so that their figures are final."
      >
        <BackfillProgress />
        {hasSyncFailed && (
          <Button
            variant="tertiary"
            label="Try again"
            isBusy={isSyncing}
            onPress={() => startSync(session, 'incremental')}
          />
        )}
      </EmptyState>
    </Card>
  );
}
