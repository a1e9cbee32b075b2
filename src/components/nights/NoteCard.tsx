import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { NoteWithTags } from '@/services/note.service';
import { deleteNote } from '@/stores/notes/note.actions';
import { useSession } from '@/stores/session/SessionContext';
import { AppText, Heading } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/overlays/ConfirmDialog';

interface NoteCardProps {
  title: string;
  note: NoteWithTags;
  onEdit: () => void;
}

export function NoteCard({ title, note, onEdit }: NoteCardProps): ReactElement {
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const noteName = title.toLowerCase();

  return (
    <Card>
      <View className="-my-2 -mr-2 flex-row items-center">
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
        <ConfirmDialog
          title="Delete this note?"
          message="Its text and tags are removed from this night. The night itself stays."
          confirmLabel="Delete note"
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            deleteNote(session, note.nightId);
          }}
        />
      )}
    </Card>
  );
}
