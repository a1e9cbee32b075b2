import { createManualNight, findManualNightError } from '@/domain/nights/manualNight';
import type { ManualNightError, ManualNightInput } from '@/domain/nights/manualNight';
import { getMedian } from '@/domain/statistics';
import { getMinuteOfDay, shiftDate, toMinuteOfDay, type DateKey } from '@/domain/time';
import type { Clock } from '@/lib/device/types';
import { getSettings, type Journal } from './journal/journal';
import { getUpdateTime } from './journal/updateTime';

const DEFAULT_BED_MINUTE = 23 * 60;
const DEFAULT_WAKE_MINUTE = 7 * 60;
const SUGGESTION_STEP_MIN = 5;

export function hasManualNight({ tables }: Journal, nightId: DateKey): boolean {
  return tables.manualNights.getRow(nightId) !== undefined;
}

/** Returns the stored manual times of `nightId`, or else the user's usual times. */
export function getManualNightInput(journal: Journal, nightId: DateKey): ManualNightInput {
  const manual = journal.tables.manualNights.getRow(nightId);
  if (!manual) return { nightId, ...getUsualBedTimes(journal, nightId) };
  return {
    nightId,
    bedMinute: getMinuteOfDay(manual.start, manual.utcOffsetMin),
    wakeMinute: getMinuteOfDay(manual.end, manual.wakeUtcOffsetMin),
  };
}

/** Returns the median times of getting into and out of bed, up to and including `nightId`. */
export function getUsualBedTimes(
  journal: Journal,
  nightId: DateKey,
): Omit<ManualNightInput, 'nightId'> {
  const { baselineWindow } = getSettings(journal);
  const nextId = shiftDate(nightId, 1);
  const nights = journal.nights.listCountedNightsBefore(nextId, 'timeInBedMin', baselineWindow);
  const bedMinutes = nights.map((night) => getMinuteOfDay(night.inBedStart, night.utcOffsetMin));
  const wakeMinutes = nights.map((night) => getMinuteOfDay(night.inBedEnd, night.wakeUtcOffsetMin));
  return {
    bedMinute: getUsualMinute(bedMinutes) ?? DEFAULT_BED_MINUTE,
    wakeMinute: getUsualMinute(wakeMinutes) ?? DEFAULT_WAKE_MINUTE,
  };
}

/** `isNew` is false when the user edits the existing manual night of `input.nightId`. */
export function validateManualNight(
  journal: Journal,
  input: ManualNightInput,
  isNew: boolean,
  clock: Clock,
): ManualNightError | null {
  if (journal.nights.getNight(input.nightId)?.source === 'watch' && isNew) {
    return { field: 'nightId', message: 'Your watch already recorded this night.' };
  }
  if (hasManualNight(journal, input.nightId) && isNew) {
    return { field: 'nightId', message: 'You already added this night. Open it to change it.' };
  }
  const now = clock.getTime();
  return findManualNightError(createManualNight(input, now, clock.getUtcOffsetMin), now);
}

/** `input` has passed `validateManualNight`. */
export function saveManualNight(journal: Journal, input: ManualNightInput, clock: Clock): void {
  const { tables } = journal;
  const updatedAt = getUpdateTime(tables.manualNights.getRow(input.nightId), clock.getTime());
  const manual = createManualNight(input, updatedAt, clock.getUtcOffsetMin);
  tables.manualNights.setRow(manual.nightId, manual);
}

export function deleteManualNight({ tables }: Journal, nightId: DateKey): void {
  tables.manualNights.removeRow(nightId);
}

export function setNightExcluded(
  { tables }: Journal,
  nightId: DateKey,
  isExcluded: boolean,
  now: number,
): void {
  const updatedAt = getUpdateTime(tables.exclusions.getRow(nightId), now);
  tables.exclusions.setRow(nightId, { isExcluded, updatedAt });
}

function getUsualMinute(minutes: number[]): number | null {
  const median = getMedian('onsetMinutesFromMidnight', minutes);
  if (median === null) return null;
  return toMinuteOfDay(Math.round(median / SUGGESTION_STEP_MIN) * SUGGESTION_STEP_MIN);
}
