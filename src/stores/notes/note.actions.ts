import type { DateKey } from '@/domain/time';
import * as noteService from '@/services/note.service';
import { commitChange, commitWithConfirmation } from '../session/commitChange';
import type { Session } from '../session/session';

export function saveDraft(
  session: Session,
  nightId: DateKey,
  draft: noteService.NoteDraft,
): boolean {
  return commitWithConfirmation(session, 'Note saved', (journal, now) =>
    noteService.saveDraft(journal, nightId, draft, now),
  );
}

export function deleteNote(session: Session, nightId: DateKey): boolean {
  return commitWithConfirmation(session, 'Note deleted', (journal, now) =>
    noteService.deleteNote(journal, nightId, now),
  );
}

/** Adds the tag to the note of `nightId`, or removes it. The night need not exist. */
export function toggleNightTag(session: Session, nightId: DateKey, tagId: string): boolean {
  return commitChange(session, (journal, now) =>
    noteService.toggleTag(journal, nightId, tagId, now),
  );
}

export function rateNight(session: Session, nightId: DateKey, rating: number | null): boolean {
  return commitChange(session, (journal, now) =>
    noteService.saveNote(journal, nightId, { rating }, now),
  );
}
