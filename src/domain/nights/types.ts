import { z } from 'zod';
import { metricsSchema } from '../metrics';
import { dateKeySchema, defineRow, isOrdered, utcOffsetSchema } from '../rowSchema';
import { SLEEP_STAGES } from '../samples';

export const hasTimeInBed = z.refine<{ inBedStart: number; inBedEnd: number }>(
  ({ inBedStart, inBedEnd }) => inBedStart < inBedEnd,
  { path: ['inBedEnd'] },
);

/** A night that a device recorded, without its timeline. */
export const recordedNightRow = defineRow((instant) =>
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
      origin: z.enum(['healthStore', 'restore']),
      importedAt: instant,
    })
    .check(hasTimeInBed),
);
export type RecordedNight = z.infer<typeof recordedNightRow.stored>;

/** What the samples say of a night. */
export type NightSummary = Omit<RecordedNight, 'origin' | 'importedAt'>;

export const timelineRow = defineRow((instant) => {
  const intervalShape = { start: instant, end: instant };
  return z.object({
    /** Sorted and without overlap. */
    segments: z.array(z.object({ stage: z.enum(SLEEP_STAGES), ...intervalShape }).check(isOrdered)),
    naps: z.array(z.object(intervalShape).check(isOrdered)).default([]),
  });
});
export type Timeline = z.infer<typeof timelineRow.stored>;
export type Segment = Timeline['segments'][number];

export interface BuiltNight {
  summary: NightSummary;
  timeline: Timeline;
}

/** A night as the journal presents it. */
export interface Night extends Omit<RecordedNight, 'origin'> {
  origin: RecordedNight['origin'] | 'manual';
  /** True when the user left the night out. */
  isExcluded: boolean;
  /** True when the user chose the night's source or trimmed it. */
  isCorrected: boolean;
}

/** True when `night` counts for baselines, medians, findings and reports. */
export function isCounted({ isExcluded, isPartial }: Night): boolean {
  return !isExcluded && !isPartial;
}
