import { useState, type ReactElement } from 'react';
import { ExportReminderCard } from '@/components/export/ExportReminderCard';
import { BackfillProgress, useIsBackfilling } from '@/components/sync/BackfillProgress';
import { useControls } from '@/components/ui/controls';
import { Deferred } from '@/components/ui/Deferred';
import { useColor } from '@/components/ui/useColor';
import { formatLongDate } from '@/domain/dateFormat';
import { Screen } from '@/layouts/Screen.layout';
import { HistoryButton } from '@/navigation/HistoryButton';
import { ChangeCard } from '@/screens/change/components/ChangeCard';
import { ExperimentCard } from '@/screens/experiment/ExperimentCard';
import { InBedCard } from '@/screens/manual-night/InBedCard';
import { QuickNightCard } from '@/screens/manual-night/QuickNightCard';
import { QuickNoteCard } from '@/screens/note/QuickNoteCard';
import { RatingCard } from '@/screens/note/RatingCard';
import { getTodayOverview } from '@/services/today.service';
import { startSync } from '@/stores/health/sync.actions';
import { useAccessState } from '@/stores/health/useAccessState';
import { useDates, useLocale, useSession, useSessionState } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { AccessBanner } from './components/AccessBanner';
import { DataLossBanner } from './components/DataLossBanner';
import { LastNight } from './components/LastNight';
import { LatestNightRow } from './components/LatestNightRow';
import { MetricChips } from './components/MetricChips';
import { NoNight } from './components/NoNight';
import { RecentDaysCard } from './components/RecentDaysCard';
import { SyncSpinner } from './components/SyncSpinner';

export function TodayScreen(): ReactElement {
  const session = useSession();
  const { RefreshControl } = useControls();
  const { today } = useDates();
  const overview = useJournalQuery(getTodayOverview);
  const { problem, hasSyncedBefore } = useAccessState();
  const dataLossKinds = useSessionState((state) => state.dataLossKinds);
  const inBedSince = useSessionState(({ settings }) => settings.inBedSince);
  const isBackfilling = useIsBackfilling();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const { latest, isLastNight, trackingMethod } = overview;
  const lastNight = isLastNight && inBedSince === null ? latest : undefined;
  const hasAccessBanner = problem !== null && hasSyncedBefore && latest !== undefined;
  // A user who enters nights by hand and never gave access is not asked for it every day.
  const noticeProblem = hasAccessBanner || trackingMethod === 'manual' ? null : problem;

  async function refreshNights(): Promise<void> {
    setIsRefreshing(true);
    await startSync(session, 'incremental');
    setIsRefreshing(false);
  }

  return (
    <Screen
      isTab
      title="Today"
      subtitle={formatLongDate(today, useLocale())}
      headerActions={
        <>
          <SyncSpinner />
          <HistoryButton date={latest?.night.id ?? today} />
        </>
      }
      // A tap on a tag rewrites the reading above, which would move the chips.
      anchoredCards={
        <Deferred>
          {lastNight && !lastNight.night.isPartial && <MetricChips review={lastNight} />}
          <ChangeCard />
          {lastNight && <RatingCard nightId={lastNight.night.id} />}
          <QuickNoteCard />
          <ExperimentCard />
          {latest && <RecentDaysCard days={overview.recentDays} />}
          <ExportReminderCard />
        </Deferred>
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshNights}
          tintColor={useColor('muted')}
          colors={[useColor('accent')]}
          progressBackgroundColor={useColor('surface')}
        />
      }
    >
      {dataLossKinds.length > 0 && <DataLossBanner kinds={dataLossKinds} />}
      {hasAccessBanner && <AccessBanner problem={problem} />}
      {/* For an early riser, the night that has just ended is missing while yesterday's still shows. */}
      {lastNight && trackingMethod !== 'watch' && <QuickNightCard />}
      {lastNight && <LastNight review={lastNight} />}
      {inBedSince !== null && <InBedCard inBedSince={inBedSince} />}
      {inBedSince === null && !isLastNight && (
        <NoNight trackingMethod={trackingMethod} accessProblem={noticeProblem} />
      )}
      {latest && !lastNight && <LatestNightRow review={latest} />}
      {isBackfilling && <BackfillProgress />}
    </Screen>
  );
}
