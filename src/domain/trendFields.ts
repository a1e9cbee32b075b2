import { METRICS, type DurationField, type MetricField } from './metrics';
import type { Night } from './nights/types';

export type NightSource = Night['source'];

/** The number of latest nights that decide the first metric. */
const DEFAULT_FIELD_NIGHT_COUNT = 7;

const TREND_FIELDS: MetricField[] = [
  'totalSleepMin',
  'onsetMinutesFromMidnight',
  'timeInBedMin',
  'bedtimeMinutesFromMidnight',
  'deepMin',
  'remMin',
  'awakenings',
  'hrLowBpm',
];

/** Returns the duration that most of the latest nights have. `sources` is newest first. */
export function getDefaultField(sources: readonly NightSource[]): DurationField {
  const latest = sources.slice(0, DEFAULT_FIELD_NIGHT_COUNT);
  const watchCount = latest.filter((source) => source === 'watch').length;
  return watchCount * 2 >= latest.length ? 'totalSleepMin' : 'timeInBedMin';
}

/** Returns the metrics to offer for nights of `sources`. `selectedField` is always one of them. */
export function listTrendFields(
  sources: readonly NightSource[],
  selectedField: MetricField,
): MetricField[] {
  const hasPhoneOnlyNight = sources.includes('phoneOnly');
  const isWithoutWatch = hasPhoneOnlyNight && !sources.includes('watch');
  return TREND_FIELDS.filter((field) => {
    if (field === selectedField) return true;
    if (field === 'bedtimeMinutesFromMidnight') return hasPhoneOnlyNight;
    return METRICS[field].requirement === null || !isWithoutWatch;
  });
}
