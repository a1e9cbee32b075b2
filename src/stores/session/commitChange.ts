import { StorageWriteError } from '@/lib/storage/StorageWriteError';
import type { Journal } from '@/services/journal/journal';
import { getJournal, refreshView, type Session } from './session';
import { showError, showToast } from './toasts';

type Write = (journal: Journal, now: number) => void;

/** Runs `write` and shows the change. On a failure it tells the user and returns false. */
export function commitChange(session: Session, write: Write): boolean {
  try {
    write(getJournal(session), session.adapters.clock.getTime());
    return true;
  } catch (error) {
    reportSaveError(session, error);
    return false;
  } finally {
    refreshView(session);
  }
}

/** As `commitChange`, and shows `confirmation` after a successful write. */
export function commitWithConfirmation(
  session: Session,
  confirmation: string,
  write: Write,
): boolean {
  const isSaved = commitChange(session, write);
  if (isSaved) confirmSuccess(session, confirmation);
  return isSaved;
}

export function confirmSuccess({ adapters }: Session, message: string): void {
  adapters.device.playHaptic('success');
  showToast('success', message);
}

export function reportSaveError({ adapters }: Session, error: unknown): void {
  adapters.logger.logError('Writing to the journal failed', error);
  showError('Couldn’t save', describeWriteFailure(error));
}

/** Returns what the user can do about `error`. Only a refused write is blamed on space. */
export function describeWriteFailure(error: unknown): string {
  return error instanceof StorageWriteError
    ? 'Your phone may be out of space. Free some up, then try again.'
    : 'Something went wrong in the app. Please try again.';
}
