import { describeCaveat, describeEffect, type TagFinding } from '../findings';
import { formatList } from '../format';
import { listTagLabels, type Tag } from '../notes';
import { joinRuns, type TextRun } from './textRuns';

const MAX_NAMED_TAGS = 4;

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
  const naming = `You tagged this night ${formatList(listTagLabels(tags, MAX_NAMED_TAGS))}.`;
  const runs = finding
    ? describeTagFinding(finding, tags.length > 1 ? `${naming} With` : 'On nights tagged')
    : [{ text: naming, isBold: false }];
  return { text: joinRuns(runs), runs, tagId: finding?.tagId ?? firstTag.id, finding };
}

function describeTagFinding(finding: TagFinding, opening: string): TextRun[] {
  const caveat = describeCaveat(finding);
  const verb = finding.strength === 'strong' ? 'you tend to have' : 'you’ve had';
  return [
    { text: `${opening} ${finding.tagLabel}, ${verb} `, isBold: false },
    { text: describeEffect(finding), isBold: true },
    { text: caveat ? `. ${caveat}` : '.', isBold: false },
  ];
}
