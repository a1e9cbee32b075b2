import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  type ComposedGesture,
  type GestureType,
} from 'react-native-gesture-handler';
import { BottomAxis } from '@/components/charts/AxisLabels';
import type { Plot } from '@/components/charts/ChartFrame';
import { getDateLabels } from '@/components/charts/dateAxis';
import type { Trend } from '@/domain/trend';
import { useLocale } from '@/stores/session/SessionContext';
import { describeTrend } from '../trendText';

export const PLOT_HEIGHT = 180;

interface PlotAreaProps {
  trend: Trend;
  plot: Plot;
  gesture: ComposedGesture | GestureType;
  chart: ReactElement;
  /** Drawn between the plot and the dates. */
  footer?: ReactNode;
  /** Controls and cursors, positioned over the plot. */
  children: ReactNode;
}

/** A trend's chart with its spoken summary, its gestures and its dates. */
export function PlotArea(props: PlotAreaProps): ReactElement {
  const { trend, plot, gesture, chart, footer, children } = props;
  const locale = useLocale();
  return (
    <View className="pt-3" style={{ width: plot.width }}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ height: plot.height }}>
          <View
            accessible
            role="img"
            accessibilityLabel={describeTrend(trend, locale)}
            className="absolute inset-0"
          >
            {chart}
          </View>
          {children}
        </View>
      </GestureDetector>
      {footer}
      <BottomAxis labels={getDateLabels(trend.period, locale)} />
    </View>
  );
}

/** A vertical line over the plot at `x`. */
export function Cursor({ x, children }: { x: number; children?: ReactNode }): ReactElement {
  return (
    <View
      pointerEvents="none"
      className="absolute inset-y-0 w-px bg-foreground"
      style={{ left: x }}
    >
      {children}
    </View>
  );
}
