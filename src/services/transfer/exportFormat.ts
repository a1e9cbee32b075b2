import { z } from 'zod';
import { noteTextSchema, tagLabelSchema } from '@/domain/notes';
import * as stored from '@/lib/storage/schemas';

// The rows of an export file: the stored rows with ISO 8601 times. docs/export-format.md has each field.

export const EXPORT_VERSION = 1;

const isoInstant = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));
const nightId = z.iso.date().refine((date) => date >= '1970' && date < '2200');
const intervalShape = { start: isoInstant, end: isoInstant };

const napSchema = z.object(intervalShape).check(stored.isOrdered);

const segmentSchema = z
  .object(stored.segmentSchema.shape)
  .extend({ ...intervalShape, nightId })
  .check(stored.isOrdered);

const nightSchema = z
  .object(stored.nightSchema.shape)
  .omit({ origin: true })
  .extend({
    id: nightId,
    inBedStart: isoInstant,
    inBedEnd: isoInstant,
    sleepOnset: isoInstant.nullable(),
    finalWake: isoInstant.nullable(),
    importedAt: isoInstant,
    isManual: z.boolean().default(false),
    naps: z.array(napSchema).default([]),
  })
  .check(stored.hasTimeInBed);

const manualNightSchema = z
  .object(stored.manualNightSchema.shape)
  .extend({
    ...intervalShape,
    nightId,
    updatedAt: isoInstant,
    /** The phone-only night that the entry is combined with, which `nights` does not hold. */
    recorded: z.object({ night: nightSchema, segments: z.array(segmentSchema) }).nullable(),
  })
  .check(stored.isOrdered, stored.formsNight);

/** The tables that a restore reads. It recomputes `reports`. */
export const ROW_SCHEMAS = {
  nights: nightSchema,
  segments: segmentSchema,
  heart: stored.heartSampleSchema.extend({ nightId, time: isoInstant }),
  notes: stored.noteSchema.extend({
    nightId,
    text: noteTextSchema,
    triedTip: stored.noteSchema.shape.triedTip.default(null),
    updatedAt: isoInstant,
  }),
  tags: stored.tagSchema.extend({ label: tagLabelSchema, createdAt: isoInstant }),
  manualNights: manualNightSchema,
  exclusions: z.object({ nightId, updatedAt: isoInstant }),
};

export type TableName = keyof typeof ROW_SCHEMAS;
export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

/** A row as the file holds it. */
export type FileRow<Name extends TableName> = z.input<(typeof ROW_SCHEMAS)[Name]>;

/** A validated row, with times in epoch milliseconds. */
export type ParsedRow<Name extends TableName> = z.output<(typeof ROW_SCHEMAS)[Name]>;

export type ParsedTables = { [Name in TableName]: ParsedRow<Name>[] };
