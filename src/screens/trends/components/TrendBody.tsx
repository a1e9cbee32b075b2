import ChartColumn from 'lucide-react-native/icons/chart-column';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { listMetricNames, METRICS } from '@/domain/metrics';
import type { TrendOverview } from '@/services/trend.service';
import { TrendChart } from './TrendChart';
import { TrendHeadline } from './TrendHeadline';
import type { WeekSelection } from './WeekChart';

/** The median and the chart, or the reason that there is none. */
export function TrendBody({
  trend,
  ...selection
}: { trend: TrendOverview } & WeekSelection): ReactElement {
  if (trend.nightCount === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title="No nights in this range."
        message="Try another range, or add a night from History."
      />
    );
  }
  if (trend.points.length === 0) {
    return (
      <EmptyState
        icon={Watch}
        title="Not measured in this range"
        message={`To see ${listMetricNames([trend.field])}, you need ${METRICS[trend.field].requirement}.`}
      />
    );
  }
  return (
    <>
      <TrendHeadline trend={trend} />
      <TrendChart trend={trend} {...selection} />
    </>
  );
}
