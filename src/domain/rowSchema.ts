import { z } from 'zod';
import type { Interval } from './intervals';

const MAX_DATE_MS = 8.64e15;
const MAX_UTC_OFFSET_MIN = 18 * 60;

/** The schema of a point in time, whose parsed value is epoch milliseconds. */
export type InstantSchema = z.ZodType<number>;

export const storedInstant = z.number().min(-MAX_DATE_MS).max(MAX_DATE_MS);

const exportedInstant = z.codec(z.iso.datetime({ offset: true }), z.number(), {
  decode: (text) => Date.parse(text),
  encode: formatInstant,
});

export function formatInstant(time: number): string {
  return new Date(time).toISOString();
}

export const dateKeySchema = z.iso.date();
export const utcOffsetSchema = z.number().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN);

export const isOrdered = z.refine<Interval>(({ start, end }) => start < end, { path: ['end'] });

/** One row in its two forms: storage holds instants as numbers, and an export file as ISO 8601. */
export interface RowSchemas<Schema> {
  stored: Schema;
  exported: Schema;
}

/**
 * Declares a row once for its type, storage, export and restore. A field that a released row lacks
 * needs a default. `form` selects the matching schema of a nested row.
 */
export function defineRow<Schema extends z.ZodType>(
  createSchema: (instant: InstantSchema, form: keyof RowSchemas<unknown>) => Schema,
): RowSchemas<Schema> {
  return {
    stored: createSchema(storedInstant, 'stored'),
    exported: createSchema(exportedInstant, 'exported'),
  };
}
