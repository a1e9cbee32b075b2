import { capitalize } from '../format';
import type { DateKey } from '../time';
import { isContrast, type Aspect, type AspectComparison } from './deviations';
import { pickVariant, type Variants } from './variants';

/** The words for a value above and below the median. */
const COMPARATIVES: Record<Aspect, [string, string]> = {
  duration: ['longer', 'shorter'],
  deep: ['deeper', 'lighter'],
  onset: ['later', 'earlier'],
  awakenings: ['more restless', 'calmer'],
};

const USUAL_HEADLINES: Variants<string> = [
  'Much like your usual',
  'A typical night for you',
  'In your usual range',
];

/** Sums up a night by the two largest of its ranked `deviations`. */
export function writeHeadline(
  deviations: readonly AspectComparison[],
  nightId: DateKey,
  hasChange: boolean,
): string {
  const [first, second] = deviations;
  if (!first) return hasChange ? 'Normal for these weeks' : pickVariant(USUAL_HEADLINES, nightId);

  const words = second
    ? [getComparative(first), isContrast(first, second) ? 'but' : 'and', getComparative(second)]
    : [getComparative(first)];
  return capitalize(`${words.join(' ')} than usual`);
}

function getComparative({ aspect, difference }: AspectComparison): string {
  return COMPARATIVES[aspect][difference > 0 ? 0 : 1];
}
