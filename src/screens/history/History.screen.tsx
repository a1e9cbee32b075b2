import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { getPeriod } from '@/domain/periods';
import { getEarlierDate, type DateKey } from '@/domain/time';
import { SCREEN_PADDING, ScreenFrame } from '@/layouts/Screen.layout';
import type { RootScreenProps } from '@/navigation/routes';
import { useOpenNight } from '@/navigation/useOpenNight';
import { ManualNightSheet } from '@/screens/manual-night/ManualNight.sheet';
import { TagSheet } from '@/screens/note/Tag.sheet';
import { listHistoryDays, type HistoryDay } from '@/services/history.service';
import { useLocale, useDates } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { HistoryRow } from './components/HistoryRow';
import { MonthCard } from './components/MonthCard';

/** The rows that fit beneath the calendar on a large phone. */
const INITIAL_ROW_COUNT = 4;

export function HistoryScreen({ route, navigation }: RootScreenProps<'History'>): ReactElement {
  const openNight = useOpenNight();
  const insets = useSafeAreaInsets();
  const { lastNightId } = useDates();
  const month = getPeriod('month', route.params.date, useLocale());
  const days = useJournalQuery(listHistoryDays, month);
  const [manualNightId, setManualNightId] = useState<DateKey | null>(null);
  const [noteNightId, setNoteNightId] = useState<DateKey | null>(null);

  const listedDays = days.filter(({ scoredNight, note }) => scoredNight ?? note).reverse();
  const missingDays = days.filter(({ date, scoredNight }) => !scoredNight && date <= lastNightId);
  const suggestedNightId =
    missingDays[missingDays.length - 1]?.date ?? getEarlierDate(month.end, lastNightId);

  function openDay({ date, scoredNight, note }: HistoryDay): void {
    if (scoredNight) openNight(date);
    else if (note) setNoteNightId(date);
    else setManualNightId(date);
  }

  return (
    <ScreenFrame
      title="History"
      headerActions={
        <IconButton
          isFilled
          icon={Plus}
          accessibilityLabel="Add a night yourself"
          onPress={() => setManualNightId(suggestedNightId)}
        />
      }
    >
      <FlatList
        data={listedDays}
        keyExtractor={({ date }) => date}
        renderItem={({ item, index }) => (
          <HistoryRow
            day={item}
            isFirst={index === 0}
            isLast={index === listedDays.length - 1}
            onOpenDay={openDay}
          />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={INITIAL_ROW_COUNT}
        windowSize={3}
        ListHeaderComponent={
          <MonthCard
            month={month}
            days={days}
            onSelectMonth={({ start }) => navigation.setParams({ date: start })}
            onOpenDay={openDay}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon={CalendarDays}
            title="No nights this month"
            message="Tap a day to add a night yourself."
          />
        }
        contentContainerStyle={{
          padding: SCREEN_PADDING,
          paddingBottom: SCREEN_PADDING + insets.bottom,
        }}
      />
      {manualNightId && (
        <ManualNightSheet isNew nightId={manualNightId} onClose={() => setManualNightId(null)} />
      )}
      {noteNightId && <TagSheet nightId={noteNightId} onClose={() => setNoteNightId(null)} />}
    </ScreenFrame>
  );
}
