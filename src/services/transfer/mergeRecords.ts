import { isEqual } from 'es-toolkit/predicate';
import { reduceHeartSamples } from '@/domain/nights/heart';
import {
  applyHeartSamples,
  findHeartRateInterval,
  keepMissingRecordings,
} from '@/domain/nights/recordings';
import { isRicherNight } from '@/domain/nights/sources';
import { upgradeNight } from '@/domain/nights/upgradeNight';
import type { NightRecord } from '../journal/NightRepository';

export interface RecordMerge {
  record: NightRecord;
  /** False when the local night gains only heart rate. */
  hasGainedSleep: boolean;
}

/**
 * The richer night wins, and gains the other's sources, naps and heart rate. Returns null when
 * `restored` adds nothing to `local`.
 */
export function mergeRecords(local: NightRecord, restored: NightRecord): RecordMerge | null {
  const upgraded = { ...restored, night: upgradeNight(restored.night, () => restored.timeline) };
  if (isRicherNight(upgraded.night, local.night)) {
    return { record: extendRecord(upgraded, local), hasGainedSleep: true };
  }
  const record = extendRecord(local, upgraded);
  if (!isEqual(record.timeline, local.timeline)) {
    // With its origin unchanged, the next sync would drop what the health store lacks.
    const night = { ...record.night, origin: restored.night.origin };
    return { record: { ...record, night }, hasGainedSleep: true };
  }
  return record.heart.length > local.heart.length ? { record, hasGainedSleep: false } : null;
}

/** Adds the lowest heart rate to a night whose samples were read while it was being exported. */
export function completeRecord(record: NightRecord): NightRecord {
  const { night, heart } = record;
  return night.metrics.hrLowBpm === null
    ? { ...record, night: applyHeartSamples(night, heart) }
    : record;
}

function extendRecord(record: NightRecord, other: NightRecord): NightRecord {
  const built = { summary: record.night, timeline: record.timeline };
  const { summary, timeline } = keepMissingRecordings(built, other.night, other.timeline);
  const interval = findHeartRateInterval(timeline);
  const heart = interval ? reduceHeartSamples([...record.heart, ...other.heart], interval) : [];
  return { night: applyHeartSamples({ ...record.night, ...summary }, heart), timeline, heart };
}
