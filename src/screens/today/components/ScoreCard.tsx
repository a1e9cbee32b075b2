import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { describeScore, ScoreRing } from '@/components/nights/ScoreRing';
import { SKY_PANEL_CLASSES, SkyCard } from '@/components/sky/SkyCard';
import { Touchable } from '@/components/ui/Touchable';
import { formatNightTimes } from '@/domain/dateFormat';
import type { Tip } from '@/domain/reading/tips';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { NightReview } from '@/services/night.service';
import { useLocale } from '@/stores/session/SessionContext';

interface ScoreCardProps {
  review: NightReview;
}

export function ScoreCard({ review }: ScoreCardProps): ReactElement {
  const navigation = useRootNavigation();
  const { night, score, reading, baselineProgress } = review;
  const times = formatNightTimes(night, useLocale());
  const subtitle = night.source === 'phoneOnly' ? `In bed ${times}` : times;

  return (
    <SkyCard className="gap-3">
      <Touchable
        accessibilityLabel={`${reading.headline}, ${subtitle}`}
        accessibilityHint="Opens the night"
        onPress={() => navigation.navigate('NightDetail', { nightId: night.id })}
        className="flex-row gap-2"
      >
        <View className="flex-1">
          <AppText variant="heading" color="white" className="text-[22px] leading-7">
            {reading.headline}
          </AppText>
          <AppText variant="detail" color="white">
            {night.isExcluded ? `${subtitle} · Left out` : subtitle}
          </AppText>
        </View>
        <View className="pt-1">
          <Icon icon={ChevronRight} color="white" />
        </View>
      </Touchable>
      <Touchable
        accessibilityLabel={describeScore(score?.total, baselineProgress)}
        accessibilityHint="Shows how the score is made"
        onPress={() => navigation.navigate('ScoreDetail', { nightId: night.id })}
        className="self-center"
      >
        <ScoreRing
          isOnSky
          size={156}
          score={score?.total}
          baselineProgress={baselineProgress}
          caption="Sleep score"
        />
      </Touchable>
      <TipPanel tip={reading.tip} />
    </SkyCard>
  );
}

function TipPanel({ tip }: { tip: Tip }): ReactElement {
  return (
    <View className={SKY_PANEL_CLASSES}>
      <View accessible className="flex-row items-center gap-3 p-3">
        <Icon icon={Sparkles} color="white" size={22} />
        <View className="flex-1">
          <AppText variant="caption" color="white">
            Try tonight
          </AppText>
          <AppText color="white" className="font-semibold leading-[22px]">
            {tip.text}
          </AppText>
        </View>
      </View>
    </View>
  );
}
