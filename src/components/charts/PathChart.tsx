import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';
import { ChartFrame, type FrameProps } from './ChartFrame';

/**
 * A chart of many marks, given as SVG `children`. They are the content of one transparent bar that
 * fills the plot, which puts them above the rules and beneath the medians.
 */
export function PathChart({
  children,
  ...frame
}: FrameProps & { children: ReactNode }): ReactElement {
  const { width, height } = frame.plot;
  return (
    <ChartFrame
      {...frame}
      data={[{ value: height, frontColor: 'transparent' }]}
      barWidth={width}
      spacing={0}
      barInnerComponent={() => (
        <Svg width={width} height={height}>
          {children}
        </Svg>
      )}
    />
  );
}
