import type { BaselineSource } from '@/domain/baseline';
import { settingsSchema, type Settings } from '@/domain/settings';
import type { Logger } from '@/lib/logger/types';
import { createTables, type DataLossKind, type Tables } from '@/lib/storage/createTables';
import { Generation } from '@/lib/storage/Generation';
import { SINGLETON_ROW_ID } from '@/lib/storage/Table';
import type { StorageBackend } from '@/lib/storage/types';
import { NightRepository } from './NightRepository';

/** The user's stored data. After an erase, a write to it throws. */
export interface Journal {
  generation: Generation;
  tables: Tables;
  nights: NightRepository;
  logger: Logger;
  onDataLoss: (kind: DataLossKind) => void;
}

/** Returns null when a later release wrote the data. `onDataLoss` runs for each unreadable row. */
export function openJournal(
  storage: StorageBackend,
  logger: Logger,
  onDataLoss: Journal['onDataLoss'],
): Journal | null {
  const generation = Generation.openCurrent(storage, logger);
  return generation && createJournal(generation, logger, onDataLoss);
}

/** Erases the journal and returns the empty one that replaces it. */
export function eraseJournal({ generation, logger, onDataLoss }: Journal): Journal {
  return createJournal(generation.eraseFiles(), logger, onDataLoss);
}

export function getSettings({ tables }: Journal): Settings {
  // An unreadable row still shows that the user has been through Onboarding.
  return (
    tables.settings.getRow(SINGLETON_ROW_ID) ??
    settingsSchema.parse({ onboarded: tables.settings.hasRow(SINGLETON_ROW_ID) })
  );
}

export function updateSettings(journal: Journal, changes: Partial<Settings>): void {
  journal.tables.settings.setRow(SINGLETON_ROW_ID, { ...getSettings(journal), ...changes });
}

export function getBaselineSource(journal: Journal): BaselineSource {
  return {
    baselineWindow: getSettings(journal).baselineWindow,
    listNightsBefore: (nightId, field, limit) =>
      journal.nights.listCountedNightsBefore(nightId, field, limit),
  };
}

function createJournal(
  generation: Generation,
  logger: Logger,
  onDataLoss: Journal['onDataLoss'],
): Journal {
  const tables = createTables(generation, logger, onDataLoss);
  return { generation, tables, nights: new NightRepository(tables), logger, onDataLoss };
}
