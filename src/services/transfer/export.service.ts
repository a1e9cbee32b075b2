import { uniqBy } from 'es-toolkit/array';
import { PERIOD_KINDS } from '@/domain/periods';
import type { Night } from '@/domain/nights/types';
import type { Tag } from '@/domain/notes';
import type { ExportFile, FileAccess } from '@/lib/files/types';
import { processInBatches } from '@/lib/scheduling';
import type { JournalView } from '../journal/view';
import { getNote } from '../note.service';
import { listReportPeriods } from '../report.service';
import { listTags } from '../tag.service';
import { EXPORT_VERSION, type FileRow } from './exportFormat';
import * as rows from './exportRows';

const NIGHT_BATCH_SIZE = 20;
const ENTRY_BATCH_SIZE = 200;
const REPORT_BATCH_SIZE = 4;
const TABLE_COUNT = 8;

/** Receives the finished fraction of a long task, in 0..1. */
export type OnProgress = (fraction: number) => void;

/** Writes the journal to a new file, in place of earlier ones. A failure leaves no file. */
export async function exportJournal(
  view: JournalView,
  files: FileAccess,
  now: number,
  onProgress: OnProgress,
): Promise<ExportFile> {
  files.deleteTemporaryFiles();
  const file = files.createExportFile(`sleep-journal-${view.today}.json`);
  try {
    await writeJournal(view, file, now, onProgress).finally(() => file.close());
  } catch (error) {
    files.deleteTemporaryFiles();
    throw error;
  }
  return file;
}

async function writeJournal(
  view: JournalView,
  file: ExportFile,
  now: number,
  onProgress: OnProgress,
): Promise<void> {
  const { journal } = view;
  const { nights, tables } = journal;
  let writtenTableCount = 0;

  async function writeTable<Item>(
    name: string,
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

  file.appendText(`{"version":${EXPORT_VERSION},"exportedAt":"${rows.formatInstant(now)}"`);
  // Later tables follow these lists, so a change to the journal meanwhile breaks no reference.
  const writtenNights: Night[] = [];
  const manualNightRows: FileRow<'manualNights'>[] = [];
  const referencedTags: Tag[] = [];
  await writeTable('nights', nights.listNightIds(), NIGHT_BATCH_SIZE, (id) => {
    manualNightRows.push(...rows.createManualNightRows(journal, id));
    const night = nights.getNight(id);
    if (!night) return [];
    writtenNights.push(night);
    return [rows.createNightRow(night, nights.getTimeline(id))];
  });
  await writeTable('segments', writtenNights, NIGHT_BATCH_SIZE, (night) =>
    rows.createSegmentRows(night, nights.getTimeline(night.id)),
  );
  await writeTable('heart', writtenNights, NIGHT_BATCH_SIZE, ({ id }) =>
    rows.createHeartRows(journal, id),
  );
  await writeTable('notes', tables.notes.listIds(), ENTRY_BATCH_SIZE, (id) => {
    const note = getNote(journal, id);
    if (!note) return [];
    referencedTags.push(...note.tags);
    return [rows.createNoteRow(note)];
  });
  const tags = uniqBy([...listTags(journal), ...referencedTags], ({ id }) => id);
  await writeTable('tags', tags, ENTRY_BATCH_SIZE, (tag) => [rows.createTagRow(tag)]);
  const periods = listReportPeriods(view, PERIOD_KINDS, Infinity);
  await writeTable('reports', periods, REPORT_BATCH_SIZE, (period) => [
    rows.createReportRow(view, period),
  ]);
  await writeTable('manualNights', manualNightRows, ENTRY_BATCH_SIZE, (row) => [row]);
  await writeTable('exclusions', tables.exclusions.listIds(), ENTRY_BATCH_SIZE, (id) =>
    rows.createExclusionRows(journal, id),
  );
  file.appendText('}\n');
}
