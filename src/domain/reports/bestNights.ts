import { partition } from 'es-toolkit/array';
import { formatClockTime, formatDuration } from '../format';
import { MIN_FINDING_NIGHTS } from '../groupComparison';
import type { Locale } from '../locale';
import type { Tag } from '../notes';
import { isDifferenceSignificant, listValues, toLinearValues } from '../statistics';
import { listComparableNights, type RankedNight } from './nightRanking';
import type { FieldPair } from './periodSummary';
import { ONSET_VERBS } from './phrases';

const BEST_SHARE = 0.25;
const TAG_SIGNIFICANCE_LEVEL = 0.05;
const MAX_TAG_TRAITS = 3;
/** A wider range of start times is not something that nights share. */
const MAX_SHARED_RANGE_MIN = 120;

export interface BestNights {
  /** Which nights these are: "The 7 nights that scored 92 or more". */
  basis: string;
  /** One sentence for each thing that the nights shared. */
  traits: string[];
}

/** Describes the top quarter of `nights` by score. Returns null when it has fewer than 5 nights. */
export function describeBestNights(
  nights: readonly RankedNight[],
  tags: readonly Tag[],
  fieldPair: FieldPair,
  locale: Locale,
): BestNights | null {
  const candidates = listComparableNights(nights, fieldPair.durationField);
  const bestCount = Math.floor(candidates.length * BEST_SHARE);
  const minScore = candidates.map(getTotal).sort((a, b) => b - a)[bestCount - 1];
  if (minScore === undefined || bestCount < MIN_FINDING_NIGHTS) return null;
  const [best, others] = partition(candidates, (night) => getTotal(night) >= minScore);
  if (best.length > others.length) return null;

  const tagTraits = tags.flatMap((tag) => describeTagTrait(tag, best, others) ?? []);
  const nightsName = candidates.length < nights.length ? 'nights with a watch' : 'nights';
  return {
    basis: `The ${best.length} ${nightsName} that scored ${minScore}${minScore < 100 ? ' or more' : ''}`,
    traits: [...describeTimes(best, fieldPair, locale), ...tagTraits.slice(0, MAX_TAG_TRAITS)],
  };
}

function describeTimes(
  best: readonly RankedNight[],
  { durationField, onsetField }: FieldPair,
  locale: Locale,
): string[] {
  const nights = best.map(({ night }) => night);
  const shortest = formatDuration(Math.min(...listValues(nights, durationField)));
  const durationTrait = `Each had at least ${shortest} ${durationField === 'totalSleepMin' ? 'of sleep' : 'in bed'}.`;
  const onsets = toLinearValues(onsetField, listValues(nights, onsetField));
  const [earliest, latest] = [Math.min(...onsets), Math.max(...onsets)];
  if (latest - earliest > MAX_SHARED_RANGE_MIN) return [durationTrait];
  const [from, to] = [formatClockTime(earliest, locale), formatClockTime(latest, locale)];
  const times = from === to ? `at ${from}` : `between ${from} and ${to}`;
  return [`You ${ONSET_VERBS[onsetField]} ${times}.`, durationTrait];
}

/** Returns null unless the scores with and without `tag` differ, and its share of `best` does too. */
function describeTagTrait(
  tag: Tag,
  best: readonly RankedNight[],
  others: readonly RankedNight[],
): string | null {
  const hasTag = ({ night }: RankedNight): boolean => night.tagIds.includes(tag.id);
  const [tagged, untagged] = partition([...best, ...others], hasTag);
  if (Math.min(tagged.length, untagged.length) < MIN_FINDING_NIGHTS) return null;
  const bestCount = best.filter(hasTag).length;
  const otherCount = tagged.length - bestCount;
  const bestShare = bestCount / best.length;
  const otherShare = otherCount / others.length;
  if (Math.max(bestShare, otherShare) < 2 * Math.min(bestShare, otherShare)) return null;
  if (
    !isDifferenceSignificant(tagged.map(getTotal), untagged.map(getTotal), TAG_SIGNIFICANCE_LEVEL)
  ) {
    return null;
  }
  const countText = `${bestShare < otherShare ? 'Only ' : ''}${bestCount}`;
  const subject = bestCount === 0 ? 'None was' : `${countText} ${bestCount === 1 ? 'was' : 'were'}`;
  return `${subject} tagged ${tag.label}, against ${otherCount || 'none'} of the other ${others.length}.`;
}

function getTotal({ score }: RankedNight): number {
  return score.total;
}
