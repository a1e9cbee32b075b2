import { z } from 'zod';
import { formatClockTime, formatCount, formatDuration, formatList } from './format';
import type { Locale } from './locale';
import type { NightSummary } from './nights/types';
import { getMinuteOfDay, wrapClockMinutes } from './time';

export const MIN_BPM = 25;
export const MAX_BPM = 250;
export const bpmSchema = z.number().min(MIN_BPM).max(MAX_BPM);

export const metricsSchema = z.object({
  totalSleepMin: z.number().positive().nullable(),
  timeInBedMin: z.number().positive(),
  deepMin: z.number().nonnegative().nullable(),
  remMin: z.number().nonnegative().nullable(),
  /** On a phone-only night this holds the bedtime. Compare through `getMetricValue`. */
  onsetMinutesFromMidnight: z.number().min(-720).max(720),
  awakenings: z.int().nonnegative().nullable(),
  hrLowBpm: bpmSchema.nullable(),
});
export type Metrics = z.infer<typeof metricsSchema>;

/** The seven metrics, and bedtime, which replaces sleep onset where there is no watch. */
export type MetricField = keyof Metrics | 'bedtimeMinutesFromMidnight';
export type OnsetField = 'onsetMinutesFromMidnight' | 'bedtimeMinutesFromMidnight';
export type DurationField = 'totalSleepMin' | 'timeInBedMin';
export type MetricUnit = 'duration' | 'clock' | 'count' | 'bpm';
export type Tone = 'positive' | 'negative' | 'neutral';

export interface MetricDefinition {
  label: string;
  /** The name inside a sentence. */
  noun: string;
  unit: MetricUnit;
  isHigherBetter: boolean;
  /** The smallest difference that counts as a change. */
  minChange: number;
  /** What a night needs in order to have the metric, or null when every night has it. */
  requirement: string | null;
}

const NEEDS_WATCH = 'a watch worn to bed';
const NEEDS_STAGES = 'a watch that records sleep stages';

export const METRICS: Record<MetricField, MetricDefinition> = {
  totalSleepMin: {
    label: 'Total sleep',
    noun: 'sleep',
    unit: 'duration',
    isHigherBetter: true,
    minChange: 10,
    requirement: NEEDS_WATCH,
  },
  timeInBedMin: {
    label: 'Time in bed',
    noun: 'time in bed',
    unit: 'duration',
    isHigherBetter: true,
    minChange: 10,
    requirement: null,
  },
  deepMin: {
    label: 'Deep sleep',
    noun: 'deep sleep',
    unit: 'duration',
    isHigherBetter: true,
    minChange: 5,
    requirement: NEEDS_STAGES,
  },
  remMin: {
    label: 'REM sleep',
    noun: 'REM sleep',
    unit: 'duration',
    isHigherBetter: true,
    minChange: 5,
    requirement: NEEDS_STAGES,
  },
  onsetMinutesFromMidnight: {
    label: 'Fell asleep',
    noun: 'time of falling asleep',
    unit: 'clock',
    isHigherBetter: false,
    minChange: 10,
    requirement: NEEDS_WATCH,
  },
  bedtimeMinutesFromMidnight: {
    label: 'Bedtime',
    noun: 'bedtime',
    unit: 'clock',
    isHigherBetter: false,
    minChange: 10,
    requirement: null,
  },
  awakenings: {
    label: 'Awakenings',
    noun: 'awakenings',
    unit: 'count',
    isHigherBetter: false,
    minChange: 1,
    requirement: NEEDS_WATCH,
  },
  hrLowBpm: {
    label: 'Lowest heart rate',
    noun: 'lowest heart rate',
    unit: 'bpm',
    isHigherBetter: false,
    minChange: 2,
    requirement: 'a watch worn to bed, and access to heart rate',
  },
};

/** The seven metrics that a night stores. */
export const METRIC_FIELDS = metricsSchema.keyof().options;

