import { sumBy } from 'es-toolkit/math';
import { apportion } from './apportion';
import { getStageMinutes } from './nights/segments';
import type { NightSummary, Segment } from './nights/types';
import { isAsleepStage, type SleepStage } from './samples';
import { MINUTE_MS } from './time';

/** How a night's time in bed was spent. A figure is null when the recording does not show it. */
export interface NightBreakdown {
  /** From bedtime to sleep onset. */
  latencyMin: number | null;
  /** The time awake between sleep onset and final wake. */
  awakeMin: number | null;
  /** The share of time in bed that was spent asleep, in 0..100 and unrounded. */
  efficiencyPercent: number | null;
}

export interface StageShare {
  stage: SleepStage;
  /** An integer. The stages of sleep add up to the night's rounded total sleep. */
  minutes: number;
  /** An integer. A night's shares add up to 100. */
  percent: number;
}

export function getNightBreakdown(
  night: NightSummary,
  { segments, isInBedRecorded }: { segments: readonly Segment[]; isInBedRecorded: boolean },
): NightBreakdown {
  const { sleepOnset, inBedStart, metrics } = night;
  if (sleepOnset === null || metrics.totalSleepMin === null) {
    return { latencyMin: null, awakeMin: null, efficiencyPercent: null };
  }
  const isWakingRecorded = metrics.awakenings !== null && segments.length > 0;
  // Without in-bed samples, time in bed is only the span of the sleep, and would read as 0 and 100%.
  return {
    latencyMin: isInBedRecorded ? (sleepOnset - inBedStart) / MINUTE_MS : null,
    awakeMin: isWakingRecorded ? getStageMinutes(filterSleepSpan(night, segments), 'awake') : null,
    efficiencyPercent: isInBedRecorded
      ? (metrics.totalSleepMin / metrics.timeInBedMin) * 100
      : null,
  };
}

/** Returns the stages that the night's source records, from the lightest to the deepest. */
export function listRecordedStages(
  { source, hasStages, metrics }: NightSummary,
  segments: readonly Segment[],
): SleepStage[] {
  if (source === 'phoneOnly') return ['inBed'];
  const isRecorded: [SleepStage, boolean][] = [
    ['awake', metrics.awakenings !== null],
    ['asleepUnspecified', false],
    ['rem', metrics.remMin !== null],
    ['core', hasStages],
    ['deep', metrics.deepMin !== null],
  ];
  return isRecorded
    .filter(([stage, isKnown]) => isKnown || segments.some((segment) => segment.stage === stage))
    .map(([stage]) => stage);
}

/** Returns each stage's share of the time from sleep onset to final wake. Requires `hasStages`. */
export function listStageShares(night: NightSummary, segments: readonly Segment[]): StageShare[] {
  const sleepSegments = filterSleepSpan(night, segments);
  const totals = listRecordedStages(night, segments).map((stage) => ({
    stage,
    minutes: getStageMinutes(sleepSegments, stage),
  }));
  const spanMin = sumBy(totals, ({ minutes }) => minutes);
  const shares = apportion(totals, ({ minutes }) => (minutes / spanMin) * 100, 100).map(
    ([{ stage, minutes }, percent]) => ({ stage, minutes: Math.round(minutes), percent }),
  );
  // Deep and REM are shown elsewhere too, so core sleep absorbs the rounding error.
  const asleepShares = shares.filter(({ stage }) => isAsleepStage(stage));
  const errorMin =
    Math.round(night.metrics.totalSleepMin ?? 0) - sumBy(asleepShares, ({ minutes }) => minutes);
  return shares.map((share) =>
    share.stage === 'core' ? { ...share, minutes: Math.max(share.minutes + errorMin, 0) } : share,
  );
}

/** Returns the segments from sleep onset to final wake. */
function filterSleepSpan(
  { sleepOnset, finalWake }: NightSummary,
  segments: readonly Segment[],
): Segment[] {
  if (sleepOnset === null || finalWake === null) return [];
  return segments.filter(({ start, end }) => start >= sleepOnset && end <= finalWake);
}
