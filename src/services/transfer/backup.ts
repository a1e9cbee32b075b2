import { omit } from 'es-toolkit/object';
import { recordedNightRow, timelineRow } from '@/domain/nights/types';
import { countCharacters, MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '@/domain/notes';
import { MIN_NIGHT_ID } from '@/domain/syncState';
import type { DateKey } from '@/domain/time';
import { processInBatches, yieldToUi } from '@/lib/scheduling';
import type { NightRecord } from '../journal/NightRepository';
import type { ParsedRow, ParsedTables, RecordedRows } from './exportFormat';
import { RestoreFileError } from './restoreProblem';

const ROW_BATCH_SIZE = 10_000;
const NIGHT_BATCH_SIZE = 200;
const MIN_YEAR = '1970';
const MAX_YEAR = '2200';

/** The content of an export file, consistent in itself, with each recorded night in one piece. */
export interface Backup extends Omit<ParsedTables, 'nights' | 'segments' | 'heart'> {
  records: NightRecord[];
}

/** Joins the rows of `tables`. Throws a `RestoreFileError` for a duplicate or a broken reference. */
export async function assembleBackup(tables: ParsedTables): Promise<Backup> {
  const { nights, notes, tags, manualNights } = tables;
  requireUnique('nights', 'id', nights);
  requireUnique('tags', 'id', tags);
  requireUnique('notes', 'nightId', notes);
  requireUnique('manualNights', 'nightId', manualNights);
  requireUnique('experiments', 'id', tables.experiments);
  requireUnique('corrections', 'nightId', tables.corrections);
  requireUnique('exclusions', 'nightId', tables.exclusions);

  requireEach('nights', 'id', nights, ({ id }) => id < MAX_YEAR);
  requireEach('manualNights', 'nightId', manualNights, ({ nightId }) => isPlausibleDate(nightId));
  requireEach('corrections', 'nightId', tables.corrections, ({ nightId }) =>
    isPlausibleDate(nightId),
  );
  requireEach('notes', 'text', notes, ({ text }) => isWithinLength(text, MAX_NOTE_LENGTH));
  requireEach(
    'tags',
    'label',
    tags,
    ({ label }) => label.trim() !== '' && isWithinLength(label, MAX_LABEL_LENGTH),
  );

  const tagIds = new Set(tags.map(({ id }) => id));
  requireEach('notes', 'tagIds', notes, (note) => note.tagIds.every((id) => tagIds.has(id)));
  const manualIds = new Set(manualNights.map(({ nightId }) => nightId));
  requireEach('nights', 'isManual', nights, (row) => !row.isManual || manualIds.has(row.id));
  requireEach('manualNights', 'recorded', manualNights, (row) =>
    isRecordedOn(row.nightId, row.recorded),
  );
  requireEach('nights', 'recorded', nights, (row) => isRecordedOn(row.id, row.recorded));

  await yieldToUi();
  const records = await assembleRecords(tables);
  return { ...omit(tables, ['nights', 'segments', 'heart']), records };
}

async function assembleRecords(tables: ParsedTables): Promise<NightRecord[]> {
  const recordsById = new Map<DateKey, NightRecord>();
  const getRecord = (table: string, index: number, nightId: DateKey): NightRecord =>
    recordsById.get(nightId) ?? rejectField(table, index, 'nightId');

  await forEachRow(tables.nights, NIGHT_BATCH_SIZE, (row) =>
    recordsById.set(row.id, createRecord(row)),
  );
  await forEachRow(tables.segments, ROW_BATCH_SIZE, ({ nightId, ...segment }, index) =>
    getRecord('segments', index, nightId).timeline.segments.push(segment),
  );
  await forEachRow(tables.heart, ROW_BATCH_SIZE, ({ nightId, ...sample }, index) =>
    getRecord('heart', index, nightId).heart.push(sample),
  );

  // The user's version of a night is computed again, from their entry and the recorded night.
  const manualRecorded = new Map(tables.manualNights.map((row) => [row.nightId, row.recorded]));
  await forEachRow(tables.nights, NIGHT_BATCH_SIZE, (row) => {
    const recorded = row.isManual ? manualRecorded.get(row.id) : row.recorded;
    if (recorded === null) recordsById.delete(row.id);
    if (!recorded) return;
    const record = createRecord(recorded.night);
    record.timeline.segments = recorded.segments.map((row) =>
      omit(row, ['id', 'nightId', 'sourceName']),
    );
    record.heart = recordsById.get(row.id)?.heart ?? [];
    recordsById.set(row.id, record);
  });

  const records = [...recordsById.values()].filter(({ night }) => night.id >= MIN_NIGHT_ID);
  await forEachRow(records, NIGHT_BATCH_SIZE, ({ timeline, heart }) => {
    timeline.segments.sort((a, b) => a.start - b.start);
    heart.sort((a, b) => a.time - b.time);
  });
  return records;
}

function createRecord(row: ParsedRow<'nights'>): NightRecord {
  // Each schema takes its own fields of `row`.
  return {
    night: recordedNightRow.stored.parse({ ...row, origin: 'restore' }),
    timeline: timelineRow.stored.parse({ ...row, segments: [] }),
    heart: [],
  };
}

function isRecordedOn(nightId: DateKey, recorded: RecordedRows | undefined): boolean {
  return !recorded || recorded.night.id === nightId;
}

/** Reports are listed from the first night on, so one in the year 1 would give thousands. */
function isPlausibleDate(date: DateKey): boolean {
  return date >= MIN_YEAR && date < MAX_YEAR;
}

function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countCharacters(text.trim()) <= maxLength;
}

async function forEachRow<Row>(
  rows: readonly Row[],
  batchSize: number,
  visitRow: (row: Row, index: number) => void,
): Promise<void> {
  let index = 0;
  await processInBatches(rows, batchSize, (batch) => {
    for (const row of batch) visitRow(row, index++);
  });
}

function requireUnique<Row>(table: string, field: keyof Row & string, rows: readonly Row[]): void {
  const lastIndexes = new Map(rows.map((row, index) => [row[field], index]));
  requireEach(table, field, rows, (row, index) => lastIndexes.get(row[field]) === index);
}

function requireEach<Row>(
  table: string,
  field: string,
  rows: readonly Row[],
  isValid: (row: Row, index: number) => boolean,
): void {
  const invalidIndex = rows.findIndex((row, index) => !isValid(row, index));
  if (invalidIndex >= 0) rejectField(table, invalidIndex, field);
}

function rejectField(table: string, index: number, field: string): never {
  throw new RestoreFileError({ kind: 'invalidField', path: `${table}[${index}].${field}` });
}
