import {
  createTimedNight,
  findManualNightError,
  MAX_PLAUSIBLE_IN_BED_MIN,
  toManualNightInput,
  type ManualNight,
  type ManualNightInput,
} from '@/domain/nights/manualNight';
import { MINUTE_MS, toMinuteOfDay, wrapClockMinutes } from '@/domain/time';
import type { Clock } from '@/lib/device/types';
import { getSettings, updateSettings, type Journal } from './journal/journal';
import { getCurrentMinuteOfDay, getToday, type JournalView } from './journal/view';
import { getUsualBedTimes, writeManualNight } from './nightEdit.service';
import { getTrackingMethod } from './trackingMethod.service';

/** "Going to bed" is offered this long before and after the usual bedtime, and 23:00. */
const BEDTIME_MARGIN_MIN = 4 * 60;
const EVENING_BEDTIME_MINUTE = 23 * 60;

/** "I'm up" counts as forgotten once the time in bed exceeds the usual by this much. */
const FORGOTTEN_MARGIN_MIN = 3 * 60;

export type BedtimeStatus = 'hidden' | 'offered' | 'inBed' | 'forgotten';

/** What "I'm up" would do now. `alreadyAdded` means that the date has a manual night. */
export type RiseOutcome = 'night' | 'tooShort' | 'alreadyAdded';

export function getBedtimeStatus(view: JournalView, clock: Clock): BedtimeStatus {
  const { journal } = view;
  const { inBedSince } = getSettings(journal);
  if (inBedSince === null) {
    const isOffered = getTrackingMethod(view) === 'manual' && isBedtimeNear(journal, clock);
    return isOffered ? 'offered' : 'hidden';
  }
  const limitMin = Math.min(
    getUsualInBedMinutes(journal, clock) + FORGOTTEN_MARGIN_MIN,
    MAX_PLAUSIBLE_IN_BED_MIN,
  );
  return clock.getTime() - inBedSince > limitMin * MINUTE_MS ? 'forgotten' : 'inBed';
}

export function startBedtime(journal: Journal, now: number): void {
  updateSettings(journal, { inBedSince: floorToMinute(now) });
}

export function cancelBedtime(journal: Journal): void {
  updateSettings(journal, { inBedSince: null });
}

export function getRiseOutcome(journal: Journal, inBedSince: number, clock: Clock): RiseOutcome {
  const manual = createNightUntilNow(inBedSince, clock);
  if (findManualNightError(manual, clock.getTime())) return 'tooShort';
  return journal.nights.getNight(manual.nightId)?.origin === 'manual' ? 'alreadyAdded' : 'night';
}

/** Saves the time from `inBedSince` until now. A watch's record of the same night supersedes it. */
export function finishBedtime(journal: Journal, inBedSince: number, clock: Clock): void {
  writeManualNight(journal, createNightUntilNow(inBedSince, clock));
}

/** Returns the night from `inBedSince`, for the usual time in bed or until now if that is sooner. */
export function suggestRise(journal: Journal, inBedSince: number, clock: Clock): ManualNightInput {
  const now = clock.getTime();
  const end = Math.min(now, inBedSince + getUsualInBedMinutes(journal, clock) * MINUTE_MS);
  return toManualNightInput(
    createTimedNight({ start: inBedSince, end }, now, clock.getUtcOffsetMin),
  );
}

/** False once the night that would start now is already in the journal. */
function isBedtimeNear(journal: Journal, clock: Clock): boolean {
  const now = clock.getTime();
  const minuteOfDay = getCurrentMinuteOfDay(clock);
  const isNear = [
    getUsualBedTimes(journal, getToday(clock)).bedMinute,
    EVENING_BEDTIME_MINUTE,
  ].some((bedMinute) => Math.abs(wrapClockMinutes(minuteOfDay - bedMinute)) <= BEDTIME_MARGIN_MIN);
  const end = now + getUsualInBedMinutes(journal, clock) * MINUTE_MS;
  const { nightId } = createTimedNight({ start: now, end }, now, clock.getUtcOffsetMin);
  return isNear && !journal.nights.getNight(nightId);
}

function getUsualInBedMinutes(journal: Journal, clock: Clock): number {
  const { bedMinute, wakeMinute } = getUsualBedTimes(journal, getToday(clock));
  return toMinuteOfDay(wakeMinute - bedMinute);
}

function createNightUntilNow(inBedSince: number, clock: Clock): ManualNight {
  const now = clock.getTime();
  const inBed = { start: inBedSince, end: floorToMinute(now) };
  return createTimedNight(inBed, now, clock.getUtcOffsetMin);
}

function floorToMinute(time: number): number {
  return Math.floor(time / MINUTE_MS) * MINUTE_MS;
}
