import { useOpenNight } from '@/navigation/useOpenNight';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useControls } from '@/components/ui/controls';
import { HistoryButton } from '@/navigation/HistoryButton';
import { BackfillProgress, useIsBackfilling } from '@/components/sync/BackfillProgress';
import { ListSection } from '@/components/ui/List';
import { NightRow } from '@/components/nights/NightRow';
import { NoteCard } from '@/components/nights/NoteCard';
import { ReadingCard } from '@/components/nights/ReadingCard';
import { useColor } from '@/components/ui/useColor';
import { formatLongDate } from '@/domain/dateFormat';
import type { DateKey } from '@/domain/time';
import { Screen } from '@/layouts/Screen.layout';
import { ManualNightSheet } from '@/screens/manual-night/ManualNight.sheet';
import { TagSheet } from '@/screens/note/Tag.sheet';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { getTodayOverview } from '@/services/today.service';
import { useSessionState, useLocale, useSession, useDates } from '@/stores/session/SessionContext';
import { startSync } from '@/stores/health/sync.actions';
import { useAccessState } from '@/stores/health/useAccessState';
import { AccessBanner, DataLossBanner } from './components/Banners';
import { MetricChips } from './components/MetricChips';
import { NoNight } from './components/NoNight';
import { ScoreCard } from './components/ScoreCard';
import { SyncSpinner } from './components/SyncSpinner';
import { WeekStrip } from '@/components/nights/WeekStrip';
import { Card } from '@/components/ui/Card';

export function TodayScreen(): ReactElement {
  const openNight = useOpenNight();
  const session = useSession();
  const { RefreshControl } = useControls();
  const { today, lastNightId, tonightId } = useDates();
  const { latest, isLastNight, recentDays, pendingNote, tonightNote } =
    useJournalQuery(getTodayOverview);
  const { problem, hasSyncedBefore } = useAccessState();
  const dataLossKinds = useSessionState((state) => state.dataLossKinds);
  const isReadingHistory = useIsBackfilling();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [noteNightId, setNoteNightId] = useState<DateKey | null>(null);
  const [manualNightId, setManualNightId] = useState<DateKey | null>(null);

  const lastNight = isLastNight ? latest : undefined;
  const lastNightNote = lastNight?.note ?? pendingNote;
  // A user who never granted access and adds nights by hand is not reminded of it every day.
  const hasAccessBanner = problem !== null && hasSyncedBefore && latest !== undefined;

  async function refreshNights(): Promise<void> {
    setIsRefreshing(true);
    await startSync(session, 'refresh');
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
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshNights}
          tintColor={useColor('muted')}
          colors={[useColor('accent')]}
          progressBackgroundColor={useColor('surface')}
        />
      }
      overlays={
        <>
          {noteNightId && (
            <TagSheet offersTonight nightId={noteNightId} onClose={() => setNoteNightId(null)} />
          )}
          {manualNightId && (
            <ManualNightSheet
              isNew
              nightId={manualNightId}
              onClose={() => setManualNightId(null)}
            />
          )}
        </>
      }
    >
      {dataLossKinds.length > 0 && <DataLossBanner kinds={dataLossKinds} />}
      {hasAccessBanner && <AccessBanner problem={problem} />}
      {isReadingHistory && <BackfillProgress />}
      {lastNight && <ScoreCard review={lastNight} />}
      {lastNight && <ReadingCard title="Last night" review={lastNight} />}
      {lastNight && <MetricChips review={lastNight} />}
      {!lastNight && (
        <NoNight
          accessProblem={hasAccessBanner ? null : problem}
          onAddNight={() => setManualNightId(lastNightId)}
        />
      )}
      {!lastNight && latest && (
        <ListSection label="Your latest night">
          <NightRow
            night={latest.night}
            score={latest.score?.total ?? null}
            tags={latest.note?.tags ?? []}
            onOpenNight={openNight}
          />
        </ListSection>
      )}
      {lastNightNote && (
        <NoteCard
          title="Last night’s note"
          note={lastNightNote}
          onEdit={() => setNoteNightId(lastNightId)}
        />
      )}
      {tonightNote && (
        <NoteCard
          title="Tonight’s note"
          note={tonightNote}
          onEdit={() => setNoteNightId(tonightId)}
        />
      )}
      {!(lastNightNote && tonightNote) && (
        <Button
          variant="tertiary"
          icon={Plus}
          label="Add note"
          onPress={() =>
            setNoteNightId((lastNight && !lastNightNote) || tonightNote ? lastNightId : tonightId)
          }
        />
      )}
      {latest && (
        <Card className="px-1">
          <WeekStrip
            days={recentDays}
            onOpenDay={({ date, scoredNight }) =>
              scoredNight ? openNight(date) : setManualNightId(date)
            }
          />
        </Card>
      )}
    </Screen>
  );
}
