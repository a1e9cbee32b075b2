import { countDates, getEarlierDate, shiftDate, type DateKey } from '@/domain/time';
import { ONLY_ROW } from '@/lib/storage/Table';
import type { Journal } from '../journal/journal';
import { getDateAt, getToday } from '../journal/view';
import { readValue, requireAccess, SyncInterruption } from './healthReader';
import type { SyncContext, SyncOutcome } from './healthReader';
import { MAX_DELETION_AGE_DAYS, syncRange } from './syncRange';

const FIRST_SYNC_DAY_COUNT = 35;
/** The first sync's days and tonight fit in one chunk. */
const CHUNK_DAY_COUNT = FIRST_SYNC_DAY_COUNT + 1;
const OVERLAP_DAY_COUNT = 2;

/** `refresh` covers at least the last 28 nights, and `full` reads all history again. */
export type SyncMode = 'incremental' | 'refresh' | 'full';

/** Runs once the recent nights are stored, and after each chunk, with the share of history read. */
export type OnSyncProgress = (historyFraction: number) => void;

/** Reads the health store into the journal. The caller runs one sync at a time. */
export async function syncHealthStore(
  context: SyncContext,
  mode: SyncMode,
  onProgress: OnSyncProgress,
): Promise<SyncOutcome> {
  const { journal, health } = context;
  try {
    await requireAccess(context);
    const readableStart = (await readValue(() => health.getReadableHistoryStart())) ?? -Infinity;
    await syncRecentNights(context, mode, readableStart);
    await syncHistory(context, readableStart, onProgress);
    return { kind: 'completed' };
  } catch (error) {
    if (journal.stores.isErased) return { kind: 'erased' };
    return error instanceof SyncInterruption
      ? error.outcome
      : { kind: 'failed', reason: 'storage' };
  }
}

async function syncRecentNights(
  context: SyncContext,
  mode: SyncMode,
  readableStart: number,
): Promise<void> {
  const { journal, clock } = context;
  const startedAt = clock.getTime();
  const firstId = getFirstRecentNightId(context, mode);
  const lastId = shiftDate(getToday(clock), 1);

  // Oldest first: after an interruption, the newest stored night marks where to resume.
  for (let start = firstId; start <= lastId; start = shiftDate(start, CHUNK_DAY_COUNT)) {
    const end = getEarlierDate(shiftDate(start, CHUNK_DAY_COUNT - 1), lastId);
    await syncRange(context, { start, end }, readableStart);
  }

  journal.nights.saveRebuiltIndex();
  const state = mode === 'full' ? undefined : journal.tables.syncState.getRow(ONLY_ROW);
  const oldestReadNightId = getEarlierDate(state?.oldestReadNightId ?? firstId, firstId);
  journal.tables.syncState.setRow(ONLY_ROW, { lastSyncAt: startedAt, oldestReadNightId });
}

function getFirstRecentNightId(context: SyncContext, mode: SyncMode): DateKey {
  const { journal, clock } = context;
  const today = getToday(clock);
  const firstSyncId = shiftDate(today, 1 - FIRST_SYNC_DAY_COUNT);
  const state = journal.tables.syncState.getRow(ONLY_ROW);
  if (!state || mode === 'full') return firstSyncId;

  // `lastSyncAt` is in the future after the clock was set back.
  const lastSyncDate = getEarlierDate(getDateAt(state.lastSyncAt, clock), today);
  const newestNight = journal.nights.findNightBefore(shiftDate(today, 1));
  const candidates = [
    shiftDate(lastSyncDate, -OVERLAP_DAY_COUNT),
    // Some sources upload late, so the nights since the newest recorded one can still arrive.
    newestNight && newestNight.origin !== 'manual' ? newestNight.id : firstSyncId,
    mode === 'refresh' ? shiftDate(today, -MAX_DELETION_AGE_DAYS) : today,
  ];
  return candidates.reduce(getEarlierDate);
}

/** Reads older nights, newest first, back to the store's earliest sample. It resumes by itself. */
async function syncHistory(
  context: SyncContext,
  readableStart: number,
  onProgress: OnSyncProgress,
): Promise<void> {
  const { journal, health, clock } = context;
  let state = journal.tables.syncState.getRow(ONLY_ROW);
  onProgress(1);
  const earliestTime = await readValue(() => health.getEarliestSleepTime());
  if (!state || earliestTime === null) return;

  // The sample's own zone can put its night one date earlier than the phone's zone does.
  const earliestId = shiftDate(getDateAt(earliestTime, clock), -1);
  const today = getToday(clock);
  while (state.oldestReadNightId > earliestId) {
    const readDayCount = countDates({ start: state.oldestReadNightId, end: today });
    onProgress(Math.max(readDayCount, 0) / countDates({ start: earliestId, end: today }));
    const start = shiftDate(state.oldestReadNightId, -CHUNK_DAY_COUNT);
    await syncRange(context, { start, end: shiftDate(state.oldestReadNightId, -1) }, readableStart);
    // An empty chunk counts as read only if access was not revoked in the meantime.
    await requireAccess(context);
    state = { ...state, oldestReadNightId: start };
    journal.tables.syncState.setRow(ONLY_ROW, state);
  }
}

export function getLastSyncTime({ tables }: Journal): number | null {
  return tables.syncState.getRow(ONLY_ROW)?.lastSyncAt ?? null;
}
