import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describePartialNight } from '@/components/nights/nightText';
import { SKY_PANEL_CLASSES, SkyCard } from '@/components/sky/SkyCard';
import { AppText, Heading } from '@/components/ui/AppText';
import { formatNightTimes } from '@/domain/dateFormat';
import type { NightReview } from '@/services/night.service';
import { useLocale } from '@/stores/session/SessionContext';
import { describeDuration } from '../nightCardText';

/** Shows what was recorded of a partial night, without a score or a comparison. */
export function PartialNightQuestion({ review }: { review: NightReview }): ReactElement {
  const { night, reading } = review;
  const { figure, basis } = describeDuration(review);
  const times = formatNightTimes(night, useLocale());
  return (
    <SkyCard className="gap-3">
      <Heading variant="cardHeadline" color="white">
        {reading.headline}
      </Heading>
      <View accessible className="gap-0.5">
        <AppText variant="hero" color="white">
          {figure}
        </AppText>
        <AppText variant="callout" color="white">{`${basis}, ${times}`}</AppText>
      </View>
      <View className={cn(SKY_PANEL_CLASSES, 'px-3.5 py-3')}>
        <AppText variant="callout" color="white">
          {describePartialNight(night)}
        </AppText>
      </View>
    </SkyCard>
  );
}
