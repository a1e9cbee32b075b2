import { getNightUtcOffsetMin } from '../dateFormat';
import { getNightBreakdown } from '../nightBreakdown';
import type { Night, Timeline } from '../nights/types';
import { getMinuteOfDay, type DateKey } from '../time';

/** All that the journal holds for one date. */
export interface DiaryEntry {
  date: DateKey;
  night: Night | undefined;
  timeline: Timeline;
  rating: number | null;
  tagLabels: string[];
  noteText: string;
}

export type MeasuredEntry = DiaryEntry & { night: Night };

/** Clock times are local minutes of the day. A figure is null when it was not measured. */
export interface NightFigures {
  bedMinute: number | null;
  onsetMinute: number | null;
  upMinute: number;
  latencyMin: number | null;
  awakenings: number | null;
  awakeMin: number | null;
  timeInBedMin: number | null;
  totalSleepMin: number | null;
  efficiencyPercent: number | null;
}

export function hasNight(entry: DiaryEntry): entry is MeasuredEntry {
  return entry.night !== undefined;
}

export function getNightFigures({ night, timeline }: MeasuredEntry): NightFigures {
  const { metrics, sleepOnset } = night;
  const getMinute = (time: number): number =>
    getMinuteOfDay(time, getNightUtcOffsetMin(time, night));
  // Without in-bed samples, a watch night's time in bed is only the span of its sleep.
  const isInBedKnown = night.source === 'phoneOnly' || timeline.isInBedRecorded;
  return {
    ...getNightBreakdown(night, timeline),
    bedMinute: isInBedKnown ? getMinute(night.inBedStart) : null,
    onsetMinute: sleepOnset === null ? null : metrics.onsetMinutesFromMidnight,
    upMinute: getMinute(night.inBedEnd),
    awakenings: metrics.awakenings,
    timeInBedMin: isInBedKnown ? metrics.timeInBedMin : null,
    totalSleepMin: metrics.totalSleepMin,
  };
}

/** Returns what a reader must know before trusting the figures of `night`. */
export function listNightStatuses(night: Night | undefined): string[] {
  if (!night) return ['No record'];
  const statuses: [string, boolean][] = [
    ['Entered by hand', night.origin === 'manual'],
    ['Corrected by hand', night.isCorrected],
    ['Partial', night.isPartial],
    ['Left out', night.isExcluded],
  ];
  return statuses.filter(([, isSet]) => isSet).map(([label]) => label);
}
