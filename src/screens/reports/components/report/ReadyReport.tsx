import type { ReactElement } from 'react';
import { SkyCard } from '@/components/sky/SkyCard';
import { PLAIN_SKY } from '@/components/sky/skyPalette';
import { AppText, Heading } from '@/components/ui/AppText';
import { Deferred } from '@/components/ui/Deferred';
import { LoadingState } from '@/components/ui/LoadingState';
import type { Report } from '@/domain/reports/report';
import { PeriodChart } from '@/screens/trends/components/PeriodChart';
import { getReportInsights, type ReportInsights } from '@/services/reportInsights.service';
import { useAsyncJournalQuery } from '@/stores/session/useAsyncJournalQuery';
import { BestNightsCard } from './BestNightsCard';
import { ChangesSection } from './ChangesSection';
import { DayTypeCard } from './DayTypeCard';
import { FocusCard } from './FocusCard';
import { MonthsSection } from './MonthsSection';
import { NightExtremesSection } from './NightExtremesSection';
import { RatingsCard } from './RatingsCard';
import { RegularityCard } from './RegularityCard';
import { ReportMetrics } from './ReportMetrics';
import { TagSection } from './TagSection';

/** The summary first, then the chart, and the rest when its computation ends. */
export function ReadyReport({ report }: { report: Report }): ReactElement {
  const insights = useAsyncJournalQuery(getReportInsights, report.period);
  return (
    <>
      <SkyCard sky={PLAIN_SKY} className="gap-2 p-5">
        <Heading variant="headline" color="white">
          {report.headline}
        </Heading>
        <AppText color="white">{report.summary}</AppText>
      </SkyCard>
      <Deferred>
        <PeriodChart field={report.fieldPair.durationField} period={report.period} />
        {insights ? (
          <InsightCards report={report} insights={insights} />
        ) : (
          <LoadingState message="Looking through your nights…" />
        )}
      </Deferred>
    </>
  );
}

function InsightCards(props: { report: Report; insights: ReportInsights }): ReactElement {
  const { report, insights } = props;
  const { changes, monthExtremes, dayTypes, bestNights, nightExtremes } = insights;
  return (
    <Deferred>
      <FocusCard focus={insights.focus} kind={report.period.kind} />
      {changes.length > 0 && <ChangesSection changes={changes} />}
      {monthExtremes && <MonthsSection {...monthExtremes} field={report.fieldPair.durationField} />}
      <TagSection results={insights.tagResults} kind={report.period.kind} />
      {dayTypes && <DayTypeCard comparison={dayTypes} />}
      <RegularityCard regularity={insights.regularity} />
      <RatingsCard ratings={insights.ratings} />
      {bestNights && <BestNightsCard bestNights={bestNights} />}
      {nightExtremes && <NightExtremesSection {...nightExtremes} />}
      <ReportMetrics report={report} />
    </Deferred>
  );
}
