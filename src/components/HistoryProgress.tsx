import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppState } from '@/stores/SessionContext';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

export function useIsReadingHistory(): boolean {
  return useAppState((state) => state.historyFraction !== null);
}

/** The progress line of a sync that reads older nights. */
export function HistoryProgress(): ReactElement {
  const percent = useAppState((state) => Math.round((state.historyFraction ?? 1) * 100));
  return (
    <View className="gap-1.5 px-2">
      <AppText aria-hidden variant="caption" color="muted" className="tabular-nums">
        Reading older nights · {percent}%
      </AppText>
      <ProgressBar accessibilityLabel="Reading older nights" percent={percent} />
    </View>
  );
}
