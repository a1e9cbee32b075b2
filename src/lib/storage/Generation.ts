import { memoize } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import type { Logger } from '../logger/types';
import { FORMAT_VERSION, MIGRATIONS } from './migrations';
import { FILE_NAMES, type FileName, type StorageBackend, type StorageFile } from './types';

const META_FILE_ID = 'meta';
const FORMAT_VERSION_KEY = 'formatVersion';
const GENERATION_KEY = 'generation';
const MAX_PROBED_GENERATION = 100;

const FORMAT_VERSION_PATTERN = /^([1-9]\d{0,3})$/;
/** The number twice, as in "3/3". One wrong digit would otherwise delete the current files. */
const GENERATION_PATTERN = /^(\d{1,4})\/\1$/;

/**
 * The storage files between two erases. MMKV leaves cleared values in its files and cannot delete
 * an open file, so an erase starts a new generation and the next launch deletes the older ones.
 */
export class Generation {
  isErased = false;
  private isMigrated = false;

  readonly getFile = memoize((name: FileName): StorageFile =>
    this.backend.openFile(getFileId(name, this.number)),
  );

  private constructor(
    private readonly backend: StorageBackend,
    private readonly logger: Logger,
    private readonly meta: StorageFile,
    private readonly number: number,
  ) {}

  /** Returns null, and changes nothing, when a later release wrote the data. */
  static openCurrent(backend: StorageBackend, logger: Logger): Generation | null {
    const meta = backend.openFile(META_FILE_ID);
    if (readFormatVersion(meta) > FORMAT_VERSION) return null;

    const number = readNumber(meta, GENERATION_KEY, GENERATION_PATTERN) ?? findLatest(backend);
    const generation = new Generation(backend, logger, meta, number);
    for (const fileId of range(number).flatMap(listFileIds)) {
      if (!backend.hasFile(fileId)) continue;
      generation.runRetryable(`Deleting file "${fileId}"`, () => backend.deleteFile(fileId));
    }
    generation.runRetryable('Migrating storage', () => generation.prepareWrite());
    return generation;
  }

  /** Precedes every write. Finishes the migrations, so that no row is written in between. */
  prepareWrite(): void {
    if (this.isErased) throw new Error(`Cannot write to erased generation ${this.number}`);
    if (this.isMigrated) return;
    writeGeneration(this.meta, this.number);
    let version = readFormatVersion(this.meta);
    for (const migrate of MIGRATIONS.slice(version - 1)) {
      migrate(this.getFile);
      this.meta.setString(FORMAT_VERSION_KEY, String(++version));
    }
    this.isMigrated = true;
  }

  /** Returns the next, empty generation. The first write commits the erase as a whole. */
  eraseFiles(): Generation {
    writeGeneration(this.meta, this.number + 1);
    this.isErased = true;
    for (const name of FILE_NAMES) {
      this.runRetryable(`Clearing file "${name}"`, () => this.getFile(name).clearKeys());
    }
    return new Generation(this.backend, this.logger, this.meta, this.number + 1);
  }

  /** Logs a failure of `operation`, which the next launch completes. */
  private runRetryable(description: string, operation: () => void): void {
    try {
      operation();
    } catch (error) {
      this.logger.logError(`${description} failed`, error);
    }
  }
}

function getFileId(name: FileName, number: number): string {
  return `${name}-${number}`;
}

function listFileIds(number: number): string[] {
  return FILE_NAMES.map((name) => getFileId(name, number));
}

/** Returns the first group of `pattern`, or undefined when the value is missing or unreadable. */
function readNumber(meta: StorageFile, key: string, pattern: RegExp): number | undefined {
  const match = meta.getString(key)?.match(pattern);
  return match ? Number(match[1]) : undefined;
}

function readFormatVersion(meta: StorageFile): number {
  return readNumber(meta, FORMAT_VERSION_KEY, FORMAT_VERSION_PATTERN) ?? 1;
}

function writeGeneration(meta: StorageFile, number: number): void {
  const value = `${number}/${number}`;
  if (meta.getString(GENERATION_KEY) !== value) meta.setString(GENERATION_KEY, value);
}

/** Recovers the generation's number from the existing files when the meta file has lost it. */
function findLatest(backend: StorageBackend): number {
  const numbers = range(MAX_PROBED_GENERATION).filter((number) =>
    backend.hasFile(getFileId('settings', number)),
  );
  return Math.max(0, ...numbers);
}
