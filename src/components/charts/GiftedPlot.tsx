import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Gifted Charts leaves this much space above its plot. */
const TOP_INSET = 10;

/** The props that reduce a gifted chart to its marks, without axes, labels or scrolling. */
export const BARE_PLOT_PROPS = {
  disableScroll: true,
  hideRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  initialSpacing: 0,
  endSpacing: 0,
  yAxisExtraHeight: TOP_INSET,
} as const;

/** Aligns a gifted chart's plot with the top of the parent, and lets touches through. */
export function GiftedPlot({
  left,
  children,
}: {
  left: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" className="absolute" style={{ top: -TOP_INSET, left }}>
      {children}
    </View>
  );
}
