import type { ReactElement } from 'react';
import { useAppState } from '@/stores/SessionContext';
import { Paywall } from './components/Paywall';
import { ReportList } from './components/ReportList';

export function ReportsScreen(): ReactElement {
  return useAppState((state) => state.isPro) ? <ReportList /> : <Paywall />;
}
