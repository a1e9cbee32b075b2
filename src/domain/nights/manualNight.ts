import { z } from 'zod';
import type { Interval } from '../intervals';
import { dateKeySchema, defineRow, isOrdered, utcOffsetSchema } from '../rowSchema';
import { getMinuteOfDay, MINUTE_MS, shiftDate, toInstant } from '../time';
import type { DateKey, UtcOffsetLookup } from '../time';
import { createInBedRecording } from './measureNight';
import { EVENING_START_HOUR, getNightId, isNap } from './sleepPeriods';
import { MIN_NIGHT_MIN } from './sources';
import type { Recording } from './types';

const MANUAL_SOURCE_NAME = 'Added by you';

/** A longer time in bed is more often a mistake than not, so the user confirms it. */
export const MAX_PLAUSIBLE_IN_BED_MIN = 16 * 60;

/** Time in bed that the user entered. */
export const manualNightRow = defineRow((instant) =>
  z
    .object({
      nightId: dateKeySchema,
      start: instant,
      end: instant,
      utcOffsetMin: utcOffsetSchema,
      wakeUtcOffsetMin: utcOffsetSchema,
      /** True when a whole watch night was already stored. One that arrives later supersedes it. */
      overridesWatch: z.boolean().default(false),
      updatedAt: instant,
    })
    .check(isOrdered),
);
export type ManualNight = z.infer<typeof manualNightRow.stored>;

/** The form's values. Both times are minutes of the local day. */
export interface ManualNightInput {
  nightId: DateKey;
  bedMinute: number;
  wakeMinute: number;
}

export interface ManualNightError {
  field: keyof ManualNightInput;
  message: string;
}

/** The inverse of `getNightId`: both times get the dates that make them the night of `nightId`. */
export function createManualNight(
  { nightId, bedMinute, wakeMinute }: ManualNightInput,
  now: number,
  getUtcOffsetMin: UtcOffsetLookup,
): ManualNight {
  const spansMidnight = wakeMinute < bedMinute;
  const startsDayBefore = spansMidnight || bedMinute >= EVENING_START_HOUR * 60;
  const bedDate = startsDayBefore ? shiftDate(nightId, -1) : nightId;
  const wakeDate = spansMidnight ? nightId : bedDate;
  const start = toInstant(bedDate, bedMinute, getUtcOffsetMin);
  const end = toInstant(wakeDate, wakeMinute, getUtcOffsetMin);
  return { ...createTimedNight({ start, end }, now, getUtcOffsetMin), nightId };
}

/** Returns the entry for the time in bed `inBed`, on the date that the grouping rules give it. */
export function createTimedNight(
  { start, end }: Interval,
  now: number,
  getUtcOffsetMin: UtcOffsetLookup,
): ManualNight {
  const utcOffsetMin = getUtcOffsetMin(start);
  return {
    nightId: getNightId({ start, end, utcOffsetMin }),
    start,
    end,
    utcOffsetMin,
    wakeUtcOffsetMin: getUtcOffsetMin(end),
    overridesWatch: false,
    updatedAt: now,
  };
}

export function toManualNightInput(
  times: Omit<ManualNight, 'overridesWatch' | 'updatedAt'>,
): ManualNightInput {
  return {
    nightId: times.nightId,
    bedMinute: Math.floor(getMinuteOfDay(times.start, times.utcOffsetMin)),
    wakeMinute: Math.floor(getMinuteOfDay(times.end, times.wakeUtcOffsetMin)),
  };
}

export function findManualNightError(manual: ManualNight, now: number): ManualNightError | null {
  if (manual.start > now) {
    return { field: 'bedMinute', message: 'That bedtime is still in the future.' };
  }
  if (manual.end <= manual.start) {
    return { field: 'wakeMinute', message: 'Getting up has to come after bedtime.' };
  }
  if (manual.end > now) {
    return { field: 'wakeMinute', message: 'That getting-up time is still in the future.' };
  }
  const sleepMin = getManualMinutes(manual);
  if (sleepMin < MIN_NIGHT_MIN) {
    return { field: 'wakeMinute', message: 'A night needs at least 1 hour in bed.' };
  }
  if (isNap({ ...manual, sleepMin })) {
    return { field: 'bedMinute', message: 'Those times look like a nap, which isn’t a night.' };
  }
  return null;
}

export function getManualMinutes({ start, end }: ManualNight): number {
  return (end - start) / MINUTE_MS;
}

/** No grouping rule applies to it, so a stored entry always gives a night. */
export function createManualRecording(manual: ManualNight): Recording {
  const { nightId, start, end, utcOffsetMin, wakeUtcOffsetMin } = manual;
  return createInBedRecording(
    {
      id: nightId,
      sourceName: MANUAL_SOURCE_NAME,
      isPartial: false,
      utcOffsetMin,
      wakeUtcOffsetMin,
    },
    [{ start, end }],
  );
}
