import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, ListSection } from '@/components/ui/List';
import { MissingNightScreen } from './MissingNight.screen';
import { NoteCard } from '@/components/nights/NoteCard';
import { ReadingCard } from '@/components/nights/ReadingCard';
import { formatNightDates, formatNightTime, isSameYear } from '@/domain/dateFormat';
import { formatDuration } from '@/domain/format';
import { MINUTE_MS, type DateKey } from '@/domain/time';
import { Screen } from '@/layouts/Screen.layout';
import type { RootScreenProps } from '@/navigation/routes';
import { TagSheet } from '@/screens/note/Tag.sheet';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { getNightDetail } from '@/services/night.service';
import { useLocale, usePlayHaptic, useDates } from '@/stores/session/SessionContext';
import { NightMetrics } from './components/NightMetrics';
import { NightOptions } from './components/NightOptions';
import { NightSummaryCard } from './components/NightSummaryCard';
import { TimelineCard } from './components/TimelineCard';

export function NightDetailScreen({
  route,
  navigation,
}: RootScreenProps<'NightDetail'>): ReactElement {
  const { nightId } = route.params;
  const locale = useLocale();
  const playHaptic = usePlayHaptic();
  const { today } = useDates();
  const detail = useJournalQuery(getNightDetail, nightId);
  const [isEditingNote, setIsEditingNote] = useState(false);
  if (!detail) return <MissingNightScreen nightId={nightId} />;

  const { night, timeline, heartSamples, note, previousNightId, nextNightId } = detail;
  function showNight(id: DateKey | undefined): void {
    playHaptic('selection');
    navigation.setParams({ nightId: id });
  }

  return (
    <Screen
      title={formatNightDates(nightId, locale)}
      subtitle={
        isSameYear(nightId, today)
          ? night.sourceName
          : `${nightId.slice(0, 4)} · ${night.sourceName}`
      }
      headerActions={
        <View className="-mr-2 -ml-3 flex-row">
          <IconButton
            icon={ArrowLeft}
            accessibilityLabel="Previous night"
            isDisabled={!previousNightId}
            onPress={() => showNight(previousNightId)}
          />
          <IconButton
            icon={ArrowRight}
            accessibilityLabel="Next night"
            isDisabled={!nextNightId}
            onPress={() => showNight(nextNightId)}
          />
        </View>
      }
      overlays={
        isEditingNote && <TagSheet nightId={nightId} onClose={() => setIsEditingNote(false)} />
      }
    >
      <NightSummaryCard review={detail} />
      {timeline.segments.length > 0 && (
        <TimelineCard
          key={nightId}
          night={night}
          segments={timeline.segments}
          heartSamples={heartSamples}
        />
      )}
      <ReadingCard title="Reading" review={detail} />
      {note ? (
        <NoteCard title="Your note" note={note} onEdit={() => setIsEditingNote(true)} />
      ) : (
        <Button
          variant="tertiary"
          icon={Plus}
          label="Add note"
          onPress={() => setIsEditingNote(true)}
        />
      )}
      <NightMetrics review={detail} />
      {timeline.naps.length > 0 && (
        <ListSection label="Naps, not counted in the night">
          {timeline.naps.map(({ start, end }) => (
            <ListRow
              key={start}
              title={`${formatNightTime(start, night, locale)} – ${formatNightTime(end, night, locale)}`}
              suffix={
                <AppText variant="strong">{formatDuration((end - start) / MINUTE_MS)}</AppText>
              }
            />
          ))}
        </ListSection>
      )}
      <NightOptions night={night} hasManualEntry={detail.hasManualEntry} />
    </Screen>
  );
}
