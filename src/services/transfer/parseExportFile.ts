import { JSONParser, type ParsedElementInfo } from '@streamparser/json';
import { z } from 'zod';
import type { PickedFile } from '@/lib/files/types';
import { yieldToUi } from '@/lib/scheduling';
import type { OnProgress } from './export.service';
import { EXPORT_VERSION, ROW_SCHEMAS, TABLE_NAMES } from './exportFormat';
import type { ParsedTables, TableName } from './exportFormat';
import { MAX_RESTORE_MEGABYTES, RestoreFileError } from './restoreProblem';

const CHUNK_BYTE_COUNT = 12 * 1024;
const IDENTIFYING_KEYS = ['version', 'exportedAt', 'nights'];
const OPTIONAL_TABLE_NAMES: TableName[] = ['manualNights', 'exclusions'];

/** Reads and validates `file` in chunks. Throws a `RestoreFileError` that names the cause. */
export async function parseExportFile(
  file: PickedFile,
  onProgress: OnProgress,
  signal?: AbortSignal,
): Promise<ParsedTables> {
  if (file.sizeBytes > MAX_RESTORE_MEGABYTES * 1e6) {
    throw new RestoreFileError({ kind: 'tooLarge' });
  }

  const collector = new RowCollector();
  // Emits each top-level value and each row, and keeps no row in memory once it is emitted.
  const parser = new JSONParser({ paths: ['$.*', '$.*.*'], keepStack: false });
  parser.onValue = (element) => collector.addElement(element);

  let readByteCount = 0;
  let bytes = file.readBytes(CHUNK_BYTE_COUNT);
  if (bytes.length === 0) throw new RestoreFileError({ kind: 'empty' });
  while (bytes.length > 0) {
    try {
      parser.write(bytes);
    } catch (error) {
      throw error instanceof RestoreFileError ? error : new RestoreFileError({ kind: 'notJson' });
    }
    readByteCount += bytes.length;
    onProgress(readByteCount / file.sizeBytes);
    await yieldToUi();
    if (signal?.aborted) throw new Error('Reading the export file was aborted');
    bytes = file.readBytes(CHUNK_BYTE_COUNT);
  }
  if (!parser.isEnded) throw new RestoreFileError({ kind: 'truncated' });
  return collector.getTables();
}

/** Keys may come in any order, so an invalid row is reported only after the whole file is read. */
class RowCollector {
  private readonly topLevelValues = new Map<string, unknown>();
  private firstInvalidPath: string | null = null;
  private readonly tables: ParsedTables = {
    nights: [],
    segments: [],
    heart: [],
    notes: [],
    tags: [],
    manualNights: [],
    exclusions: [],
  };

  addElement({ value, key, stack }: ParsedElementInfo): void {
    const parentKey = stack[1]?.key;
    if (typeof (parentKey ?? key) !== 'string') throw new RestoreFileError({ kind: 'notAnExport' });
    if (parentKey === undefined) this.addTopLevelValue(String(key), value);
    else if (isTableName(parentKey)) this.addRow(parentKey, String(key), value);
  }

  getTables(): ParsedTables {
    const hasOwnKeys = IDENTIFYING_KEYS.every((key) => this.topLevelValues.has(key));
    if (!hasOwnKeys) throw new RestoreFileError({ kind: 'notAnExport' });

    const version = this.topLevelValues.get('version');
    const path =
      version === EXPORT_VERSION
        ? (TABLE_NAMES.find((name) => !this.isTableValid(name)) ?? this.firstInvalidPath)
        : 'version';
    if (path !== null) throw new RestoreFileError({ kind: 'invalidField', path });
    return this.tables;
  }

  private isTableValid(name: TableName): boolean {
    const value = this.topLevelValues.get(name);
    return value === undefined ? OPTIONAL_TABLE_NAMES.includes(name) : Array.isArray(value);
  }

  private addTopLevelValue(key: string, value: unknown): void {
    this.topLevelValues.set(key, value);
    const version = this.topLevelValues.get('version');
    // Other programs' files have a version too, so `exportedAt` has to be present as well.
    const isExport = this.topLevelValues.has('exportedAt');
    if (isExport && typeof version === 'number' && version > EXPORT_VERSION) {
      throw new RestoreFileError({ kind: 'laterVersion', version });
    }
  }

  private addRow(name: TableName, rowKey: string, value: unknown): void {
    if (this.firstInvalidPath !== null) return;
    const result = ROW_SCHEMAS[name].safeParse(value);
    if (result.success) {
      (this.tables[name] as unknown[]).push(result.data);
    } else {
      const fieldPath = result.error.issues[0]?.path ?? [];
      this.firstInvalidPath = z.core.toDotPath([name, Number(rowKey), ...fieldPath]);
    }
  }
}

function isTableName(key: string | number): key is TableName {
  return TABLE_NAMES.some((name) => name === key);
}
