import { partition } from 'es-toolkit/array';
import { MIN_BASELINE_NIGHTS } from '../baseline';
import { formatDuration, formatList } from '../format';
import { getMetricValue, METRICS, type MetricField, type Metrics } from '../metrics';
import type { NightSummary } from '../nights/types';
import type { AspectComparison } from './deviations';
import { describeDeviation, describeLargestDeviation, describeValue } from './phrases';
import type { PhraseContext } from './phrases';
import { pickVariant } from './variants';

/** Returns the clauses of a night that has no baseline. `nightCount` is its progress. */
export function writeFormingClauses(nightCount: number, context: PhraseContext): string[] {
  const { metrics } = context.night;
  const fields: (keyof Metrics)[] = [
    'onsetMinutesFromMidnight',
    getNightDurationField(context.night),
    'awakenings',
  ];
  const actions = fields.flatMap((field) => {
    const value = metrics[field];
    return value === null ? [] : describeValue(field, value, context);
  });
  return [
    `building your baseline: ${nightCount} of ${MIN_BASELINE_NIGHTS} nights`,
    `you ${formatList(actions)}`,
    ...(nightCount === MIN_BASELINE_NIGHTS ? ['comparisons start tomorrow'] : []),
  ];
}

/** Returns clauses on the largest deviation, the other deviations, and the rest. */
export function writeComparisonClauses(
  comparisons: readonly AspectComparison[],
  deviations: readonly AspectComparison[],
  context: PhraseContext,
): string[] {
  const [largest, ...others] = deviations;
  const usual = comparisons.filter(({ tone }) => tone === 'neutral');
  const clauses = largest
    ? [
        describeLargestDeviation(largest, context),
        describeOtherDeviations(largest, others, context),
        describeUsualAspects(usual, context),
      ]
    : writeOrdinaryClauses(usual, context);
  return [...clauses, describeUncomparedAspects(comparisons, context.night)].filter(
    (clause) => clause !== null,
  );
}

function writeOrdinaryClauses(
  comparisons: readonly AspectComparison[],
  context: PhraseContext,
): string[] {
  const [stated, unstated] = partition(
    comparisons,
    ({ aspect }) => aspect === 'duration' || aspect === 'onset',
  );
  const actions = formatList(
    [...stated].reverse().map(({ field, value }) => describeValue(field, value, context)),
  );
  const { id } = context.night;
  const opening = pickVariant(
    [
      `you ${actions}, both normal for you`,
      `nothing stood out: you ${actions}, much as you normally do`,
      `you ${actions}, in step with your recent nights`,
    ],
    id,
  );
  const closing =
    unstated.length > 0
      ? `${describeUsualRange(unstated, context)} too`
      : pickVariant(['nights like this keep your rhythm steady', 'that is a steady rhythm'], id);
  return [opening, closing];
}

function describeOtherDeviations(
  largest: AspectComparison,
  others: readonly AspectComparison[],
  context: PhraseContext,
): string | null {
  if (others.length === 0) return null;
  const [agreeing, opposing] = partition(others, ({ tone }) => tone === largest.tone).map((group) =>
    formatList(group.map((comparison) => describeDeviation(comparison, context))),
  );
  if (!opposing) return `you also ${agreeing}`;
  if (agreeing) return `you also ${agreeing}, though you ${opposing}`;

  const { id } = context.night;
  const transition =
    largest.tone === 'negative'
      ? pickVariant(['on the plus side', 'even so'], id)
      : pickVariant(['on the other hand', 'that said'], id);
  return `${transition}, you ${opposing}`;
}

function describeUsualAspects(
  usual: readonly AspectComparison[],
  context: PhraseContext,
): string | null {
  const [[duration], rest] = partition(usual, ({ aspect }) => aspect === 'duration');
  if (!duration) return rest.length > 0 ? describeUsualRange(rest, context) : null;

  const durationClause = describeUsualDuration(duration, context);
  return rest.length > 0
    ? `${durationClause}, and ${describeUsualRange(rest, context)}`
    : durationClause;
}

function describeUsualDuration({ field, value }: AspectComparison, context: PhraseContext): string {
  return pickVariant(
    [
      `you ${describeValue(field, value, context)}, which is normal for you`,
      `at ${formatDuration(value)}, your ${METRICS[field].noun} was a familiar length`,
      `your ${formatDuration(value)} ${field === 'totalSleepMin' ? 'of sleep' : 'in bed'} was nothing unusual`,
      `you ${describeValue(field, value, context)}, as on many nights`,
    ],
    context.night.id,
  );
}

function describeUsualRange(usual: readonly AspectComparison[], { night }: PhraseContext): string {
  const fields = usual.map(({ field }) => field);
  const verdict = pickVariant(['typical', 'in your usual range'], night.id);
  return `${listNouns(fields)} ${isPlural(fields) ? 'were' : 'was'} ${verdict}`;
}

/** Names the metrics that the night has but earlier nights mostly lack, as with a new watch. */
function describeUncomparedAspects(
  comparisons: readonly AspectComparison[],
  night: NightSummary,
): string | null {
  const fields = (['deepMin', 'awakenings'] as const).filter(
    (field) =>
      getMetricValue(night, field) !== null && !comparisons.some((item) => item.field === field),
  );
  if (fields.length === 0) return null;
  return `there are not yet enough nights to compare ${listNouns(fields)}`;
}

function getNightDurationField({ metrics }: NightSummary): keyof Metrics {
  return metrics.totalSleepMin === null ? 'timeInBedMin' : 'totalSleepMin';
}

function listNouns(fields: readonly MetricField[]): string {
  return formatList(fields.map((field) => METRICS[field].noun));
}

function isPlural(fields: readonly MetricField[]): boolean {
  return fields.length > 1 || fields[0] === 'awakenings';
}
