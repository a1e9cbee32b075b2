import { range } from 'es-toolkit/math';
import type { KeyValueStore, StorageBackend } from './types';

export const FORMAT_VERSION = 1;

/** Rows that cannot be read again from the health store are in `entries` and `settings`. */
const STORE_NAMES = ['settings', 'entries', 'nights', 'timelines', 'heart'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

const META_STORE_ID = 'meta';
const FORMAT_VERSION_KEY = 'formatVersion';
const GENERATION_KEY = 'generation';
const MAX_PROBED_GENERATION = 100;

const FORMAT_VERSION_PATTERN = /^(\d{1,4})$/;
/** The number twice, as in "3/3". One wrong digit would otherwise delete the current stores. */
const GENERATION_PATTERN = /^(\d{1,4})\/\1$/;

/**
 * The storage files of one generation. MMKV leaves cleared values in its files and cannot delete
 * an open file, so an erase starts a new generation and the next launch deletes the older ones.
 */
export class StoreSet {
  private readonly openStores = new Map<StoreName, KeyValueStore>();
  private hasWrittenMeta = false;
  private hasBeenErased = false;

  private constructor(
    private readonly backend: StorageBackend,
    private readonly meta: KeyValueStore,
    private readonly generation: number,
  ) {}

  /** Returns null, and changes nothing, when a later release wrote the data. */
  static openCurrent(backend: StorageBackend): StoreSet | null {
    const meta = backend.openStore(META_STORE_ID);
    const formatVersion = readNumber(meta, FORMAT_VERSION_KEY, FORMAT_VERSION_PATTERN);
    if (formatVersion !== undefined && formatVersion > FORMAT_VERSION) return null;

    const generation =
      readNumber(meta, GENERATION_KEY, GENERATION_PATTERN) ?? findLatestGeneration(backend);
    for (const storeId of range(generation).flatMap(listStoreIds)) {
      if (backend.hasStore(storeId)) runBestEffort(() => backend.deleteStore(storeId));
    }
    return new StoreSet(backend, meta, generation);
  }

  get isErased(): boolean {
    return this.hasBeenErased;
  }

  getStoreForRead(name: StoreName): KeyValueStore {
    let store = this.openStores.get(name);
    if (!store) {
      store = this.backend.openStore(getStoreId(name, this.generation));
      this.openStores.set(name, store);
    }
    return store;
  }

  getStoreForWrite(name: StoreName): KeyValueStore {
    if (this.hasBeenErased) {
      throw new Error(`Cannot write to store "${name}" of erased generation ${this.generation}`);
    }
    if (!this.hasWrittenMeta) {
      writeIfChanged(this.meta, FORMAT_VERSION_KEY, String(FORMAT_VERSION));
      writeGeneration(this.meta, this.generation);
      this.hasWrittenMeta = true;
    }
    return this.getStoreForRead(name);
  }

  /** Returns the next, empty generation. The first write commits the erase as a whole. */
  eraseStores(): StoreSet {
    writeGeneration(this.meta, this.generation + 1);
    this.hasBeenErased = true;
    for (const name of STORE_NAMES) runBestEffort(() => this.getStoreForRead(name).clearKeys());
    return new StoreSet(this.backend, this.meta, this.generation + 1);
  }
}

function getStoreId(name: StoreName, generation: number): string {
  return `${name}-${generation}`;
}

function listStoreIds(generation: number): string[] {
  return STORE_NAMES.map((name) => getStoreId(name, generation));
}

/** Returns the first group of `pattern`, or undefined when the value is missing or unreadable. */
function readNumber(meta: KeyValueStore, key: string, pattern: RegExp): number | undefined {
  const match = meta.getString(key)?.match(pattern);
  return match ? Number(match[1]) : undefined;
}

function writeGeneration(meta: KeyValueStore, generation: number): void {
  writeIfChanged(meta, GENERATION_KEY, `${generation}/${generation}`);
}

function writeIfChanged(meta: KeyValueStore, key: string, value: string): void {
  if (meta.getString(key) !== value) meta.setString(key, value);
}

/** Recovers the generation from the existing files when the meta store has lost it. */
function findLatestGeneration(backend: StorageBackend): number {
  const generations = range(MAX_PROBED_GENERATION).filter((generation) =>
    backend.hasStore(getStoreId('settings', generation)),
  );
  return Math.max(0, ...generations);
}

function runBestEffort(cleanUp: () => void): void {
  try {
    cleanUp();
  } catch {
    // An erased generation is never read again, and the next launch retries its deletion.
  }
}
