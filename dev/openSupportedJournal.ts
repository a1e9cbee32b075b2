import type { StorageBackend } from '@/lib/storage/types';
import { openJournal, type Journal } from '@/services/journal/journal';

/** Opens the journal of `storage` for scripts and tests, which expect a supported format. */
export function openSupportedJournal(
  storage: StorageBackend,
  onDataLoss: Journal['onDataLoss'] = () => {},
): Journal {
  const journal = openJournal(storage, onDataLoss);
  if (!journal) throw new Error('storage holds a later format version');
  return journal;
}
