import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';
import type { Clock } from '@/lib/device/types';
import type { HealthAccessStatus, HealthResult, HealthSource } from '@/lib/health/types';
import type { Journal } from '../journal/journal';

const READ_TIMEOUT_MS = 20_000;

export interface SyncContext {
  journal: Journal;
  health: HealthSource;
  clock: Clock;
}

export interface SyncFailure {
  kind: 'failed';
  /** `write` is a write that the phone refused, and `unexpected` is a defect of the app. */
  reason: 'timeout' | 'read' | 'write' | 'unexpected';
  cause: unknown;
}

export type SyncOutcome =
  | { kind: 'completed' }
  | { kind: 'noAccess'; status: Exclude<HealthAccessStatus, 'granted'> }
  | SyncFailure
  | { kind: 'erased' };

/** Ends a sync early with `outcome`. */
export class SyncInterruption extends Error {
  constructor(readonly outcome: SyncOutcome) {
    super(`Sync ended early with outcome "${outcome.kind}"`, {
      cause: outcome.kind === 'failed' ? outcome.cause : undefined,
    });
  }
}

export async function requireAccess({ health }: SyncContext): Promise<void> {
  const status = await callWithTimeout(() => health.getAccessStatus());
  if (status !== 'granted') throw new SyncInterruption({ kind: 'noAccess', status });
}

/** Returns the value of `read`. Any other result, or none within the timeout, ends the sync. */
export async function readValue<Value>(
  read: (signal: AbortSignal) => Promise<HealthResult<Value>>,
): Promise<Value> {
  const result = await callWithTimeout(read);
  switch (result.kind) {
    case 'success':
      return result.value;
    case 'denied':
      throw new SyncInterruption({ kind: 'noAccess', status: 'denied' });
    case 'failed':
      throw new SyncInterruption({ kind: 'failed', reason: 'read', cause: result.cause });
  }
}

/** Aborts the signal of `call` when it is abandoned. */
async function callWithTimeout<Value>(
  call: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> {
  const controller = new AbortController();
  try {
    return await withTimeout(() => call(controller.signal), READ_TIMEOUT_MS);
  } catch (cause) {
    controller.abort();
    const reason = cause instanceof TimeoutError ? 'timeout' : 'read';
    throw new SyncInterruption({ kind: 'failed', reason, cause });
  }
}
