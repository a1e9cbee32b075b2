import { formatCount } from '../format';
import type { Locale } from '../locale';
import {
  formatAwakeningChange,
  formatChange,
  formatMetric,
  getDisplayedDifference,
  METRICS,
} from '../metrics';
import type { SustainedChange } from './sustainedChange';

export const DOCTOR_ADVICE =
  'If this keeps going and you feel it during the day, it is worth telling a doctor.';

/** "1h 20m less sleep", "Falling asleep 50m later". */
export function writeChangeHeadline({
  metric,
  recentMedian,
  earlierMedian,
}: SustainedChange): string {
  const difference = getDisplayedDifference(metric, recentMedian, earlierMedian);
  if (metric === 'awakenings') return formatAwakeningChange(difference);
  const change = formatChange(metric, difference);
  if (metric === 'onsetMinutesFromMidnight') return `Falling asleep ${change}`;
  if (metric === 'bedtimeMinutesFromMidnight') return `Going to bed ${change}`;
  return `${change} ${METRICS[metric].noun}`;
}

/** "5h 58m over 24 nights, against 7h 18m before". */
export function describeChangeBasis(change: SustainedChange, locale: Locale): string {
  const { metric, recentMedian, earlierMedian, recentPoints } = change;
  const recent = `${formatMetric(metric, recentMedian, locale)} over ${formatCount(recentPoints.length, 'night')}`;
  return `${recent}, against ${formatMetric(metric, earlierMedian, locale)} before`;
}

/** "5 nights in 7". */
export function formatWeeklyCount(count: number): string {
  return count === 0 ? 'rare' : `${formatCount(count, 'night')} in 7`;
}
