import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { AppText, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { TrendChart } from '@/components/charts/TrendChart';
import { EmptyState } from '@/components/ui/EmptyState';
import { HistoryButton } from '@/navigation/HistoryButton';
import { ListSection } from '@/components/ui/List';
import { NightRow } from '@/components/nights/NightRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SkyCard } from '@/components/sky/SkyCard';
import { PLAIN_SKY } from '@/components/sky/skyPalette';
import { formatCount } from '@/domain/format';
import { METRICS } from '@/domain/metrics';
import { formatPeriod } from '@/domain/periods';
import { MIN_REPORT_NIGHTS, type Report } from '@/domain/reports/report';
import { Screen } from '@/layouts/Screen.layout';
import type { RootScreenProps } from '@/navigation/routes';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { getReportDetail } from '@/services/report.service';
import { useOpenNight } from '@/navigation/useOpenNight';
import { useLocale } from '@/stores/session/SessionContext';
import { ReportMetrics } from './components/ReportMetrics';
import { TagSection } from './components/TagSection';
import { describeReport } from './describeReport';

export function ReportScreen({ route }: RootScreenProps<'Report'>): ReactElement {
  const openNight = useOpenNight();
  const { period } = route.params;
  const report = useJournalQuery(getReportDetail, period);
  const { trend, bestNight, hardestNight } = report;
  const isReady = report.status === 'ready';

  return (
    <Screen
      title={formatPeriod(period, useLocale())}
      subtitle={describeReport(report)}
      headerActions={<HistoryButton date={period.end} />}
    >
      {isReady ? (
        <SkyCard sky={PLAIN_SKY} className="gap-2 p-5">
          <Heading color="white" className="text-[22px] leading-7">
            {report.headline}
          </Heading>
          <AppText color="white">{report.summary}</AppText>
        </SkyCard>
      ) : (
        <InsufficientNotice report={report} />
      )}
      {trend.points.length > 0 && (
        <Card>
          <Heading>{METRICS[trend.field].label}</Heading>
          <TrendChart trend={trend} height={110} onOpenNight={openNight} />
        </Card>
      )}
      {isReady && <ReportMetrics report={report} />}
      {isReady && bestNight && hardestNight && (
        <ListSection>
          <NightRow {...bestNight} icon={Star} title="Best night" onOpenNight={openNight} />
          <NightRow
            {...hardestNight}
            icon={CloudMoon}
            title="Hardest night"
            onOpenNight={openNight}
          />
        </ListSection>
      )}
      {isReady && <TagSection report={report} />}
    </Screen>
  );
}

function InsufficientNotice({
  report: { period, nightCount, headline },
}: {
  report: Report;
}): ReactElement {
  const minNightCount = MIN_REPORT_NIGHTS[period.kind];
  return (
    <Card className="py-0">
      <EmptyState
        icon={Hourglass}
        title={headline}
        message={`This ${period.kind} has ${formatCount(nightCount, 'night')}, and a report needs at least ${minNightCount}.`}
      >
        <ProgressBar
          accessibilityLabel="Nights towards a report"
          percent={Math.round((nightCount / minNightCount) * 100)}
        />
      </EmptyState>
    </Card>
  );
}
