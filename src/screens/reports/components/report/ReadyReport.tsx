import type { ReactElement } from 'react';
import { SkyCard } from '@/components/sky/SkyCard';
import { PLAIN_SKY } from '@/components/sky/skyPalette';
import { AppText, Heading } from '@/components/ui/AppText';
import { Deferred } from '@/components/ui/Deferred';
import { LoadingState } from '@/components/ui/LoadingState';
import type { Report } from '@/domain/reports/report';
import { PeriodChart } from '@/screens/trends/components/PeriodChart';
import { getReportInsights } from '@/services/reportInsights.service';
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

/** The summary and the chart at once, and the rest when its computation ends. */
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
      <PeriodChart field={report.fieldPair.durationField} period={report.period} />
      {insights ? (
        <Deferred>
          <FocusCard focus={insights.focus} kind={report.period.kind} />
          {insights.changes.length > 0 && <ChangesSection changes={insights.changes} />}
          {insights.monthExtremes && (
            <MonthsSection {...insights.monthExtremes} field={report.fieldPair.durationField} />
          )}
          <TagSection results={insights.tagResults} kind={report.period.kind} />
          {insights.dayTypes && <DayTypeCard comparison={insights.dayTypes} />}
          <RegularityCard regularity={insights.regularity} />
          <RatingsCard ratings={insights.ratings} />
          {insights.bestNights && <BestNightsCard bestNights={insights.bestNights} />}
          {insights.nightExtremes && <NightExtremesSection {...insights.nightExtremes} />}
          <ReportMetrics report={report} />
        </Deferred>
      ) : (
        <LoadingState message="Looking through your nights…" />
      )}
    </>
  );
}
