import { tzOffset } from '@date-fns/tz';
import { maxBy } from 'es-toolkit/array';
import { z } from 'zod';
import { tagLabelSchema } from '@/domain/notes';
import { DEVICE_TYPES, SLEEP_STAGES } from '@/domain/samples';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { Fixture } from '../fixtures/generateNights';

const DEFAULT_DELAY_MS = 6 * HOUR_MS;

const isoTime = z.union(
  [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
  'expected an ISO time with an offset or Z',
);
const instant = isoTime.transform((text) => Date.parse(text));

const sleepSampleSchema = z
  .object({
    stage: z.enum(SLEEP_STAGES),
    start: isoTime,
    end: instant,
    sourceName: z.string(),
    deviceType: z.enum(DEVICE_TYPES),
  })
  .transform(({ start, ...sample }) => ({
    ...sample,
    start: Date.parse(start),
    utcOffsetMin: parseUtcOffset(start),
  }));

const fileSchema = z.object({
  timeZone: z.string().refine(isTimeZone, 'expected an IANA time zone'),
  now: instant.optional(),
  sleepSamples: z.array(sleepSampleSchema),
  heartSamples: z.array(z.object({ time: instant, bpm: z.number() })).default([]),
  notes: z
    .array(z.object({ nightId: z.iso.date(), tagLabels: z.array(tagLabelSchema) }))
    .default([]),
});

export interface SamplesFile extends Fixture {
  timeZone: string;
  now: number;
}

/** Parses a file in the replay format. Throws an error of one line that names the field. */
export function parseSamplesFile(bytes: Uint8Array): SamplesFile {
  const result = fileSchema.safeParse(JSON.parse(new TextDecoder().decode(bytes)));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(`${z.core.toDotPath(issue?.path ?? []) || 'file'}: ${issue?.message}`);
  }
  const { sleepSamples, now } = result.data;
  const lastEnd = maxBy(sleepSamples, ({ end }) => end)?.end ?? Date.now();
  return { ...result.data, now: now ?? lastEnd + DEFAULT_DELAY_MS };
}

function parseUtcOffset(isoText: string): number {
  const wallTime = isoText.replace(/(Z|[+-]\d\d:\d\d)$/, 'Z');
  return (Date.parse(wallTime) - Date.parse(isoText)) / MINUTE_MS;
}

function isTimeZone(name: string): boolean {
  return !Number.isNaN(tzOffset(name, new Date(0)));
}
