import { uniq } from 'es-toolkit/array';
import { getCoveredMinutes } from '../intervals';
import { isDetailedStage } from '../samples';
import { listSamples } from './episodes';
import type { SleepPeriod } from './sleepPeriods';
import type { NightSummary } from './types';

export const MIN_NIGHT_MIN = 60;

/** One source's night, with what decides between sources. */
export interface Candidate {
  sourceName: string;
  period: SleepPeriod;
  /** False when another source recorded so much more that this one may not represent the night. */
  isEligible: boolean;
}

/** Returns the sources whose night holds enough sleep, the one that represents it first. */
export function rankSources(nights: readonly Omit<Candidate, 'isEligible'>[]): Candidate[] {
  const longNights = nights.filter(({ period }) => period.sleepMin >= MIN_NIGHT_MIN);
  const longestMin = Math.max(...longNights.map(({ period }) => getRecordedMinutes(period)));
  return longNights
    .map((night) => ({
      ...night,
      isEligible: getRecordedMinutes(night.period) * 3 >= longestMin * 2,
    }))
    .sort(
      (a, b) =>
        Number(b.isEligible) - Number(a.isEligible) ||
        Number(isFromWatch(b.period)) - Number(isFromWatch(a.period)) ||
        countStageKinds(b.period) - countStageKinds(a.period) ||
        b.period.sleepMin - a.period.sleepMin ||
        compareNames(a, b),
    );
}

/** Returns the length of the episodes of `period`, awake time included. */
export function getRecordedMinutes(period: SleepPeriod): number {
  return getCoveredMinutes(period.episodes);
}

/**
 * True when `night` holds more than `other`, another version of the same date. A watch's night
 * comes before a phone-only one, then a whole night before a partial one, then stages before none.
 */
export function isRicherNight(night: NightSummary, other: NightSummary): boolean {
  const difference =
    Number(night.source === 'watch') - Number(other.source === 'watch') ||
    Number(other.isPartial) - Number(night.isPartial) ||
    Number(night.hasStages) - Number(other.hasStages);
  return difference > 0;
}

export function isWholeWatchNight({ source, isPartial }: NightSummary): boolean {
  return source === 'watch' && !isPartial;
}

/** Compares by code unit, so that the result is the same in every locale. */
export function compareNames(a: { sourceName: string }, b: { sourceName: string }): number {
  return Number(a.sourceName > b.sourceName) - Number(a.sourceName < b.sourceName);
}

function isFromWatch({ episodes }: SleepPeriod): boolean {
  return listSamples(episodes).some(({ deviceType }) => deviceType === 'watch');
}

function countStageKinds({ episodes }: SleepPeriod): number {
  return uniq(listSamples(episodes).map(({ stage }) => stage)).filter(isDetailedStage).length;
}
