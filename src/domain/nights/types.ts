import { z } from 'zod';
import { metricsSchema } from '../metrics';
import { dateKeySchema, defineRow, isOrdered, utcOffsetSchema } from '../rowSchema';
import type { InstantSchema } from '../rowSchema';
import { SLEEP_STAGES } from '../samples';

/** The version of the rules that `buildNights` follows. */
export const RULES_VERSION = 2;

export const hasTimeInBed = z.refine<{ inBedStart: number; inBedEnd: number }>(
  ({ inBedStart, inBedEnd }) => inBedStart < inBedEnd,
  { path: ['inBedEnd'] },
);

const summaryRow = defineRow((instant) =>
  z
    .object({
      /** The date of waking. */
      id: dateKeySchema,
      inBedStart: instant,
      inBedEnd: instant,
      /** The UTC offset at `inBedStart`. */
      utcOffsetMin: utcOffsetSchema,
      /** The UTC offset at `inBedEnd`. It differs across a daylight-saving change. */
      wakeUtcOffsetMin: utcOffsetSchema,
      sleepOnset: instant.nullable(),
      finalWake: instant.nullable(),
      source: z.enum(['watch', 'phoneOnly']),
      sourceName: z.string(),
      hasStages: z.boolean(),
      /** True when too little was recorded for the night to count. */
      isPartial: z.boolean().default(false),
      metrics: metricsSchema,
    })
    .check(hasTimeInBed),
);

/** What one source says of a night. */
export type NightSummary = z.infer<typeof summaryRow.stored>;

/** A night that a device recorded, without its timeline. */
export const recordedNightRow = defineRow((instant, form) =>
  z
    .object({
      ...summaryRow[form].shape,
      /** The other sources that may represent the night, so that a preferred one needs no timeline. */
      alternatives: z.array(summaryRow[form]).default([]),
      rulesVersion: z.int().default(1),
      origin: z.enum(['healthStore', 'restore']),
      importedAt: instant,
    })
    .check(hasTimeInBed),
);
export type RecordedNight = z.infer<typeof recordedNightRow.stored>;

/** All that one source recorded of a night. */
export const recordingRow = defineRow((instant, form) =>
  z.object({
    summary: summaryRow[form],
    /** Sorted and without overlap. */
    segments: z.array(
      z.object({ stage: z.enum(SLEEP_STAGES), start: instant, end: instant }).check(isOrdered),
    ),
    /** The time in bed, sorted and without overlap. Empty under version 1 of the rules. */
    inBed: createIntervalsSchema(instant),
    /** True when in-bed samples show when the user lay down, before sleep onset. */
    isInBedRecorded: z.boolean().default(false),
  }),
);
export type Recording = z.infer<typeof recordingRow.stored>;
export type Segment = Recording['segments'][number];

export const timelineRow = defineRow((instant, form) =>
  recordingRow[form].omit({ summary: true }).extend({
    naps: createIntervalsSchema(instant),
    /** The recordings that do not represent the night, the phone's time in bed among them. */
    otherRecordings: z.array(recordingRow[form]).default([]),
  }),
);
export type Timeline = z.infer<typeof timelineRow.stored>;

export interface BuiltNight {
  summary: Omit<RecordedNight, 'origin' | 'importedAt'>;
  timeline: Timeline;
}

/** A night as the journal presents it. */
export interface Night extends NightSummary {
  origin: RecordedNight['origin'] | 'manual';
  importedAt: number;
  /** True when the user left the night out. */
  isExcluded: boolean;
  /** True when the user chose the night's source or trimmed it. */
  isCorrected: boolean;
}

/** True when `night` counts for baselines, medians, findings and reports. */
export function isCounted({ isExcluded, isPartial }: Night): boolean {
  return !isExcluded && !isPartial;
}

function createIntervalsSchema(
  instant: InstantSchema,
): z.ZodDefault<z.ZodArray<z.ZodObject<{ start: InstantSchema; end: InstantSchema }>>> {
  return z.array(z.object({ start: instant, end: instant }).check(isOrdered)).default([]);
}
