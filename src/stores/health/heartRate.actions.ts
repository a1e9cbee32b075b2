import { once } from 'es-toolkit/function';
import { syncHeartRate } from '@/services/sync/heartRate.service';
import { getJournal, type Session } from '../session/session';
import { createViewRefresher } from './createViewRefresher';

/** Reads the queued heart rate, until the next sync or an erase starts. Never rejects. */
export async function readHeartRate(session: Session): Promise<void> {
  const { adapters, store } = session;
  const journal = getJournal(session);
  const controller = new AbortController();
  const unsubscribe = store.subscribe(({ syncMode }) => {
    if (syncMode !== null || journal.generation.isErased) controller.abort();
  });
  const refreshViewIfChanged = createViewRefresher(session);
  // The newest night is shown at once, and all older ones together.
  await syncHeartRate({ ...adapters, journal }, controller.signal, once(refreshViewIfChanged));
  unsubscribe();
  refreshViewIfChanged();
}
