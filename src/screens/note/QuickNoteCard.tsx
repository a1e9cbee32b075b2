import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { AppText, Heading } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { findTagByLabel, hasTagsOrText } from '@/domain/notes';
import { shiftDate, type DateKey } from '@/domain/time';
import { findNote, type NoteWithTags } from '@/services/note.service';
import { listTagsByRecentUse } from '@/services/tag.service';
import { useNightWording } from '@/stores/nights/useNightWording';
import { toggleNightTag } from '@/stores/notes/note.actions';
import { useNoteNightId } from '@/stores/notes/useNoteNightId';
import { useDates, useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { TagChips } from './components/TagChips';
import { TagSheet } from './Tag.sheet';

const QUICK_TAG_COUNT = 5;

export function QuickNoteCard(): ReactElement {
  const session = useSession();
  const nightId = useNoteNightId();
  const { lastNight, tonight } = useNightWording();
  const note = useJournalQuery(findNote, nightId);
  const { tonightId } = useDates();
  const tonightNote = useJournalQuery(findNote, tonightId);
  // The order ignores this night, so that a tap does not change it.
  const tags = useJournalQuery(listTagsByRecentUse, shiftDate(nightId, -1));
  const [editedNightId, setEditedNightId] = useState<DateKey | null>(null);

  function toggleLabel(label: string): void {
    const tag = findTagByLabel(tags, label);
    if (tag) toggleNightTag(session, nightId, tag.id);
  }

  return (
    <Card className="gap-3">
      <Heading>{(nightId === tonightId ? tonight : lastNight).noteTitle}</Heading>
      {tags.length > 0 && (
        <TagChips
          key={nightId}
          labels={tags.map(({ label }) => label)}
          selectedLabels={note?.tags.map(({ label }) => label) ?? []}
          limit={QUICK_TAG_COUNT}
          onToggle={toggleLabel}
        />
      )}
      {note?.text ? <AppText color="muted">{note.text}</AppText> : null}
      {nightId !== tonightId && tonightNote && hasTagsOrText(tonightNote) && (
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {`${tonight.noteTitle}: ${summarizeNote(tonightNote)}`}
        </AppText>
      )}
      <Button
        variant="tertiary"
        icon={note?.text ? Pencil : Plus}
        label={note?.text ? 'Edit note' : 'Add note'}
        onPress={() => setEditedNightId(nightId)}
      />
      {editedNightId && (
        <TagSheet offersTonight nightId={editedNightId} onClose={() => setEditedNightId(null)} />
      )}
    </Card>
  );
}

function summarizeNote({ tags, text }: NoteWithTags): string {
  return [...tags.map(({ label }) => label), text].filter(Boolean).join(' · ');
}
