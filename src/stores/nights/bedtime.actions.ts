import * as bedtimeService from '@/services/bedtime.service';
import { commitChange, commitWithConfirmation } from '../session/commitChange';
import { getJournal, type Session } from '../session/session';

export function startBedtime(session: Session): void {
  if (commitChange(session, bedtimeService.startBedtime)) {
    session.adapters.device.playHaptic('success');
  }
}

export function cancelBedtime(session: Session): void {
  commitChange(session, bedtimeService.cancelBedtime);
}

/** Saves the night only when the returned outcome is `night`. */
export function finishBedtime(session: Session, inBedSince: number): bedtimeService.RiseOutcome {
  const { clock } = session.adapters;
  const outcome = bedtimeService.getRiseOutcome(getJournal(session), inBedSince, clock);
  if (outcome === 'night') {
    commitWithConfirmation(session, 'Night saved', (journal) =>
      bedtimeService.finishBedtime(journal, inBedSince, clock),
    );
  }
  return outcome;
}
