import { omit } from 'es-toolkit/object';
import type { ManualNight } from '@/domain/nights/manualNight';
import type { NightNote, Tag } from '@/domain/notes';
import type { DateKey } from '@/domain/time';
import { processInBatches } from '@/lib/scheduling';
import type { NightRecord } from '../journal/NightRepository';
import type { ParsedRow, ParsedTables } from './exportFormat';
import { RestoreFileError } from './restoreProblem';

const ROW_BATCH_SIZE = 10_000;
const NIGHT_BATCH_SIZE = 100;

/** The content of an export file, consistent in itself and in the form that storage takes. */
export interface Backup {
  records: NightRecord[];
  notes: NightNote[];
  tags: Tag[];
  manualNights: ManualNight[];
  exclusions: ParsedRow<'exclusions'>[];
}

/** Joins the rows of `tables`. Throws a `RestoreFileError` for a duplicate or a broken reference. */
export async function assembleBackup(tables: ParsedTables): Promise<Backup> {
  const { notes, tags, exclusions } = tables;
  requireUnique('nights', 'id', tables.nights);
  requireUnique('tags', 'id', tags);
  requireUnique('notes', 'nightId', notes);
  requireUnique('manualNights', 'nightId', tables.manualNights);
  requireUnique('exclusions', 'nightId', exclusions);

  const tagIds = new Set(tags.map(({ id }) => id));
  requireEach('notes', 'tagIds', notes, (note) => note.tagIds.every((id) => tagIds.has(id)));
  const manualIds = new Set(tables.manualNights.map(({ nightId }) => nightId));
  requireEach('nights', 'isManual', tables.nights, (row) => !row.isManual || manualIds.has(row.id));
  requireEach(
    'manualNights',
    'recorded',
    tables.manualNights,
    ({ nightId, recorded }) => recorded === null || recorded.night.id === nightId,
  );

  const manualNights = tables.manualNights.map((row) => omit(row, ['recorded']));
  return { records: await assembleRecords(tables), notes, tags, manualNights, exclusions };
}

async function assembleRecords(tables: ParsedTables): Promise<NightRecord[]> {
  const recordsById = new Map(tables.nights.map((row) => [row.id, createRecord(row)]));
  const getRecord = (table: string, index: number, nightId: DateKey): NightRecord =>
    recordsById.get(nightId) ?? rejectField(table, index, 'nightId');

  await forEachRow(tables.segments, ({ nightId, start, end, stage }, index) =>
    getRecord('segments', index, nightId).timeline.segments.push({ stage, start, end }),
  );
  await forEachRow(tables.heart, ({ nightId, time, bpm }, index) =>
    getRecord('heart', index, nightId).heart.push({ time, bpm }),
  );

  // A manual night is rebuilt from its entry and from the recorded night beneath it, if any.
  for (const { id, isManual } of tables.nights) if (isManual) recordsById.delete(id);
  for (const { nightId, recorded } of tables.manualNights) {
    if (!recorded || recordsById.has(nightId)) continue;
    const record = createRecord(recorded.night);
    record.timeline.segments = recorded.segments.map((row) => omit(row, ['nightId']));
    recordsById.set(nightId, record);
  }

  const records = [...recordsById.values()];
  await processInBatches(records, NIGHT_BATCH_SIZE, (batch) => {
    for (const { timeline, heart } of batch) {
      timeline.segments.sort((a, b) => a.start - b.start);
      heart.sort((a, b) => a.time - b.time);
    }
  });
  return records;
}

function createRecord(row: ParsedRow<'nights'>): NightRecord {
  return {
    night: { ...omit(row, ['isManual', 'naps']), origin: 'restore' },
    timeline: { segments: [], naps: row.naps },
    heart: [],
  };
}

async function forEachRow<Row>(
  rows: readonly Row[],
  visitRow: (row: Row, index: number) => void,
): Promise<void> {
  let index = 0;
  await processInBatches(rows, ROW_BATCH_SIZE, (batch) => {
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
