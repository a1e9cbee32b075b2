import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ReadingCard } from '@/components/nights/ReadingCard';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { PartialNightActions } from '@/screens/fix-night/PartialNightActions';
import { BedtimeControl } from '@/screens/manual-night/BedtimeControl';
import type { NightReview } from '@/services/night.service';
import { NightCard } from './NightCard';
import { PartialNightQuestion } from './PartialNightQuestion';

export function LastNight({ review }: { review: NightReview }): ReactElement {
  const navigation = useRootNavigation();
  if (review.night.isPartial) {
    return (
      <View className="gap-4">
        <PartialNightQuestion review={review} />
        <PartialNightActions nightId={review.night.id} />
        <BedtimeControl />
      </View>
    );
  }
  return (
    <View className="gap-4">
      <NightCard review={review} />
      <BedtimeControl />
      <ReadingCard review={review} onOpenTag={(tagId) => navigation.navigate('Tag', { tagId })} />
    </View>
  );
}
