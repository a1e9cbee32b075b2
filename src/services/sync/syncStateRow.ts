import { getBackfillStatus, syncStateSchema } from '@/domain/syncState';
import type { BackfillStatus, SyncState } from '@/domain/syncState';
import { SINGLETON_ROW_ID } from '@/lib/storage/Table';
import type { Journal } from '../journal/journal';

export function getSyncState({ tables }: Journal): SyncState {
  return tables.syncState.getRow(SINGLETON_ROW_ID) ?? syncStateSchema.parse({});
}

export function updateSyncState(journal: Journal, changes: Partial<SyncState>): void {
  journal.tables.syncState.setRow(SINGLETON_ROW_ID, { ...getSyncState(journal), ...changes });
}

/** Returns null for a journal that has never had access to the health store. */
export function findBackfillStatus({ tables }: Journal): BackfillStatus | null {
  const state = tables.syncState.getRow(SINGLETON_ROW_ID);
  return state ? getBackfillStatus(state) : null;
}
