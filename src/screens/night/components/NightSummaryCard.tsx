import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { formatNightDuration } from '@/components/nights/nightText';
import { describeScore, ScoreRing } from '@/components/nights/ScoreRing';
import { Touchable } from '@/components/Touchable';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { NightReview } from '@/services/night.service';

export function NightSummaryCard({ review }: { review: NightReview }): ReactElement {
  const navigation = useRootNavigation();
  const { night, score, reading, baselinePosition } = review;
  const duration = formatNightDuration(night);
  const caption = night.isExcluded ? 'Left out' : reading.headline;
  return (
    <Touchable
      accessibilityLabel={`${describeScore(score?.total, baselinePosition)}, ${duration}, ${caption}`}
      accessibilityHint="Shows how the score is made"
      onPress={() => navigation.navigate('ScoreDetail', { nightId: night.id })}
      className="flex-row items-center gap-4 rounded-3xl bg-surface p-4"
    >
      <ScoreRing size={72} score={score?.total} baselinePosition={baselinePosition} />
      <View className="flex-1">
        <AppText variant="figure">{duration}</AppText>
        <AppText variant="detail" color={night.isExcluded ? 'warning' : 'muted'}>
          {caption}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
}
