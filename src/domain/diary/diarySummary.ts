import { formatClockTime, formatDuration } from '../format';
import type { Locale } from '../locale';
import { isCounted } from '../nights/types';
import { getMedian } from '../statistics';
import { getNightFigures, hasNight, type DiaryEntry, type NightFigures } from './diaryEntry';

export type FigureField = keyof NightFigures;

interface FigureDefinition {
  label: string;
  format: (value: number, locale: Locale) => string;
}

export const FIGURES: Record<FigureField, FigureDefinition> = {
  totalSleepMin: { label: 'Total sleep', format: formatDuration },
  timeInBedMin: { label: 'Time in bed', format: formatDuration },
  bedMinute: { label: 'Bedtime', format: formatClockTime },
  onsetMinute: { label: 'Fell asleep', format: formatClockTime },
  upMinute: { label: 'Got up', format: formatClockTime },
  latencyMin: { label: 'To fall asleep', format: formatDuration },
  awakenings: { label: 'Awakenings', format: String },
  awakeMin: { label: 'Time awake', format: formatDuration },
  efficiencyPercent: { label: 'Asleep in bed', format: (value) => `${Math.round(value)}%` },
};

const CLOCK_FIELDS: FigureField[] = ['bedMinute', 'onsetMinute', 'upMinute'];
const SUMMARY_FIELDS: FigureField[] = [
  'totalSleepMin',
  'timeInBedMin',
  ...CLOCK_FIELDS,
  'latencyMin',
  'awakeMin',
  'efficiencyPercent',
];

export interface DiaryMedian {
  field: FigureField;
  median: number;
  nightCount: number;
}

/** Returns the median of each figure that at least one counted night of `entries` has. */
export function listDiaryMedians(entries: readonly DiaryEntry[]): DiaryMedian[] {
  const nightFigures = entries
    .filter(hasNight)
    .filter(({ night }) => isCounted(night))
    .map(getNightFigures);
  return SUMMARY_FIELDS.flatMap((field) => {
    const values = nightFigures.map((figures) => figures[field]).filter((value) => value !== null);
    // The metric only selects between a circular and a linear median.
    const metric = CLOCK_FIELDS.includes(field) ? 'bedtimeMinutesFromMidnight' : 'timeInBedMin';
    const median = getMedian(metric, values);
    return median === null ? [] : { field, median, nightCount: values.length };
  });
}
