import type { ReactElement, ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

const CARD_GAP = 16;
const FADE_IN = FadeIn.duration(200);

/** A column of cards that fades in. A card that renders nothing leaves no gap. */
export function FadingColumn({ children }: { children: ReactNode }): ReactElement {
  return (
    <Animated.View entering={FADE_IN} style={{ gap: CARD_GAP }}>
      {children}
    </Animated.View>
  );
}
