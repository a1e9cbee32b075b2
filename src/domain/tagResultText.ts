import { describeNightCounts, describeShortEffect, type TagResult } from './findings';
import { formatCount, formatList } from './format';
import { MIN_FINDING_NIGHTS } from './groupComparison';
import { listMetricNames } from './metrics';

/** The state of a live comparison in a line: its leading finding, or why it has none. */
export function describeLiveResult(result: TagResult): string {
  const { findings, taggedNightCount, untaggedNightCount } = result;
  const [finding] = findings;
  if (finding) return `${describeShortEffect(finding)} · ${describeNightCounts(finding)}`;
  if (taggedNightCount === 0) return 'No tagged nights';
  if (taggedNightCount < MIN_FINDING_NIGHTS) {
    return `Needs ${formatCount(MIN_FINDING_NIGHTS - taggedNightCount, 'more night')} with it`;
  }
  if (untaggedNightCount < MIN_FINDING_NIGHTS) {
    return `Needs ${formatCount(MIN_FINDING_NIGHTS - untaggedNightCount, 'more night')} without it`;
  }
  return describeSimilarMetrics(result);
}

/** Says why a tag has no finding in a period that is over, so it asks for no further nights. */
export function explainMissingFinding(result: TagResult): string {
  if (result.taggedNightCount < MIN_FINDING_NIGHTS) return 'Too few to compare';
  if (result.untaggedNightCount < MIN_FINDING_NIGHTS) return 'Too few nights without it to compare';
  return describeSimilarMetrics(result);
}

/** Says how many more nights a live comparison needs. Returns null when it has enough. */
export function describeNeededNights(result: TagResult): string | null {
  const taggedCount = MIN_FINDING_NIGHTS - result.taggedNightCount;
  const untaggedCount = MIN_FINDING_NIGHTS - result.untaggedNightCount;
  const needs = [
    ...(taggedCount > 0 ? [`${formatCount(taggedCount, 'more night')} with this tag`] : []),
    ...(untaggedCount > 0 ? [`${formatCount(untaggedCount, 'more night')} without it`] : []),
  ];
  return needs.length === 0 ? null : `A comparison needs ${formatList(needs)}.`;
}

/** Names only the metrics that had enough nights to be compared. */
function describeSimilarMetrics({ similarMetrics }: TagResult): string {
  return `No clear difference in ${listMetricNames(similarMetrics.map(({ metric }) => metric))}`;
}
