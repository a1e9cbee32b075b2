import type { History } from '@/domain/baseline';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/storage/schemas';
import { StoreSet } from '@/lib/storage/StoreSet';
import { ONLY_ROW } from '@/lib/storage/Table';
import { createTables, type DataLossKind, type Tables } from '@/lib/storage/tables';
import type { StorageBackend } from '@/lib/storage/types';
import { NightRepository } from './NightRepository';

/** The user's stored data. After an erase, a write to it throws. */
export interface Journal {
  stores: StoreSet;
  tables: Tables;
  nights: NightRepository;
  onDataLoss: (kind: DataLossKind) => void;
}

/** Returns null when a later release wrote the data. `onDataLoss` runs for each unreadable row. */
export function openJournal(
  storage: StorageBackend,
  onDataLoss: Journal['onDataLoss'],
): Journal | null {
  const stores = StoreSet.openCurrent(storage);
  return stores && createJournal(stores, onDataLoss);
}

/** Erases `journal` and returns the empty one that replaces it. */
export function eraseJournal(journal: Journal): Journal {
  return createJournal(journal.stores.eraseStores(), journal.onDataLoss);
}

export function getSettings({ tables }: Journal): Settings {
  // An unreadable row still shows that the user has been through Onboarding.
  return (
    tables.settings.getRow(ONLY_ROW) ?? {
      ...DEFAULT_SETTINGS,
      onboarded: tables.settings.hasRow(ONLY_ROW),
    }
  );
}

export function updateSettings(journal: Journal, changes: Partial<Settings>): void {
  journal.tables.settings.setRow(ONLY_ROW, { ...getSettings(journal), ...changes });
}

export function getHistory(journal: Journal): History {
  return {
    baselineWindow: getSettings(journal).baselineWindow,
    listNightsBefore: (nightId, field, limit) =>
      journal.nights.listCountedNightsBefore(nightId, field, limit),
  };
}

function createJournal(stores: StoreSet, onDataLoss: Journal['onDataLoss']): Journal {
  const tables = createTables(stores, onDataLoss);
  return { stores, tables, nights: new NightRepository(tables), onDataLoss };
}
