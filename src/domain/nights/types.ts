import type { Interval } from '../intervals';
import type { Metrics } from '../metrics';
import type { SleepStage } from '../samples';
import type { DateKey } from '../time';

export const NIGHT_SOURCES = ['watch', 'phoneOnly'] as const;

/** A night without its timeline. Times are epoch milliseconds. */
export interface NightSummary {
  /** The date on which the night's 18:00-14:00 window ends. */
  id: DateKey;
  inBedStart: number;
  inBedEnd: number;
  sleepOnset: number | null;
  finalWake: number | null;
  source: (typeof NIGHT_SOURCES)[number];
  sourceName: string;
  hasStages: boolean;
  /** The UTC offset at `inBedStart`. */
  utcOffsetMin: number;
  /** The UTC offset at `inBedEnd`. It differs across a daylight-saving change. */
  wakeUtcOffsetMin: number;
  metrics: Metrics;
}

export interface Segment extends Interval {
  stage: SleepStage;
}

export interface Timeline {
  /** Sorted and without overlap. */
  segments: Segment[];
  naps: Interval[];
}

export interface BuiltNight {
  summary: NightSummary;
  timeline: Timeline;
}

export type NightOrigin = 'healthStore' | 'restore' | 'manual';

/** A night as the journal presents it. */
export interface Night extends NightSummary {
  origin: NightOrigin;
  importedAt: number;
  /** True when the user left the night out of baselines, medians, findings and reports. */
  isExcluded: boolean;
}
