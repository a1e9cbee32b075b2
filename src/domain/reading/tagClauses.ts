import { describeEffect, describeNightCounts, type TagFinding } from '../findings';
import { formatList } from '../format';
import { listTagLabels, type Tag } from '../notes';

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
