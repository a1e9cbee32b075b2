import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeScore, ScoreRing } from '@/components/nights/ScoreRing';
import { SkyCard } from '@/components/sky/SkyCard';
import { AppText, Heading } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PlainPressable } from '@/components/ui/PlainPressable';
import { useOpenNight } from '@/navigation/useOpenNight';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { NightReview } from '@/services/night.service';
import { describeDuration, listCardNotes } from '../nightCardText';
import { NightStages } from './NightStages';
import { TipPanel } from './TipPanel';

const NARROW_WINDOW_WIDTH = 360;

// The button that opens the night lies beneath the content, because buttons cannot be nested.
const styles = StyleSheet.create({
  passesTouches: { pointerEvents: 'none' },
  passesOwnTouches: { pointerEvents: 'box-none' },
});

/** Last night at a glance. The ring opens the score, and the rest of the card the night. */
export function NightCard({ review }: { review: NightReview }): ReactElement {
  const navigation = useRootNavigation();
  const openNight = useOpenNight();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { night, score, reading, baselineProgress } = review;
  const duration = describeDuration(review);

  return (
    <SkyCard className="gap-3">
      <PlainPressable
        accessibilityLabel="Open this night"
        onPress={() => openNight(night.id)}
        className="absolute inset-0 items-end px-3 py-5 active:bg-white/10"
      >
        <Icon icon={ChevronRight} color="white" />
      </PlainPressable>
      <View style={styles.passesTouches} className="pr-5">
        <Heading variant="cardHeadline" color="white">
          {reading.headline}
        </Heading>
      </View>
      <View style={styles.passesOwnTouches} className="flex-row flex-wrap items-center gap-4">
        <PlainPressable
          accessibilityLabel={describeScore(score?.total, baselineProgress)}
          accessibilityHint="Shows how the score is made"
          onPress={() => navigation.navigate('ScoreDetail', { nightId: night.id })}
        >
          <ScoreRing
            isOnSky
            size={isNarrow ? 80 : 104}
            score={score?.total}
            baselineProgress={baselineProgress}
            caption="Score"
          />
        </PlainPressable>
        <View accessible style={styles.passesTouches} className="max-w-full gap-0.5">
          <AppText variant="hero" color="white">
            {duration.figure}
          </AppText>
          <AppText variant={isNarrow ? 'caption' : 'callout'} color="white">
            {duration.basis}
          </AppText>
          {listCardNotes(review).map((note) => (
            <AppText key={note} variant="caption" color="white">
              {note}
            </AppText>
          ))}
        </View>
      </View>
      {night.source === 'watch' && (
        <View style={styles.passesTouches}>
          <NightStages night={night} />
        </View>
      )}
      <TipPanel tip={reading.tip} />
    </SkyCard>
  );
}
