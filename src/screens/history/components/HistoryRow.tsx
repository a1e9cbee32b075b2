import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { describeRatingAndTags, NightRow } from '@/components/nights/NightRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { VirtualListItem, type ListPosition } from '@/components/ui/VirtualListItem';
import { formatNightDates } from '@/domain/dateFormat';
import type { HistoryDay } from '@/services/history.service';
import type { NoteWithTags } from '@/services/note.service';
import { useDates, useLocale } from '@/stores/session/SessionContext';

interface HistoryRowProps extends ListPosition {
  day: HistoryDay;
  onOpenDay: (day: HistoryDay) => void;
}

/** A night, or the note of a date without one. */
export function HistoryRow({ day, isFirst, isLast, onOpenDay }: HistoryRowProps): ReactElement {
  const { scoredNight, note } = day;
  return (
    <VirtualListItem isFirst={isFirst} isLast={isLast}>
      {scoredNight ? (
        <NightRow {...scoredNight} note={note} onOpenNight={() => onOpenDay(day)} />
      ) : (
        note && <NoteRow note={note} onPress={() => onOpenDay(day)} />
      )}
    </VirtualListItem>
  );
}

function NoteRow({ note, onPress }: { note: NoteWithTags; onPress: () => void }): ReactElement {
  const locale = useLocale();
  const { tonightId } = useDates();
  const status = note.nightId === tonightId ? 'Tonight' : 'No sleep recorded';
  const summary = [status, describeRatingAndTags(note)].filter(Boolean).join(' · ');
  return (
    <ListRow
      title={formatNightDates(note.nightId, locale)}
      description={[summary, note.text].filter(Boolean).join('\n')}
      onPress={onPress}
      suffix={<Icon icon={StickyNote} color="muted" size={16} />}
    />
  );
}
