import type { TaggedNight } from '../findings';
import { MIN_FINDING_NIGHTS } from '../groupComparison';
import { formatCount } from '../format';
import type { Tag } from '../notes';

export interface TagUsage {
  tag: Tag;
  taggedNightCount: number;
  untaggedNightCount: number;
}

/** Returns the tags that `nights` use, most used first. */
export function listTagUsage(nights: readonly TaggedNight[], tags: readonly Tag[]): TagUsage[] {
  return tags
    .map((tag) => {
      const taggedNightCount = nights.filter(({ tagIds }) => tagIds.includes(tag.id)).length;
      return { tag, taggedNightCount, untaggedNightCount: nights.length - taggedNightCount };
    })
    .filter(({ taggedNightCount }) => taggedNightCount > 0)
    .sort((a, b) => b.taggedNightCount - a.taggedNightCount);
}

/** Says why a used tag has no finding. */
export function explainMissingFinding({ taggedNightCount, untaggedNightCount }: TagUsage): string {
  if (taggedNightCount < MIN_FINDING_NIGHTS) {
    return `Needs ${formatCount(MIN_FINDING_NIGHTS - taggedNightCount, 'more night')} with this tag`;
  }
  if (untaggedNightCount < MIN_FINDING_NIGHTS) {
    return `Needs ${formatCount(MIN_FINDING_NIGHTS - untaggedNightCount, 'more night')} without this tag`;
  }
  return 'No clear difference';
}
