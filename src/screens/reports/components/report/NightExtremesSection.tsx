import type { LucideIcon } from 'lucide-react-native';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListRow, ListSection } from '@/components/ui/List';
import { formatNightDates } from '@/domain/dateFormat';
import { explainLowScore } from '@/domain/reports/nightRanking';
import type { NightExtremes, RankedNight } from '@/domain/reports/nightRanking';
import { formatLabelledDuration } from '@/domain/reports/phrases';
import { useOpenNight } from '@/navigation/useOpenNight';
import { useLocale } from '@/stores/session/SessionContext';

export function NightExtremesSection({ best, hardest }: NightExtremes): ReactElement {
  const reason = explainLowScore(hardest.score) ?? 'Even this night was close to your usual.';
  return (
    <ListSection>
      <RankedNightRow {...best} icon={Star} title="Best night" />
      <RankedNightRow {...hardest} icon={CloudMoon} title="Hardest night" reason={reason} />
    </ListSection>
  );
}

interface RankedNightRowProps extends RankedNight {
  title: string;
  icon: LucideIcon;
  reason?: string;
}

function RankedNightRow({ night, score, title, icon, reason }: RankedNightRowProps): ReactElement {
  const openNight = useOpenNight();
  const { totalSleepMin, timeInBedMin } = night.metrics;
  const duration =
    totalSleepMin === null
      ? formatLabelledDuration('timeInBedMin', timeInBedMin)
      : formatLabelledDuration('totalSleepMin', totalSleepMin);
  const lines = [`${formatNightDates(night.id, useLocale())} · ${duration}`, reason].filter(
    Boolean,
  );
  return (
    <ListRow
      hasChevron
      icon={icon}
      title={title}
      description={lines.join('\n')}
      accessibilityLabel={[title, `score ${score.total}`, ...lines].join(', ')}
      onPress={() => openNight(night.id)}
      suffix={<AppText variant="strong">{score.total}</AppText>}
    />
  );
}
