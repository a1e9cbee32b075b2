import { tzOffset } from '@date-fns/tz';
import { maxBy } from 'es-toolkit/array';
import { z } from 'zod';
import { tagLabelSchema } from '@/domain/notes';
import { DEVICE_TYPES, SLEEP_STAGES } from '@/domain/samples';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { HealthData } from '../FakeHealthSource';
import type { NoteFixture } from '../fixtures/generateNights';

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

const launchSchema = z.object({
  timeZone: z.string().refine(isTimeZone, 'expected an IANA time zone'),
  now: instant.optional(),
  sleepSamples: z.array(sleepSampleSchema),
  heartSamples: z.array(z.object({ time: instant, bpm: z.number() })).default([]),
});

const fileSchema = launchSchema.extend({
  notes: z
    .array(z.object({ nightId: z.iso.date(), tagLabels: z.array(tagLabelSchema) }))
    .default([]),
  restoreFile: z.string().optional(),
  earlierSyncs: z.array(launchSchema).default([]),
});

/** The phone's clock and the whole content of its health store at one launch. */
export interface Launch extends HealthData {
  timeZone: string;
  now: number;
}

export interface SamplesFile extends Launch {
  notes: NoteFixture[];
  /** The path of an export that is restored before any sync. */
  restoreFile?: string;
  /** Oldest first. */
  earlierSyncs: Launch[];
}

/** Parses a file in the replay format. Throws an error of one line that names the field. */
export function parseSamplesFile(bytes: Uint8Array): SamplesFile {
  const result = fileSchema.safeParse(JSON.parse(new TextDecoder().decode(bytes)));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(`${z.core.toDotPath(issue?.path ?? []) || 'file'}: ${issue?.message}`);
  }
  const file = result.data;
  return {
    ...file,
    now: getLaunchTime(file),
    earlierSyncs: file.earlierSyncs.map((launch) => ({ ...launch, now: getLaunchTime(launch) })),
  };
}

function getLaunchTime({ now, sleepSamples }: z.infer<typeof launchSchema>): number {
  return now ?? (maxBy(sleepSamples, ({ end }) => end)?.end ?? Date.now()) + DEFAULT_DELAY_MS;
}

function parseUtcOffset(isoText: string): number {
  const wallTime = isoText.replace(/(Z|[+-]\d\d:\d\d)$/, 'Z');
  return (Date.parse(wallTime) - Date.parse(isoText)) / MINUTE_MS;
}

function isTimeZone(name: string): boolean {
  return !Number.isNaN(tzOffset(name, new Date(0)));
}
