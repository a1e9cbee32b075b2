import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { formatNightDuration } from '@/components/nights/nightText';
import { describeScore, ScoreRing } from '@/components/nights/ScoreRing';
import { Touchable } from '@/components/ui/Touchable';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { NightReview } from '@/services/night.service';

export function NightSummaryCard({ review }: { review: NightReview }): ReactElement {
  const navigation = useRootNavigation();
  const { night, score, reading, baselineProgress } = review;
  const duration = formatNightDuration(night);
  const caption = night.isExcluded ? 'Left out' : reading.headline;
  return (
    <Touchable
      accessibilityLabel={`${describeScore(score?.total, baselineProgress)}, ${duration}, ${caption}`}
      accessibilityHint="Shows how the score is made"
      onPress={() => navigation.navigate('ScoreDetail', { nightId: night.id })}
      className="flex-row items-center gap-4 rounded-3xl bg-surface p-4"
    >
      <ScoreRing size={72} score={score?.total} baselineProgress={baselineProgress} />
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
