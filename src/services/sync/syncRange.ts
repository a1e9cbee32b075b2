import { buildNights } from '@/domain/nights/buildNights';
import { isNightInRead } from '@/domain/nights/replacement';
import { inferUtcOffsets } from '@/domain/nights/sampleOffsets';
import type { SleepSample } from '@/domain/samples';
import { MIN_SAMPLE_TIME, RECENT_DAY_COUNT } from '@/domain/syncState';
import { isDateInRange, listDates, shiftDate, type DateKey, type DateRange } from '@/domain/time';
import { processInBatches, yieldToUi } from '@/lib/scheduling';
import type { Journal } from '../journal/journal';
import { getToday } from '../journal/view';
import { readValue, requireAccess, type SyncContext } from './healthReader';
import { isProtected, storeNight, type SleepRead } from './storeNight';

const WRITE_BATCH_SIZE = 6;

/**
 * A night lies between the start of the day before its date and the end of its date, which is at
 * most 38 hours from the date's UTC midnight. The zone of its samples can come from 2 days further.
 */
const READ_MARGIN_DAY_COUNT = 4;

/**
 * Updates the stored nights of `range` from the health store. `readableStart` is the time before
 * which the user withheld sleep.
 */
export async function syncRange(
  context: SyncContext,
  range: DateRange,
  readableStart: number,
): Promise<void> {
  const { journal, clock } = context;
  const samples = await readSamples(context, range);
  await yieldToUi();
  const builtNights = buildNights(samples, clock.getUtcOffsetMin).filter(({ summary }) =>
    isDateInRange(summary.id, range),
  );
  await yieldToUi();

  const read: SleepRead = {
    samples,
    readableStart,
    firstRecentId: shiftDate(getToday(clock), -RECENT_DAY_COUNT),
    time: clock.getTime(),
  };
  await processInBatches(builtNights, WRITE_BATCH_SIZE, (batch) => {
    for (const built of batch) storeNight(journal, built, read);
  });

  // On iOS, access revoked during the sync looks like an empty read.
  await requireAccess(context);
  const builtIds = new Set(builtNights.map(({ summary }) => summary.id));
  removeNights(
    journal,
    listDates(range).filter((id) => !builtIds.has(id) && isObsolete(journal, id, read)),
  );
}

export function removeNights({ nights, tables }: Journal, ids: readonly DateKey[]): void {
  for (const id of ids) tables.heartQueue.removeRow(id);
  nights.removeRecords(ids);
}

async function readSamples(
  { journal, health }: SyncContext,
  range: DateRange,
): Promise<SleepSample[]> {
  const start = shiftDate(range.start, -READ_MARGIN_DAY_COUNT);
  const end = shiftDate(range.end, READ_MARGIN_DAY_COUNT);
  const allSamples = await readValue((signal) =>
    health.readSleep(Date.parse(start), Date.parse(end), signal),
  );
  const samples = allSamples.filter((sample) => sample.start >= MIN_SAMPLE_TIME);
  if (samples.every(({ utcOffsetMin }) => utcOffsetMin !== null)) return samples;
  const storedNights = listDates({ start, end }).flatMap(
    (id) => journal.tables.nights.getRow(id) ?? [],
  );
  return inferUtcOffsets(samples, storedNights);
}

/** True when what is stored for `id`, a date for which `read` gave no night, has to be removed. */
function isObsolete(journal: Journal, id: DateKey, read: SleepRead): boolean {
  const { tables } = journal;
  const stored = tables.nights.getRow(id);
  // Heart rate is written first and removed last, so it marks what an interrupted write left.
  if (!stored) return !tables.nights.hasRow(id) && tables.heart.hasRow(id);
  if (stored.inBedStart < read.readableStart) return false;
  if (!isProtected(stored, read)) return true;
  if (stored.origin === 'restore' || hasUserEntry(journal, id)) return false;
  // The same sleep is now a nap or another date's night, and would count twice.
  return isNightInRead(stored, read.samples);
}

function hasUserEntry({ tables }: Journal, id: DateKey): boolean {
  const { notes, corrections, manualNights, exclusions } = tables;
  return [notes, corrections, manualNights, exclusions].some((table) => table.hasRow(id));
}
