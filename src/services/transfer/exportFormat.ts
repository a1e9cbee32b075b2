import { z } from 'zod';
import { acceptedChangeRow } from '@/domain/change/sustainedChange';
import { experimentRow } from '@/domain/experiment';
import { correctionRow } from '@/domain/nights/correction';
import { exclusionRow } from '@/domain/nights/exclusion';
import { heartSampleRow } from '@/domain/nights/heart';
import { manualNightRow } from '@/domain/nights/manualNight';
import { hasTimeInBed, recordedNightRow, timelineRow } from '@/domain/nights/types';
import { noteRow, tagRow } from '@/domain/notes';
import { dateKeySchema, isOrdered } from '@/domain/rowSchema';

// The rows of an export file, derived from the stored rows. docs/export-format.md has each field.

export const EXPORT_VERSION = 1;

const { origin, ...nightShape } = recordedNightRow.exported.shape;
const { segments, ...timelineShape } = timelineRow.exported.shape;
const { isExcluded, ...exclusionShape } = exclusionRow.exported.shape;

/** `assembleBackup` checks that it names a row of `nights`. */
const nightReference = z.string();

const baseNightSchema = z
  .object({ ...nightShape, ...timelineShape, isManual: z.boolean().default(false) })
  .check(hasTimeInBed);
const segmentSchema = z
  .object({ nightId: nightReference, ...segments.element.shape })
  .check(isOrdered);
/** The file gives each segment an `id` and a `sourceName`, which a restore does not need. */
const namedSegmentSchema = segmentSchema.safeExtend({
  id: z.string().optional(),
  sourceName: z.string().optional(),
});
const exclusionSchema = z.object({ nightId: dateKeySchema, ...exclusionShape });

/** The night as a device recorded it, where `nights` holds the user's version instead. */
const recordedSchema = z
  .object({ night: baseNightSchema, segments: z.array(namedSegmentSchema) })
  .nullable();

/** The tables that a restore reads. It recomputes `reports`. */
export const ROW_SCHEMAS = {
  /** `recorded` is absent when the row is the recorded night itself, and for a manual night. */
  nights: baseNightSchema.safeExtend({ recorded: recordedSchema.optional() }),
  segments: segmentSchema,
  heart: z.object({ nightId: nightReference, ...heartSampleRow.exported.shape }),
  notes: noteRow.exported,
  tags: tagRow.exported,
  manualNights: manualNightRow.exported.safeExtend({ recorded: recordedSchema }),
  corrections: correctionRow.exported,
  exclusions: exclusionSchema,
  /** Nights that were left out and then counted again. */
  inclusions: exclusionSchema,
  experiments: experimentRow.exported,
  acceptedChanges: acceptedChangeRow.exported,
  /** One row, or none when the user prefers no source. */
  preferredSources: z.object({ sourceName: z.string() }),
};

export type TableName = keyof typeof ROW_SCHEMAS;
export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

/** Every other table is optional, so that a file of an earlier release is valid. */
export const REQUIRED_TABLE_NAMES: TableName[] = ['nights', 'segments', 'heart', 'notes', 'tags'];

/** A row as the file holds it. */
export type FileRow<Name extends TableName> = z.input<(typeof ROW_SCHEMAS)[Name]>;

/** A validated row, with times in epoch milliseconds. */
export type ParsedRow<Name extends TableName> = z.output<(typeof ROW_SCHEMAS)[Name]>;

export type ParsedTables = { [Name in TableName]: ParsedRow<Name>[] };

export type RecordedRows = z.output<typeof recordedSchema>;
