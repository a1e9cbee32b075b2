import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { formatCount } from '@/domain/format';
import type { Tag } from '@/domain/notes';
import { getTagUsage, type TagUsage } from '@/services/tag.service';
import { deleteTag } from '@/stores/notes/tag.actions';
import { useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';

export function DeleteTagDialog({ tag, onClose }: { tag: Tag; onClose: () => void }): ReactElement {
  const session = useSession();
  const usage = useJournalQuery(getTagUsage, tag.id);
  return (
    <ConfirmDialog
      title={`Delete “${tag.label}”?`}
      message={describeRemoval(usage)}
      confirmLabel="Delete tag"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        void deleteTag(session, tag);
      }}
    />
  );
}

function describeRemoval({ nightCount, hasOlderNotes }: TagUsage): string {
  if (nightCount === 0) {
    return hasOlderNotes
      ? 'No night of the past year uses this tag. It will be removed from any older ones.'
      : 'No night uses this tag.';
  }
  const nights = `${hasOlderNotes ? 'at least ' : ''}${formatCount(nightCount, 'night')}`;
  return `It will be removed from ${nights}. The rest of each note stays.`;
}
