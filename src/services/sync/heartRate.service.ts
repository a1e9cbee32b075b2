import { isEqual } from 'es-toolkit/predicate';
import { reduceHeartSamples, type HeartSample } from '@/domain/nights/heart';
import { applyHeartSamples, findHeartRateInterval } from '@/domain/nights/recordings';
import type { Interval } from '@/domain/intervals';
import type { DateKey } from '@/domain/time';
import { yieldToUi } from '@/lib/scheduling';
import type { Journal } from '../journal/journal';
import { readValue, SyncInterruption, type SyncContext } from './healthReader';

/** More than the recent nights, which every sync can queue again, so that older ones are reached. */
const MAX_NIGHT_COUNT_WITH_QUOTA = 45;
const NIGHT_COUNT_PER_TASK = 8;
const ALL_TIME: Interval = { start: -Infinity, end: Infinity };

/**
 * Reads heart rate for the queued nights, newest first, and calls `onNightRead` after each. It never
 * rejects: after a failure, a refusal or an abort of `signal`, the rest stays queued.
 */
export async function syncHeartRate(
  context: SyncContext,
  signal: AbortSignal,
  onNightRead: () => void,
): Promise<void> {
  const { journal, health } = context;
  const maxNightCount = health.hasReadQuota ? MAX_NIGHT_COUNT_WITH_QUOTA : Infinity;
  try {
    const ids = journal.tables.heartQueue.listIds().reverse().slice(0, maxNightCount);
    for (const [index, id] of ids.entries()) {
      const interval = findHeartRateInterval(journal.nights.getRecordedTimeline(id));
      const samples = interval ? await readHeartSamples(context, interval) : [];
      // A later sync may have changed the night during the read.
      if (signal.aborted) return;
      addHeartSamples(journal, id, samples);
      journal.tables.heartQueue.removeRow(id);
      onNightRead();
      if ((index + 1) % NIGHT_COUNT_PER_TASK === 0) await yieldToUi();
    }
  } catch (error) {
    const isRefusal = error instanceof SyncInterruption && error.outcome.kind === 'noAccess';
    if (!isRefusal) journal.logger.logError('Syncing heart rate failed', error);
  }
}

/** Reduces each page as it arrives, so that memory use does not depend on the sampling rate. */
async function readHeartSamples(
  { health }: SyncContext,
  interval: Interval,
): Promise<HeartSample[]> {
  let samples: HeartSample[] = [];
  await readValue((signal) =>
    health.readHeartRate(interval.start, interval.end, signal, (page) => {
      samples = reduceHeartSamples(samples.concat(page), interval);
    }),
  );
  return samples;
}

/** Adds to the stored samples, which the health store may no longer hold. */
function addHeartSamples({ nights, tables }: Journal, id: DateKey, samples: HeartSample[]): void {
  const night = tables.nights.getRow(id);
  if (!night) return;
  const heart = reduceHeartSamples(nights.getHeartSamples(id).concat(samples), ALL_TIME);
  const updatedNight = applyHeartSamples(night, heart);
  if (!tables.heart.isRowStored(id, heart)) tables.heart.setRow(id, heart);
  if (!isEqual(updatedNight, night)) tables.nights.setRow(id, updatedNight);
}
