import { formatDuration, formatDurationInWords } from '../format';
import { getDirectionWord, METRICS } from '../metrics';
import type { DurationField, MetricField, OnsetField } from '../metrics';

export const ONSET_VERBS: Record<OnsetField, string> = {
  onsetMinutesFromMidnight: 'fell asleep',
  bedtimeMinutesFromMidnight: 'went to bed',
};

/** "slept 7h 05m", "spent 7h 30m in bed". */
export function describeDuration(field: DurationField, minutes: number): string {
  const duration = formatDuration(minutes);
  return field === 'totalSleepMin' ? `slept ${duration}` : `spent ${duration} in bed`;
}

/** "7h 05m asleep", "7h 30m in bed". */
export function formatLabelledDuration(field: DurationField, minutes: number): string {
  return `${formatDuration(minutes)} ${field === 'totalSleepMin' ? 'asleep' : 'in bed'}`;
}

/** "slept 20 minutes less", "went to bed 1 hour later", to follow "you". */
export function describeChange(field: MetricField, amount: number): string {
  const change = describeMinutesChange(field, amount);
  switch (field) {
    case 'totalSleepMin':
      return `slept ${change}`;
    case 'timeInBedMin':
      return `spent ${change} in bed`;
    case 'onsetMinutesFromMidnight':
    case 'bedtimeMinutesFromMidnight':
      return `${ONSET_VERBS[field]} ${change}`;
    case 'awakenings':
      return `woke ${amount > 0 ? 'more' : 'less'} often`;
    default:
      return `had ${change} ${METRICS[field].noun}`;
  }
}

/** "20 minutes less", "1 hour later". */
export function describeMinutesChange(field: MetricField, amount: number): string {
  return `${formatDurationInWords(Math.abs(amount))} ${getDirectionWord(field, amount)}`;
}
