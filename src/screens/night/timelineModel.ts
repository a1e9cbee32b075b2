import { minBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { AxisLabel } from '@/components/charts/axes';
import type { ColorName } from '@/components/ui/useColor';
import { formatNightTime, getNightUtcOffsetMin } from '@/domain/dateFormat';
import { formatShortClockTime } from '@/domain/format';
import type { Interval } from '@/domain/intervals';
import type { Locale } from '@/domain/locale';
import type { Night, Segment } from '@/domain/nights/types';
import type { SleepStage } from '@/domain/samples';
import type { HeartSample } from '@/domain/nights/heart';
import { getMinuteOfDay, HOUR_MS, MINUTE_MS } from '@/domain/time';

/** The heart rate line breaks where samples are further apart than this. */
const MAX_HEART_GAP_MS = 30 * MINUTE_MS;

export const STAGES: Record<SleepStage, { label: string; color: ColorName }> = {
  awake: { label: 'Awake', color: 'stage-awake' },
  rem: { label: 'REM', color: 'stage-rem' },
  core: { label: 'Core', color: 'stage-core' },
  deep: { label: 'Deep', color: 'stage-deep' },
  asleepUnspecified: { label: 'Asleep', color: 'accent' },
  inBed: { label: 'In bed', color: 'accent' },
};

/** Returns the timeline's rows, from top to bottom. */
export function listLanes(night: Night, segments: readonly Segment[]): SleepStage[] {
  if (night.source === 'phoneOnly') return ['inBed'];
  if (!night.hasStages) return ['awake', 'asleepUnspecified'];
  const hasUnspecified = segments.some(({ stage }) => stage === 'asleepUnspecified');
  return hasUnspecified
    ? ['awake', 'asleepUnspecified', 'rem', 'core', 'deep']
    : ['awake', 'rem', 'core', 'deep'];
}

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

/** "3:12 AM · Deep · 52 bpm". */
export function describeMoment(
  time: number,
  night: Night,
  segments: readonly Segment[],
  heartSamples: readonly HeartSample[],
  locale: Locale,
): string {
  const segment = segments.find(({ start, end }) => time >= start && time <= end);
  const nearbySamples = heartSamples.filter(
    (sample) => Math.abs(sample.time - time) <= MAX_HEART_GAP_MS / 2,
  );
  const heartSample = minBy(nearbySamples, (sample) => Math.abs(sample.time - time));
  const parts = [
    formatNightTime(time, night, locale),
    segment ? STAGES[segment.stage].label : 'Out of bed',
  ];
  if (heartSample) parts.push(`${Math.round(heartSample.bpm)} bpm`);
  return parts.join(' · ');
}
