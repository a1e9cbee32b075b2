import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler';

/** Reports x while a finger slides sideways. A vertical move is left to the scroll view. */
export function createScrubGesture(onScrub: (x: number) => void): PanGesture {
  return Gesture.Pan()
    .withTestId('chart-scrub')
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => onScrub(x));
}

export function createTapGesture(onTap: (x: number) => void): TapGesture {
  return Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(10)
    .onEnd(({ x }, isSuccess) => isSuccess && onTap(x));
}
