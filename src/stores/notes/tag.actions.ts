import type { Tag } from '@/domain/notes';
import * as tagService from '@/services/tag.service';
import { commitChange, reportSaveError } from '../session/commitChange';
import { getJournal, refreshView, type Session } from '../session/session';

export function addTag(session: Session, label: string): boolean {
  return commitChange(session, (journal, now) => tagService.findOrCreateTag(journal, label, now));
}

export function renameTag(session: Session, tag: Tag, label: string): boolean {
  return commitChange(session, (journal) => tagService.renameTag(journal, tag, label));
}

export async function deleteTag(session: Session, tag: Tag): Promise<void> {
  const deletion = tagService.deleteTag(getJournal(session), tag.id);
  // The tag is gone at once. Only the clean-up of notes continues.
  refreshView(session);
  await deletion.catch((error) => reportSaveError(session, error));
}
