import { partition } from 'es-toolkit/array';
import { MIN_BASELINE_NIGHTS } from '../baseline';
import type { SustainedChange } from '../change/sustainedChange';
import { formatDuration, formatList, formatSentence } from '../format';
import type { Locale } from '../locale';
import { getDisplayedDifference, getMetricValue, getShownField, listMetricNames } from '../metrics';
import type { NightSummary } from '../nights/types';
import { ASPECT_FIELDS, ASPECTS, isContrast, rankDeviations } from './deviations';
import type { AspectComparison } from './deviations';
import {
  describeDifference,
  describeLargestDeviation,
  describeOngoingDifference,
  describeValue,
} from './phrases';
import { markBold, parseRuns, type TextRun } from './textRuns';
import { pickVariant, type Variants } from './variants';

const MAX_WORD_COUNT = 40;

const USUAL_VERDICTS: Variants<string> = ['normal for you', 'in your usual range'];

export interface ParagraphInput {
  night: NightSummary;
  /** The sustained change that stands on this night. */
  change: SustainedChange | null;
  locale: Locale;
}

export function writePartialParagraph({ night }: ParagraphInput): TextRun[] {
  const { totalSleepMin, timeInBedMin } = night.metrics;
  const duration = markBold(formatDuration(totalSleepMin ?? timeInBedMin));
  return joinClauses([
    `only ${duration} ${totalSleepMin === null ? 'in bed' : 'of sleep'} was recorded`,
    'this night won’t count until you fix it or confirm it',
  ]);
}

/** States the figures of a night without a baseline. `nightCount` is the baseline's progress. */
export function writeFormingParagraph(
  nightCount: number,
  { night, locale }: ParagraphInput,
): TextRun[] {
  const actions = (['onset', 'duration', 'awakenings'] as const).flatMap((aspect) => {
    const field = getShownField(night, ASPECT_FIELDS[aspect]);
    const value = getMetricValue(night, field);
    return value === null ? [] : describeValue(field, value, locale);
  });
  return joinClauses([
    `building your baseline: ${nightCount} of ${MIN_BASELINE_NIGHTS} nights`,
    `you ${formatList(actions)}`,
  ]);
}

/** Tells the deviations, largest first, then what was usual, then what could not be compared. */
export function writeComparedParagraph(
  comparisons: readonly AspectComparison[],
  input: ParagraphInput,
): TextRun[] {
  const usual = comparisons.filter(({ isUnusual }) => !isUnusual);
  return joinClauses([
    ...describeDeviations(rankDeviations(comparisons), input.locale),
    ...describeUsualAspects(usual, input),
    ...describeChange(input, usual.length < comparisons.length),
    ...describeUncomparedAspects(comparisons, input.night),
  ]);
}

function describeDeviations(deviations: readonly AspectComparison[], locale: Locale): string[] {
  const [largest, ...others] = deviations;
  if (!largest) return [];
  const [opposing, agreeing] = partition(others, (other) => isContrast(largest, other));
  const opening = `you ${describeLargestDeviation(largest, locale)}`;

  if (others.length === 0) return [opening];
  if (others.length === 1) {
    return [`${opening}, ${agreeing.length > 0 ? 'and' : 'but'} ${listDifferences(others)}`];
  }
  if (opposing.length === 0) return [opening, `you also ${listDifferences(agreeing)}`];
  if (agreeing.length === 0) return [opening, `but you ${listDifferences(opposing)}`];
  return [opening, `you also ${listDifferences(agreeing)}, but ${listDifferences(opposing)}`];
}

function listDifferences(deviations: readonly AspectComparison[]): string {
  return formatList(
    deviations.map(({ field, displayedDifference }) =>
      describeDifference(field, displayedDifference),
    ),
  );
}

/** Gives the figures of a usual onset and duration, and only names the other usual aspects. */
function describeUsualAspects(
  usual: readonly AspectComparison[],
  { night, change, locale }: ParagraphInput,
): string[] {
  const [stated, named] = partition(usual, ({ aspect }) => ['onset', 'duration'].includes(aspect));
  const actions = stated.reverse().map(({ field, value }) => describeValue(field, value, locale));
  const verdict = change ? 'normal for these weeks' : pickVariant(USUAL_VERDICTS, night.id);
  const clauses = [];
  if (actions.length > 0) {
    clauses.push(
      `you ${formatList(actions)}, ${actions.length > 1 ? 'both' : 'which is'} ${verdict}`,
    );
  }
  // During a change, the words go to the change instead.
  if (named.length > 0 && !change) {
    clauses.push(describeTypicalAspects(named, actions.length > 0));
  }
  return clauses;
}

function describeTypicalAspects(typical: readonly AspectComparison[], isAddition: boolean): string {
  const fields = typical.map(({ field }) => field);
  if (!fields.includes('deepMin')) return 'you woke about as often as usual';
  const verb = fields.length > 1 ? 'were' : 'was';
  return `your ${listMetricNames(fields)} ${verb} typical${isAddition ? ' too' : ''}`;
}

/** A change for the better is only told on a night that has nothing else to tell. */
function describeChange({ change }: ParagraphInput, hasDeviation: boolean): string[] {
  if (!change || (hasDeviation && change.tone !== 'negative')) return [];
  const { metric, recentMedian, earlierMedian } = change;
  const difference = getDisplayedDifference(metric, recentMedian, earlierMedian);
  return [`lately you ${describeOngoingDifference(metric, difference)} than before`];
}

/** Names the metrics that the night has and its baseline lacks, as with a new watch. */
function describeUncomparedAspects(
  comparisons: readonly AspectComparison[],
  night: NightSummary,
): string[] {
  const fields = ASPECTS.filter((aspect) => aspect !== 'onset')
    .map((aspect) => ASPECT_FIELDS[aspect])
    .filter((field) => getMetricValue(night, field) !== null)
    .filter((field) => !comparisons.some((comparison) => comparison.field === field));
  return fields.length > 0 ? [`comparing ${listMetricNames(fields)} takes more nights`] : [];
}

/** Makes a sentence of each clause, and drops the last ones until the paragraph fits 40 words. */
function joinClauses(clauses: readonly string[]): TextRun[] {
  const text = clauses.map(formatSentence).join(' ');
  const isTooLong = text.split(' ').length > MAX_WORD_COUNT;
  return isTooLong ? joinClauses(clauses.slice(0, -1)) : parseRuns(text);
}
