import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface BarProps {
  /** In 0..1. */
  fraction: number;
  isMuted?: boolean;
}

/** A decorative bar, for a value that the text beside it states. */
export function Bar({ fraction, isMuted }: BarProps): ReactElement {
  return (
    <View className="h-2 overflow-hidden rounded-full bg-default">
      <View
        className={cn('h-full rounded-full', isMuted ? 'bg-muted' : 'bg-accent')}
        style={{ width: `${fraction * 100}%` }}
      />
    </View>
  );
}

interface ProgressBarProps {
  accessibilityLabel: string;
  percent: number;
}

export function ProgressBar({ accessibilityLabel, percent }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar fraction={percent / 100} />
    </View>
  );
}
