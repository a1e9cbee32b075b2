import type { ReactElement } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { createRectanglesPath } from '@/components/charts/paths';
import { TONE_COLORS } from '@/components/ui/toneColors';
import { useColor } from '@/components/ui/useColor';
import type { ChangePoint, SustainedChange } from '@/domain/change/sustainedChange';
import { toDayNumber, type DateKey } from '@/domain/time';

interface ChangePlotProps {
  change: SustainedChange;
  width: number;
  height: number;
  dotSize: number;
}

/** Returns where `nightId` lies between the first and the last night of `change`, in 0..1. */
export function getDateFraction(
  { earlierPoints, recentPoints, since }: SustainedChange,
  nightId: DateKey,
): number {
  const firstDay = toDayNumber(earlierPoints[0]?.nightId ?? since);
  const lastDay = toDayNumber(recentPoints.at(-1)?.nightId ?? since);
  return (toDayNumber(nightId) - firstDay) / (lastDay - firstDay);
}

/** A dot for each night, and a line at the median before the change and since it. */
export function ChangePlot({ change, width, height, dotSize }: ChangePlotProps): ReactElement {
  const earlierColor = useColor('muted');
  const recentColor = useColor(TONE_COLORS[change.tone]);
  const values = [...change.earlierPoints, ...change.recentPoints].map(({ value }) => value);
  const maxValue = Math.max(...values);
  const valueSpan = maxValue - Math.min(...values);
  const getLeft = (nightId: DateKey): number =>
    getDateFraction(change, nightId) * (width - dotSize);
  const getTop = (value: number): number => ((maxValue - value) / valueSpan) * (height - dotSize);
  const sinceX = getLeft(change.since);

  function renderPeriod(
    points: ChangePoint[],
    median: number,
    color: string,
    [x1, x2]: [number, number],
  ): ReactElement {
    const dots = points.map(({ nightId, value }) => ({
      left: getLeft(nightId),
      top: getTop(value),
      width: dotSize,
      height: dotSize,
    }));
    const y = getTop(median) + dotSize / 2;
    return (
      <>
        <Path d={createRectanglesPath(dots, dotSize)} fill={color} fillOpacity={0.55} />
        <Line x1={x1} x2={x2} y1={y} y2={y} stroke={color} strokeWidth={2} />
      </>
    );
  }

  return (
    <Svg width={width} height={height}>
      {renderPeriod(change.earlierPoints, change.earlierMedian, earlierColor, [0, sinceX])}
      {renderPeriod(change.recentPoints, change.recentMedian, recentColor, [sinceX, width])}
    </Svg>
  );
}
