import type { ReactElement } from 'react';
import type { DateKey } from '@/domain/time';
import { findNote } from '@/services/note.service';
import { deleteNote } from '@/stores/notes/note.actions';
import { useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { ConfirmDialog } from '../ui/overlays/ConfirmDialog';

interface DeleteNoteDialogProps {
  nightId: DateKey;
  /** Also runs when the deletion failed. */
  onCancel: () => void;
  onDeleted: () => void;
}

export function DeleteNoteDialog(props: DeleteNoteDialogProps): ReactElement {
  const { nightId, onCancel, onDeleted } = props;
  const session = useSession();
  const rating = useJournalQuery(findNote, nightId)?.rating;
  return (
    <ConfirmDialog
      title="Delete this note?"
      message={`Its text and tags are removed from this night.${rating ? ' How you felt stays.' : ''}`}
      confirmLabel="Delete note"
      onCancel={onCancel}
      onConfirm={() => (deleteNote(session, nightId) ? onDeleted() : onCancel())}
    />
  );
}
