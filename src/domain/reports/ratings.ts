import { partition } from 'es-toolkit/array';
import { formatCount, formatDuration } from '../format';
import { compareGroups, type GroupComparison } from '../groupComparison';
import type { DurationField } from '../metrics';
import type { NightSummary } from '../nights/types';
import { RATING_LABELS } from '../notes';
import { describeDuration } from './phrases';

const MIN_GOOD_RATING = RATING_LABELS.indexOf('Good') + 1;

export interface RatedNight extends NightSummary {
  rating: number | null;
}

export interface RatingSummary {
  ratedNightCount: number;
  /** One for each rating, the best first. */
  counts: { label: string; nightCount: number }[];
  /** The duration of the nights rated Good or Great against the other rated nights. */
  durationComparison: GroupComparison | null;
}

export function summarizeRatings(
  nights: readonly RatedNight[],
  durationField: DurationField,
): RatingSummary {
  const ratedNights = nights.filter(({ rating }) => rating !== null);
  const [goodNights, otherNights] = partition(
    ratedNights,
    ({ rating }) => rating !== null && rating >= MIN_GOOD_RATING,
  );
  const counts = RATING_LABELS.map((label, index) => ({
    label,
    nightCount: ratedNights.filter(({ rating }) => rating === index + 1).length,
  }));
  return {
    ratedNightCount: ratedNights.length,
    counts: counts.reverse(),
    durationComparison: compareGroups(goodNights, otherNights, durationField),
  };
}

export function describeRatings({ ratedNightCount, durationComparison }: RatingSummary): string {
  if (!durationComparison) return `You rated ${formatCount(ratedNightCount, 'morning')}.`;
  const { metric, taggedMedian, untaggedMedian, taggedNightCount, untaggedNightCount } =
    durationComparison;
  const field = metric === 'totalSleepMin' ? metric : 'timeInBedMin';
  return `You typically ${describeDuration(field, taggedMedian)} before ${taggedNightCount} Good or Great mornings, and ${formatDuration(untaggedMedian)} before ${untaggedNightCount} that you rated lower.`;
}
