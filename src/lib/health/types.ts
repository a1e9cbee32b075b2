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

/** The phone's health store. All times are epoch milliseconds. Reads resolve and never reject. */
export interface HealthSource {
  readonly healthStoreKind: HealthStoreKind;
  /** Shows the system's permission dialog for sleep and heart rate. Rejects on a native error. */
  requestAccess(): Promise<void>;
  /** Rejects on a native error. */
  getAccessStatus(): Promise<HealthAccessStatus>;
  /** Returns at least every sample that overlaps `from`..`to`, in any order. */
  readSleep(from: number, to: number): Promise<HealthResult<SleepSample[]>>;
  /** Returns the samples within `from`..`to`, in any order. */
  readHeartRate(from: number, to: number): Promise<HealthResult<HeartSample[]>>;
  /** Returns the start of the oldest readable sleep sample, or null when there is none. */
  getEarliestSleepTime(): Promise<HealthResult<number | null>>;
  /** Returns the time before which the user withheld sleep, or null when no limit is known. */
  getReadableHistoryStart(): Promise<HealthResult<number | null>>;
  /** Opens the system screen on which access is granted, or Health Connect is installed. */
  openAccessSettings(): Promise<void>;
  /** Opens the health store's own app. Rejects when it cannot be opened. */
  openHealthApp(): Promise<void>;
}
