import { clamp } from 'es-toolkit/math';
import { z } from 'zod';
import { dateKeySchema, storedInstant } from './rowSchema';
import { DAY_MS, getLocalDate } from './time';

/** An earlier sample comes from a device with an unset clock. */
export const MIN_SAMPLE_TIME = Date.UTC(2000, 0, 1);
/** Storage format 1 and its exports hold nights of such samples. */
export const MIN_NIGHT_ID = getLocalDate(MIN_SAMPLE_TIME, 0);
/** Every sync reads the nights up to this age. */
export const RECENT_DAY_COUNT = 28;
/** A sync covers this many days before the previous one, because sources upload late. */
const OVERLAP_DAY_COUNT = 2;
const BACKFILL_INTERVAL_MS = 7 * DAY_MS;

/** A read of all nights before the recent ones, newest first. */
const backfillSchema = z.object({
  /**
   * - `full`: the first backfill of a journal or of storage format 2, or one that the user requested.
   * - `unreadNights`: the health store may hold nights that no sync has covered.
   * - `weekly`: only corrections and late uploads are expected.
   */
  reason: z.enum(['full', 'unreadNights', 'weekly']),
  /** Null before the first chunk has been read. */
  oldestReadNightId: dateKeySchema.nullable(),
});
export type Backfill = z.infer<typeof backfillSchema>;

export const syncStateSchema = z.object({
  /** The start of the last successful read of the recent nights. */
  lastSyncAt: storedInstant.nullable().default(null),
  /** The end of the last complete backfill. */
  lastBackfillAt: storedInstant.nullable().default(null),
  /** The start of the health store's oldest readable sample, as the last sync found it. */
  earliestSleepTime: storedInstant.nullable().default(null),
  /** The unfinished backfill. The default makes a row of storage format 1 read all history again. */
  backfill: backfillSchema.nullable().default(() => createBackfill('full')),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export function createBackfill(reason: Backfill['reason']): Backfill {
  return { reason, oldestReadNightId: null };
}

/** Returns the backfill that a sync at `now` starts or resumes, or null when none is due. */
export function planBackfill(
  state: SyncState,
  earliestSleepTime: number | null,
  now: number,
): Backfill | null {
  const hasOlderSleep = (earliestSleepTime ?? Infinity) < (state.earliestSleepTime ?? Infinity);
  const hasGapBeforeRecentNights =
    now - (state.lastSyncAt ?? now) > (RECENT_DAY_COUNT - OVERLAP_DAY_COUNT) * DAY_MS;
  if (hasOlderSleep || hasGapBeforeRecentNights) {
    return createBackfill(state.backfill?.reason === 'full' ? 'full' : 'unreadNights');
  }
  if (state.backfill) return state.backfill;
  // `lastBackfillAt` is in the future after the clock was set back.
  const isDue = Math.abs(now - (state.lastBackfillAt ?? 0)) >= BACKFILL_INTERVAL_MS;
  return isDue ? createBackfill('weekly') : null;
}

/** An unfinished backfill that may add nights, so that figures of the past are not final. */
export interface BackfillStatus {
  /** The part of the history that has been read. */
  fraction: number;
  /** True when no progress is shown. */
  isSilent: boolean;
}

/** Returns null when no backfill is unfinished, and for the weekly one. */
export function getBackfillStatus(state: SyncState): BackfillStatus | null {
  if (!state.backfill || state.backfill.reason === 'weekly') return null;
  return {
    fraction: getReadFraction(state),
    // Until the first recent nights are stored, Today has a loading state of its own.
    isSilent: state.backfill.reason !== 'full' || state.lastSyncAt === null,
  };
}

function getReadFraction({ backfill, earliestSleepTime, lastSyncAt }: SyncState): number {
  if (!backfill?.oldestReadNightId || earliestSleepTime === null || lastSyncAt === null) return 0;
  const readMs = lastSyncAt - Date.parse(backfill.oldestReadNightId);
  return clamp(readMs / (lastSyncAt - earliestSleepTime), 0, 1);
}
