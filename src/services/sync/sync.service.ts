import {
  createBackfill,
  MIN_NIGHT_ID,
  MIN_SAMPLE_TIME,
  planBackfill,
  RECENT_DAY_COUNT,
} from '@/domain/syncState';
import { getLaterDate, shiftDate, type DateKey } from '@/domain/time';
import { StorageWriteError } from '@/lib/storage/StorageWriteError';
import type { Journal } from '../journal/journal';
import { getDateAt, getToday } from '../journal/view';
import { readValue, requireAccess, SyncInterruption } from './healthReader';
import type { SyncContext, SyncOutcome } from './healthReader';
import { removeNights, syncRange } from './syncRange';
import { getSyncState, updateSyncState } from './syncStateRow';

const FIRST_SYNC_DAY_COUNT = 35;
const CHUNK_DAY_COUNT = 36;
/** A zone other than the phone's can put a sample's night this many dates earlier. */
const ZONE_MARGIN_DAY_COUNT = 2;

/** `full` reads all history again, whether or not that is due. */
export type SyncMode = 'incremental' | 'full';

/** What a sync has just completed. */
export type SyncStep = 'accessConfirmed' | 'backfillPlanned' | 'recentNightsStored' | 'chunkStored';
export type OnSyncProgress = (step: SyncStep) => void;

/**
 * Reads the recent nights into the journal, then older ones if a backfill is due, and queues the
 * nights that need heart rate. The caller runs one sync at a time.
 */
export async function syncSleep(
  context: SyncContext,
  mode: SyncMode,
  onProgress: OnSyncProgress,
): Promise<SyncOutcome> {
  const { journal, health } = context;
  try {
    await requireAccess(context);
    onProgress('accessConfirmed');
    const readableStart = (await readValue(() => health.getReadableHistoryStart())) ?? -Infinity;
    await saveBackfillPlan(context, mode);
    onProgress('backfillPlanned');
    const firstRecentId = await syncRecentNights(context, readableStart);
    onProgress('recentNightsStored');
    await backfillNights(context, firstRecentId, readableStart, onProgress);
    return { kind: journal.generation.isErased ? 'erased' : 'completed' };
  } catch (cause) {
    if (journal.generation.isErased) return { kind: 'erased' };
    if (cause instanceof SyncInterruption) return cause.outcome;
    const reason = cause instanceof StorageWriteError ? 'write' : 'unexpected';
    return { kind: 'failed', reason, cause };
  }
}

export function getLastSyncTime(journal: Journal): number | null {
  return getSyncState(journal).lastSyncAt;
}

async function saveBackfillPlan(
  { journal, health, clock }: SyncContext,
  mode: SyncMode,
): Promise<void> {
  const earliestSleepTime = await readValue(() => health.getEarliestSleepTime(MIN_SAMPLE_TIME));
  const backfill =
    mode === 'full'
      ? createBackfill('full')
      : planBackfill(getSyncState(journal), earliestSleepTime, clock.getTime());
  updateSyncState(journal, { backfill, earliestSleepTime });
}

/** Reads the nights up to tonight's, and returns the first date that it covered. */
async function syncRecentNights(context: SyncContext, readableStart: number): Promise<DateKey> {
  const { journal, clock } = context;
  const startedAt = clock.getTime();
  const today = getToday(clock);
  const maxAgeDays =
    getLastSyncTime(journal) === null ? FIRST_SYNC_DAY_COUNT - 1 : RECENT_DAY_COUNT;
  const start = shiftDate(today, -maxAgeDays);
  await syncRange(context, { start, end: shiftDate(today, 1) }, readableStart);
  updateSyncState(journal, { lastSyncAt: startedAt });
  return start;
}

/** Runs the planned backfill. Its position is stored after each chunk, so a later sync resumes it. */
async function backfillNights(
  context: SyncContext,
  firstRecentId: DateKey,
  readableStart: number,
  onProgress: OnSyncProgress,
): Promise<void> {
  const { journal, clock } = context;
  const { backfill, earliestSleepTime } = getSyncState(journal);
  if (!backfill) return;

  const earliestId =
    earliestSleepTime === null
      ? firstRecentId
      : shiftDate(getDateAt(earliestSleepTime, clock), -ZONE_MARGIN_DAY_COUNT);
  let oldestReadNightId = backfill.oldestReadNightId ?? firstRecentId;
  while (oldestReadNightId > earliestId) {
    const start = getLaterDate(shiftDate(oldestReadNightId, -CHUNK_DAY_COUNT), earliestId);
    await syncRange(context, { start, end: shiftDate(oldestReadNightId, -1) }, readableStart);
    oldestReadNightId = start;
    updateSyncState(journal, { backfill: { ...backfill, oldestReadNightId } });
    onProgress('chunkStored');
  }

  removeNights(
    journal,
    journal.tables.nights.listIds().filter((id) => id < MIN_NIGHT_ID),
  );
  updateSyncState(journal, { backfill: null, lastBackfillAt: clock.getTime() });
}
