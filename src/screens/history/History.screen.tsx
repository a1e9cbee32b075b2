import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSection } from '@/components/ui/List';
import { NightRow } from '@/components/nights/NightRow';
import { PeriodPager } from '@/components/periods/PeriodPager';
import { getPeriod } from '@/domain/periods';
import { getEarlierDate, type DateKey } from '@/domain/time';
import { Screen } from '@/layouts/Screen.layout';
import type { RootScreenProps } from '@/navigation/routes';
import { ManualNightSheet } from '@/screens/manual-night/ManualNight.sheet';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { listCalendarDays } from '@/services/night.service';
import { useOpenNight } from '@/navigation/useOpenNight';
import { useLocale, useDates } from '@/stores/session/SessionContext';
import { MonthGrid } from './components/MonthGrid';

export function HistoryScreen({ route, navigation }: RootScreenProps<'History'>): ReactElement {
  const openNight = useOpenNight();
  const { lastNightId } = useDates();
  const month = getPeriod('month', route.params.date, useLocale());
  const days = useJournalQuery(listCalendarDays, month);
  const [manualNightId, setManualNightId] = useState<DateKey | null>(null);

  const scoredNights = days.flatMap(({ scoredNight }) => scoredNight ?? []).reverse();
  const missingDays = days.filter(({ date, scoredNight }) => !scoredNight && date <= lastNightId);
  const suggestedNightId =
    missingDays[missingDays.length - 1]?.date ?? getEarlierDate(month.end, lastNightId);

  return (
    <Screen
      title="History"
      headerActions={
        <IconButton
          isFilled
          icon={Plus}
          accessibilityLabel="Add a night yourself"
          onPress={() => setManualNightId(suggestedNightId)}
        />
      }
      overlays={
        manualNightId && (
          <ManualNightSheet isNew nightId={manualNightId} onClose={() => setManualNightId(null)} />
        )
      }
    >
      <Card>
        <PeriodPager
          period={month}
          onChange={({ start }) => navigation.setParams({ date: start })}
        />
        <MonthGrid month={month} days={days} onAddNight={setManualNightId} />
      </Card>
      {scoredNights.length > 0 ? (
        <ListSection>
          {scoredNights.map((scoredNight) => (
            <NightRow key={scoredNight.night.id} {...scoredNight} onOpenNight={openNight} />
          ))}
        </ListSection>
      ) : (
        <EmptyState
          icon={CalendarDays}
          title="No nights this month"
          message="Tap a day to add a night yourself."
        />
      )}
    </Screen>
  );
}
