import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ReadingCard } from '@/components/nights/ReadingCard';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { PartialNightActions } from '@/screens/fix-night/PartialNightActions';
import { BedtimeButton } from '@/screens/manual-night/BedtimeButton';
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
        <BedtimeButton />
      </View>
    );
  }
  return (
    <View className="gap-4">
      <NightCard review={review} />
      <BedtimeButton />
      <ReadingCard review={review} onOpenTag={(tagId) => navigation.navigate('Tag', { tagId })} />
    </View>
  );
}
