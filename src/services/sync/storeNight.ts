import { isEqual } from 'es-toolkit/predicate';
import { lacksHeartRate, reduceHeartSamples } from '@/domain/nights/heart';
import { applyHeartSamples, findHeartRateInterval } from '@/domain/nights/recordings';
import { mergeProtectedNight } from '@/domain/nights/replacement';
import type { BuiltNight, RecordedNight } from '@/domain/nights/types';
import type { SleepSample } from '@/domain/samples';
import type { DateKey } from '@/domain/time';
import type { Journal } from '../journal/journal';
import type { NightRecord } from '../journal/NightRepository';

/** One successful read of sleep. */
export interface SleepRead {
  samples: readonly SleepSample[];
  /** The time before which the user withheld sleep. */
  readableStart: number;
  firstRecentId: DateKey;
  time: number;
}

/** True when the absence of `night` from the health store does not mean that the user deleted it. */
export function isProtected(night: RecordedNight, read: SleepRead): boolean {
  return night.origin === 'restore' || night.id < read.firstRecentId;
}

/**
 * Writes `built` if it differs from the stored night and may replace it, and queues the night if it
 * needs heart rate. It is synchronous, because a restore can write between any two tasks.
 */
export function storeNight(journal: Journal, built: BuiltNight, read: SleepRead): void {
  const stored = findRecord(journal, built.summary.id);
  const record = mergeRecord(journal, stored, built, read);
  const { id } = record.night;
  if (needsHeartRate(record, stored, read) && !journal.tables.heartQueue.hasRow(id)) {
    journal.tables.heartQueue.setRow(id, true);
  }
  if (record !== stored && !isRecordStored(journal, record)) journal.nights.saveRecords([record]);
}

function findRecord({ nights }: Journal, id: DateKey): NightRecord | undefined {
  const night = nights.getRecordedNight(id);
  return (
    night && { night, timeline: nights.getRecordedTimeline(id), heart: nights.getHeartSamples(id) }
  );
}

/** Returns `stored` itself when `built` may not replace it. */
function mergeRecord(
  journal: Journal,
  stored: NightRecord | undefined,
  built: BuiltNight,
  read: SleepRead,
): NightRecord {
  if (!stored) {
    // The heart rate of an unreadable night may still be readable.
    const heart = journal.nights.getHeartSamples(built.summary.id);
    return createRecord(built, { origin: 'healthStore', importedAt: read.time }, heart);
  }
  if (stored.night.inBedStart < read.readableStart) return stored;
  if (!isProtected(stored.night, read)) return replaceRecord(stored, built);
  const merged = mergeProtectedNight(stored.night, stored.timeline, built, read.samples);
  return merged ? replaceRecord(stored, merged) : stored;
}

function replaceRecord({ night, heart }: NightRecord, built: BuiltNight): NightRecord {
  const { summary } = built;
  const hasSameTimes =
    night.inBedEnd === summary.inBedEnd && night.utcOffsetMin === summary.utcOffsetMin;
  // After travel, the phone's zone no longer shows a clock change during that night.
  const { wakeUtcOffsetMin } = hasSameTimes ? night : summary;
  // A restored night keeps its origin, so it stays protected.
  return createRecord({ ...built, summary: { ...summary, wakeUtcOffsetMin } }, night, heart);
}

function createRecord(
  { summary, timeline }: BuiltNight,
  { origin, importedAt }: Pick<RecordedNight, 'origin' | 'importedAt'>,
  storedHeart: NightRecord['heart'],
): NightRecord {
  const interval = findHeartRateInterval(timeline);
  const heart = interval ? reduceHeartSamples(storedHeart, interval) : [];
  return { night: applyHeartSamples({ ...summary, origin, importedAt }, heart), timeline, heart };
}

function needsHeartRate(
  record: NightRecord,
  stored: NightRecord | undefined,
  read: SleepRead,
): boolean {
  const interval = findHeartRateInterval(record.timeline);
  if (!interval) return false;
  const hasChanged = !stored || !isEqual(interval, findHeartRateInterval(stored.timeline));
  return hasChanged || lacksHeartRate(record.heart, interval, read.time);
}

function isRecordStored({ tables }: Journal, { night, timeline, heart }: NightRecord): boolean {
  return (
    tables.nights.isRowStored(night.id, night) &&
    tables.timelines.isRowStored(night.id, timeline) &&
    tables.heart.isRowStored(night.id, heart)
  );
}
