import {
  createManualNight,
  findManualNightError,
  toManualNightInput,
} from '@/domain/nights/manualNight';
import type { ManualNight, ManualNightError, ManualNightInput } from '@/domain/nights/manualNight';
import { findLatestManualNight } from '@/domain/nights/resolveNight';
import { isWholeWatchNight } from '@/domain/nights/sources';
import { getMedian, listValues } from '@/domain/statistics';
import { shiftDate, toMinuteOfDay, type DateKey } from '@/domain/time';
import { listWakeMinutes } from '@/domain/wakeTime';
import type { Clock } from '@/lib/device/types';
import { getDecisionTime, undoCorrection } from './correction.service';
import { getSettings, updateSettings, type Journal } from './journal/journal';
import { getUpdateTime } from './journal/updateTime';
import type { JournalView } from './journal/view';

const DEFAULT_BED_MINUTE = 23 * 60;
const DEFAULT_WAKE_MINUTE = 7 * 60;
const SUGGESTION_STEP_MIN = 5;

export function hasManualNight({ tables }: Journal, nightId: DateKey): boolean {
  return tables.manualNights.getRow(nightId) !== undefined;
}

/** Returns the stored manual times of `nightId`, or else the user's usual times. */
export function getManualNightInput(journal: Journal, nightId: DateKey): ManualNightInput {
  const manual = journal.tables.manualNights.getRow(nightId);
  return manual ? toManualNightInput(manual) : { nightId, ...getUsualBedTimes(journal, nightId) };
}

/** Returns the times to start from when the user replaces a recorded night with their own. */
export function suggestOwnTimes({ journal }: JournalView, nightId: DateKey): ManualNightInput {
  const night = journal.nights.getNight(nightId);
  if (!night || night.isPartial || hasManualNight(journal, nightId)) {
    return getManualNightInput(journal, nightId);
  }
  return toManualNightInput({ ...night, nightId, start: night.inBedStart, end: night.inBedEnd });
}

/** Returns the median times of getting into and out of bed, up to and including `nightId`. */
export function getUsualBedTimes(
  journal: Journal,
  nightId: DateKey,
): Omit<ManualNightInput, 'nightId'> {
  const { baselineWindow } = getSettings(journal);
  const nextId = shiftDate(nightId, 1);
  const nights = journal.nights.listCountedNightsBefore(nextId, 'timeInBedMin', baselineWindow);
  const field = 'bedtimeMinutesFromMidnight';
  return {
    bedMinute: getUsualMinute(listValues(nights, field)) ?? DEFAULT_BED_MINUTE,
    wakeMinute: getUsualMinute(listWakeMinutes(nights, field)) ?? DEFAULT_WAKE_MINUTE,
  };
}

/** `isNew` is false when the user opened the night of `input.nightId` to change it. */
export function findNightEntryError(
  journal: Journal,
  input: ManualNightInput,
  isNew: boolean,
  clock: Clock,
): ManualNightError | null {
  if (isNew && hasWholeWatchNight(journal, input.nightId)) {
    return { field: 'nightId', message: 'Your watch already recorded this night.' };
  }
  if (isNew && journal.nights.getNight(input.nightId)?.origin === 'manual') {
    return { field: 'nightId', message: 'You already added this night. Open it to change it.' };
  }
  const now = clock.getTime();
  return findManualNightError(createManualNight(input, now, clock.getUtcOffsetMin), now);
}

/** `input` has passed `findNightEntryError`. */
export function saveManualNight(journal: Journal, input: ManualNightInput, clock: Clock): void {
  const manual = createManualNight(input, clock.getTime(), clock.getUtcOffsetMin);
  const overridesWatch = hasWholeWatchNight(journal, input.nightId);
  writeManualNight(journal, { ...manual, overridesWatch });
}

/** Stores `manual` as the latest decision on its night, and ends a "Going to bed" from before its end. */
export function writeManualNight(journal: Journal, manual: ManualNight): void {
  const updatedAt = getDecisionTime(journal, manual.nightId, manual.updatedAt);
  journal.tables.manualNights.setRow(manual.nightId, { ...manual, updatedAt });
  const { inBedSince } = getSettings(journal);
  if (inBedSince !== null && manual.end > inBedSince) updateSettings(journal, { inBedSince: null });
}

/** Saves the manual night of `previousNightId` under the date of `input`. Its note stays behind. */
export function moveManualNight(
  journal: Journal,
  previousNightId: DateKey,
  input: ManualNightInput,
  clock: Clock,
): void {
  const isExcluded = journal.nights.getNight(previousNightId)?.isExcluded;
  saveManualNight(journal, input, clock);
  if (isExcluded) setNightExcluded(journal, input.nightId, true, clock.getTime());
  deleteManualNight(journal, previousNightId);
}

/** The exclusion of a manual night goes with it, and does not pass to a recorded night. */
export function deleteManualNight(journal: Journal, nightId: DateKey): void {
  const { nights, tables } = journal;
  const facts = nights.getFacts(nightId);
  const night = nights.getNight(nightId);
  if (night?.origin === 'manual' && night.isExcluded) {
    // A row keeps an export's exclusion off the recorded night. Without one, both return together.
    if (facts.recorded) setNightExcluded(journal, nightId, false, night.importedAt);
    else tables.exclusions.removeRow(nightId);
  }
  // Without the undo, an earlier correction or an older export would decide the night again.
  const manual = findLatestManualNight(facts);
  if (manual && facts.recorded) undoCorrection(journal, nightId, manual.updatedAt);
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

function hasWholeWatchNight({ nights }: Journal, nightId: DateKey): boolean {
  const recorded = nights.getRecordedNight(nightId);
  return recorded !== undefined && isWholeWatchNight(recorded);
}

function getUsualMinute(minutes: number[]): number | null {
  const median = getMedian('onsetMinutesFromMidnight', minutes);
  if (median === null) return null;
  return toMinuteOfDay(Math.round(median / SUGGESTION_STEP_MIN) * SUGGESTION_STEP_MIN);
}
