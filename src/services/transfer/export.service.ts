import { PERIOD_KINDS } from '@/domain/periods';
import type { Night } from '@/domain/nights/types';
import { formatInstant } from '@/domain/rowSchema';
import type { ExportFile, ExportFileFactory, ShareableFile } from '@/lib/files/types';
import { processInBatches, type OnProgress } from '@/lib/scheduling';
import type { Table } from '@/lib/storage/Table';
import { getSettings } from '../journal/journal';
import type { JournalView } from '../journal/view';
import { getNote } from '../note.service';
import { listReportPeriods } from '../report.service';
import { listTags } from '../tag.service';
import {
  EXPORT_VERSION,
  ROW_SCHEMAS,
  TABLE_NAMES,
  type ParsedRow,
  type TableName,
} from './exportFormat';
import {
  createNightRow,
  createRecordedRows,
  createReportRow,
  encodeHeartRows,
  encodeSegmentRows,
} from './exportRows';
import { writeExportFile } from './writeExportFile';

const NIGHT_BATCH_SIZE = 20;
const ENTRY_BATCH_SIZE = 100;
const REPORT_BATCH_SIZE = 2;
/** The tables that a restore reads, and `reports`. */
export const TABLE_COUNT = TABLE_NAMES.length + 1;

/** Writes the journal to a new file. A failure leaves no file. */
export function exportJournal(
  view: JournalView,
  files: ExportFileFactory,
  now: number,
  onProgress: OnProgress,
): Promise<ShareableFile> {
  return writeExportFile(files, `sleep-journal-${view.today}.json`, (file) =>
    writeJournal(view, file, now, onProgress),
  );
}

async function writeJournal(
  view: JournalView,
  file: ExportFile,
  now: number,
  onProgress: OnProgress,
): Promise<void> {
  const { journal } = view;
  const { nights, tables } = journal;
  const { preferredSourceName } = getSettings(journal);
  let writtenTableCount = 0;

  async function writeTable<Item>(
    name: TableName | 'reports',
    items: readonly Item[],
    batchSize: number,
    createRows: (item: Item) => object[],
  ): Promise<void> {
    let separator = '';
    let writtenItemCount = 0;
    file.appendText(`,\n"${name}":[`);
    await processInBatches(items, batchSize, (batch) => {
      if (journal.generation.isErased) throw new Error('The journal was erased during the export');
      const lines = batch.flatMap(createRows).map((row) => `\n${JSON.stringify(row)}`);
      if (lines.length > 0) {
        file.appendText(separator + lines.join(','));
        separator = ',';
      }
      writtenItemCount += batch.length;
      onProgress((writtenTableCount + writtenItemCount / items.length) / TABLE_COUNT);
    });
    file.appendText('\n]');
    writtenTableCount++;
  }

  function writeEntries<Row>(
    name: TableName,
    table: Table<Row>,
    encodeRow: (row: Row, id: string) => object | null,
  ): Promise<void> {
    return writeTable(name, table.listIds(), ENTRY_BATCH_SIZE, (id) => {
      const row = table.getRow(id);
      const encoded = row && encodeRow(row, id);
      return encoded ? [encoded] : [];
    });
  }

  file.appendText(`{"version":${EXPORT_VERSION},"exportedAt":"${formatInstant(now)}"`);
  // Later tables follow these lists, so a change to the journal meanwhile breaks no reference.
  const writtenNights: Night[] = [];
  const manualNights: ParsedRow<'manualNights'>[] = [];
  const tagsById = new Map(listTags(journal).map((tag) => [tag.id, tag]));

  await writeTable('nights', nights.listNightIds(), NIGHT_BATCH_SIZE, (id) => {
    const night = nights.getNight(id);
    const manual = tables.manualNights.getRow(id);
    if (manual) {
      const recorded = night?.origin === 'manual' ? createRecordedRows(journal, id) : null;
      manualNights.push({ ...manual, recorded });
    }
    if (!night) return [];
    writtenNights.push(night);
    return [ROW_SCHEMAS.nights.encode(createNightRow(journal, night))];
  });
  await writeTable('segments', writtenNights, NIGHT_BATCH_SIZE, (night) =>
    encodeSegmentRows(night, nights.getTimeline(night.id)),
  );
  await writeTable('heart', writtenNights, NIGHT_BATCH_SIZE, ({ id }) =>
    encodeHeartRows(journal, id),
  );
  await writeTable('notes', tables.notes.listIds(), ENTRY_BATCH_SIZE, (id) => {
    const note = getNote(journal, id);
    if (!note) return [];
    for (const tag of note.tags) tagsById.set(tag.id, tag);
    return [ROW_SCHEMAS.notes.encode(note)];
  });
  await writeTable('tags', [...tagsById.values()], ENTRY_BATCH_SIZE, (tag) => [
    ROW_SCHEMAS.tags.encode(tag),
  ]);
  await writeTable(
    'reports',
    listReportPeriods(view, PERIOD_KINDS, Infinity),
    REPORT_BATCH_SIZE,
    (period) => [createReportRow(view, period)],
  );
  await writeTable('manualNights', manualNights, NIGHT_BATCH_SIZE, (row) => [
    ROW_SCHEMAS.manualNights.encode(row),
  ]);
  await writeEntries('corrections', tables.corrections, (row) =>
    ROW_SCHEMAS.corrections.encode(row),
  );
  await writeEntries('exclusions', tables.exclusions, (row, nightId) =>
    row.isExcluded ? ROW_SCHEMAS.exclusions.encode({ nightId, ...row }) : null,
  );
  await writeEntries('inclusions', tables.exclusions, (row, nightId) =>
    row.isExcluded ? null : ROW_SCHEMAS.inclusions.encode({ nightId, ...row }),
  );
  await writeEntries('acceptedChanges', tables.acceptedChanges, (row) =>
    ROW_SCHEMAS.acceptedChanges.encode(row),
  );
  await writeEntries('experiments', tables.experiments, (row) =>
    ROW_SCHEMAS.experiments.encode(row),
  );
  const sourceNames = preferredSourceName === null ? [] : [preferredSourceName];
  await writeTable('preferredSources', sourceNames, ENTRY_BATCH_SIZE, (sourceName) => [
    ROW_SCHEMAS.preferredSources.encode({ sourceName }),
  ]);
  file.appendText('}\n');
}
