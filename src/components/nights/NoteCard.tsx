import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { hasTagsOrText } from '@/domain/notes';
import type { NoteWithTags } from '@/services/note.service';
import { AppText, Heading } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Card } from '../ui/Card';
import { DeleteNoteDialog } from './DeleteNote.dialog';

interface NoteCardProps {
  title: string;
  note: NoteWithTags | undefined;
  onEdit: () => void;
}

/** Shows the tags and text of `note`, or the "Add note" button when it has neither. */
export function NoteCard({ title, note, onEdit }: NoteCardProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const noteName = title.toLowerCase();
  const closeDialog = (): void => setIsConfirming(false);
  if (!note || !hasTagsOrText(note)) {
    return <Button variant="tertiary" icon={Plus} label="Add note" onPress={onEdit} />;
  }

  return (
    <Card>
      <View className="-mt-2 -mr-2 -mb-1 flex-row items-center">
        <Heading className="flex-1">{title}</Heading>
        <IconButton icon={Pencil} accessibilityLabel={`Edit ${noteName}`} onPress={onEdit} />
        <IconButton
          icon={Trash}
          accessibilityLabel={`Delete ${noteName}`}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {note.tags.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {note.tags.map(({ id, label }) => (
            <Badge key={id} label={label} size="md" />
          ))}
        </View>
      )}
      {note.text !== '' && <AppText color="muted">{note.text}</AppText>}
      {isConfirming && (
        <DeleteNoteDialog nightId={note.nightId} onCancel={closeDialog} onDeleted={closeDialog} />
      )}
    </Card>
  );
}
