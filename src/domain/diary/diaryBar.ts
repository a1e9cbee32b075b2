import { getNightUtcOffsetMin } from '../dateFormat';
import { mergeIntervals, type Interval } from '../intervals';
import { filterAsleep } from '../nights/segments';
import type { Night } from '../nights/types';
import { MINUTE_MS, MINUTES_PER_DAY, type DateKey } from '../time';
import { hasNight, type DiaryEntry, type MeasuredEntry } from './diaryEntry';

/** A date's bar starts at 18:00 on the day before, in minutes from the date's midnight. */
export const BAR_START_MINUTE = -360;
/** The labelled positions of a bar, in minutes from its start. */
export const BAR_LABEL_OFFSETS = [360, 720, 1080];

/** Ranges of minutes from the bar's start, in 0..1440. */
export interface DiaryBar {
  inBed: Interval[];
  /** Includes naps. */
  asleep: Interval[];
}

/** Returns the 24 hours of `date`. Sleep of any of `entries` that reaches into them is included. */
export function createDiaryBar(date: DateKey, entries: readonly DiaryEntry[]): DiaryBar {
  const measuredEntries = entries.filter(hasNight);
  const listRanges = (listIntervals: (entry: MeasuredEntry) => Interval[]): Interval[] =>
    measuredEntries
      .flatMap((entry) =>
        listIntervals(entry).map(({ start, end }) => ({
          start: Math.max(getBarOffset(start, entry.night, date), 0),
          end: Math.min(getBarOffset(end, entry.night, date), MINUTES_PER_DAY),
        })),
      )
      .filter(({ start, end }) => start < end);
  return { inBed: listRanges(listInBedIntervals), asleep: listRanges(listAsleepIntervals) };
}

/** Returns an SVG path with one rectangle per range, from `top` to `top + height`. */
export function createBarPath(ranges: readonly Interval[], top: number, height: number): string {
  return ranges.map(({ start, end }) => `M${start} ${top}H${end}v${height}H${start}z`).join('');
}

function listInBedIntervals({ night, timeline }: MeasuredEntry): Interval[] {
  // A night that was stored under version 1 of the rules has only its bounds.
  const bounds = { start: night.inBedStart, end: night.inBedEnd };
  return timeline.inBed.length > 0 ? timeline.inBed : [bounds];
}

function listAsleepIntervals({ timeline }: MeasuredEntry): Interval[] {
  return mergeIntervals([...filterAsleep(timeline.segments), ...timeline.naps]);
}

function getBarOffset(time: number, night: Night, date: DateKey): number {
  const localMinutes = (time - Date.parse(date)) / MINUTE_MS + getNightUtcOffsetMin(time, night);
  return Math.round(localMinutes - BAR_START_MINUTE);
}
