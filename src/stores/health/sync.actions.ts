import type { SyncFailure, SyncOutcome } from '@/services/sync/healthReader';
import { syncHealthStore, type SyncMode } from '@/services/sync/sync.service';
import { HEALTH_WORDING } from './healthWording';
import { getJournal, refreshView, type Session } from '../session/session';
import { reportSaveError } from '../session/commitChange';
import { showError, showToast } from '../session/toasts';

/** Each mode covers all that the ones before it cover. */
const MODES_BY_COVERAGE: SyncMode[] = ['incremental', 'refresh', 'full'];

/** Starts a sync, or queues it behind the running one. */
export async function startSync(session: Session, mode: SyncMode): Promise<void> {
  const { store } = session;
  const { syncMode, queuedSyncMode, settings } = store.getState();
  if (!settings.onboarded) return;
  if (syncMode !== null) {
    store.setState({ queuedSyncMode: getWiderMode(mode, queuedSyncMode ?? mode) });
    return;
  }

  store.setState({ syncMode: mode, queuedSyncMode: null });
  const outcome = await runSync(session, mode);
  // An erase has reset the state, which may already describe a newer sync.
  if (outcome.kind === 'erased') return;
  applyOutcome(session, outcome);

  const nextMode = store.getState().queuedSyncMode;
  if (nextMode !== null) return startSync(session, nextMode);
}

export async function readAllHistory(session: Session): Promise<void> {
  showToast('info', 'Reading all history again');
  await startSync(session, 'full');
}

async function runSync(session: Session, mode: SyncMode): Promise<SyncOutcome> {
  const { adapters, store } = session;
  const journal = getJournal(session);
  const initialChangeCount = journal.nights.changeCount;
  let hasShownRecentNights = false;

  const outcome = await syncHealthStore({ ...adapters, journal }, mode, (fraction) => {
    if (journal.generation.isErased) return;
    store.setState({ accessStatus: 'granted', backfillFraction: fraction < 1 ? fraction : null });
    // Older chunks do not change Today, so they are shown together when the sync ends.
    if (!hasShownRecentNights && journal.nights.changeCount !== initialChangeCount) {
      hasShownRecentNights = true;
      refreshView(session);
    }
  });
  if (journal.generation.isErased) return { kind: 'erased' };
  if (journal.nights.changeCount !== initialChangeCount) refreshView(session);
  return outcome;
}

function applyOutcome(session: Session, outcome: SyncOutcome): void {
  const { store } = session;
  if (outcome.kind === 'noAccess') store.setState({ accessStatus: outcome.status });
  if (outcome.kind === 'failed') showSyncError(session, outcome);
  store.setState({
    syncMode: null,
    backfillFraction: null,
    hasSyncFailed: outcome.kind === 'failed',
  });
}

function showSyncError(session: Session, { reason, cause }: SyncFailure): void {
  if (reason === 'write') return reportSaveError(session, cause);
  const { adapters } = session;
  adapters.logger.logError('Reading the health store failed', cause);
  const { healthStoreName } = HEALTH_WORDING[adapters.health.healthStoreKind];
  const title =
    reason === 'timeout' ? `${healthStoreName} took too long` : `Couldn’t read ${healthStoreName}`;
  showError(title, 'Your saved nights are safe. Pull down on Today to try again.');
}

function getWiderMode(a: SyncMode, b: SyncMode): SyncMode {
  return MODES_BY_COVERAGE.indexOf(a) > MODES_BY_COVERAGE.indexOf(b) ? a : b;
}
