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
import { QuickNightCard } from '@/screens/manual-night/QuickNightCard';
import { QuickNoteCard } from '@/screens/note/QuickNoteCard';
import { RatingCard } from '@/screens/note/RatingCard';
import { getTodayOverview } from '@/services/today.service';
import { startSync } from '@/stores/health/sync.actions';
import { useAccessState } from '@/stores/health/useAccessState';
import { useDates, useLocale, useSession, useSessionState } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { AccessBanner, DataLossBanner } from './components/Banners';
import { LastNight } from './components/LastNight';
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
  const isBackfilling = useIsBackfilling();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const { latest, isLastNight, trackingMethod } = overview;
  const lastNight = isLastNight ? latest : undefined;
  // Someone who enters nights by hand is not reminded of missing access every day.
  const relevantProblem = trackingMethod === 'manual' ? null : problem;
  const hasAccessBanner = relevantProblem !== null && hasSyncedBefore && latest !== undefined;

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
          <ExportReminderCard />
          {latest && <RecentDaysCard days={overview.recentDays} />}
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
      {hasAccessBanner && <AccessBanner problem={relevantProblem} />}
      {/* Before 05:00 the night that has just ended is missing while yesterday's still shows. */}
      {lastNight && trackingMethod !== 'watch' && <QuickNightCard />}
      {lastNight ? (
        <LastNight review={lastNight} />
      ) : (
        <NoNight overview={overview} accessProblem={hasAccessBanner ? null : relevantProblem} />
      )}
      {isBackfilling && <BackfillProgress />}
    </Screen>
  );
}
