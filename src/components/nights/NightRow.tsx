import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { formatNightDates } from '@/domain/dateFormat';
import { listTagLabels } from '@/domain/notes';
import type { DateKey } from '@/domain/time';
import type { ScoredNight } from '@/services/night.service';
import { useLocale } from '@/stores/session/SessionContext';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/List';
import { formatNightDuration } from './nightText';

const MAX_LISTED_TAGS = 3;

interface NightRowProps extends ScoredNight {
  /** Replaces the night's dates, which then move to the second line. */
  title?: string;
  icon?: LucideIcon;
  onOpenNight: (nightId: DateKey) => void;
}

/** A list row that opens a night. */
export function NightRow({
  night,
  score,
  tags,
  title,
  icon,
  onOpenNight,
}: NightRowProps): ReactElement {
  const dates = formatNightDates(night.id, useLocale());
  const labels = listTagLabels(tags, MAX_LISTED_TAGS);
  const description = [
    title && dates,
    formatNightDuration(night),
    night.isExcluded && 'Left out',
    !title && labels.join(', '),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListRow
      hasChevron
      icon={icon}
      title={title ?? dates}
      description={description}
      accessibilityLabel={`${title ?? dates}, ${description}${score === null ? '' : `, score ${score}`}`}
      onPress={() => onOpenNight(night.id)}
      suffix={score !== null && <AppText variant="strong">{score}</AppText>}
    />
  );
}
