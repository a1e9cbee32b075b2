import { colorKit } from 'heroui-native/utils';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import Svg, { Line, Path } from 'react-native-svg';
import { countDates } from '@/domain/time';
import type { Trend, TrendPoint } from '@/domain/trend';
import { useColor } from '../ui/useColor';
import { getY, type ValueAxis } from './axes';
import { BARE_PLOT_PROPS, GiftedPlot } from './GiftedPlot';

const MAX_BAR_WIDTH = 26;
/** Keeps a value of 0 visible, unlike a missing night. */
const MIN_BAR_HEIGHT = 3;

export interface PlotProps {
  trend: Trend;
  axis: ValueAxis;
  width: number;
  height: number;
}

export function getPointX({ dayIndex }: TrendPoint, { trend, width }: PlotProps): number {
  return ((dayIndex + 0.5) / countDates(trend.period)) * width;
}

export const TrendBars = memo(function TrendBars(plot: PlotProps): ReactElement {
  const { trend, axis, width, height } = plot;
  const accent = useColor('accent');
  const dimAccent = colorKit.setAlpha(accent, 0.55).rgb().string(true);
  const excludedColor = colorKit.setAlpha(useColor('muted'), 0.4).rgb().string(true);
  const dayCount = countDates(trend.period);
  const barWidth = Math.min((width / dayCount) * 0.66, MAX_BAR_WIDTH);
  const spacing = width / dayCount - barWidth;

  const data = Array.from({ length: dayCount }, (): barDataItem => ({
    value: 0,
    frontColor: 'transparent',
  }));
  for (const { dayIndex, value, isExcluded } of trend.points) {
    const countedColor = value >= (trend.median ?? value) ? accent : dimAccent;
    data[dayIndex] = {
      value: Math.max(height - getY(value, axis, height), MIN_BAR_HEIGHT),
      frontColor: isExcluded ? excludedColor : countedColor,
    };
  }

  return (
    <GiftedPlot left={spacing / 2}>
      <BarChart
        {...BARE_PLOT_PROPS}
        disablePress
        data={data}
        width={width}
        height={height}
        maxValue={height}
        barWidth={barWidth}
        spacing={spacing}

        barBorderRadius={Math.min(barWidth / 2, 7)}
      />
    </GiftedPlot>
  );
});

/** One SVG path, because a gifted line mounts two views for each of up to thousands of dates. */
export const TrendLine = memo(function TrendLine(plot: PlotProps): ReactElement {
  const { trend, axis, width, height } = plot;
  const strokeWidth = countDates(trend.period) > 100 ? 1.25 : 2;

  // A point without a neighbour is a segment of almost no length, which a round cap draws as a dot.
  function createPath(points: TrendPoint[]): string {
    return points
      .map((point, index) => {
        const position = `${getPointX(point, plot).toFixed(1)} ${getY(point.value, axis, height).toFixed(1)}`;
        const isContinued = points[index - 1]?.dayIndex === point.dayIndex - 1;
        return isContinued ? `L${position}` : `M${position}h0.1`;
      })
      .join('');
  }

  const pathProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        {...pathProps}
        d={createPath(trend.points.filter(({ isExcluded }) => !isExcluded))}
        stroke={useColor('accent')}
        strokeWidth={strokeWidth}
      />
      <Path
        {...pathProps}
        d={createPath(trend.points.filter(({ isExcluded }) => isExcluded))}
        stroke={useColor('muted')}
        strokeWidth={4}
      />
    </Svg>
  );
});

export function MedianLine({ trend, axis, width, height }: PlotProps): ReactElement | null {
  const stroke = useColor('foreground');
  if (trend.median === null) return null;
  const y = getY(trend.median, axis, height);
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Line
        x1={0}
        x2={width}
        y1={y}
        y2={y}
        stroke={stroke}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
    </Svg>
  );
}
