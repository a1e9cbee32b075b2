import type { ReactElement } from 'react';
import { BarChart, yAxisSides, type BarChartPropsType } from 'react-native-gifted-charts';
import { useResolveClassNames } from 'uniwind';
import { getTextClasses } from '../ui/AppText';
import { useColor } from '../ui/useColor';
import { getY, type ValueAxis } from './axes';
import { BARE_PLOT_PROPS, GiftedPlot } from './GiftedPlot';

const LABEL_CHARACTER_WIDTH = 7;
const LABEL_MARGIN = 8;

/** The area that a chart's marks fill. The labels of `axis` lie to its right. */
export interface Plot {
  axis: ValueAxis;
  width: number;
  height: number;
}

/** Returns the plot that leaves room for the labels of `axis` within `chartWidth`. */
export function createPlot(axis: ValueAxis, chartWidth: number, height: number): Plot {
  return { axis, width: chartWidth - getLabelWidth(axis), height };
}

export interface FrameProps {
  plot: Plot;
  /** The values of up to two dashed lines. */
  medians: number[];
}

/** A gifted bar chart with a value axis, rules and medians. Its values are heights in points. */
export function ChartFrame({
  plot: { axis, width, height },
  medians,
  ...barProps
}: FrameProps & BarChartPropsType): ReactElement {
  const ruleColor = useColor('separator');
  const medianConfig = {
    type: 'dashed',
    color: useColor('foreground'),
    thickness: 1,
    dashWidth: 4,
    dashGap: 4,
    width,
  };
  const [firstMedian, secondMedian] = medians.map((value) => height - getY(value, axis, height));
  const labelStyle = useResolveClassNames(getTextClasses({ variant: 'axis', color: 'muted' }));
  const labels = axis.ticks.map(({ label }) => label);

  return (
    <GiftedPlot left={0}>
      <BarChart
        {...BARE_PLOT_PROPS}
        disablePress
        width={width}
        height={height}
        maxValue={height}
        noOfSections={labels.length - 1}
        hideRules={false}
        rulesType="solid"
        rulesColor={ruleColor}
        hideYAxisText={false}
        yAxisSide={yAxisSides.RIGHT}
        yAxisLabelTexts={axis.isInverted ? [...labels].reverse() : labels}
        yAxisLabelWidth={getLabelWidth(axis)}
        yAxisLabelContainerStyle={{ left: width, justifyContent: 'flex-end' }}
        yAxisTextStyle={labelStyle}
        allowFontScaling={false}
        showReferenceLine1={firstMedian !== undefined}
        referenceLine1Position={firstMedian}
        referenceLine1Config={medianConfig}
        showReferenceLine2={secondMedian !== undefined}
        referenceLine2Position={secondMedian}
        referenceLine2Config={medianConfig}
        {...barProps}
      />
    </GiftedPlot>
  );
}

function getLabelWidth({ ticks }: ValueAxis): number {
  return Math.max(...ticks.map(({ label }) => label.length)) * LABEL_CHARACTER_WIDTH + LABEL_MARGIN;
}
