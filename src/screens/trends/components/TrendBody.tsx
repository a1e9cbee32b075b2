import ChartColumn from 'lucide-react-native/icons/chart-column';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TrendChart } from '@/components/charts/TrendChart';
import { EmptyState } from '@/components/ui/EmptyState';
import { TONE_COLORS } from '@/components/ui/toneColors';
import { formatCount } from '@/domain/format';
import { formatChange, formatMetric, getChangeTone, METRICS } from '@/domain/metrics';
import { describeComparisonPeriod } from '@/domain/periods';
import type { TrendOverview } from '@/services/trend.service';
import { useOpenNight } from '@/navigation/useOpenNight';
import { useLocale } from '@/stores/session/SessionContext';

/** The median, its change and the chart, or the reason that there is none. */
export function TrendBody({ trend }: { trend: TrendOverview }): ReactElement {
  const openNight = useOpenNight();
  const locale = useLocale();
  const { field, median, change } = trend;
  const { label, requirement } = METRICS[field];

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
        title={`${label} wasn’t measured`}
        message={`No night in this range has it. It needs ${requirement}.`}
      />
    );
  }

  const previousName = describeComparisonPeriod(trend.comparisonPeriod);
  return (
    <>
      {median === null ? (
        <AppText variant="detail" color="muted">
          No median, because these nights are left out
        </AppText>
      ) : (
        <View accessible>
          <AppText variant="figure" className="text-[34px] leading-10">
            {formatMetric(field, median, locale)}
          </AppText>
          <AppText variant="detail" color="muted">
            Median of {formatCount(trend.medianNightCount, 'night')}
          </AppText>
          {change !== null && (
            <AppText variant="detail" color={TONE_COLORS[getChangeTone(field, change)]}>
              {change === 0
                ? `The same as ${previousName}`
                : `${formatChange(field, change)} than ${previousName}`}
            </AppText>
          )}
        </View>
      )}
      <TrendChart trend={trend} height={180} onOpenNight={openNight} />
    </>
  );
}
