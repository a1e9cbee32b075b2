import { generateReports } from '@/services/periodSummary.service';
import type { SyncFailureReason, SyncOutcome } from '@/services/sync/healthReader';
import { syncHealthStore, type SyncMode } from '@/services/sync/sync.service';
import { storeLatestReading } from '@/services/today.service';
import { HEALTH_WORDING } from './healthWording';
import { getJournal, refreshView, showSaveError, type Session } from './session';
import { showError, showToast } from './toasts';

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
  // Stored results only save time: a reading or report that has none is computed when it is shown.
  await storeResults(session).catch(() => undefined);
}

export async function readAllHistory(session: Session): Promise<void> {
  showToast('info', 'Reading all history again');
  await startSync(session, 'full');
}

async function storeResults(session: Session): Promise<void> {
  const { view } = session.store.getState();
  if (storeLatestReading(view)) refreshView(session);
  await generateReports(view);
}

async function runSync(session: Session, mode: SyncMode): Promise<SyncOutcome> {
  const { services, store } = session;
  const journal = getJournal(session);
  const initialChangeCount = journal.nights.changeCount;
  let hasShownRecentNights = false;

  const outcome = await syncHealthStore({ ...services, journal }, mode, (fraction) => {
    if (journal.stores.isErased) return;
    store.setState({ accessStatus: 'granted', historyFraction: fraction < 1 ? fraction : null });
    // Older chunks do not change Today, so they are shown together when the sync ends.
    if (!hasShownRecentNights && journal.nights.changeCount !== initialChangeCount) {
      hasShownRecentNights = true;
      refreshView(session);
    }
  });
  if (journal.stores.isErased) return { kind: 'erased' };
  if (journal.nights.changeCount !== initialChangeCount) refreshView(session);
  return outcome;
}

function applyOutcome(session: Session, outcome: SyncOutcome): void {
  const { store } = session;
  if (outcome.kind === 'noAccess') store.setState({ accessStatus: outcome.status });
  if (outcome.kind === 'failed') showSyncError(session, outcome.reason);
  store.setState({
    syncMode: null,
    historyFraction: null,
    hasSyncFailed: outcome.kind === 'failed',
  });
}

function showSyncError({ services }: Session, reason: SyncFailureReason): void {
  if (reason === 'storage') return showSaveError();
  const { storeName } = HEALTH_WORDING[services.health.storeKind];
  const title = reason === 'timeout' ? `${storeName} took too long` : `Couldn’t read ${storeName}`;
  showError(title, 'Your saved nights are safe. Pull down on Today to try again.');
}

function getWiderMode(a: SyncMode, b: SyncMode): SyncMode {
  return MODES_BY_COVERAGE.indexOf(a) > MODES_BY_COVERAGE.indexOf(b) ? a : b;
}
