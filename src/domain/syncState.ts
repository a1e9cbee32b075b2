import { z } from 'zod';
import { dateKeySchema, storedInstant } from './rowSchema';

export const syncStateSchema = z.object({
  lastSyncAt: storedInstant,
  /** The health store has been read back to this night. */
  oldestReadNightId: dateKeySchema,
  /** The first night of a sync that has started and not finished. */
  unfinishedNightId: dateKeySchema.nullable(),
});
export type SyncState = z.infer<typeof syncStateSchema>;
