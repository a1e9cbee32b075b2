import { mapValues } from 'es-toolkit/object';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { TestPhone } from './TestPhone';

/** The keys and values of each storage file, by file id. */
type StoredJournal = Record<string, Record<string, string>>;

export function launchOnFixture(storedJournal: StoredJournal): TestPhone {
  const storage = new MemoryStorage();
  for (const [fileId, values] of Object.entries(storedJournal)) {
    storage.files.set(fileId, new Map(Object.entries(values)));
  }
  return new TestPhone(storage);
}

/** Returns the number of readable rows in each table. */
export function countReadableRows({ journal }: TestPhone): Record<string, number> {
  return mapValues(
    journal.tables,
    (table) => table.listIds().filter((id) => table.getRow(id)).length,
  );
}
