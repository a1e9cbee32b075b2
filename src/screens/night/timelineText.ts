import { compact, minBy } from 'es-toolkit/array';
import { formatNightTime, formatNightTimes } from '@/domain/dateFormat';
import { formatCount } from '@/domain/format';
import type { Locale } from '@/domain/locale';
import { formatMetric } from '@/domain/metrics';
import type { HeartSample } from '@/domain/nights/heart';
import { MIN_AWAKENING_MS } from '@/domain/nights/measureNight';
import type { Night, Segment } from '@/domain/nights/types';
import { getStageLabel } from '@/domain/stageLabel';
import { MAX_HEART_GAP_MS } from './timelineModel';

/** The hypnogram's spoken summary. */
export function describeTimeline(night: Night, locale: Locale): string {
  const { awakenings } = night.metrics;
  const summary = `Timeline, ${formatNightTimes(night, locale)}`;
  return awakenings === null ? summary : `${summary}, ${formatCount(awakenings, 'awakening')}`;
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
  return compact([
    formatNightTime(time, night, locale),
    segment ? getStageLabel(segment.stage, night.sourceName) : 'Out of bed',
    formatBpmAt(time, heartSamples, locale),
  ]).join(' · ');
}

/** "52 bpm at 3:12 AM" under the cursor, and otherwise "Lowest 51 bpm". */
export function describeHeartRate(
  cursorTime: number | null,
  night: Night,
  samples: readonly HeartSample[],
  locale: Locale,
): string {
  if (cursorTime !== null) {
    const bpmText = formatBpmAt(cursorTime, samples, locale) ?? 'Not recorded';
    return `${bpmText} at ${formatNightTime(cursorTime, night, locale)}`;
  }
  const { hrLowBpm } = night.metrics;
  return hrLowBpm === null ? '' : `Lowest ${formatMetric('hrLowBpm', hrLowBpm, locale)}`;
}

/** Says what the night lacks, and why its awake marks can exceed its figures. */
export function writeFootnote(
  night: Night,
  segments: readonly Segment[],
  heartSamples: readonly HeartSample[],
): string {
  const hasBriefWaking = segments
    .slice(1, -1)
    .some(({ stage, start, end }) => stage === 'awake' && end - start < MIN_AWAKENING_MS);
  const isAwakeAtEdge = [segments[0], segments[segments.length - 1]].some(
    (segment) => segment?.stage === 'awake',
  );
  return compact([
    describeLimitation(night, heartSamples),
    isAwakeAtEdge && 'Time awake counts from falling asleep to your last waking.',
    hasBriefWaking && 'Waking for under 2 minutes isn’t counted as an awakening.',
  ]).join(' ');
}

function describeLimitation(night: Night, heartSamples: readonly HeartSample[]): string | null {
  if (night.source === 'phoneOnly') return 'Stages, awakenings and heart rate need a watch.';
  if (!night.hasStages) {
    return 'This night has no stages. A watch records them only with its sleep mode on.';
  }
  return heartSamples.length === 0 ? 'No heart rate was recorded for this night.' : null;
}

function formatBpmAt(time: number, samples: readonly HeartSample[], locale: Locale): string | null {
  const getDistance = (sample: HeartSample): number => Math.abs(sample.time - time);
  const nearest = minBy(samples, getDistance);
  if (!nearest || getDistance(nearest) > MAX_HEART_GAP_MS / 2) return null;
  return formatMetric('hrLowBpm', nearest.bpm, locale);
}
