import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColor } from '../ui/useColor';
import { createRectanglesPath } from './paths';

const BAR_WIDTH_FRACTION = 0.66;
const BAR_RADIUS = 3;

interface MiniBarChartProps {
  /** One bar for each value, from 0 to the largest. Null leaves a gap. */
  values: readonly (number | null)[];
  width: number;
  height: number;
}

/** A decorative chart for a list row, whose text states the figures. It is one SVG path. */
export function MiniBarChart({ values, width, height }: MiniBarChartProps): ReactElement {
  const maxValue = Math.max(...values.map((value) => value ?? 0));
  const columnWidth = width / values.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;
  const bars = values.flatMap((value, index) => {
    if (!value) return [];
    const barHeight = (value / maxValue) * height;
    const left = (index + 0.5) * columnWidth - barWidth / 2;
    return { left, top: height - barHeight, width: barWidth, height: barHeight };
  });

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path d={createRectanglesPath(bars, BAR_RADIUS)} fill={useColor('accent')} />
      </Svg>
    </View>
  );
}
