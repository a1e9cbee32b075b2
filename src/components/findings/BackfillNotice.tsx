import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { BackfillProgress } from '../sync/BackfillProgress';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

/** Replaces figures that would still change while older nights are being read. */
export function BackfillNotice(): ReactElement {
  return (
    <Card className="py-0">
      <EmptyState
        icon={History}
        title="Still reading your history"
        message="Reports and comparisons appear once every night is in, so that their figures are final."
      >
        <BackfillProgress />
      </EmptyState>
    </Card>
  );
}
