import { z } from 'zod';
import { DEFAULT_BASELINE_WINDOW, MIN_BASELINE_NIGHTS } from './baseline';
import { storedInstant } from './rowSchema';
import { MINUTES_PER_DAY } from './time';

const reminderSchema = z
  .object({
    isEnabled: z.boolean(),
    /** Null until the reminder is first switched on. */
    minuteOfDay: z.int().nonnegative().lt(MINUTES_PER_DAY).nullable(),
  })
  .default({ isEnabled: false, minuteOfDay: null });

/** Settings belong to one phone. Only `preferredSourceName`, which decides nights, is exported. */
export const settingsSchema = z.object({
  onboarded: z.boolean(),
  baselineWindow: z.int().min(MIN_BASELINE_NIGHTS).default(DEFAULT_BASELINE_WINDOW),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  /** When the user last confirmed that a JSON export was saved. */
  savedExportAt: storedInstant.nullable().default(null),
  exportReminderDismissedAt: storedInstant.nullable().default(null),
  /** The source that represents a night when several qualify, or null to let the rules choose. */
  preferredSourceName: z.string().nullable().default(null),
  /** When the user tapped "Going to bed", until they get up. */
  inBedSince: storedInstant.nullable().default(null),
  reminders: z.object({ morning: reminderSchema, windDown: reminderSchema }).prefault({}),
});
export type Settings = z.infer<typeof settingsSchema>;
