import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Deferred } from '@/components/ui/Deferred';
import { IconButton } from '@/components/ui/IconButton';
import { MissingNightScreen } from './MissingNight.screen';
import { NoteCard } from '@/components/nights/NoteCard';
import { ReadingCard } from '@/components/nights/ReadingCard';
import { formatNightDates, isSameYear } from '@/domain/dateFormat';
import type { DateKey } from '@/domain/time';
import { Screen } from '@/layouts/Screen.layout';
import type { RootScreenProps } from '@/navigation/routes';
import { PartialNightCard } from '@/screens/fix-night/PartialNightCard';
import { RatingCard } from '@/screens/note/RatingCard';
import { TagSheet } from '@/screens/note/Tag.sheet';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { getNightDetail } from '@/services/night.service';
import { useLocale, usePlayHaptic, useDates } from '@/stores/session/SessionContext';
import { NapList } from './components/NapList';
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
      <PartialNightCard night={night} />
      <NightSummaryCard detail={detail} />
      {timeline.segments.length > 0 && (
        <TimelineCard
          key={nightId}
          night={night}
          segments={timeline.segments}
          heartSamples={heartSamples}
        />
      )}
      <Deferred>
        {!night.isPartial && (
          <ReadingCard
            title="Reading"
            review={detail}
            onOpenTag={(tagId) => navigation.navigate('Tag', { tagId })}
          />
        )}
        <RatingCard nightId={nightId} />
        <NoteCard title="Your note" note={note} onEdit={() => setIsEditingNote(true)} />
        <NightMetrics review={detail} />
        {timeline.naps.length > 0 && <NapList night={night} naps={timeline.naps} />}
        <NightOptions night={night} />
      </Deferred>
    </Screen>
  );
}
