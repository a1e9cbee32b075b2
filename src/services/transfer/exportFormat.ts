import { z } from 'zod';
import { exclusionRow } from '@/domain/nights/exclusion';
import { heartSampleRow } from '@/domain/nights/heart';
import { manualNightRow } from '@/domain/nights/manualNight';
import { hasTimeInBed, recordedNightRow, timelineRow } from '@/domain/nights/types';
import { noteRow, noteTextSchema, tagLabelSchema, tagRow } from '@/domain/notes';
import { dateKeySchema, isOrdered } from '@/domain/rowSchema';

// The rows of an export file, derived from the stored rows. docs/export-format.md has each field.

export const EXPORT_VERSION = 1;

const nightId = dateKeySchema.refine((date) => date >= '1970' && date < '2200');
const { origin, ...nightShape } = recordedNightRow.exported.shape;
const { segments, ...timelineShape } = timelineRow.exported.shape;

const segmentSchema = z.object({ nightId, ...segments.element.shape }).check(isOrdered);

const nightSchema = z
  .object({ ...nightShape, ...timelineShape, id: nightId, isManual: z.boolean().default(false) })
  .check(hasTimeInBed);

/** The recorded night beneath an entry of the user, which `nights` does not hold. */
const recordedSchema = z.object({ night: nightSchema, segments: z.array(segmentSchema) });

/** The tables that a restore reads. It recomputes `reports`. */
export const ROW_SCHEMAS = {
  nights: nightSchema,
  segments: segmentSchema,
  heart: z.object({ nightId, ...heartSampleRow.exported.shape }),
  notes: noteRow.exported.extend({ nightId, text: noteTextSchema }),
  tags: tagRow.exported.extend({ label: tagLabelSchema }),
  manualNights: manualNightRow.exported.safeExtend({
    nightId,
    recorded: recordedSchema.nullable(),
  }),
  exclusions: z.object({ nightId, ...exclusionRow.exported.shape }),
};

export type TableName = keyof typeof ROW_SCHEMAS;
export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

/** A row as the file holds it. */
export type FileRow<Name extends TableName> = z.input<(typeof ROW_SCHEMAS)[Name]>;

/** A validated row, with times in epoch milliseconds. */
export type ParsedRow<Name extends TableName> = z.output<(typeof ROW_SCHEMAS)[Name]>;

export type ParsedTables = { [Name in TableName]: ParsedRow<Name>[] };
