import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import type { PickedFile } from '@/lib/files/types';
import { processInBatches, yieldToUi, type OnProgress } from '@/lib/scheduling';
import { EXPORT_VERSION, REQUIRED_TABLE_NAMES, ROW_SCHEMAS, TABLE_NAMES } from './exportFormat';
import type { ParsedTables, TableName } from './exportFormat';
import { MAX_RESTORE_MEGABYTES, RestoreFileError } from './restoreProblem';

/** Twice the arrays and objects of the largest export. It bounds the memory of `JSON.parse`. */
const MAX_CONTAINER_COUNT = 3_000_000;
const CONTAINER_BATCH_SIZE = 100_000;
const BATCH_SIZES: Partial<Record<TableName, number>> = { segments: 2000, heart: 3000 };
const DEFAULT_BATCH_SIZE = 100;

const headerSchema = z.looseObject({
  version: z.unknown().nonoptional(),
  exportedAt: z.unknown().nonoptional(),
  nights: z.unknown().nonoptional(),
});

/** Reads and validates `file`. Throws a `RestoreFileError` that names the cause. */
export async function parseExportFile(
  file: PickedFile,
  onProgress: OnProgress,
  signal?: AbortSignal,
): Promise<ParsedTables> {
  const content = await readContent(file);
  const tables = TABLE_NAMES.map((name) => ({ name, rows: getRows(content, name) }));
  const rowCount = sumBy(tables, ({ rows }) => rows.length);

  const parsedTables: Partial<Record<TableName, unknown[]>> = {};
  let parsedCount = 0;
  for (const { name, rows } of tables) {
    const parsedRows: unknown[] = [];
    await processInBatches(rows, BATCH_SIZES[name] ?? DEFAULT_BATCH_SIZE, (batch) => {
      if (signal?.aborted) throw new Error('Reading the export file was aborted');
      for (const row of batch) parsedRows.push(parseRow(name, parsedRows.length, row));
      parsedCount += batch.length;
      onProgress(parsedCount / rowCount);
    });
    parsedTables[name] = parsedRows;
  }
  return parsedTables as ParsedTables;
}

async function readContent(file: PickedFile): Promise<Record<string, unknown>> {
  if (file.sizeBytes > MAX_RESTORE_MEGABYTES * 1e6)
    throw new RestoreFileError({ kind: 'tooLarge' });
  const text = await file.readText();
  // Invalid bytes decode to U+FFFD, which would silently replace letters of tags and notes.
  if (text.includes('\uFFFD') && new TextEncoder().encode(text).length !== file.sizeBytes) {
    throw new RestoreFileError({ kind: 'notJson' });
  }
  if (await hasTooManyContainers(text)) throw new RestoreFileError({ kind: 'notAnExport' });
  await yieldToUi();

  // `trim` removes a byte order mark too.
  const content = headerSchema.safeParse(parseJson(text.trim())).data;
  await yieldToUi();
  if (!content) throw new RestoreFileError({ kind: 'notAnExport' });
  const { version } = content;
  if (typeof version === 'number' && version > EXPORT_VERSION) {
    throw new RestoreFileError({ kind: 'laterVersion', version });
  }
  if (version !== EXPORT_VERSION)
    throw new RestoreFileError({ kind: 'invalidField', path: 'version' });
  return content;
}

async function hasTooManyContainers(text: string): Promise<boolean> {
  let containerCount = 0;
  for (const bracket of ['[', '{']) {
    for (let index = text.indexOf(bracket); index >= 0; index = text.indexOf(bracket, index + 1)) {
      if (++containerCount > MAX_CONTAINER_COUNT) return true;
      if (containerCount % CONTAINER_BATCH_SIZE === 0) await yieldToUi();
    }
  }
  return false;
}

function parseJson(text: string): unknown {
  if (text === '') throw new RestoreFileError({ kind: 'empty' });
  try {
    return JSON.parse(text);
  } catch (cause) {
    const isTruncated = text.startsWith('{') && !text.endsWith('}');
    throw new RestoreFileError({ kind: isTruncated ? 'truncated' : 'notJson' }, { cause });
  }
}

function getRows(content: Record<string, unknown>, name: TableName): unknown[] {
  const rows = content[name];
  if (Array.isArray(rows)) return rows;
  if (rows === undefined && !REQUIRED_TABLE_NAMES.includes(name)) return [];
  throw new RestoreFileError({ kind: 'invalidField', path: name });
}

function parseRow(name: TableName, index: number, row: unknown): unknown {
  const { data, error } = ROW_SCHEMAS[name].safeParse(row);
  if (!error) return data;
  const path = z.core.toDotPath([name, index, ...(error.issues[0]?.path ?? [])]);
  throw new RestoreFileError({ kind: 'invalidField', path });
}
