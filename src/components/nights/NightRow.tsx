import type { LucideIcon } from 'lucide-react-native';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { formatNightDates } from '@/domain/dateFormat';
import { hasTagsOrText, listTagLabels, RATING_LABELS } from '@/domain/notes';
import type { DateKey } from '@/domain/time';
import type { ScoredNight } from '@/services/night.service';
import type { NoteWithTags } from '@/services/note.service';
import { useLocale } from '@/stores/session/SessionContext';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/List';
import { getNightStatus } from './nightStatus';
import { formatNightDuration } from './nightText';

const MAX_LISTED_TAGS = 3;

interface NightRowProps extends Pick<ScoredNight, 'night' | 'score'> {
  note?: NoteWithTags;
  /** Replaces the night's dates, which then move to the second line in place of the note. */
  title?: string;
  icon?: LucideIcon;
  onOpenNight: (nightId: DateKey) => void;
}

/** A list row that opens a night. */
export function NightRow(props: NightRowProps): ReactElement {
  const { night, score, note, title, icon, onOpenNight } = props;
  const dates = formatNightDates(night.id, useLocale());
  const hasNote = hasTagsOrText(note);
  const description = [
    title && dates,
    formatNightDuration(night),
    getNightStatus(night),
    !title && note && describeRatingAndTags(note),
  ]
    .filter(Boolean)
    .join(' · ');
  const spokenParts = [
    title ?? dates,
    description,
    hasNote && 'has a note',
    score !== null && `score ${score}`,
  ];

  return (
    <ListRow
      hasChevron
      icon={icon}
      title={title ?? dates}
      description={description}
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onOpenNight(night.id)}
      suffix={
        <>
          {hasNote && <Icon icon={StickyNote} color="muted" size={16} />}
          {score !== null && <AppText variant="strong">{score}</AppText>}
        </>
      }
    />
  );
}

/** "Felt good · Coffee, Stress". Empty for a note that has only text. */
export function describeRatingAndTags({ rating, tags }: NoteWithTags): string {
  const ratingLabel = rating === null ? undefined : RATING_LABELS[rating - 1];
  return [
    ratingLabel && `Felt ${ratingLabel.toLowerCase()}`,
    listTagLabels(tags, MAX_LISTED_TAGS).join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
}
