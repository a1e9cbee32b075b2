import type { TipTrial } from '@/domain/reading/tips';
import type { DateKey } from '@/domain/time';
import * as noteService from '@/services/note.service';
import { commitWithConfirmation } from '../session/commitChange';
import type { Session } from '../session/session';

export function saveNotes(
  session: Session,
  drafts: ReadonlyMap<DateKey, noteService.NoteDraft>,
): boolean {
  return commitWithConfirmation(session, 'Note saved', (journal, now) => {
    for (const [nightId, draft] of drafts) noteService.saveNote(journal, nightId, draft, now);
  });
}

export function deleteNote(session: Session, nightId: DateKey): boolean {
  return commitWithConfirmation(session, 'Note deleted', (journal) =>
    noteService.deleteNote(journal, nightId),
  );
}

export function tryTip(session: Session, trial: TipTrial): boolean {
  const { tonightId } = session.store.getState().view;
  return commitWithConfirmation(session, 'Added to tonight’s note', (journal, now) =>
    noteService.startTipTrial(journal, tonightId, trial, now),
  );
}
