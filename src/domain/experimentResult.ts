import type { BaselineSource } from './baseline';
import type { Experiment } from './experiment';
import { describeCaveat, describeShortEffect } from './findings';
import { capitalize, formatCount } from './format';
import { compareGroups, type GroupComparison } from './groupComparison';
import { getMetricValue, IN_BED_FIELDS, METRICS, type MetricField } from './metrics';
import type { NightSummary } from './nights/types';

/** The nights that a result needs in each of its two groups. */
export const MIN_GROUP_NIGHTS = 7;
export const EARLIER_NIGHT_COUNT = 28;

export type ExperimentResult =
  | {
      kind: 'compared';
      comparison: GroupComparison;
      yesNights: NightSummary[];
      earlierNights: NightSummary[];
    }
  | { kind: 'tooFewAnswers'; nightCount: number }
  | {
      kind: 'tooFewRecordedNights' | 'tooFewEarlierNights';
      nightCount: number;
      metric: MetricField;
    };

/**
 * Compares the nights answered yes with the 28 before the start, like with like. `yesNights` are
 * the counted nights among the `yesCount` that were answered yes.
 */
export function getExperimentResult(
  { metric, startNightId }: Pick<Experiment, 'metric' | 'startNightId'>,
  yesCount: number,
  yesNights: readonly NightSummary[],
  baselineSource: BaselineSource,
): ExperimentResult {
  if (yesCount < MIN_GROUP_NIGHTS) return { kind: 'tooFewAnswers', nightCount: yesCount };
  const compareOn = (field: MetricField): ExperimentResult =>
    compareNights(
      yesNights.filter((night) => getMetricValue(night, field) !== null),
      baselineSource.listNightsBefore(startNightId, field, EARLIER_NIGHT_COUNT),
      field,
    );
  const result = compareOn(metric);
  const inBedField = IN_BED_FIELDS[metric];
  return result.kind !== 'compared' && inBedField ? compareOn(inBedField) : result;
}

/** "15m more deep sleep", "No clear difference". */
export function getResultHeadline(result: ExperimentResult): string {
  if (result.kind !== 'compared') return 'Too few nights to tell';
  const { comparison } = result;
  return comparison.strength ? capitalize(describeShortEffect(comparison)) : 'No clear difference';
}

/** Returns the counts behind `result` and its caveat, or what it lacks. */
export function describeResult(result: ExperimentResult): string {
  if (result.kind === 'compared') {
    const { metric, taggedNightCount, untaggedNightCount } = result.comparison;
    const basis = `${METRICS[metric].label}: ${taggedNightCount} nights when you did it, against ${untaggedNightCount} before you started.`;
    return [basis, describeCaveat(result.comparison)].filter(Boolean).join(' ');
  }
  const nights = formatCount(result.nightCount, 'night');
  if (result.kind === 'tooFewAnswers') {
    return `You answered yes for ${nights}. A result needs ${MIN_GROUP_NIGHTS}.`;
  }
  const group = result.kind === 'tooFewRecordedNights' ? 'when you did it' : 'before you started';
  return `${METRICS[result.metric].label} was recorded on ${nights} ${group}. A result needs ${MIN_GROUP_NIGHTS}.`;
}

function compareNights(
  yesNights: NightSummary[],
  earlierNights: NightSummary[],
  metric: MetricField,
): ExperimentResult {
  if (yesNights.length < MIN_GROUP_NIGHTS) {
    return { kind: 'tooFewRecordedNights', nightCount: yesNights.length, metric };
  }
  const comparison = compareGroups(yesNights, earlierNights, metric);
  return comparison && earlierNights.length >= MIN_GROUP_NIGHTS
    ? { kind: 'compared', comparison, yesNights, earlierNights }
    : { kind: 'tooFewEarlierNights', nightCount: earlierNights.length, metric };
}
