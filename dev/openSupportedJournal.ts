import type { Logger } from '@/lib/logger/types';
import type { StorageBackend } from '@/lib/storage/types';
import { openJournal, type Journal } from '@/services/journal/journal';
import { FakeLogger } from './FakeLogger';

/** Opens the journal of `storage` for scripts and tests, which expect a supported format. */
export function openSupportedJournal(
  storage: StorageBackend,
  onDataLoss: Journal['onDataLoss'] = () => {},
  logger: Logger = new FakeLogger(),
): Journal {
  const journal = openJournal(storage, logger, onDataLoss);
  if (!journal) throw new Error('storage holds a later format version');
  return journal;
}
