import type { DateKey } from '../time';
import type { Aspect, AspectComparison } from './deviations';
import { pickVariant, type Variants } from './variants';

type ByTone<Value> = Record<Aspect, { positive: Value; negative: Value }>;

const ADJECTIVES: ByTone<string> = {
  duration: { positive: 'long', negative: 'short' },
  deep: { positive: 'deep', negative: 'light' },
  onset: { positive: 'early', negative: 'late' },
  awakenings: { positive: 'settled', negative: 'wakeful' },
};

const SINGLE_HEADLINES: ByTone<Variants<string>> = {
  duration: {
    positive: ['A good long night', 'Longer than usual'],
    negative: ['A short night', 'Shorter than usual'],
  },
  deep: {
    positive: ['Plenty of deep sleep', 'Deeper than usual'],
    negative: ['A lighter night', 'Lighter than usual'],
  },
  onset: {
    positive: ['An early night', 'Earlier than usual'],
    negative: ['A late night', 'Later than usual'],
  },
  awakenings: {
    positive: ['A settled night', 'More settled than usual'],
    negative: ['A wakeful night', 'More wakeful than usual'],
  },
};

const ORDINARY_HEADLINES: Variants<string> = [
  'A typical night',
  'Much like your usual',
  'A steady night',
];

/** Sums up a night by its two largest `deviations`. */
export function writeHeadline(deviations: readonly AspectComparison[], nightId: DateKey): string {
  const [first, second] = deviations;
  if (!first) return pickVariant(ORDINARY_HEADLINES, nightId);
  if (!second) return pickVariant(selectByTone(SINGLE_HEADLINES, first), nightId);

  const firstAdjective = selectByTone(ADJECTIVES, first);
  const article = /^[aeiou]/.test(firstAdjective) ? 'An' : 'A';
  const separator = first.tone === second.tone ? ', ' : ' but ';
  return `${article} ${firstAdjective}${separator}${selectByTone(ADJECTIVES, second)} night`;
}

function selectByTone<Value>(table: ByTone<Value>, { aspect, tone }: AspectComparison): Value {
  return table[aspect][tone === 'positive' ? 'positive' : 'negative'];
}
