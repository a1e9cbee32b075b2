import { range } from 'es-toolkit/math';
import { z } from 'zod';
import type { KeyValueStore, StorageBackend } from './types';

export const FORMAT_VERSION = 1;

/** Rows that cannot be read again from the health store are in `entries` and `settings`. */
const STORE_NAMES = ['settings', 'entries', 'nights', 'timelines', 'heart'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

const META_STORE_ID = 'meta';
const FORMAT_VERSION_KEY = 'formatVersion';
const GENERATION_KEY = 'generation';
const MAX_PROBED_GENERATION = 100;

const counterSchema = z
  .string()
  .regex(/^\d{1,4}$/)
  .transform(Number);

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
    if ((readCounter(meta, FORMAT_VERSION_KEY) ?? FORMAT_VERSION) > FORMAT_VERSION) return null;

    const generation = readCounter(meta, GENERATION_KEY) ?? findLatestGeneration(backend);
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
      writeCounter(this.meta, FORMAT_VERSION_KEY, FORMAT_VERSION);
      writeCounter(this.meta, GENERATION_KEY, this.generation);
      this.hasWrittenMeta = true;
    }
    return this.getStoreForRead(name);
  }

  /** Returns the next, empty generation. The first write commits the erase as a whole. */
  eraseStores(): StoreSet {
    writeCounter(this.meta, GENERATION_KEY, this.generation + 1);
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

function readCounter(meta: KeyValueStore, key: string): number | undefined {
  return counterSchema.safeParse(meta.getString(key)).data;
}

function writeCounter(meta: KeyValueStore, key: string, value: number): void {
  if (readCounter(meta, key) !== value) meta.setString(key, String(value));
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
