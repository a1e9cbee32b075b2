import { range } from 'es-toolkit/math';
import type { AxisLabel } from '@/components/charts/axes';
import { getNightUtcOffsetMin } from '@/domain/dateFormat';
import { formatShortClockTime } from '@/domain/format';
import type { Interval } from '@/domain/intervals';
import type { Locale } from '@/domain/locale';
import type { Night } from '@/domain/nights/types';
import type { HeartSample } from '@/domain/nights/heart';
import { getMinuteOfDay, HOUR_MS, MINUTE_MS } from '@/domain/time';

/** The heart rate line breaks where samples are further apart than this. */
export const MAX_HEART_GAP_MS = 30 * MINUTE_MS;

export function getFraction(time: number, { start, end }: Interval): number {
  return (time - start) / (end - start);
}

/** Returns three to five labels on whole hours of the night's local time. */
export function getHourLabels(bounds: Interval, night: Night, locale: Locale): AxisLabel[] {
  const stepHours = Math.ceil((bounds.end - bounds.start) / HOUR_MS / 4.5);
  const firstHour =
    bounds.start - (getMinuteOfDay(bounds.start, night.utcOffsetMin) % 60) * MINUTE_MS + HOUR_MS;
  return range(Math.round(firstHour), bounds.end, stepHours * HOUR_MS)
    .map((time) => ({
      fraction: getFraction(time, bounds),
      label: formatShortClockTime(getMinuteOfDay(time, getNightUtcOffsetMin(time, night)), locale),
    }))
    .filter(({ fraction }) => fraction < 0.96);
}

/** Splits sorted `samples` at long gaps. */
export function splitHeartRuns(samples: readonly HeartSample[]): HeartSample[][] {
  const runs: HeartSample[][] = [];
  let previousTime = -Infinity;
  for (const sample of samples) {
    if (sample.time - previousTime > MAX_HEART_GAP_MS) runs.push([]);
    runs[runs.length - 1]?.push(sample);
    previousTime = sample.time;
  }
  return runs;
}
