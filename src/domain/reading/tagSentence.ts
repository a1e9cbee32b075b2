import { compact } from 'es-toolkit/array';
import { describeCaveat, describeEffect, type TagFinding } from '../findings';
import { formatList } from '../format';
import { listTagLabels, type Tag } from '../notes';
import { joinRuns, type TextRun } from './textRuns';

const MAX_NAMED_TAGS = 3;

/** The sentence beside the paragraph, on the night's tags. */
export interface TagSentence {
  text: string;
  runs: TextRun[];
  /** The tag of `finding`, or else the night's first tag. */
  tagId: string;
  finding: TagFinding | undefined;
}

/** Names `tags` and states `finding`, which belongs to one of them. Returns null without tags. */
export function writeTagSentence(
  tags: readonly Tag[],
  finding: TagFinding | undefined,
): TagSentence | null {
  const [firstTag] = tags;
  if (!firstTag) return null;
  const runs = finding
    ? describeTagFinding(finding, tags)
    : [{ text: `You tagged this night ${formatTags(tags)}.`, isBold: false }];
  return { text: joinRuns(runs), runs, tagId: finding?.tagId ?? firstTag.id, finding };
}

function describeTagFinding(finding: TagFinding, tags: readonly Tag[]): TextRun[] {
  const verb = finding.strength === 'strong' ? 'you tend to have' : 'you’ve had';
  const otherTags = tags.filter(({ id }) => id !== finding.tagId);
  const additions = [
    describeCaveat(finding),
    otherTags.length > 0 && `You also tagged ${formatTags(otherTags)}.`,
  ];
  return [
    { text: `On nights tagged ${finding.tagLabel}, ${verb} `, isBold: false },
    { text: describeEffect(finding), isBold: true },
    { text: ['.', ...compact(additions)].join(' '), isBold: false },
  ];
}

function formatTags(tags: readonly Tag[]): string {
  return formatList(listTagLabels(tags, MAX_NAMED_TAGS));
}
