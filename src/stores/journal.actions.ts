import type { ManualNightError, ManualNightInput } from '@/domain/nights/manualNight';
import { findTagByLabel, type Tag } from '@/domain/notes';
import type { TipTrial } from '@/domain/reading/tips';
import type { DateKey } from '@/domain/time';
import * as nightEditService from '@/services/nightEdit.service';
import * as noteService from '@/services/note.service';
import * as tagService from '@/services/tag.service';
import {
  commitChange,
  confirmSuccess,
  getJournal,
  refreshView,
  showSaveError,
  type Session,
} from './session';

// An action that returns a boolean returns false when the write failed and the user has been told.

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

/** Returns the tag with `label`, new or existing, or undefined when the write failed. */
export function addTag(session: Session, label: string): Tag | undefined {
  commitChange(session, (journal, now) => tagService.findOrCreateTag(journal, label, now));
  return findTagByLabel(tagService.listTags(getJournal(session)), label);
}

export function renameTag(session: Session, tag: Tag, label: string): boolean {
  return commitChange(session, (journal) => tagService.renameTag(journal, tag, label));
}

export function countTagUses(session: Session, tag: Tag): Promise<number> {
  return tagService.countTagUses(getJournal(session), tag.id);
}

export async function deleteTag(session: Session, tag: Tag): Promise<void> {
  const deletion = tagService.deleteTag(getJournal(session), tag.id);
  // The tag is gone at once. Only the clean-up of notes continues.
  refreshView(session);
  await deletion.catch(showSaveError);
}

export function getManualNightInput(session: Session, nightId: DateKey): ManualNightInput {
  return nightEditService.getManualNightInput(getJournal(session), nightId);
}

export function validateManualNight(
  session: Session,
  input: ManualNightInput,
  isNew: boolean,
): ManualNightError | null {
  const { clock } = session.services;
  return nightEditService.validateManualNight(getJournal(session), input, isNew, clock);
}

export function saveManualNight(session: Session, input: ManualNightInput): boolean {
  return commitWithConfirmation(session, 'Night saved', (journal) =>
    nightEditService.saveManualNight(journal, input, session.services.clock),
  );
}

export function deleteManualNight(session: Session, nightId: DateKey): boolean {
  return commitWithConfirmation(session, 'Your times were deleted', (journal) =>
    nightEditService.deleteManualNight(journal, nightId),
  );
}

export function setNightExcluded(session: Session, nightId: DateKey, isExcluded: boolean): boolean {
  return commitChange(session, (journal, now) =>
    nightEditService.setNightExcluded(journal, nightId, isExcluded, now),
  );
}

function commitWithConfirmation(
  session: Session,
  confirmation: string,
  write: Parameters<typeof commitChange>[1],
): boolean {
  const isSaved = commitChange(session, write);
  if (isSaved) confirmSuccess(session, confirmation);
  return isSaved;
}
