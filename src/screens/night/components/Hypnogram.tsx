import { memo, type ReactElement } from 'react';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { useColor } from '@/components/ui/useColor';
import { getBounds, type Interval } from '@/domain/intervals';
import type { Segment } from '@/domain/nights/types';
import type { SleepStage } from '@/domain/samples';
import { getFraction, STAGES } from '../timelineModel';

export const LANE_HEIGHT = 36;
const BLOCK_HEIGHT = 20;
const MIN_BLOCK_WIDTH = 1.5;

interface HypnogramProps {
  segments: Segment[];
  lanes: SleepStage[];
  width: number;
}

export const Hypnogram = memo(function Hypnogram({
  segments,
  lanes,
  width,
}: HypnogramProps): ReactElement {
  const separatorColor = useColor('separator');
  const connectorColor = useColor('stage-core');
  const bounds = getBounds(segments);
  const getLaneCenter = (stage: SleepStage): number => (lanes.indexOf(stage) + 0.5) * LANE_HEIGHT;

  return (
    <Svg width={width} height={lanes.length * LANE_HEIGHT}>
      {lanes.slice(1).map((stage, index) => {
        const y = (index + 1) * LANE_HEIGHT;
        return <Line key={stage} x1={0} x2={width} y1={y} y2={y} stroke={separatorColor} />;
      })}
      {segments.map((segment, index) => {
        const previous = segments[index - 1];
        if (previous?.end !== segment.start) return null;
        const x = getFraction(segment.start, bounds) * width;
        return (
          <Line
            key={segment.start}
            x1={x}
            x2={x}
            y1={getLaneCenter(previous.stage)}
            y2={getLaneCenter(segment.stage)}
            stroke={connectorColor}
            opacity={0.3}
          />
        );
      })}
      {lanes.map((stage) => (
        <Lane
          key={stage}
          stage={stage}
          segments={segments.filter((segment) => segment.stage === stage)}
          bounds={bounds}
          width={width}
          centerY={getLaneCenter(stage)}
        />
      ))}
    </Svg>
  );
});

interface LaneProps {
  stage: SleepStage;
  segments: Segment[];
  bounds: Interval;
  width: number;
  centerY: number;
}

function Lane({ stage, segments, bounds, width, centerY }: LaneProps): ReactElement {
  return (
    <G fill={useColor(STAGES[stage].color)}>
      {segments.map(({ start, end }) => {
        const x = getFraction(start, bounds) * width;
        const blockWidth = Math.max(getFraction(end, bounds) * width - x, MIN_BLOCK_WIDTH);
        const radius = Math.min(blockWidth / 2, 5);
        return (
          <Rect
            key={start}
            x={x}
            y={centerY - BLOCK_HEIGHT / 2}
            width={blockWidth}
            height={BLOCK_HEIGHT}
            rx={radius}
            ry={radius}
          />
        );
      })}
    </G>
  );
}
