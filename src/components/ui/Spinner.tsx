import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColor, type ColorName } from './useColor';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

/** A decorative spinner. The text beside it says what is running. */
export function Spinner({ color = 'muted', size }: SpinnerProps): ReactElement {
  return (
    <View aria-hidden>
      <ActivityIndicator color={useColor(color)} size={size} />
    </View>
  );
}
