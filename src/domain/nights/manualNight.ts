import { z } from 'zod';
import type { Interval } from '../intervals';
import { dateKeySchema, defineRow, isOrdered, utcOffsetSchema } from '../rowSchema';
import type { SleepSample } from '../samples';
import { MINUTE_MS, shiftDate, toInstant, type DateKey, type UtcOffsetLookup } from '../time';
import { buildNights } from './buildNights';
import { MIN_NIGHT_MIN } from './sources';
import type { BuiltNight } from './types';
import { WINDOW_END_HOUR } from './window';

const MANUAL_SOURCE_NAME = 'Added by you';

/** After an evening bedtime, a getting-up time from this hour on is on the same evening. */
const SAME_EVENING_HOUR = 16;

/** Time in bed that the user entered. */
export const manualNightRow = defineRow((instant) =>
  z
    .object({
      nightId: dateKeySchema,
      start: instant,
      end: instant,
      utcOffsetMin: utcOffsetSchema,
      wakeUtcOffsetMin: utcOffsetSchema,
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

export function createManualNight(
  { nightId, bedMinute, wakeMinute }: ManualNightInput,
  now: number,
  getUtcOffsetMin: UtcOffsetLookup,
): ManualNight {
  const bedDate = bedMinute >= WINDOW_END_HOUR * 60 ? shiftDate(nightId, -1) : nightId;
  const wakeDate = wakeMinute >= SAME_EVENING_HOUR * 60 ? bedDate : nightId;
  const start = toInstant(bedDate, bedMinute, getUtcOffsetMin);
  const end = toInstant(wakeDate, wakeMinute, getUtcOffsetMin);
  return {
    nightId,
    start,
    end,
    utcOffsetMin: getUtcOffsetMin(start),
    wakeUtcOffsetMin: getUtcOffsetMin(end),
    updatedAt: now,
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
  if (manual.end - manual.start < MIN_NIGHT_MIN * MINUTE_MS) {
    return { field: 'wakeMinute', message: 'A night needs at least 1 hour in bed.' };
  }
  if (!buildManualNight(manual, [])) {
    return {
      field: 'bedMinute',
      message: 'Those times look like a nap. A night runs from the evening into the next day.',
    };
  }
  return null;
}

/** Groups `manual` as an in-bed sample together with the in-bed time that a phone recorded. */
export function buildManualNight(
  manual: ManualNight,
  recordedInBed: readonly Interval[],
): BuiltNight | undefined {
  const samples = [manual, ...recordedInBed].map(({ start, end }): SleepSample => ({
    stage: 'inBed',
    start,
    end,
    sourceName: MANUAL_SOURCE_NAME,
    deviceType: 'phone',
    utcOffsetMin: manual.utcOffsetMin,
  }));
  const getUtcOffsetMin: UtcOffsetLookup = (time) =>
    time < manual.end ? manual.utcOffsetMin : manual.wakeUtcOffsetMin;
  return buildNights(samples, getUtcOffsetMin).find(({ summary }) => summary.id === manual.nightId);
}
