import { countDates, getEarlierDate, getLaterDate, shiftDate, type DateKey } from '@/domain/time';
import type { SyncState } from '@/domain/syncState';
import { SINGLETON_ROW_ID } from '@/lib/storage/Table';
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

/** Runs once the recent nights are stored, and after each chunk, with the fraction of history read. */
export type OnSyncProgress = (backfillFraction: number) => void;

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
    const state = await syncRecentNights(context, mode, readableStart);
    await backfillNights(context, state, readableStart, onProgress);
    return { kind: journal.generation.isErased ? 'erased' : 'completed' };
  } catch (error) {
    if (journal.generation.isErased) return { kind: 'erased' };
    return error instanceof SyncInterruption
      ? error.outcome
      : { kind: 'failed', reason: 'write', cause: error };
  }
}

/** Reads the nights since the last sync, newest first, and writes `lastSyncAt` after all of them. */
async function syncRecentNights(
  context: SyncContext,
  mode: SyncMode,
  readableStart: number,
): Promise<SyncState> {
  const { journal, clock } = context;
  const { syncState } = journal.tables;
  const startedAt = clock.getTime();
  const previous = syncState.getRow(SINGLETON_ROW_ID);
  const firstId = getFirstRecentNightId(context, mode, previous);
  const oldestReadNightId = previous && mode !== 'full' ? previous.oldestReadNightId : firstId;
  if (previous) {
    syncState.setRow(SINGLETON_ROW_ID, {
      ...previous,
      oldestReadNightId,
      unfinishedNightId: firstId,
    });
  }

  const lastId = shiftDate(getToday(clock), 1);
  for (let end = lastId; end >= firstId; end = shiftDate(end, -CHUNK_DAY_COUNT)) {
    const start = getLaterDate(shiftDate(end, 1 - CHUNK_DAY_COUNT), firstId);
    await syncRange(context, { start, end }, readableStart);
  }

  const state = { lastSyncAt: startedAt, oldestReadNightId, unfinishedNightId: null };
  syncState.setRow(SINGLETON_ROW_ID, state);
  return state;
}

function getFirstRecentNightId(
  { journal, clock }: SyncContext,
  mode: SyncMode,
  state: SyncState | undefined,
): DateKey {
  const today = getToday(clock);
  const firstSyncId = shiftDate(today, 1 - FIRST_SYNC_DAY_COUNT);
  if (!state || mode === 'full') return firstSyncId;

  // `lastSyncAt` is in the future after the clock was set back.
  const lastSyncDate = getEarlierDate(getDateAt(state.lastSyncAt, clock), today);
  const newestNight = journal.nights.findNightBefore(shiftDate(today, 1));
  const candidates = [
    shiftDate(lastSyncDate, -OVERLAP_DAY_COUNT),
    state.unfinishedNightId ?? today,
    // Some sources upload late, so the nights since the newest one can still arrive.
    newestNight?.id ?? firstSyncId,
    // A manual night does not show how far the sources have uploaded.
    newestNight?.origin === 'manual' ? firstSyncId : today,
    mode === 'refresh' ? shiftDate(today, -MAX_DELETION_AGE_DAYS) : today,
  ];
  return candidates.reduce(getEarlierDate);
}

/** Reads older nights, newest first, back to the store's earliest sample. It resumes by itself. */
async function backfillNights(
  context: SyncContext,
  state: SyncState,
  readableStart: number,
  onProgress: OnSyncProgress,
): Promise<void> {
  const { journal, health, clock } = context;
  const saveOldestReadNightId = (oldestReadNightId: DateKey): void =>
    journal.tables.syncState.setRow(SINGLETON_ROW_ID, { ...state, oldestReadNightId });

  onProgress(1);
  const earliestTime = await readValue(() => health.getEarliestSleepTime());
  const today = getToday(clock);
  // The sample's own zone can put its night one date earlier than the phone's zone does.
  const earliestId = earliestTime === null ? today : shiftDate(getDateAt(earliestTime, clock), -1);
  // Dates before the earliest sample stay unread: a wider grant or a backfill can still fill them.
  if (state.oldestReadNightId < earliestId) saveOldestReadNightId(earliestId);

  let oldestReadId = state.oldestReadNightId;
  while (oldestReadId > earliestId) {
    const unreadDayCount = countDates({ start: earliestId, end: oldestReadId });
    const historyDayCount = countDates({
      start: earliestId,
      end: getLaterDate(today, oldestReadId),
    });
    onProgress(1 - unreadDayCount / historyDayCount);
    const start = getLaterDate(shiftDate(oldestReadId, -CHUNK_DAY_COUNT), earliestId);
    // The overlap covers the night of a previously earliest sample, which may have been cut.
    const end = shiftDate(oldestReadId, OVERLAP_DAY_COUNT);
    await syncRange(context, { start, end }, readableStart);
    saveOldestReadNightId(start);
    oldestReadId = start;
  }
}

export function getLastSyncTime({ tables }: Journal): number | null {
  return tables.syncState.getRow(SINGLETON_ROW_ID)?.lastSyncAt ?? null;
}
