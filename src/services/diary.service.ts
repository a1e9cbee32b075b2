import { createDiaryBar } from '@/domain/diary/diaryBar';
import type { DiaryEntry } from '@/domain/diary/diaryEntry';
import { renderDiary, type DiaryOptions, type DiaryRow } from '@/domain/diary/diaryHtml';
import { getLaterDate, listDates, shiftDate, type DateKey, type DateRange } from '@/domain/time';
import type { FileAccess, ShareableFile } from '@/lib/files/types';
import { processInBatches } from '@/lib/scheduling';
import type { Journal } from './journal/journal';
import type { JournalView } from './journal/view';
import { getNote } from './note.service';

const PREVIEW_DATE_COUNT = 14;
const DATE_BATCH_SIZE = 14;

export interface DiaryPreview {
  nightCount: number;
  /** The last 14 dates of the range at most. */
  rows: DiaryRow[];
}

export function getDiaryEntry(journal: Journal, date: DateKey): DiaryEntry {
  const note = getNote(journal, date);
  return {
    date,
    night: journal.nights.getNight(date),
    timeline: journal.nights.getTimeline(date),
    rating: note?.rating ?? null,
    tagLabels: note?.tags.map(({ label }) => label) ?? [],
    noteText: note?.text ?? '',
  };
}

export function getDiaryPreview({ journal }: JournalView, range: DateRange): DiaryPreview {
  const start = getLaterDate(range.start, shiftDate(range.end, 1 - PREVIEW_DATE_COUNT));
  return {
    nightCount: journal.nights.listNights(range).length,
    rows: createRows(
      listSurroundingDates({ ...range, start }).map((date) => getDiaryEntry(journal, date)),
    ),
  };
}

export async function exportDiary(
  { journal, locale }: JournalView,
  files: FileAccess,
  options: DiaryOptions,
): Promise<ShareableFile> {
  const { range } = options;
  const entries: DiaryEntry[] = [];
  await processInBatches(listSurroundingDates(range), DATE_BATCH_SIZE, (dates) => {
    entries.push(...dates.map((date) => getDiaryEntry(journal, date)));
  });
  const html = renderDiary(createRows(entries), options, locale);
  return files.createPdfFile(`sleep-diary-${range.start}-to-${range.end}.pdf`, html);
}

/** Adds the dates on both sides of `range`, whose sleep can reach into its first and last bar. */
function listSurroundingDates({ start, end }: DateRange): DateKey[] {
  return listDates({ start: shiftDate(start, -1), end: shiftDate(end, 1) });
}

/** Returns a row for each of the consecutive `entries` but the first and the last. */
function createRows(entries: DiaryEntry[]): DiaryRow[] {
  return entries.slice(1, -1).map((entry, index) => ({
    ...entry,
    bar: createDiaryBar(entry.date, entries.slice(index, index + 3)),
  }));
}
