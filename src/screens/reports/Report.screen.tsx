import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { BackfillNotice } from '@/components/findings/BackfillNotice';
import { useIsBackfilling } from '@/components/sync/BackfillProgress';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { formatPeriod, type CalendarPeriod } from '@/domain/periods';
import { Screen } from '@/layouts/Screen.layout';
import { HistoryButton } from '@/navigation/HistoryButton';
import type { RootScreenProps } from '@/navigation/routes';
import { PeriodChart } from '@/screens/trends/components/PeriodChart';
import { useLocale } from '@/stores/session/SessionContext';
import { ReadyReport } from './components/report/ReadyReport';
import { describeReport } from './describeReport';
import { useReport } from './hooks/useReport';

export function ReportScreen({ route }: RootScreenProps<'Report'>): ReactElement {
  const { period } = route.params;
  const title = formatPeriod(period, useLocale());
  return useIsBackfilling() ? (
    <Screen title={title}>
      <BackfillNotice />
    </Screen>
  ) : (
    <FinalReport title={title} period={period} />
  );
}

function FinalReport({ title, period }: { title: string; period: CalendarPeriod }): ReactElement {
  const report = useReport(period);
  return (
    <Screen
      title={title}
      subtitle={report ? describeReport(report) : undefined}
      headerActions={<HistoryButton date={period.end} />}
    >
      {!report && <LoadingState message="Looking through your nights…" />}
      {report?.status === 'ready' && <ReadyReport report={report} />}
      {report?.status === 'insufficient' && (
        <>
          <Card className="py-0">
            <EmptyState icon={Hourglass} title={report.headline} message={report.shortSummary} />
          </Card>
          <PeriodChart isMedianHidden field={report.fieldPair.durationField} period={period} />
        </>
      )}
    </Screen>
  );
}
