import {
  createManualNight,
  createTimedNight,
  findManualNightError,
  MAX_PLAUSIBLE_IN_BED_MIN,
  toManualNightInput,
  type ManualNight,
  type ManualNightInput,
} from '@/domain/nights/manualNight';
import { MIN_WHOLE_NIGHT_MIN } from '@/domain/nights/measureNight';
import { MINUTE_MS, shiftDate, toMinuteOfDay, wrapClockMinutes, type DateKey } from '@/domain/time';
import type { Clock } from '@/lib/device/types';
import { getSettings, updateSettings, type Journal } from './journal/journal';
import { getCurrentMinuteOfDay, getToday, type JournalView } from './journal/view';
import { getManualNightInput, getUsualBedTimes, writeManualNight } from './nightEdit.service';
import { getTrackingMethod } from './trackingMethod.service';

/** "Going to bed" is offered this long before and after the usual bedtime, and 23:00. */
const BEDTIME_MARGIN_MIN = 4 * 60;
const EVENING_BEDTIME_MINUTE = 23 * 60;

/** "I'm up" counts as forgotten once the time in bed exceeds the usual by this much. */
const FORGOTTEN_MARGIN_MIN = 3 * 60;

/** Before this time of day, a user who opens the app has not gone to bed yet. */
const EARLIEST_RISE_MINUTE = 3 * 60;
const RISE_STEP_MIN = 5;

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

/** Returns the usual times for the sleep just past, or null when it is stored or still going on. */
export function findMissingNight({ journal }: JournalView, clock: Clock): ManualNightInput | null {
  if (getSettings(journal).inBedSince !== null) return null;
  const suggestion = suggestLastNight(journal, clock);
  return journal.nights.getNight(suggestion.nightId) ? null : suggestion;
}

/** Returns the usual times for `nightId`. In the early morning, last night is the one just ended. */
export function suggestNewNight(
  { journal, lastNightId }: JournalView,
  nightId: DateKey,
  clock: Clock,
): ManualNightInput {
  const suggestion = suggestLastNight(journal, clock);
  return nightId === lastNightId && suggestion.nightId >= nightId
    ? suggestion
    : getManualNightInput(journal, nightId);
}

/**
 * Returns the usual times on the date of the sleep that the user has most likely just finished.
 * For a user who is up earlier than usual, it ends now.
 */
function suggestLastNight(journal: Journal, clock: Clock): ManualNightInput {
  const now = clock.getTime();
  const today = getToday(clock);
  const minuteOfDay = getCurrentMinuteOfDay(clock);
  const usual = { nightId: today, ...getUsualBedTimes(journal, today) };
  const { start, end } = createManualNight(usual, now, clock.getUtcOffsetMin);
  if (end <= now) return usual;

  const hasSlept =
    minuteOfDay >= EARLIEST_RISE_MINUTE && now - start >= MIN_WHOLE_NIGHT_MIN * MINUTE_MS;
  return hasSlept
    ? { ...usual, wakeMinute: Math.floor(minuteOfDay / RISE_STEP_MIN) * RISE_STEP_MIN }
    : { ...usual, nightId: shiftDate(today, -1) };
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
