import type { ReactElement } from 'react';
import { useSessionState } from '@/stores/session/SessionContext';
import { Paywall } from './components/Paywall';
import { ReportList } from './components/ReportList';

export function ReportsScreen(): ReactElement {
  return useSessionState((state) => state.isPro) ? <ReportList /> : <Paywall />;
}
