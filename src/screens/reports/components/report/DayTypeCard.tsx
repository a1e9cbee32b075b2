import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { formatCount } from '@/domain/format';
import { formatMetric, METRICS } from '@/domain/metrics';
import { describeDayTypes, type DayTypeComparison } from '@/domain/reports/dayTypes';
import { useLocale } from '@/stores/session/SessionContext';

export function DayTypeCard({ comparison }: { comparison: DayTypeComparison }): ReactElement {
  const locale = useLocale();
  const columns = [
    { title: 'Weekdays', nightCount: comparison.weekdayNightCount, key: 'weekdayMedian' },
    { title: 'Weekends', nightCount: comparison.weekendNightCount, key: 'weekendMedian' },
  ] as const;

  return (
    <Card>
      <Heading>Weekdays and weekends</Heading>
      <AppText variant="callout">{describeDayTypes(comparison)}</AppText>
      <View className="mt-1 flex-row flex-wrap gap-2">
        {columns.map(({ title, nightCount, key }) => (
          <View
            key={key}
            accessible
            className="min-w-[45%] grow gap-2 rounded-2xl bg-background p-3"
          >
            <View>
              <AppText variant="label">{title}</AppText>
              <AppText variant="caption" color="muted">
                {formatCount(nightCount, 'night')}
              </AppText>
            </View>
            {comparison.rows.map((row) => (
              <View key={row.field}>
                <AppText variant="subheading">{formatMetric(row.field, row[key], locale)}</AppText>
                <AppText variant="caption" color="muted">
                  {METRICS[row.field].label}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}
