import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getBounds, type Interval } from '@/domain/intervals';
import type { Segment } from '@/domain/nights/types';
import { useColor, type ColorName } from '../ui/useColor';
import { STAGE_COLORS } from './stageColors';

/** The drawing's width in its own units. It stretches over the view, so it needs no layout pass. */
const VIEW_BOX_WIDTH = 1000;
const TRIMMED_OPACITY = 0.75;

interface StageRibbonProps {
  /** Sorted, without overlap and not empty. */
  segments: readonly Segment[];
  /** The time that the ribbon spans. Defaults to the bounds of `segments`. */
  bounds?: Interval;
  /** Fades the time outside this interval into the surface colour. */
  keptInterval?: Interval;
  height?: number;
}

/** A night's stages as one bar. It is decorative: the text around it carries the summary. */
export function StageRibbon(props: StageRibbonProps): ReactElement {
  const { segments, keptInterval, height = 12 } = props;
  const bounds = props.bounds ?? getBounds(segments);
  return (
    <View aria-hidden className="overflow-hidden rounded-md" style={{ height }}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} 1`}
        preserveAspectRatio="none"
      >
        {uniq(segments.map(({ stage }) => stage)).map((stage) => (
          <Blocks
            key={stage}
            intervals={segments.filter((segment) => segment.stage === stage)}
            bounds={bounds}
            color={STAGE_COLORS[stage]}
          />
        ))}
        {keptInterval && (
          <Blocks
            intervals={[
              { start: bounds.start, end: keptInterval.start },
              { start: keptInterval.end, end: bounds.end },
            ]}
            bounds={bounds}
            color="surface"
            opacity={TRIMMED_OPACITY}
          />
        )}
      </Svg>
    </View>
  );
}

interface BlocksProps {
  intervals: readonly Interval[];
  bounds: Interval;
  color: ColorName;
  opacity?: number;
}

function Blocks({ intervals, bounds, color, opacity }: BlocksProps): ReactElement {
  const toX = (time: number): number =>
    Math.round(((time - bounds.start) / (bounds.end - bounds.start)) * VIEW_BOX_WIDTH);
  const path = intervals.map(({ start, end }) => `M${toX(start)} 0H${toX(end)}V1H${toX(start)}Z`);
  return <Path d={path.join('')} fill={useColor(color)} fillOpacity={opacity} />;
}
