import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ReadingCard } from '@/components/nights/ReadingCard';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { NightReview } from '@/services/night.service';
import { NightCard } from './NightCard';

export function LastNight({ review }: { review: NightReview }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View className="gap-4">
      <NightCard review={review} />
      <ReadingCard review={review} onOpenTag={(tagId) => navigation.navigate('Tag', { tagId })} />
    </View>
  );
}
