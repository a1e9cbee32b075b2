import { AppState } from 'react-native';
import type { SyncFailure, SyncOutcome } from '@/services/sync/healthReader';
import { syncSleep, type SyncMode, type SyncStep } from '@/services/sync/sync.service';
import { findBackfillStatus } from '@/services/sync/syncStateRow';
import { describeWriteFailure } from '../session/commitChange';
import { getJournal, type Session } from '../session/session';
import { showError, showToast } from '../session/toasts';
import { createViewRefresher } from './createViewRefresher';
import { HEALTH_WORDING } from './healthWording';
import { readHeartRate } from './heartRate.actions';

/**
 * Starts a sync, or queues it behind the running one. Resolves once sleep has been read, while heart
 * rate follows.
 */
export async function startSync(session: Session, mode: SyncMode): Promise<void> {
  const { store } = session;
  const { syncMode, queuedSyncMode, settings } = store.getState();
  if (!settings.onboarded) return;
  if (syncMode !== null) {
    if (queuedSyncMode !== 'full') store.setState({ queuedSyncMode: mode });
    return;
  }

  store.setState({ syncMode: mode, queuedSyncMode: null });
  const outcome = await runSync(session, mode);
  // An erase has reset the state, which may already describe a newer sync.
  if (outcome.kind === 'erased') return;
  applyOutcome(session, outcome);

  const nextMode = store.getState().queuedSyncMode;
  if (nextMode !== null) return startSync(session, nextMode);
  if (outcome.kind === 'completed') void readHeartRate(session);
}

export async function readAllHistory(session: Session): Promise<void> {
  showToast('info', 'Reading all history again');
  await startSync(session, 'full');
}

/** Replaces an access problem that may no longer hold by the state of an unchecked access. */
export function clearAccessProblem({ store }: Session): void {
  if (store.getState().accessStatus !== 'granted') store.setState({ accessStatus: null });
}

async function runSync(session: Session, mode: SyncMode): Promise<SyncOutcome> {
  const { adapters, store } = session;
  const journal = getJournal(session);
  const refreshViewIfChanged = createViewRefresher(session);

  function showProgress(step: SyncStep): void {
    if (journal.generation.isErased) return;
    if (step === 'accessConfirmed') return clearAccessProblem(session);
    store.setState({ backfill: findBackfillStatus(journal) });
    // Older chunks do not change Today, so they are shown together when the sync ends.
    if (step !== 'recentNightsStored') return;
    refreshViewIfChanged();
    store.setState({ accessStatus: 'granted', hasSyncFailed: false });
  }

  const outcome = await syncSleep({ ...adapters, journal }, mode, showProgress);
  if (journal.generation.isErased) return { kind: 'erased' };
  refreshViewIfChanged();
  return outcome;
}

function applyOutcome(session: Session, outcome: SyncOutcome): void {
  const { store } = session;
  if (outcome.kind === 'noAccess')
    store.setState({ accessStatus: outcome.status, hasSyncFailed: false });
  if (outcome.kind === 'failed') handleFailure(session, outcome);
  store.setState({ syncMode: null, backfill: findBackfillStatus(getJournal(session)) });
}

function handleFailure(session: Session, failure: SyncFailure): void {
  session.adapters.logger.logError(`Sync failed with reason "${failure.reason}"`, failure.cause);
  if (isFollowedBySync(session)) return;
  clearAccessProblem(session);
  session.store.setState({ hasSyncFailed: true });
  showFailure(session, failure);
}

/**
 * Locking the phone or leaving the app fails or times out the running read. The return to the
 * foreground requests a sync, which resumes this one and reports a failure that persists.
 */
function isFollowedBySync({ store }: Session): boolean {
  const isAway = AppState.currentState === 'background' || AppState.currentState === 'inactive';
  return isAway || store.getState().queuedSyncMode !== null;
}

function showFailure({ adapters }: Session, { reason, cause }: SyncFailure): void {
  const { healthStoreName } = HEALTH_WORDING[adapters.health.healthStoreKind];
  const retryAdvice = 'Your saved nights are safe. Pull down on Today to try again.';
  switch (reason) {
    case 'timeout':
      return showError(`${healthStoreName} took too long`, retryAdvice);
    case 'read':
      return showError(`Couldn’t read ${healthStoreName}`, retryAdvice);
    case 'write':
      return showError('Couldn’t save', describeWriteFailure(cause));
    case 'unexpected':
      return showError('Couldn’t update your nights', retryAdvice);
  }
}
