import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { createRectanglesPath } from '@/components/charts/paths';
import { STAGE_COLORS } from '@/components/nights/stageColors';
import { useColor } from '@/components/ui/useColor';
import { getBounds } from '@/domain/intervals';
import type { Segment } from '@/domain/nights/types';
import type { SleepStage } from '@/domain/samples';
import { getFraction } from '../timelineModel';

export const LANE_HEIGHT = 36;
const BLOCK_HEIGHT = 20;
const BLOCK_RADIUS = 5;
const MIN_BLOCK_WIDTH = 1.5;

interface HypnogramProps {
  segments: Segment[];
  lanes: SleepStage[];
  width: number;
}

export function Hypnogram({ segments, lanes, width }: HypnogramProps): ReactElement {
  const bounds = getBounds(segments);
  const getX = (time: number): number => getFraction(time, bounds) * width;
  const getCenterY = (stage: SleepStage): number => (lanes.indexOf(stage) + 0.5) * LANE_HEIGHT;

  const separators = lanes.slice(1).map((_, index) => `M0 ${(index + 1) * LANE_HEIGHT}H${width}`);
  const connectors = segments.map(({ stage, start }, index) => {
    const previous = segments[index - 1];
    if (previous?.end !== start) return '';
    return `M${getX(start)} ${getCenterY(previous.stage)}V${getCenterY(stage)}`;
  });
  function createLanePath(stage: SleepStage): string {
    const blocks = segments
      .filter((segment) => segment.stage === stage)
      .map(({ start, end }) => ({
        left: getX(start),
        top: getCenterY(stage) - BLOCK_HEIGHT / 2,
        width: Math.max(getX(end) - getX(start), MIN_BLOCK_WIDTH),
        height: BLOCK_HEIGHT,
      }));
    return createRectanglesPath(blocks, BLOCK_RADIUS);
  }

  return (
    <Svg width={width} height={lanes.length * LANE_HEIGHT}>
      <Path d={separators.join('')} stroke={useColor('separator')} />
      <Path d={connectors.join('')} stroke={useColor('stage-core')} strokeOpacity={0.3} />
      {lanes.map((stage) => (
        <Lane key={stage} stage={stage} path={createLanePath(stage)} />
      ))}
    </Svg>
  );
}

function Lane({ stage, path }: { stage: SleepStage; path: string }): ReactElement {
  return <Path d={path} fill={useColor(STAGE_COLORS[stage])} />;
}
