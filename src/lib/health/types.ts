import type { SleepSample } from '@/domain/samples';
import type { HeartSample } from '@/domain/nights/heart';

export type HealthStoreKind = 'healthKit' | 'healthConnect';

/**
 * Read access to sleep.
 * - `unknown`: HealthKit returned no sample, which means either refused access or an empty store.
 * - `unavailable`: the phone has no health store.
 * - `installRequired`: Health Connect is missing or out of date.
 */
export type HealthAccessStatus =
  'granted' | 'denied' | 'unknown' | 'notRequested' | 'unavailable' | 'installRequired';

export type HealthResult<Value> =
  { kind: 'success'; value: Value } | { kind: 'denied' } | { kind: 'failed'; cause: unknown };

export type OnHeartPage = (samples: HeartSample[]) => void;

/**
 * The phone's health store. All times are epoch milliseconds. Reads resolve and never reject.
 * Once its `signal` is aborted, a read requests no further page and fails.
 */
export interface HealthSource {
  readonly healthStoreKind: HealthStoreKind;
  /** True when the store limits the number of reads in a period. */
  readonly hasReadQuota: boolean;
  /** Shows the system's permission dialog for sleep and heart rate. Rejects on a native error. */
  requestAccess(): Promise<void>;
  /** Rejects on a native error. */
  getAccessStatus(): Promise<HealthAccessStatus>;
  /** Returns at least every sample that overlaps `from`..`to`, in any order. */
  readSleep(from: number, to: number, signal: AbortSignal): Promise<HealthResult<SleepSample[]>>;
  /** Passes the samples within `from`..`to` to `onPage`, in any order. A sample can repeat. */
  readHeartRate(
    from: number,
    to: number,
    signal: AbortSignal,
    onPage: OnHeartPage,
  ): Promise<HealthResult<void>>;
  /** Returns the first start of a readable sleep sample from `from` on, or null for none. */
  getEarliestSleepTime(from: number): Promise<HealthResult<number | null>>;
  /** Returns the time before which the user withheld sleep, or null when no limit is known. */
  getReadableHistoryStart(): Promise<HealthResult<number | null>>;
  /** Opens the system screen on which access is granted, or Health Connect is installed. */
  openAccessSettings(): Promise<void>;
  /** Opens the health store's own app. Rejects when it cannot be opened. */
  openHealthApp(): Promise<void>;
}
