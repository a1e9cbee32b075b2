import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Quartiles } from '@/domain/statistics';
import { getY } from './axes';
import type { FrameProps } from './ChartFrame';
import { PathChart } from './PathChart';
import { createPolylinePath, type Position } from './paths';

/** Above this count of points, the line is thinner, so that its turns stay apart. */
const MAX_THICK_LINE_POINT_COUNT = 60;

export interface BandPoint {
  /** The position along the plot, in 0..1. */
  fraction: number;
  /** Null breaks the line and the band. */
  quartiles: Quartiles | null;
}

interface BandChartProps extends FrameProps {
  points: BandPoint[];
  lineColor: string;
  /** An opaque colour, because the band's outline overlaps its fill. */
  bandColor: string;
}

type Run = (Quartiles & { fraction: number })[];

/** A line of medians inside a band from the lower to the upper quartile. */
export function BandChart({
  points,
  lineColor,
  bandColor,
  ...frame
}: BandChartProps): ReactElement {
  const { axis, width, height } = frame.plot;
  const listPositions = (run: Run, key: keyof Quartiles): Position[] =>
    run.map((point) => ({ x: point.fraction * width, y: getY(point[key], axis, height) }));
  const runs = splitRuns(points);
  const bands = runs.map((run) =>
    createPolylinePath([
      ...listPositions(run, 'upperQuartile'),
      ...listPositions(run, 'lowerQuartile').reverse(),
    ]),
  );
  const lines = runs.map((run) => createPolylinePath(listPositions(run, 'median')));
  const strokeWidth = points.length > MAX_THICK_LINE_POINT_COUNT ? 1.5 : 2.5;
  const strokeProps = { strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <PathChart {...frame}>
      <Path {...strokeProps} d={bands.join('')} stroke={bandColor} fill={bandColor} />
      <Path {...strokeProps} d={lines.join('')} stroke={lineColor} fill="none" />
    </PathChart>
  );
}

function splitRuns(points: readonly BandPoint[]): Run[] {
  const runs: Run[] = [];
  points.forEach(({ fraction, quartiles }, index) => {
    if (!quartiles) return;
    if (!points[index - 1]?.quartiles) runs.push([]);
    runs[runs.length - 1]?.push({ ...quartiles, fraction });
  });
  return runs;
}
