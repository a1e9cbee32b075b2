import Papa from 'papaparse';
import { createCsvRow } from '@/domain/diary/csvColumns';
import { hasNight } from '@/domain/diary/diaryEntry';
import { scoreNight } from '@/domain/score';
import type { ExportFileFactory, ShareableFile } from '@/lib/files/types';
import { processInBatches, type OnProgress } from '@/lib/scheduling';
import { getDiaryEntry } from '../diary.service';
import { getBaselineSource } from '../journal/journal';
import type { JournalView } from '../journal/view';
import { writeExportFile } from './writeExportFile';

const NIGHT_BATCH_SIZE = 15;
const NEWLINE = '\r\n';
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Writes one row for each night, oldest first. */
export function exportCsv(
  { journal, today }: JournalView,
  files: ExportFileFactory,
  onProgress: OnProgress,
): Promise<ShareableFile> {
  const nightIds = journal.nights.listNightIds();
  const baselineSource = getBaselineSource(journal);
  let hasHeader = false;
  let readCount = 0;

  return writeExportFile(files, `sleep-journal-${today}.csv`, async (file) => {
    file.appendText(BYTE_ORDER_MARK);
    await processInBatches(nightIds, NIGHT_BATCH_SIZE, (ids) => {
      const rows = ids
        .map((id) => getDiaryEntry(journal, id))
        .filter(hasNight)
        .map((entry) =>
          createCsvRow(entry, scoreNight(entry.night, baselineSource)?.total ?? null),
        );
      if (rows.length > 0) {
        const options = { header: !hasHeader, newline: NEWLINE, escapeFormulae: FORMULA_PATTERN };
        file.appendText(Papa.unparse(rows, options) + NEWLINE);
        hasHeader = true;
      }
      readCount += ids.length;
      onProgress(readCount / nightIds.length);
    });
  });
}
