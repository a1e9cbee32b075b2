import { takeRightWhile } from 'es-toolkit/array';
import { countBaselineNights, getBaselineProgress, type BaselineSource } from '../baseline';
import { findTagFindings, type TagFinding, type TaggedNight } from '../findings';
import { formatSentence } from '../format';
import type { Locale } from '../locale';
import { getTone } from '../metrics';
import type { Night } from '../nights/types';
import type { Tag } from '../notes';
import { compareAspects, findPersistentAspect, rankDeviations, type Aspect } from './deviations';
import { writeHeadline } from './headline';
import { writeComparisonClauses, writeFormingClauses } from './metricClauses';
import { describeTags } from './tagClauses';
import { createFindingTip, selectDeviationTip, selectFormingTip, type Tip } from './tips';

export const FINDING_NIGHT_COUNT = 90;
const MAX_SENTENCE_COUNT = 4;

const PERSISTENT_CLAUSES: Record<Aspect, string> = {
  duration: 'most of your last seven nights were on the short side',
  deep: 'most of your last seven nights were on the light side',
  onset: 'most of your last seven nights started late for you',
  awakenings: 'you woke more than usual on most of your last seven nights',
};

export interface ReadingInput {
  night: Night;
  baselineSource: BaselineSource;
  /** The tags of the night's note. */
  tags: readonly Tag[];
  /** The 90 counted nights that end with `night`, oldest first. Unused when `tags` is empty. */
  recentNights: readonly TaggedNight[];
  locale: Locale;
}

export interface Reading {
  headline: string;
  paragraph: string;
  tip: Tip;
  /** The number of earlier nights that the night is compared with. */
  baselineNights: number;
}

export function writeReading(input: ReadingInput): Reading {
  const { night, baselineSource, tags, recentNights } = input;
  const baselineNights = countBaselineNights(baselineSource, night.id);
  const comparisons = compareAspects(night, baselineSource);
  const usualOnset = comparisons.find(({ aspect }) => aspect === 'onset')?.baseline.median;

  if (usualOnset === undefined) {
    const formingClauses = writeFormingClauses(getBaselineProgress(baselineSource, night), input);
    const tagClauses = tags.length > 0 ? [describeTags(tags, undefined)] : [];
    return {
      headline: 'Getting to know your sleep',
      paragraph: joinClauses(formingClauses, tagClauses),
      tip: selectFormingTip(input),
      baselineNights,
    };
  }

  const deviations = rankDeviations(comparisons);
  const findings = findTagFindings(recentNights, tags);
  const tipFinding = findings.find((finding) => shouldDriveTip(finding, input));
  const closingClauses = [
    ...writeNoteClauses(input, tipFinding ?? findings[0]),
    ...writeDoctorClauses(input),
  ];
  return {
    headline: writeHeadline(deviations, night.id),
    paragraph: joinClauses(writeComparisonClauses(comparisons, deviations, input), closingClauses),
    tip: tipFinding
      ? createFindingTip(tipFinding)
      : selectDeviationTip(deviations, usualOnset, input),
    baselineNights,
  };
}

function writeNoteClauses({ tags }: ReadingInput, finding: TagFinding | undefined): string[] {
  return tags.length > 0 ? [describeTags(tags, finding)] : [];
}

function writeDoctorClauses({ night, baselineSource }: ReadingInput): string[] {
  const aspect = findPersistentAspect(night, baselineSource);
  if (!aspect) return [];
  return [`${PERSISTENT_CLAUSES[aspect]}; if that continues, it is worth seeing a doctor`];
}

/** In a run of tagged nights, a finding drives every second tip, so that the tip does not repeat. */
function shouldDriveTip(finding: TagFinding, { night, recentNights }: ReadingInput): boolean {
  // An excluded night is not in `recentNights`, so it would repeat the previous night's tip.
  if (night.isExcluded) return false;
  const run = takeRightWhile(recentNights, ({ tagIds }) => tagIds.includes(finding.tagId));
  const isNegative = getTone(finding.metric, finding.difference) === 'negative';
  return finding.strength === 'strong' && isNegative && run.length % 2 === 1;
}

/** Gives each closing clause a sentence, and fits the metric clauses into those that remain. */
function joinClauses(metricClauses: string[], closingClauses: string[]): string {
  const separateCount = MAX_SENTENCE_COUNT - closingClauses.length - 1;
  const combinedClause = metricClauses.slice(separateCount).join('; ');
  return [...metricClauses.slice(0, separateCount), combinedClause, ...closingClauses]
    .filter((clause) => clause !== '')
    .map(formatSentence)
    .join(' ');
}
