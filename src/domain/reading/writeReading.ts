import { countBaselineNights, getBaselineProgress, type BaselineSource } from '../baseline';
import type { TagFinding } from '../findings';
import type { Night } from '../nights/types';
import type { Tag } from '../notes';
import { compareAspects, rankDeviations, type AspectComparison } from './deviations';
import { writeHeadline } from './headline';
import { writeComparedParagraph, writeFormingParagraph, writePartialParagraph } from './paragraph';
import { writeTagSentence, type TagSentence } from './tagSentence';
import { joinRuns, type TextRun } from './textRuns';
import { selectTip, type Tip, type TipInput } from './tips';

export interface ReadingInput extends TipInput {
  night: Night;
  baselineSource: BaselineSource;
  /** The tags of the night's note. */
  tags: readonly Tag[];
  /** The findings of `tags` over the 90 nights that end with `night`, the leading one first. */
  findings: readonly TagFinding[];
}

export interface Reading {
  headline: string;
  paragraph: string;
  /** `paragraph` with its key figures in bold. */
  paragraphRuns: TextRun[];
  tagSentence: TagSentence | null;
  tip: Tip;
  /** The number of earlier nights that the night is compared with. */
  baselineNights: number;
}

export function writeReading(input: ReadingInput): Reading {
  const { night, baselineSource, tags, findings } = input;
  const comparisons = compareAspects(night, baselineSource);
  const { headline, paragraphRuns } = writeConclusion(comparisons, input);
  return {
    headline,
    paragraph: joinRuns(paragraphRuns),
    paragraphRuns,
    tagSentence: writeTagSentence(tags, findings[0]),
    tip: selectTip(comparisons, findings, input),
    baselineNights: countBaselineNights(baselineSource, night.id),
  };
}

function writeConclusion(
  comparisons: readonly AspectComparison[],
  input: ReadingInput,
): Pick<Reading, 'headline' | 'paragraphRuns'> {
  const { night, baselineSource, change } = input;
  if (night.isPartial) {
    return { headline: 'Only part of the night?', paragraphRuns: writePartialParagraph(input) };
  }
  if (comparisons.length === 0) {
    const paragraphRuns = writeFormingParagraph(getBaselineProgress(baselineSource, night), input);
    return { headline: 'Getting to know your sleep', paragraphRuns };
  }
  return {
    headline: writeHeadline(rankDeviations(comparisons), night.id, change !== null),
    paragraphRuns: writeComparedParagraph(comparisons, input),
  };
}
