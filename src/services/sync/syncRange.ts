import { groupBy } from 'es-toolkit/array';
import { range as listIntegers } from 'es-toolkit/math';
import { getNightUtcOffsetMin } from '@/domain/dateFormat';
import { buildNights } from '@/domain/nights/buildNights';
import { getLowestBpm, selectHeartSamples, type HeartSample } from '@/domain/nights/heart';
import type { BuiltNight, NightSummary } from '@/domain/nights/types';
import type { SleepSample } from '@/domain/samples';
import { DAY_MS, HOUR_MS, isDateInRange, listDates, shiftDate } from '@/domain/time';
import type { DateKey, DateRange } from '@/domain/time';
import { processInBatches, yieldToUi } from '@/lib/scheduling';
import type { Journal } from '../journal/journal';
import type { NightRecord } from '../journal/NightRepository';
import { getToday } from '../journal/view';
import { readValue, requireAccess, SyncInterruption, type SyncContext } from './healthReader';

export const MAX_DELETION_AGE_DAYS = 28;
const WRITE_BATCH_SIZE = 10;
const TRAVEL_MARGIN_MS = 8 * HOUR_MS;

// Days from the UTC midnight of a night's date that cover its window, in any zone, and 24 h more.
const READ_DAYS_BEFORE = 2;
const READ_DAYS_AFTER = 3;

/**
 * Brings the stored nights of `range` in line with the health store. `readableStart` is the time
 * before which the user withheld sleep.
 */
export async function syncRange(
  context: SyncContext,
  range: DateRange,
  readableStart: number,
): Promise<void> {
  const { journal, health, clock } = context;
  const from = Date.parse(range.start) - READ_DAYS_BEFORE * DAY_MS;
  const to = Date.parse(range.end) + READ_DAYS_AFTER * DAY_MS;
  const samples = await readValue(() => health.readSleep(from, to));
  await yieldToUi();
  const builtNights = buildNights(
    applyStoredOffsets(context, samples, range),
    clock.getUtcOffsetMin,
  ).filter(({ summary }) => isDateInRange(summary.id, range));
  await yieldToUi();

  const heart = await readHeartRate(context, builtNights);
  const samplesByDay = groupBy(heart.samples, ({ time }) => Math.floor(time / DAY_MS));
  // A restore can write between any two tasks, so each check is in the same task as its write.
  await processInBatches(builtNights, WRITE_BATCH_SIZE, (batch) => {
    const records = batch
      .filter(({ summary }) => canReplace(journal, summary, readableStart))
      .map((built) => createRecord(context, built, samplesByDay));
    journal.nights.saveRecords(records.filter((record) => !isRecordStored(journal, record)));
  });

  // On iOS, access revoked during the sync looks like an empty read.
  await requireAccess(context);
  const foundIds = new Set(builtNights.map(({ summary }) => summary.id));
  const missingIds = listDates(range).filter((id) => !foundIds.has(id));
  removeDeletedNights(context, missingIds, readableStart);
  if (heart.interruption) throw heart.interruption;
}

/**
 * Gives a sample without a zone the offset of its night, if that was stored in another zone than
 * the phone's current one, so that travel never moves a night.
 */
function applyStoredOffsets(
  { journal, clock }: SyncContext,
  samples: readonly SleepSample[],
  range: DateRange,
): SleepSample[] {
  const foreignNights = listDates({
    start: shiftDate(range.start, -READ_DAYS_BEFORE),
    end: shiftDate(range.end, READ_DAYS_AFTER),
  })
    .flatMap((id) => journal.tables.nights.getRow(id) ?? [])
    .filter((night) => night.utcOffsetMin !== clock.getUtcOffsetMin(night.inBedStart));

  return samples.map((sample) => {
    if (sample.utcOffsetMin !== null) return sample;
    const night = foreignNights.find(
      ({ inBedStart, inBedEnd }) =>
        sample.start >= inBedStart - TRAVEL_MARGIN_MS &&
        sample.start <= inBedEnd + TRAVEL_MARGIN_MS,
    );
    return night ? { ...sample, utcOffsetMin: getNightUtcOffsetMin(sample.start, night) } : sample;
  });
}

function canReplace(journal: Journal, summary: NightSummary, readableStart: number): boolean {
  const stored = journal.tables.nights.getRow(summary.id);
  if (!stored) return true;
  if (stored.inBedStart < readableStart) return false;
  return stored.origin === 'healthStore' || summary.source === 'watch';
}

/** A refusal gives no samples. A failure ends the sync, but only after the nights are stored. */
async function readHeartRate(
  { health }: SyncContext,
  nights: readonly BuiltNight[],
): Promise<{ samples: HeartSample[]; interruption?: SyncInterruption }> {
  const times = nights
    .flatMap(({ summary }) => [summary.sleepOnset, summary.finalWake])
    .filter((time) => time !== null);
  if (times.length === 0) return { samples: [] };
  try {
    const from = Math.min(...times);
    return { samples: await readValue(() => health.readHeartRate(from, Math.max(...times) + 1)) };
  } catch (error) {
    if (!(error instanceof SyncInterruption)) throw error;
    return { samples: [], interruption: error.outcome.kind === 'noAccess' ? undefined : error };
  }
}

function createRecord(
  { journal, clock }: SyncContext,
  { summary, timeline }: BuiltNight,
  samplesByDay: Record<number, HeartSample[]>,
): NightRecord {
  const firstDay = Math.floor(summary.inBedStart / DAY_MS);
  const days = listIntegers(firstDay, Math.floor(summary.inBedEnd / DAY_MS) + 1);
  const readSamples = days.flatMap((day) => selectHeartSamples(samplesByDay[day] ?? [], summary));
  // HealthKit reports refused heart rate as an empty read, so no samples never wipes stored ones.
  const heart =
    readSamples.length > 0
      ? readSamples
      : selectHeartSamples(journal.nights.getHeartSamples(summary.id), summary);
  const stored = journal.tables.nights.getRow(summary.id);
  const hasSameTimes =
    stored?.inBedEnd === summary.inBedEnd && stored.utcOffsetMin === summary.utcOffsetMin;
  return {
    night: {
      ...summary,
      // After travel, the phone's zone no longer shows a clock change during that night.
      wakeUtcOffsetMin: hasSameTimes ? stored.wakeUtcOffsetMin : summary.wakeUtcOffsetMin,
      metrics: { ...summary.metrics, hrLowBpm: getLowestBpm(heart) },
      // A restored night stays protected from deletion when this phone has a version of it too.
      origin: stored?.origin ?? 'healthStore',
      importedAt: stored?.importedAt ?? clock.getTime(),
    },
    timeline,
    heart,
  };
}

function isRecordStored({ tables }: Journal, { night, timeline, heart }: NightRecord): boolean {
  return (
    tables.nights.isRowStored(night.id, night) &&
    tables.timelines.isRowStored(night.id, timeline) &&
    tables.heart.isRowStored(night.id, heart)
  );
}

function removeDeletedNights(
  context: SyncContext,
  missingIds: readonly DateKey[],
  readableStart: number,
): void {
  const { nights, tables } = context.journal;
  const oldestId = shiftDate(getToday(context.clock), -MAX_DELETION_AGE_DAYS);
  const deletedIds = missingIds.filter((id) => {
    if (id < oldestId) return false;
    const stored = tables.nights.getRow(id);
    // Heart rate is written first and removed last, so it marks what an interrupted write left.
    if (!stored) return !tables.nights.hasRow(id) && tables.heart.hasRow(id);
    return stored.origin === 'healthStore' && stored.inBedStart >= readableStart;
  });
  nights.removeRecords(deletedIds);
}
