import { z } from 'zod';
import { defineRow } from '../rowSchema';

/** A row stays after the night is counted again, so that an older export cannot undo that. */
export const exclusionRow = defineRow((instant) =>
  z.object({ isExcluded: z.boolean().default(true), updatedAt: instant }),
);
export type Exclusion = z.infer<typeof exclusionRow.stored>;
