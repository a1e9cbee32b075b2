import { z } from 'zod';
import { dateKeySchema, defineRow } from '../rowSchema';
import { heartSampleRow } from './heart';
import { recordingRow } from './types';

/**
 * The user's latest decision on a recorded night. The row stays after an undo, so that an older
 * export cannot bring the decision back.
 */
export const correctionRow = defineRow((instant, form) =>
  z.object({
    nightId: dateKeySchema,
    decision: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('undone') }),
      /** A partial night was the whole night. */
      z.object({ kind: z.literal('confirmed') }),
      z.object({
        kind: z.literal('chosen'),
        /** A copy, as is `heart`. Both apply once the source has left the health store. */
        recording: recordingRow[form],
        heart: z.array(heartSampleRow[form]),
        /** Null leaves that end as recorded. */
        trim: z.object({ start: instant.nullable(), end: instant.nullable() }),
      }),
    ]),
    updatedAt: instant,
  }),
);
export type Correction = z.infer<typeof correctionRow.stored>;
export type Decision = Correction['decision'];
export type SourceChoice = Extract<Decision, { kind: 'chosen' }>;
export type Trim = SourceChoice['trim'];

export const NO_TRIM: Trim = { start: null, end: null };
