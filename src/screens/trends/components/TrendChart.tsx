import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useWidth } from '@/components/charts/useWidth';
import { AppText } from '@/components/ui/AppText';
import { SCREEN_PADDING } from '@/layouts/Screen.layout';
import type { TrendOverview } from '@/services/trend.service';
import { hasNightColumns } from '../nightColumns';
import { describeOmittedNights } from '../trendText';
import { NightChart } from './NightChart';
import { WeekChart, type WeekSelection } from './WeekChart';

const CARD_PADDING = 16;

/** Nights for a short range and weeks for a long one. `trend` has at least one point. */
export function TrendChart({
  trend,
  ...selection
}: { trend: TrendOverview } & WeekSelection): ReactElement {
  // The estimate is exact on a phone, which saves a second render of the chart.
  const estimatedWidth = useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_PADDING);
  const [width, measureWidth] = useWidth(estimatedWidth);
  const hasWeeklyMedian = trend.weeks.some(({ quartiles }) => quartiles !== null);
  const omittedText = describeOmittedNights(trend);
  return (
    <View className="gap-2" onLayout={measureWidth}>
      {hasNightColumns(trend) ? (
        <NightChart trend={trend} width={width} />
      ) : (
        hasWeeklyMedian && <WeekChart trend={trend} width={width} {...selection} />
      )}
      {omittedText && (
        <AppText variant="footnote" color="muted" className="text-center">
          {omittedText}
        </AppText>
      )}
    </View>
  );
}
