import type { ReactElement } from 'react';
import { ListRow, ListSection } from '@/components/ui/List';
import type { SustainedChange } from '@/domain/change/sustainedChange';
import { formatMonthDay } from '@/domain/dateFormat';
import { formatMetric, getDisplayedDifference, METRICS } from '@/domain/metrics';
import { describeChange } from '@/domain/reports/phrases';
import { useLocale } from '@/stores/session/SessionContext';

export function ChangesSection({ changes }: { changes: SustainedChange[] }): ReactElement {
  const locale = useLocale();
  return (
    <ListSection label={changes.length === 1 ? 'A change that lasted' : 'Changes that lasted'}>
      {changes.map(
        ({ metric, since, earlierMedian, recentMedian, earlierPoints, recentPoints }) => {
          const amount = getDisplayedDifference(metric, recentMedian, earlierMedian);
          const recent = `${formatMetric(metric, recentMedian, locale)} across ${recentPoints.length} nights`;
          const earlier = `${formatMetric(metric, earlierMedian, locale)} across the ${earlierPoints.length} before`;
          return (
            <ListRow
              key={since}
              title={`From about ${formatMonthDay(since, locale)}, you ${describeChange(metric, amount)}`}
              description={`${METRICS[metric].label}: ${recent}, against ${earlier}.`}
            />
          );
        },
      )}
    </ListSection>
  );
}
