import { round } from 'es-toolkit/math';
import { MIN_BASELINE_NIGHTS, type Comparison } from '@/domain/baseline';
import { formatCount, formatDurationInWords, formatList } from '@/domain/format';
import type { Locale } from '@/domain/locale';
import { formatMetric, getDirectionWord, getMetricValue } from '@/domain/metrics';
import type { Night } from '@/domain/nights/types';
import {
  CONSISTENCY_RANGE_MIN,
  getAwakeningLimit,
  SCORE_WEIGHTS,
  type ScorePart,
  type ScorePartName,
} from '@/domain/score';
import type { NightReview } from '@/services/night.service';

const MINUTES_PER_POINT = CONSISTENCY_RANGE_MIN / SCORE_WEIGHTS.consistency;

const GENERAL_RULES: Record<ScorePartName, string> = {
  duration: 'Reaching your usual length earns them all.',
  consistency: `Every ${MINUTES_PER_POINT} minutes from your usual time, early or late, costs one.`,
  interruptions: 'Each awakening costs some, and less if you usually wake often.',
};

export interface ScoreStatus {
  title: string;
  detail: string;
}

export function formatPoints(points: number): string {
  return points.toFixed(1);
}

/** Says which parts the score includes, or why there is none. */
export function describeStatus(review: NightReview, isLastNight: boolean): ScoreStatus {
  const { night, score, usualScore, baselineProgress } = review;
  if (score) {
    return {
      title:
        usualScore === null ? 'Compared with your own usual' : `Your usual score is ${usualScore}`,
      detail: `Includes ${formatList(score.parts.map(({ name }) => name))}`,
    };
  }
  if (night.isPartial) {
    return {
      title: 'No score for a partial night',
      detail: 'It counts once you fix it, or say that it was the whole night.',
    };
  }
  if (baselineProgress === MIN_BASELINE_NIGHTS) {
    return {
      title: isLastNight ? 'Scores start tomorrow' : 'Scores start with the next night',
      detail: `This night completes the ${MIN_BASELINE_NIGHTS} that your usual needs.`,
    };
  }
  return {
    title: 'No score yet',
    detail: `A score needs ${MIN_BASELINE_NIGHTS} earlier nights to compare with.`,
  };
}

/** States the rule of a measured part with the night's figures. */
export function explainPart({ name, comparison }: ScorePart, locale: Locale): string {
  switch (name) {
    case 'duration':
      return explainDuration(comparison, locale);
    case 'consistency':
      return explainConsistency(comparison, locale);
    case 'interruptions':
      return explainInterruptions(comparison);
  }
}

/** Says why a part has no points: the night lacks its metric, has no usual, or is partial. */
export function describeMissingPart(name: ScorePartName, night: Night): ScoreStatus {
  const worth = `Worth ${SCORE_WEIGHTS[name]} points`;
  if (name === 'interruptions' && getMetricValue(night, 'awakenings') === null) {
    const cause =
      night.source === 'phoneOnly' ? 'awakenings need a watch' : 'awakenings weren’t recorded';
    return { title: 'Not measured', detail: `${worth}, but ${cause}, so this part is skipped.` };
  }
  return {
    title: night.isPartial ? 'Not scored' : 'No usual yet',
    detail: `${worth}. ${GENERAL_RULES[name]}`,
  };
}

function explainDuration(comparison: Comparison, locale: Locale): string {
  const { field, value, baseline, displayedDifference } = comparison;
  const action = field === 'totalSleepMin' ? 'You slept' : 'You were in bed for';
  const fact = `${action} ${formatMetric(field, value, locale)}`;
  const usual = `your usual ${formatMetric(field, baseline.median, locale)}`;
  if (displayedDifference >= 0) return `${fact}, and reaching ${usual} earns every point.`;
  const percent = round((value / baseline.median) * 100, 1);
  return `${fact}, which is ${percent}% of ${usual} and earns that share of the points.`;
}

function explainConsistency(comparison: Comparison, locale: Locale): string {
  const { field, value, baseline, displayedDifference } = comparison;
  const action = field === 'onsetMinutesFromMidnight' ? 'You fell asleep' : 'You went to bed';
  const fact = `${action} at ${formatMetric(field, value, locale)}`;
  const distanceMin = Math.abs(displayedDifference);
  const rule =
    distanceMin >= CONSISTENCY_RANGE_MIN
      ? `${CONSISTENCY_RANGE_MIN} minutes or more, early or late, costs every point`
      : `every ${MINUTES_PER_POINT} minutes, early or late, costs a point`;
  if (distanceMin === 0) return `${fact}, your usual time, and ${rule}.`;
  const distance = `${formatDurationInWords(distanceMin)} ${getDirectionWord(field, displayedDifference)}`;
  const usual = formatMetric(field, baseline.median, locale);
  return `${fact}, ${distance} than your usual ${usual}, and ${rule}.`;
}

function explainInterruptions({ value, baseline }: Comparison): string {
  if (value === 0) return 'You had no awakenings, which earns every point.';
  const limit = getAwakeningLimit(baseline.median);
  const cost = formatCount(round(SCORE_WEIGHTS.interruptions / limit, 2), 'point');
  const reason = `the points run out at ${limit}: twice your usual ${baseline.median}, plus one`;
  const fact = `You had ${formatCount(value, 'awakening')}`;
  if (value >= limit) return `${fact}, and ${reason}.`;
  return `${fact}, and ${value === 1 ? 'it' : 'each'} costs ${cost}, because ${reason}.`;
}
