import type { Session, SessionState } from '../session/session';

/** Resolves once no sync is reading older nights. A sync that fails ends the wait too. */
export function waitForBackfill({ store }: Session): Promise<void> {
  if (!isBackfillRunning(store.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (isBackfillRunning(state)) return;
      unsubscribe();
      resolve();
    });
  });
}

function isBackfillRunning({ backfill, syncMode, queuedSyncMode }: SessionState): boolean {
  return backfill !== null && (syncMode !== null || queuedSyncMode !== null);
}
