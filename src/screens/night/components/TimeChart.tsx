import { clamp } from 'es-toolkit/math';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { AxisLabel } from '@/components/charts/axes';
import { BottomAxis, SideAxis } from '@/components/charts/AxisLabels';
import { createScrubGesture, createTapGesture } from '@/components/charts/scrubGesture';

export const SIDE_AXIS_WIDTH = 46;

/** The time axis and the cursor that a night's charts share. */
export interface TimeAxis {
  width: number;
  labels: AxisLabel[];
  /** In 0..1, or null before the first touch. */
  cursorFraction: number | null;
  onMoveCursor: (fraction: number) => void;
}

interface TimeChartProps {
  accessibilityLabel: string;
  timeAxis: TimeAxis;
  sideLabels: AxisLabel[];
  height: number;
  children: ReactNode;
}

/** The axes and the cursor around a plot over the time of a night. */
export function TimeChart(props: TimeChartProps): ReactElement {
  const { accessibilityLabel, timeAxis, sideLabels, height, children } = props;
  const { width, labels, cursorFraction, onMoveCursor } = timeAxis;
  const moveCursor = (x: number): void => onMoveCursor(clamp(x / width, 0, 1));
  const gesture = Gesture.Race(createScrubGesture(moveCursor), createTapGesture(moveCursor));
  return (
    <View className="flex-row">
      <SideAxis align="left" width={SIDE_AXIS_WIDTH} height={height} labels={sideLabels} />
      <View className="flex-1">
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            accessibilityLabel={accessibilityLabel}
            collapsable={false}
            style={{ height }}
          >
            {children}
            {cursorFraction !== null && (
              <View
                className="absolute inset-y-0 w-px bg-foreground"
                style={{ left: cursorFraction * width }}
              />
            )}
          </View>
        </GestureDetector>
        <BottomAxis labels={labels} />
      </View>
    </View>
  );
}
