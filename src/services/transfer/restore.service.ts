import { uniqBy } from 'es-toolkit/array';
import { getLabelKey, isNoteEmpty, type NightNote } from '@/domain/notes';
import type { DateKey } from '@/domain/time';
import type { PickedFile } from '@/lib/files/types';
import { processInBatches } from '@/lib/scheduling';
import type { Table } from '@/lib/storage/Table';
import type { Journal } from '../journal/journal';
import type { NightRecord } from '../journal/NightRepository';
import { writeNote } from '../journal/noteRows';
import { createTag, listTags } from '../tag.service';
import { assembleBackup, type Backup } from './backup';
import type { OnProgress } from './export.service';
import { parseExportFile } from './parseExportFile';

const NIGHT_BATCH_SIZE = 20;
const ENTRY_BATCH_SIZE = 100;

/** What a restore would change. */
export interface RestorePreview {
  nightCount: number;
  newNoteCount: number;
  /** Notes on this phone that a newer one in the file replaces. */
  replacedNoteCount: number;
  tagCount: number;
  manualNightCount: number;
  exclusionCount: number;
}

/** Validates the whole of `file`, and closes it. Writes nothing. */
export async function readBackup(
  file: PickedFile,
  onProgress: OnProgress,
  signal?: AbortSignal,
): Promise<Backup> {
  try {
    return await assembleBackup(await parseExportFile(file, onProgress, signal));
  } finally {
    file.close();
  }
}

export async function previewRestore(journal: Journal, backup: Backup): Promise<RestorePreview> {
  const { records, notes, tags, manualNights, exclusions } = await selectChanges(journal, backup);
  const replacedNoteCount = notes.filter((note) =>
    journal.tables.notes.getRow(note.nightId),
  ).length;
  return {
    nightCount: records.length,
    newNoteCount: notes.length - replacedNoteCount,
    replacedNoteCount,
    tagCount: tags.length,
    manualNightCount: manualNights.length,
    exclusionCount: exclusions.length,
  };
}

/** Merges `backup` into `journal`. Running it again, also after an interruption, is safe. */
export async function restoreBackup(
  journal: Journal,
  backup: Backup,
  onProgress: OnProgress,
): Promise<void> {
  const { nights, tables } = journal;
  const changes = await selectChanges(journal, backup);

  for (const tag of changes.tags) {
    // The file's id is in use when that tag has been renamed on this phone since the export.
    if (tables.tags.getRow(tag.id)) createTag(journal, tag.label, tag.createdAt);
    else tables.tags.setRow(tag.id, tag);
  }
  const translateTagIds = createTagIdTranslator(journal, backup);
  // A sync or an edit can write between batches, so each row is checked again as it is written.
  await processInBatches(changes.notes, ENTRY_BATCH_SIZE, (batch) => {
    for (const note of filterNewer(batch, tables.notes)) writeNote(tables, translateTagIds(note));
  });
  await processInBatches(changes.manualNights, NIGHT_BATCH_SIZE, (batch) => {
    for (const manual of filterNewer(batch, tables.manualNights)) {
      tables.manualNights.setRow(manual.nightId, manual);
    }
  });
  await processInBatches(changes.exclusions, NIGHT_BATCH_SIZE, (batch) => {
    for (const { nightId, updatedAt } of filterNewer(batch, tables.exclusions)) {
      tables.exclusions.setRow(nightId, { isExcluded: true, updatedAt });
    }
  });

  let writtenCount = 0;
  await processInBatches(changes.records, NIGHT_BATCH_SIZE, (batch) => {
    nights.saveRecords(filterNeededRecords(batch, journal));
    writtenCount += batch.length;
    onProgress(writtenCount / changes.records.length);
  });
}

/** Returns the part of `backup` that is missing from `journal` or newer than what it holds. */
async function selectChanges(journal: Journal, backup: Backup): Promise<Backup> {
  const { tables } = journal;
  const presentKeys = new Set(listTags(journal).map(({ label }) => getLabelKey(label)));
  return {
    records: await filterInBatches(backup.records, (batch) => filterNeededRecords(batch, journal)),
    notes: await filterInBatches(
      backup.notes.filter((note) => !isNoteEmpty(note)),
      (batch) => filterNewer(batch, tables.notes),
    ),
    tags: uniqBy(backup.tags, ({ label }) => getLabelKey(label)).filter(
      ({ label }) => !presentKeys.has(getLabelKey(label)),
    ),
    manualNights: await filterInBatches(backup.manualNights, (batch) =>
      filterNewer(batch, tables.manualNights),
    ),
    exclusions: await filterInBatches(backup.exclusions, (batch) =>
      filterNewer(batch, tables.exclusions),
    ),
  };
}

/** A night on this phone stays, unless it is phone-only and the file has watch data for it. */
function filterNeededRecords(records: readonly NightRecord[], { tables }: Journal): NightRecord[] {
  return records.filter(({ night }) => {
    const present = tables.nights.getRow(night.id);
    return !present || (present.source === 'phoneOnly' && night.source === 'watch');
  });
}

function filterNewer<Row extends { nightId: DateKey; updatedAt: number }, Stored>(
  rows: readonly Row[],
  table: Table<Stored & { updatedAt: number }>,
): Row[] {
  return rows.filter(
    ({ nightId, updatedAt }) => updatedAt > (table.getRow(nightId)?.updatedAt ?? -Infinity),
  );
}

async function filterInBatches<Item>(
  items: readonly Item[],
  filterBatch: (batch: Item[]) => Item[],
): Promise<Item[]> {
  const selected: Item[] = [];
  await processInBatches(items, ENTRY_BATCH_SIZE, (batch) => {
    selected.push(...filterBatch(batch));
  });
  return selected;
}

/** Returns a function that replaces the file's tag ids in a note by those of the same labels. */
function createTagIdTranslator(journal: Journal, backup: Backup): (note: NightNote) => NightNote {
  const localIdsByKey = new Map(listTags(journal).map(({ id, label }) => [getLabelKey(label), id]));
  const localIds = new Map(
    backup.tags.map(({ id, label }) => [id, localIdsByKey.get(getLabelKey(label))]),
  );
  return ({ tagIds, triedTip, ...note }) => {
    const triedTagId = triedTip && localIds.get(triedTip.tagId);
    return {
      ...note,
      tagIds: tagIds.flatMap((id) => localIds.get(id) ?? []),
      triedTip: triedTip && triedTagId ? { ...triedTip, tagId: triedTagId } : null,
    };
  };
}