/** What is compared in place of a metric when a night or its baseline has no watch data. */
export const IN_BED_FIELDS: Partial<Record<MetricField, MetricField>> = {
  totalSleepMin: 'timeInBedMin',
  onsetMinutesFromMidnight: 'bedtimeMinutesFromMidnight',
};

/** The words for an increase and a decrease. */
const DIRECTION_WORDS: Record<MetricUnit, [string, string]> = {
  duration: ['more', 'less'],
  clock: ['later', 'earlier'],
  count: ['more', 'fewer'],
  bpm: ['higher', 'lower'],
};

/** Returns null when `night` lacks the metric. A phone-only night has a bedtime and no onset. */
export function getMetricValue(night: NightSummary, field: MetricField): number | null {
  if (field === 'bedtimeMinutesFromMidnight') {
    return wrapClockMinutes(getMinuteOfDay(night.inBedStart, night.utcOffsetMin));
  }
  if (field === 'onsetMinutesFromMidnight' && night.source === 'phoneOnly') return null;
  return night.metrics[field];
}

/** Returns the metric that `night` shows for `field`: its in-bed counterpart when it lacks `field`. */
export function getShownField(night: NightSummary, field: MetricField): MetricField {
  return getMetricValue(night, field) === null ? (IN_BED_FIELDS[field] ?? field) : field;
}

/** Rounds to the displayed precision. A median of counts can end in .5. */
function roundMetric(field: MetricField, value: number): number {
  return METRICS[field].unit === 'count' ? Math.round(value * 10) / 10 : Math.round(value);
}

/** Returns `value - reference`; for clock times, the shorter way round. */
export function getDifference(field: MetricField, value: number, reference: number): number {
  return METRICS[field].unit === 'clock' ? wrapClockMinutes(value - reference) : value - reference;
}

/** Returns the difference of the rounded values, so that displayed figures add up. */
export function getDisplayedDifference(
  field: MetricField,
  value: number,
  reference: number,
): number {
  return getDifference(field, roundMetric(field, value), roundMetric(field, reference));
}

export function getTone(field: MetricField, difference: number): Tone {
  if (difference === 0) return 'neutral';
  return difference > 0 === METRICS[field].isHigherBetter ? 'positive' : 'negative';
}

/** Returns the tone of a change between two periods, neutral when it is too small to count. */
export function getChangeTone(field: MetricField, change: number): Tone {
  return Math.abs(change) >= METRICS[field].minChange ? getTone(field, change) : 'neutral';
}

export function getDirectionWord(field: MetricField, difference: number): string {
  return DIRECTION_WORDS[METRICS[field].unit][difference > 0 ? 0 : 1];
}

/** "deep sleep and awakenings". */
export function listMetricNames(fields: readonly MetricField[]): string {
  return formatList(
    fields.map((field) => (field === 'totalSleepMin' ? 'total sleep' : METRICS[field].noun)),
  );
}

export function formatMetric(field: MetricField, value: number, locale: Locale): string {
  return METRICS[field].unit === 'clock'
    ? formatClockTime(value, locale)
    : formatAmount(field, value);
}

/** "12m more", "18m later", "1 fewer", "No change". */
export function formatChange(field: MetricField, difference: number): string {
  if (difference === 0) return 'No change';
  return `${formatAmount(field, Math.abs(difference))} ${getDirectionWord(field, difference)}`;
}

/** "2 more awakenings". Medians can differ by a fraction, which reads "slightly more" or "1 or 2 more". */
export function formatAwakeningChange(difference: number): string {
  const direction = getDirectionWord('awakenings', difference);
  const count = Math.floor(Math.abs(difference));
  if (Number.isInteger(difference)) return formatCount(count, `${direction} awakening`);
  return `${count === 0 ? 'slightly' : `${count} or ${count + 1}`} ${direction} awakenings`;
}

function formatAmount(field: MetricField, amount: number): string {
  const { unit } = METRICS[field];
  if (unit === 'count') return String(roundMetric(field, amount));
  return unit === 'bpm' ? `${roundMetric(field, amount)} bpm` : formatDuration(amount);
}
