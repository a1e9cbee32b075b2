import type { ReactElement } from 'react';
import { formatCount } from '@/domain/format';
import type { GroupComparison } from '@/domain/groupComparison';
import { formatMetric, getDifference, METRICS } from '@/domain/metrics';
import type { NightSummary } from '@/domain/nights/types';
import { listValues } from '@/domain/statistics';
import { useLocale } from '@/stores/session/SessionContext';
import { DotPlot, type DotRow } from './DotPlot';

const COUNT_JITTER = 0.5;

interface ComparisonPlotProps {
  comparison: GroupComparison;
  taggedNights: readonly NightSummary[];
  untaggedNights: readonly NightSummary[];
  taggedLabel?: string;
  untaggedLabel?: string;
}

/** The two groups of a comparison, with a dot for each night. */
export function ComparisonPlot(props: ComparisonPlotProps): ReactElement {
  const { comparison, taggedLabel = 'With', untaggedLabel = 'Without' } = props;
  const { metric, taggedMedian, untaggedMedian } = comparison;
  const locale = useLocale();

  /** Values count from the untagged median, which makes clock times linear. */
  function createRow(
    nights: readonly NightSummary[],
    median: number,
  ): Omit<DotRow, 'label' | 'color'> {
    return {
      values: listValues(nights, metric).map((value) =>
        getDifference(metric, value, untaggedMedian),
      ),
      median: getDifference(metric, median, untaggedMedian),
      medianText: formatMetric(metric, median, locale),
    };
  }

  const rows: DotRow[] = [
    { label: taggedLabel, color: 'accent', ...createRow(props.taggedNights, taggedMedian) },
    { label: untaggedLabel, color: 'muted', ...createRow(props.untaggedNights, untaggedMedian) },
  ];
  const rowTexts = rows.map(
    ({ label, medianText, values }) =>
      `${label}: typically ${medianText} across ${formatCount(values.length, 'night')}.`,
  );
  return (
    <DotPlot
      accessibilityLabel={[`${METRICS[metric].label}.`, ...rowTexts].join(' ')}
      rows={rows}
      jitter={METRICS[metric].unit === 'count' ? COUNT_JITTER : 0}
    />
  );
}
