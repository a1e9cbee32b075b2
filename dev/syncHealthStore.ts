import type { SyncContext, SyncOutcome } from '@/services/sync/healthReader';
import { syncHeartRate } from '@/services/sync/heartRate.service';
import { syncSleep, type OnSyncProgress, type SyncMode } from '@/services/sync/sync.service';

/** Runs both passes of a sync to their end, for scripts and tests without a session. */
export async function syncHealthStore(
  context: SyncContext,
  mode: SyncMode = 'incremental',
  onProgress: OnSyncProgress = () => {},
): Promise<SyncOutcome> {
  const outcome = await syncSleep(context, mode, onProgress);
  if (outcome.kind === 'completed')
    await syncHeartRate(context, new AbortController().signal, () => {});
  return outcome;
}
