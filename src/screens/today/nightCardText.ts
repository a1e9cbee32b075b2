import { MIN_BASELINE_NIGHTS } from '@/domain/baseline';
import { formatDuration } from '@/domain/format';
import { isCounted } from '@/domain/nights/types';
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

function describeScoreStart(baselineProgress: number): string {
  return baselineProgress === MIN_BASELINE_NIGHTS
    ? 'Scores start tomorrow'
    : `Scores start after ${MIN_BASELINE_NIGHTS} nights`;
}
