import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import type { AxisLabel } from './axes';

const LABEL_WIDTH = 72;
const LABEL_HEIGHT = 14;

/** Labels beneath a plot, each centred on its position. */
export function BottomAxis({ labels }: { labels: AxisLabel[] }): ReactElement {
  return (
    <View aria-hidden className="mt-2 h-4">
      {labels.map(({ fraction, label }) => (
        <AppText
          key={fraction}
          variant="axis"
          color="muted"
          className="absolute text-center"
          style={{ left: `${fraction * 100}%`, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 }}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

interface SideAxisProps {
  /** Each `fraction` counts from the top. */
  labels: AxisLabel[];
  width: number;
  height: number;
  align: 'left' | 'right';
}

export function SideAxis({ labels, width, height, align }: SideAxisProps): ReactElement {
  return (
    <View aria-hidden style={{ width, height }}>
      {labels.map(({ fraction, label }) => (
        <AppText
          key={fraction}
          variant="axis"
          color="muted"
          className="absolute"
          style={{ top: fraction * height - LABEL_HEIGHT / 2, [align]: 0 }}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}
