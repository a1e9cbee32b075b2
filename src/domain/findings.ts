import { partition } from 'es-toolkit/array';
import { formatCount, formatDurationInWords } from './format';
import { getDirectionWord, getDisplayedDifference, METRICS } from './metrics';
import type { MetricField } from './metrics';
import type { NightSummary } from './nights/types';
import type { Tag } from './notes';
import { getMedian, isDifferenceSignificant, listValues } from './statistics';

export const MIN_FINDING_NIGHTS = 5;
const MIN_DIFFERENCE_PERCENT = 10;
const SIGNIFICANCE_LEVEL = 0.01;

export interface TaggedNight extends NightSummary {
  tagIds: readonly string[];
}

export interface TagFinding {
  tagId: string;
  tagLabel: string;
  metric: MetricField;
  taggedMedian: number;
  untaggedMedian: number;
  /** Tagged minus untagged. */
  difference: number;
  taggedNightCount: number;
  untaggedNightCount: number;
  strength: 'strong' | 'weak';
}

/** Returns the findings of `tags` over `nights`: strong ones first, then by relative size. */
export function findTagFindings(
  nights: readonly TaggedNight[],
  tags: readonly Tag[],
): TagFinding[] {
  return tags
    .flatMap((tag) => {
      const [tagged, untagged] = partition(nights, ({ tagIds }) => tagIds.includes(tag.id));
      if (tagged.length < MIN_FINDING_NIGHTS) return [];
      const hasEnoughWatchNights = [tagged, untagged].every(
        (group) => listValues(group, 'totalSleepMin').length >= MIN_FINDING_NIGHTS,
      );
      const durationField = hasEnoughWatchNights ? 'totalSleepMin' : 'timeInBedMin';
      const fields: MetricField[] = ['deepMin', durationField, 'awakenings'];
      return fields.flatMap(
        (field) =>
          findTagFinding(tag, field, listValues(tagged, field), listValues(untagged, field)) ?? [],
      );
    })
    .sort(
      (a, b) =>
        Number(b.strength === 'strong') - Number(a.strength === 'strong') ||
        getRelativeSize(b) - getRelativeSize(a),
    );
}

/** "15 minutes less deep sleep", "2 more awakenings". */
export function describeEffect(finding: TagFinding): string {
  const { metric } = finding;
  const amount = getDisplayedAmount(finding);
  const direction = getDirectionWord(metric, finding.difference);
  return metric === 'awakenings'
    ? `${amount} ${direction} ${amount === 1 ? 'awakening' : 'awakenings'}`
    : `${formatDurationInWords(amount)} ${direction} ${METRICS[metric].noun}`;
}

/** "Deep sleep was 15 minutes lower." */
export function describeFinding(finding: TagFinding): string {
  const { metric, difference, strength } = finding;
  const amount = formatDurationInWords(getDisplayedAmount(finding));
  const statement =
    metric === 'awakenings'
      ? `You had ${describeEffect(finding)} a night.`
      : `${METRICS[metric].label} was ${amount} ${difference > 0 ? 'higher' : 'lower'}.`;
  return strength === 'strong' ? statement : `${statement} This could be chance.`;
}

/** "9 nights with, 20 without". */
export function describeNightCounts(finding: TagFinding): string {
  return `${formatCount(finding.taggedNightCount, 'night')} with, ${finding.untaggedNightCount} without`;
}

function findTagFinding(
  tag: Tag,
  metric: MetricField,
  tagged: number[],
  untagged: number[],
): TagFinding | null {
  if (Math.min(tagged.length, untagged.length) < MIN_FINDING_NIGHTS) return null;
  const taggedMedian = getMedian(metric, tagged);
  const untaggedMedian = getMedian(metric, untagged);
  if (taggedMedian === null || untaggedMedian === null) return null;

  const difference = taggedMedian - untaggedMedian;
  if (getDisplayedDifference(metric, taggedMedian, untaggedMedian) === 0) return null;
  if (Math.abs(difference) * 100 < untaggedMedian * MIN_DIFFERENCE_PERCENT) return null;
  return {
    tagId: tag.id,
    tagLabel: tag.label,
    metric,
    taggedMedian,
    untaggedMedian,
    difference,
    taggedNightCount: tagged.length,
    untaggedNightCount: untagged.length,
    strength: isDifferenceSignificant(tagged, untagged, SIGNIFICANCE_LEVEL) ? 'strong' : 'weak',
  };
}

function getDisplayedAmount({ metric, taggedMedian, untaggedMedian }: TagFinding): number {
  return Math.abs(getDisplayedDifference(metric, taggedMedian, untaggedMedian));
}

function getRelativeSize({ difference, untaggedMedian }: TagFinding): number {
  return Math.abs(difference) / Math.max(untaggedMedian, 1);
}
