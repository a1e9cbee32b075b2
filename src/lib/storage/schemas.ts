import { z } from 'zod';
import { DEFAULT_BASELINE_WINDOW, MIN_BASELINE_NIGHTS } from '@/domain/baseline';
import { ENTITLEMENT_KINDS } from '@/domain/entitlement';
import { METRIC_FIELDS } from '@/domain/metrics';
import type { Interval } from '@/domain/intervals';
import { MAX_BPM, MIN_BPM } from '@/domain/nights/heart';
import { buildManualNight, type ManualNight } from '@/domain/nights/manualNight';
import { NIGHT_SOURCES, type NightSummary } from '@/domain/nights/types';
import { SLEEP_STAGES } from '@/domain/samples';
import { MINUTES_PER_DAY } from '@/domain/time';

// These schemas define format version 1. A change that an older row fails needs a migration.

const MAX_DATE_MS = 8.64e15;
const MAX_DAY_NUMBER = 100_000;
const MAX_UTC_OFFSET_MIN = 18 * 60;

const instant = z.number().min(-MAX_DATE_MS).max(MAX_DATE_MS);
const utcOffset = z.number().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN);
const minutes = z.number().nonnegative();
const bpm = z.number().min(MIN_BPM).max(MAX_BPM);
const dateKey = z.iso.date();
const interval = z.object({ start: instant, end: instant });

// An export file has to pass these checks too, so that whatever is readable can be restored.
export const isOrdered = z.refine<Interval>(({ start, end }) => start < end, { path: ['end'] });
export const hasTimeInBed = z.refine<Pick<NightSummary, 'inBedStart' | 'inBedEnd'>>(
  ({ inBedStart, inBedEnd }) => inBedStart < inBedEnd,
  { path: ['inBedEnd'] },
);
export const formsNight = z.refine<ManualNight>(
  (manual) => buildManualNight(manual, []) !== undefined,
  {
    path: ['nightId'],
    // `buildManualNight` needs valid times and offsets.
    when: ({ issues }) => issues.length === 0,
  },
);

const metricsSchema = z.object({
  totalSleepMin: z.number().positive().nullable(),
  timeInBedMin: z.number().positive(),
  deepMin: minutes.nullable(),
  remMin: minutes.nullable(),
  onsetMinutesFromMidnight: z.number().min(-720).max(720),
  awakenings: z.int().nonnegative().nullable(),
  hrLowBpm: bpm.nullable(),
});

export const nightSchema = z
  .object({
    id: dateKey,
    inBedStart: instant,
    inBedEnd: instant,
    utcOffsetMin: utcOffset,
    wakeUtcOffsetMin: utcOffset,
    sleepOnset: instant.nullable(),
    finalWake: instant.nullable(),
    source: z.enum(NIGHT_SOURCES),
    sourceName: z.string(),
    hasStages: z.boolean(),
    metrics: metricsSchema,
    origin: z.enum(['healthStore', 'restore']),
    importedAt: instant,
  })
  .check(hasTimeInBed);

/** A night that a device recorded, as opposed to one that the user entered. */
export type RecordedNight = z.infer<typeof nightSchema>;

export const segmentSchema = interval.extend({ stage: z.enum(SLEEP_STAGES) }).check(isOrdered);
export const timelineSchema = z.object({
  segments: z.array(segmentSchema),
  naps: z.array(interval.check(isOrdered)),
});

export const heartSampleSchema = z.object({ time: instant, bpm });
export const heartSchema = z.array(heartSampleSchema);

export const manualNightSchema = interval
  .extend({
    nightId: dateKey,
    utcOffsetMin: utcOffset,
    wakeUtcOffsetMin: utcOffset,
    updatedAt: instant,
  })
  .check(formsNight);

/** A row stays after the night is included again, so that an older export cannot undo that. */
export const exclusionSchema = z.object({ isExcluded: z.boolean(), updatedAt: instant });
export type Exclusion = z.infer<typeof exclusionSchema>;

export const tagSchema = z.object({
  id: z.string().min(1),
  label: z.string().min(1),
  createdAt: instant,
});

export const noteSchema = z.object({
  nightId: dateKey,
  tagIds: z.array(z.string()),
  text: z.string(),
  triedTip: z.object({ tagId: z.string(), metric: z.enum(METRIC_FIELDS) }).nullable(),
  updatedAt: instant,
});

export const nightIndexSchema = z.object({
  firstDayNumber: z.int().min(-MAX_DAY_NUMBER).max(MAX_DAY_NUMBER),
  codes: z.string().regex(/^[-0-9a-v]*$/),
});
export type NightIndexRow = z.infer<typeof nightIndexSchema>;

export const periodSummarySchema = z.object({
  nightCount: z.int().nonnegative(),
  durationField: z.enum(['totalSleepMin', 'timeInBedMin']),
  medians: z.record(z.enum(METRIC_FIELDS), z.number().nullable()),
});

/** Every month, quarter and year that ended before `date` has a stored summary. */
export const summaryWatermarkSchema = z.object({ date: dateKey });

export const syncStateSchema = z.object({
  lastSyncAt: instant,
  /** The health store has been read back to this night. */
  oldestReadNightId: dateKey,
  /** The first night of a sync that has started and not finished. */
  unfinishedNightId: dateKey.nullable(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export const entitlementSchema = z.object({
  pro: z.boolean(),
  kind: z.enum(ENTITLEMENT_KINDS),
  expiresAt: instant.nullable(),
  checkedAt: instant,
});

const reminderSchema = z.object({
  isEnabled: z.boolean(),
  /** Null until the reminder is first switched on. */
  minuteOfDay: z.int().nonnegative().lt(MINUTES_PER_DAY).nullable(),
});

export const settingsSchema = z.object({
  onboarded: z.boolean(),
  baselineWindow: z.int().min(MIN_BASELINE_NIGHTS),
  theme: z.enum(['system', 'light', 'dark']),
  lastExportAt: instant.nullable(),
  reminders: z.object({ morning: reminderSchema, windDown: reminderSchema }),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  baselineWindow: DEFAULT_BASELINE_WINDOW,
  theme: 'system',
  lastExportAt: null,
  reminders: {
    morning: { isEnabled: false, minuteOfDay: null },
    windDown: { isEnabled: false, minuteOfDay: null },
  },
};
