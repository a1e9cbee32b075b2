import { dropWhile, partition } from 'es-toolkit/array';
import { formatCount, formatDuration, formatDurationInWords } from './format';
import { compareGroups, type GroupComparison, type Strength } from './groupComparison';
import { formatAwakeningChange, formatChange, getDirectionWord } from './metrics';
import { getDisplayedDifference, METRICS, type MetricField } from './metrics';
import type { NightSummary } from './nights/types';
import type { Tag } from './notes';

/** The number of nights that a live comparison covers. */
export const LIVE_NIGHT_COUNT = 90;
export const FINDING_FIELDS: readonly MetricField[] = ['deepMin', 'totalSleepMin', 'awakenings'];
export const STRENGTH_LABELS: Record<Strength, string> = {
  strong: 'Clear pattern',
  weak: 'Early sign',
};

export interface TaggedNight extends NightSummary {
  tagIds: readonly string[];
}

export interface TagFinding extends GroupComparison {
  tagId: string;
  tagLabel: string;
  strength: Strength;
}

/** What some nights say of one tag. */
export interface TagResult {
  tag: Tag;
  taggedNightCount: number;
  untaggedNightCount: number;
  /** Strong ones first, then by relative size. */
  findings: TagFinding[];
  /** The metrics that were compared and do not differ. */
  similarMetrics: GroupComparison[];
}

export function compareTag(nights: readonly TaggedNight[], tag: Tag): TagResult {
  const [tagged, untagged] = splitByTag(nights, tag);
  const comparisons = FINDING_FIELDS.flatMap(
    (field) => compareGroups(tagged, untagged, field) ?? [],
  );
  const findings = comparisons.flatMap(({ strength, ...comparison }) =>
    strength ? { tagId: tag.id, tagLabel: tag.label, ...comparison, strength } : [],
  );
  return {
    tag,
    taggedNightCount: tagged.length,
    untaggedNightCount: untagged.length,
    findings: sortFindings(findings),
    similarMetrics: comparisons.filter(({ strength }) => strength === null),
  };
}

/** Returns the findings of `tags` over a period's `nights`: strong ones first, then by size. */
export function findTagFindings(
  nights: readonly TaggedNight[],
  tags: readonly Tag[],
): TagFinding[] {
  return sortFindings(tags.flatMap((tag) => compareTag(nights, tag).findings));
}

/** As `findTagFindings`, but each tag's comparison starts at its first night. Oldest night first. */
export function findLiveTagFindings(
  nights: readonly TaggedNight[],
  tags: readonly Tag[],
): TagFinding[] {
  return sortFindings(
    tags.flatMap((tag) => compareTag(listNightsSinceFirstUse(nights, tag), tag).findings),
  );
}

/** A night before the tag's first use is unknown, not a night without it. Oldest night first. */
export function listNightsSinceFirstUse(nights: readonly TaggedNight[], tag: Tag): TaggedNight[] {
  return dropWhile(nights, ({ tagIds }) => !tagIds.includes(tag.id));
}

/** Returns the nights with `tag`, then those without. */
export function splitByTag(
  nights: readonly TaggedNight[],
  tag: Tag,
): [TaggedNight[], TaggedNight[]] {
  return partition(nights, ({ tagIds }) => tagIds.includes(tag.id));
}

export function sortFindings(findings: readonly TagFinding[]): TagFinding[] {
  return [...findings].sort(orderFindings);
}

/** Sorts by leading finding, and the tags without one by use. */
export function sortTagResults(results: readonly TagResult[]): TagResult[] {
  return [...results].sort((a, b) => {
    const [findingA, findingB] = [a.findings[0], b.findings[0]];
    if (findingA && findingB) return orderFindings(findingA, findingB);
    return b.findings.length - a.findings.length || b.taggedNightCount - a.taggedNightCount;
  });
}

/** "15 minutes less deep sleep", "2 more awakenings", "falling asleep 20 minutes earlier". */
export function describeEffect(
  comparison: GroupComparison,
  formatMinutes: (minutes: number) => string = formatDurationInWords,
): string {
  const { metric } = comparison;
  const difference = getShownDifference(comparison);
  const change = `${formatMinutes(Math.abs(difference))} ${getDirectionWord(metric, difference)}`;
  switch (metric) {
    case 'awakenings':
      return formatAwakeningChange(difference);
    case 'onsetMinutesFromMidnight':
      return `falling asleep ${change}`;
    case 'bedtimeMinutesFromMidnight':
      return `going to bed ${change}`;
    case 'hrLowBpm':
      return `a lowest heart rate ${formatChange(metric, difference)}`;
    default:
      return `${change} ${METRICS[metric].noun}`;
  }
}

/** "15m less deep sleep". */
export function describeShortEffect(comparison: GroupComparison): string {
  return describeEffect(comparison, formatDuration);
}

/** "Deep sleep was 15 minutes lower.", followed by the caveat of a weak difference. */
export function describeFinding(comparison: GroupComparison): string {
  return [describeDifference(comparison), describeCaveat(comparison)].filter(Boolean).join(' ');
}

/** Says why a weak difference is not a clear pattern. Returns null for any other comparison. */
export function describeCaveat({ strength, confoundingDayType }: GroupComparison): string | null {
  if (strength !== 'weak') return null;
  return confoundingDayType
    ? `These nights mostly fall on ${confoundingDayType}s, which could explain it.`
    : 'This could be chance.';
}

/** "9 nights with, 20 without". */
export function describeNightCounts(
  counts: Pick<GroupComparison, 'taggedNightCount' | 'untaggedNightCount'>,
): string {
  return `${formatCount(counts.taggedNightCount, 'night')} with, ${counts.untaggedNightCount} without`;
}

function describeDifference(comparison: GroupComparison): string {
  const { metric } = comparison;
  const difference = getShownDifference(comparison);
  const minutes = formatDurationInWords(Math.abs(difference));
  switch (metric) {
    case 'awakenings':
      return `You had ${describeEffect(comparison)} a night.`;
    case 'onsetMinutesFromMidnight':
      return `You fell asleep ${minutes} ${getDirectionWord(metric, difference)}.`;
    case 'bedtimeMinutesFromMidnight':
      return `You went to bed ${minutes} ${getDirectionWord(metric, difference)}.`;
    case 'hrLowBpm':
      return `Your lowest heart rate was ${formatChange(metric, difference)}.`;
    default:
      return `${METRICS[metric].label} was ${minutes} ${difference > 0 ? 'higher' : 'lower'}.`;
  }
}

function getShownDifference({ metric, taggedMedian, untaggedMedian }: GroupComparison): number {
  return getDisplayedDifference(metric, taggedMedian, untaggedMedian);
}

function orderFindings(a: TagFinding, b: TagFinding): number {
  return (
    Number(b.strength === 'strong') - Number(a.strength === 'strong') ||
    getRelativeSize(b) - getRelativeSize(a)
  );
}

function getRelativeSize({ difference, untaggedMedian }: TagFinding): number {
  return Math.abs(difference) / Math.max(untaggedMedian, 1);
}
