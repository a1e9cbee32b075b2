import type { ManualNightError, ManualNightInput } from '@/domain/nights/manualNight';
import type { DateKey } from '@/domain/time';
import * as nightEditService from '@/services/nightEdit.service';
import { commitChange, commitWithConfirmation } from '../session/commitChange';
import { getJournal, type Session } from '../session/session';

export function getManualNightInput(session: Session, nightId: DateKey): ManualNightInput {
  return nightEditService.getManualNightInput(getJournal(session), nightId);
}

export function validateManualNight(
  session: Session,
  input: ManualNightInput,
  isNew: boolean,
): ManualNightError | null {
  const { clock } = session.adapters;
  return nightEditService.validateManualNight(getJournal(session), input, isNew, clock);
}

export function saveManualNight(session: Session, input: ManualNightInput): boolean {
  return commitWithConfirmation(session, 'Night saved', (journal) =>
    nightEditService.saveManualNight(journal, input, session.adapters.clock),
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
