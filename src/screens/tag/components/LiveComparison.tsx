import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ComparisonPlot } from '@/components/findings/ComparisonPlot';
import { ResultRow } from '@/components/findings/ResultRow';
import { StrengthBadge } from '@/components/findings/StrengthBadge';
import { AppText, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListSection } from '@/components/ui/List';
import {
  describeCaveat,
  describeNightCounts,
  describeShortEffect,
  FINDING_FIELDS,
} from '@/domain/findings';
import { capitalize } from '@/domain/format';
import { MIN_FINDING_NIGHTS, type GroupComparison } from '@/domain/groupComparison';
import type { Locale } from '@/domain/locale';
import { formatMetric, listMetricNames, METRICS } from '@/domain/metrics';
import { listValues } from '@/domain/statistics';
import type { TagOverview } from '@/services/findings.service';
import { useLocale } from '@/stores/session/SessionContext';

/** The leading comparison with its dots, then a row for each other metric that the user records. */
export function LiveComparison({ overview }: { overview: TagOverview }): ReactElement {
  const locale = useLocale();
  const comparisons = [...overview.findings, ...overview.similarMetrics];
  const [leading, ...others] = comparisons;
  const uncompared = listUncomparedMetrics(overview, comparisons);

  return (
    <>
      {leading && <LeadingCard overview={overview} comparison={leading} />}
      {others.length + uncompared.length > 0 && (
        <ListSection>
          {others.map((comparison) => (
            <ResultRow
              key={comparison.metric}
              title={METRICS[comparison.metric].label}
              description={`${describeMedians(comparison, locale)}\n${describeBasis(comparison)}`}
              strength={comparison.strength}
              verdict="No clear difference"
            />
          ))}
          {uncompared.map((row) => (
            <ResultRow key={row.title} verdict="Not compared" {...row} />
          ))}
        </ListSection>
      )}
    </>
  );
}

function LeadingCard(props: { overview: TagOverview; comparison: GroupComparison }): ReactElement {
  const { overview, comparison } = props;
  const { metric, strength } = comparison;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Heading className="shrink">
          {strength
            ? capitalize(describeShortEffect(comparison))
            : `No clear difference in ${listMetricNames([metric])}`}
        </Heading>
        {strength && <StrengthBadge strength={strength} />}
      </View>
      <ComparisonPlot
        comparison={comparison}
        taggedNights={overview.taggedNights}
        untaggedNights={overview.untaggedNights}
      />
      <AppText variant="detail">{describeBasis(comparison)}</AppText>
      <AppText variant="caption" color="muted">
        {`${describeDots(overview, comparison)} This shows what went with ${overview.tag.label}, not what it caused.`}
      </AppText>
    </Card>
  );
}

/** Returns the metrics that some nights have, but too few to compare. */
function listUncomparedMetrics(
  { taggedNights, untaggedNights }: TagOverview,
  comparisons: readonly GroupComparison[],
): { title: string; description: string }[] {
  return FINDING_FIELDS.flatMap((field) => {
    if (comparisons.some(({ metric }) => metric === field)) return [];
    const taggedNightCount = listValues(taggedNights, field).length;
    const untaggedNightCount = listValues(untaggedNights, field).length;
    if (taggedNightCount + untaggedNightCount === 0) return [];
    const counts = describeNightCounts({ taggedNightCount, untaggedNightCount });
    return {
      title: METRICS[field].label,
      description: `Measured on ${counts}. Needs ${MIN_FINDING_NIGHTS} of each.`,
    };
  });
}

/** Accounts for the recent nights that the comparison's counts omit. */
function describeDots(overview: TagOverview, comparison: GroupComparison): string {
  const sinceFirstUseCount = overview.taggedNightCount + overview.untaggedNightCount;
  const comparedCount = comparison.taggedNightCount + comparison.untaggedNightCount;
  const words = [
    'Each dot is a night',
    comparedCount < sinceFirstUseCount &&
      `with a record of ${listMetricNames([comparison.metric])}`,
    sinceFirstUseCount < overview.recentNightCount && 'since the first one you tagged',
  ];
  return `${words.filter(Boolean).join(' ')}.`;
}

function describeMedians(comparison: GroupComparison, locale: Locale): string {
  const { metric, taggedMedian, untaggedMedian } = comparison;
  return `Typically ${formatMetric(metric, taggedMedian, locale)} with it, ${formatMetric(metric, untaggedMedian, locale)} without.`;
}

function describeBasis(comparison: GroupComparison): string {
  return [`${describeNightCounts(comparison)}.`, describeCaveat(comparison)]
    .filter(Boolean)
    .join(' ');
}
