import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A chart's width on a typical phone, for the frame before layout. */
const INITIAL_WIDTH = 280;

/** Returns a view's width, and the `onLayout` handler that measures it. */
export function useWidth(
  initialWidth = INITIAL_WIDTH,
): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(initialWidth);
  function measureWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }
  return [width, measureWidth];
}
