import type { ReactElement } from 'react';
import { BackfillNotice } from '@/components/findings/BackfillNotice';
import { useIsBackfilling } from '@/components/sync/BackfillProgress';
import { Screen } from '@/layouts/Screen.layout';
import { useSessionState } from '@/stores/session/SessionContext';
import { ReportList } from './components/list/ReportList';
import { Paywall } from './components/paywall/Paywall';

export function ReportsScreen(): ReactElement {
  const isPro = useSessionState((state) => state.isPro);
  const isBackfilling = useIsBackfilling();
  if (!isPro) return <Paywall />;
  if (!isBackfilling) return <ReportList />;
  return (
    <Screen isTab title="Reports">
      <BackfillNotice />
    </Screen>
  );
}
