import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getBounds, type Interval } from '@/domain/intervals';
import type { Segment } from '@/domain/nights/types';
import { useColor } from '../ui/useColor';
import { SKY_STAGE_COLORS, STAGE_COLORS } from './stageColors';

/** The drawing's width in its own units. It stretches over the view, so it needs no layout pass. */
const VIEW_BOX_WIDTH = 1000;
const TRIMMED_OPACITY = 0.75;

interface StageRibbonProps {
  /** Sorted and without overlap. */
  segments: readonly Segment[];
  /** The time that the ribbon spans. Defaults to the bounds of `segments`. */
  bounds?: Interval;
  /** Fades the time outside this interval into the surface colour. */
  keptInterval?: Interval;
  height?: number;
  isOnSky?: boolean;
}

/** A night's stages as one bar. It is decorative: the text around it carries the summary. */
export function StageRibbon(props: StageRibbonProps): ReactElement {
  const { segments, keptInterval, height = 12, isOnSky } = props;
  const bounds = props.bounds ?? getBounds(segments);
  const surfaceColor = useColor('surface');
  return (
    <View aria-hidden className="overflow-hidden rounded-md" style={{ height }}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} 1`}
        preserveAspectRatio="none"
      >
        {uniq(segments.map(({ stage }) => stage)).map((stage) => (
          <StageBlocks
            key={stage}
            stage={stage}
            isOnSky={isOnSky}
            path={drawBlocks(
              segments.filter((segment) => segment.stage === stage),
              bounds,
            )}
          />
        ))}
        {keptInterval && (
          <Path
            d={drawBlocks(
              [
                { start: bounds.start, end: keptInterval.start },
                { start: keptInterval.end, end: bounds.end },
              ],
              bounds,
            )}
            fill={surfaceColor}
            fillOpacity={TRIMMED_OPACITY}
          />
        )}
      </Svg>
    </View>
  );
}

interface StageBlocksProps extends Pick<StageRibbonProps, 'isOnSky'> {
  stage: Segment['stage'];
  path: string;
}

function StageBlocks({ stage, path, isOnSky }: StageBlocksProps): ReactElement {
  const themeColor = useColor(STAGE_COLORS[stage]);
  return <Path d={path} fill={isOnSky ? SKY_STAGE_COLORS[stage] : themeColor} />;
}

function drawBlocks(intervals: readonly Interval[], bounds: Interval): string {
  const toX = (time: number): number =>
    Math.round(((time - bounds.start) / (bounds.end - bounds.start)) * VIEW_BOX_WIDTH);
  return intervals
    .map(({ start, end }) => `M${toX(start)} 0H${toX(end)}V1H${toX(start)}Z`)
    .join('');
}
