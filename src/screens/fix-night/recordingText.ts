import { formatDuration } from '@/domain/format';
import type { NightSummary } from '@/domain/nights/types';

/** Returns the minutes asleep, or in bed where no sleep was recorded. */
export function getRecordedDuration({ metrics }: NightSummary): number {
  return metrics.totalSleepMin ?? metrics.timeInBedMin;
}

/** "6h 44m asleep" or "7h 17m in bed". */
export function formatRecordedDuration(summary: NightSummary): string {
  const duration = formatDuration(getRecordedDuration(summary));
  return `${duration} ${summary.source === 'watch' ? 'asleep' : 'in bed'}`;
}
