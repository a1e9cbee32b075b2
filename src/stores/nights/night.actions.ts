import type { Trim } from '@/domain/nights/correction';
import type { ManualNightInput } from '@/domain/nights/manualNight';
import type { Recording } from '@/domain/nights/types';
import type { DateKey } from '@/domain/time';
import * as correctionService from '@/services/correction.service';
import { updateSettings } from '@/services/journal/journal';
import * as nightEditService from '@/services/nightEdit.service';
import { commitChange, commitWithConfirmation } from '../session/commitChange';
import type { Session } from '../session/session';

/** `editedNightId` is the night that the user opened to change, or null for a new one. */
export function saveManualNight(
  session: Session,
  input: ManualNightInput,
  editedNightId: DateKey | null,
): boolean {
  const { clock } = session.adapters;
  return commitWithConfirmation(session, 'Night saved', (journal) =>
    editedNightId === null || editedNightId === input.nightId
      ? nightEditService.saveManualNight(journal, input, clock)
      : nightEditService.moveManualNight(journal, editedNightId, input, clock),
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

export function chooseRecording(session: Session, recording: Recording, trim: Trim): boolean {
  return commitWithConfirmation(session, 'Night saved', (journal, now) =>
    correctionService.chooseRecording(journal, recording, trim, now),
  );
}

export function confirmNight(session: Session, nightId: DateKey): boolean {
  return commitWithConfirmation(session, 'This night now counts', (journal, now) =>
    correctionService.confirmNight(journal, nightId, now),
  );
}

export function undoCorrection(session: Session, nightId: DateKey): boolean {
  return commitWithConfirmation(session, 'Your changes were undone', (journal, now) =>
    correctionService.undoCorrection(journal, nightId, now),
  );
}

export function setPreferredSource(session: Session, preferredSourceName: string | null): boolean {
  return commitChange(session, (journal) => updateSettings(journal, { preferredSourceName }));
}
