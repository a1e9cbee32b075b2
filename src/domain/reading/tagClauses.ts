import { compareLikeWithLike, type Comparison, type BaselineSource } from '../baseline';
import { describeEffect, describeNightCounts, type TagFinding } from '../findings';
import { formatList } from '../format';
import { getDirectionWord, METRICS, type MetricField } from '../metrics';
import { listTagLabels, type Tag } from '../notes';
import { describeChange, describeValue, type PhraseContext } from './phrases';

const MAX_NAMED_TAGS = 5;

/** Names the night's `tags` and states `finding`, which belongs to one of them. */
export function describeTags(tags: readonly Tag[], finding: TagFinding | undefined): string {
  const labels = listTagLabels(tags, MAX_NAMED_TAGS);
  const opening = `you tagged this night ${formatList(labels)}`;
  if (!finding) return opening;

  const subject = tags.length === 1 ? ', and such nights' : `; nights with ${finding.tagLabel}`;
  const effect = `${describeEffect(finding)} (${describeNightCounts(finding)})`;
  return finding.strength === 'strong'
    ? `${opening}${subject} show a clear pattern of ${effect}`
    : `${opening}${subject} show an early sign of ${effect}, though this could be chance`;
}

/** Says how the metric that a tried tip targets compared with usual, without claiming a cause. */
export function describeTriedTip(
  tag: Tag,
  field: MetricField,
  baselineSource: BaselineSource,
  context: PhraseContext,
): string {
  const { night } = context;
  const opening = `you tried “${tag.label}”`;
  const comparison = compareLikeWithLike(night, baselineSource, field);
  if (!comparison) return `${opening}, but there is no comparison of ${METRICS[field].noun} yet`;

  const action = describeValue(comparison.field, comparison.value, context);
  return `${opening} and ${action} (${describeOutcome(comparison)}), though one night cannot show why`;
}

function describeOutcome(comparison: Comparison): string {
  const { field, displayedDifference } = comparison;
  if (displayedDifference === 0) return 'the same as usual';
  if (field !== 'awakenings') return `${describeChange(comparison)} than usual`;
  return `${getDirectionWord(field, displayedDifference)} awakenings than usual`;
}
