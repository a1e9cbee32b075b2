import { groupBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import type { stackDataItem } from 'react-native-gifted-charts';
import { Path } from 'react-native-svg';
import { getY } from './axes';
import { ChartFrame, type FrameProps, type Plot } from './ChartFrame';
import { PathChart } from './PathChart';
import { createRectanglesPath, type Rectangle } from './paths';

/** Gifted Charts mounts up to seven views for each column, so more columns are drawn as paths. */
const MAX_GIFTED_COLUMN_COUNT = 14;
const BAR_WIDTH_FRACTION = 0.64;
const MAX_BAR_WIDTH = 28;
const BAR_RADIUS = 5;
/** Separates stacked segments. */
const SEGMENT_GAP = 1.5;
/** Keeps a value of 0 visible, unlike a missing night. */
const MIN_SEGMENT_HEIGHT = 3;
const EMPTY_STACK_ITEM = { value: 0, color: 'transparent' };

/** A bar, or one part of a stacked bar, between two values of the axis. */
export interface ColumnSegment {
  from: number;
  to: number;
  color: string;
}

interface ColumnChartProps extends FrameProps {
  /** The segments of each column, from the bottom up. A column without any is a gap. */
  columns: ColumnSegment[][];
}

type Bar = Rectangle & { color: string };

/** Stacked or floating bars in columns of equal width. */
export function ColumnChart({ columns, ...frame }: ColumnChartProps): ReactElement {
  const { plot } = frame;
  const columnWidth = plot.width / columns.length;
  const width = Math.min(columnWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  const spacing = columnWidth - width;
  const columnBars = columns.map((segments, index) =>
    segments.map((segment): Bar => {
      const left = index * columnWidth + spacing / 2;
      return { ...measureSegment(segment, plot), left, width, color: segment.color };
    }),
  );

  if (columns.length <= MAX_GIFTED_COLUMN_COUNT) {
    // `initialSpacing` pads two nested views, and the layout engine decides whether both apply.
    const margin = { stacks: [{ ...EMPTY_STACK_ITEM, barWidth: spacing / 2 }], spacing: 0 };
    return (
      <ChartFrame
        {...frame}
        stackData={[margin, ...columnBars.map((bars) => createStack(bars, plot.height))]}
        barWidth={width}
        spacing={spacing}
      />
    );
  }
  return (
    <PathChart {...frame}>
      {Object.entries(groupBy(columnBars.flat(), ({ color }) => color)).map(([color, bars]) => (
        <Path key={color} d={createRectanglesPath(bars, BAR_RADIUS)} fill={color} />
      ))}
    </PathChart>
  );
}

function measureSegment({ from, to }: ColumnSegment, plot: Plot): Pick<Bar, 'top' | 'height'> {
  const fromY = getY(from, plot.axis, plot.height);
  const toY = getY(to, plot.axis, plot.height);
  const height = Math.max(Math.abs(toY - fromY) - SEGMENT_GAP, MIN_SEGMENT_HEIGHT);
  return { top: clamp(Math.min(fromY, toY), 0, plot.height - height), height };
}

/** In a gifted stack, an item's `value` includes its `marginBottom`, and a stack cannot be empty. */
function createStack(bars: Bar[], plotHeight: number): stackDataItem {
  const stacks = bars.map(({ top, height, color }, index) => {
    const value = Math.max((bars[index - 1]?.top ?? plotHeight) - top, height);
    return { value, marginBottom: value - height, color, borderRadius: BAR_RADIUS };
  });
  return { stacks: stacks.length > 0 ? stacks : [EMPTY_STACK_ITEM] };
}
