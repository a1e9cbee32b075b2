import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { createRectanglesPath, type Rectangle } from '../charts/paths';
import { useWidth } from '../charts/useWidth';
import { AppText, FIXED_SHAPE_FONT_SCALE } from '../ui/AppText';
import { useColor } from '../ui/useColor';

const ROW_HEIGHT = 44;
const DOT_SPREAD = 22;
const MEDIAN_HEIGHT = 34;
const MEDIAN_WIDTH = 3;
const MARGIN = 6;
/** A plot with more dots than this in a row draws them smaller. */
const MAX_LARGE_DOT_COUNT = 100;
/** Multiples of these irrational numbers spread evenly over 0..1, and alike on every render. */
const VERTICAL_STEP = 0.618034;
const HORIZONTAL_STEP = Math.SQRT2;

export interface DotRow {
  label: string;
  values: readonly number[];
  median: number;
  medianText: string;
  color: 'accent' | 'muted';
}

interface DotPlotProps {
  accessibilityLabel: string;
  rows: readonly DotRow[];
  /** The range, in the values' unit, over which equal values are spread so that each shows. */
  jitter?: number;
  /** A range of values to shade. */
  band?: { min: number; max: number };
}

/** Rows of one dot for each night and a mark for the median, all on one scale. */
export function DotPlot({
  accessibilityLabel,
  rows,
  jitter = 0,
  band,
}: DotPlotProps): ReactElement {
  const [width, measureWidth] = useWidth();
  const colors = { accent: useColor('accent'), muted: useColor('muted') };
  const separatorColor = useColor('separator');
  const extent = [...rows.flatMap(({ values }) => values), ...(band ? [band.min, band.max] : [])];
  const min = Math.min(...extent) - jitter / 2;
  const max = Math.max(...extent) + jitter / 2;
  const getX = (value: number): number =>
    max === min ? width / 2 : MARGIN + ((value - min) / (max - min)) * (width - 2 * MARGIN);
  const dotSize = rows.some(({ values }) => values.length > MAX_LARGE_DOT_COUNT) ? 3.5 : 6;
  const height = rows.length * ROW_HEIGHT;

  function createDotsPath({ values }: DotRow, rowIndex: number): string {
    const dots = values.map((value, index) => {
      const x = getX(value + getOffset(index, HORIZONTAL_STEP) * jitter);
      const y = getRowY(rowIndex) + getOffset(index, VERTICAL_STEP) * DOT_SPREAD;
      return centerRectangle(x, y, dotSize, dotSize);
    });
    return createRectanglesPath(dots, dotSize);
  }

  function createMedianPath({ median }: DotRow, rowIndex: number): string {
    const mark = centerRectangle(getX(median), getRowY(rowIndex), MEDIAN_WIDTH, MEDIAN_HEIGHT);
    return createRectanglesPath([mark], MEDIAN_WIDTH);
  }

  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel} className="flex-row gap-2">
      <View className="justify-around">
        {rows.map(({ label }) => (
          <AppText
            key={label}
            variant="detail"
            color="muted"
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          >
            {label}
          </AppText>
        ))}
      </View>
      <View className="flex-1 overflow-hidden" onLayout={measureWidth}>
        <Svg width={width} height={height}>
          {band && (
            <Rect
              x={getX(band.min)}
              width={getX(band.max) - getX(band.min)}
              height={height}
              rx={6}
              fill={colors.accent}
              opacity={0.12}
            />
          )}
          <Path
            d={rows.map((_, index) => `M0 ${getRowY(index)}h${width}`).join('')}
            stroke={separatorColor}
          />
          {rows.flatMap((row, index) => [
            <Path
              key={`${row.label} dots`}
              d={createDotsPath(row, index)}
              fill={colors[row.color]}
              opacity={0.55}
            />,
            <Path key={row.label} d={createMedianPath(row, index)} fill={colors[row.color]} />,
          ])}
        </Svg>
      </View>
      <View className="items-end justify-around">
        {rows.map(({ label, medianText }) => (
          <AppText key={label} variant="strong" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
            {medianText}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function getRowY(rowIndex: number): number {
  return (rowIndex + 0.5) * ROW_HEIGHT;
}

/** Returns a value in -0.5..0.5. */
function getOffset(index: number, step: number): number {
  return ((index * step + 0.5) % 1) - 0.5;
}

function centerRectangle(x: number, y: number, width: number, height: number): Rectangle {
  return { left: x - width / 2, top: y - height / 2, width, height };
}
