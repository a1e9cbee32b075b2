import { MIN_BASELINE_NIGHTS } from '@/domain/baseline';
import { formatDuration, formatSentence } from '@/domain/format';
import { listMetricNames, type MetricField } from '@/domain/metrics';
import { isCounted, type Night } from '@/domain/nights/types';
import type { NightReview } from '@/services/night.service';

/** "6h 12m" and "asleep · usually 7h 05m", of the duration that the reading compares. */
export function describeDuration({ night, comparisons }: NightReview): {
  figure: string;
  basis: string;
} {
  const { totalSleepMin, timeInBedMin } = night.metrics;
  const comparison = comparisons.totalSleepMin;
  const isAsleep = totalSleepMin !== null && comparison?.field !== 'timeInBedMin';
  const state = isAsleep ? 'asleep' : 'in bed';
  return {
    figure: formatDuration(isAsleep ? totalSleepMin : timeInBedMin),
    basis: comparison ? `${state} · usually ${formatDuration(comparison.baseline.median)}` : state,
  };
}

/** Returns the small lines beneath the duration. */
export function listCardNotes(review: NightReview): string[] {
  const { night, comparisons, score, usualScore, baselineProgress } = review;
  const { totalSleepMin } = night.metrics;
  const notes = [];
  if (totalSleepMin !== null && comparisons.totalSleepMin?.field === 'timeInBedMin') {
    notes.push(`${formatDuration(totalSleepMin)} of it asleep`);
  }
  if (usualScore !== null) notes.push(`Your usual score is ${usualScore}`);
  if (!score && isCounted(night)) notes.push(describeScoreStart(baselineProgress));
  if (night.isExcluded) notes.push('Left out of your usual');
  return notes;
}

/** "Deep sleep and awakenings need a watch." `fields` includes deep sleep. */
export function describeMissingMetrics(night: Night, fields: readonly MetricField[]): string {
  const verb = fields.length > 1 ? 'need' : 'needs';
  const device = night.source === 'watch' ? 'a watch with sleep stages' : 'a watch';
  return formatSentence(`${listMetricNames(fields)} ${verb} ${device}`);
}

function describeScoreStart(baselineProgress: number): string {
  return baselineProgress === MIN_BASELINE_NIGHTS
    ? 'Scores start tomorrow'
    : `Scores start after ${MIN_BASELINE_NIGHTS} nights`;
}
