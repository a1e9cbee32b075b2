import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSessionState } from '@/stores/session/SessionContext';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

export function useIsBackfilling(): boolean {
  return useSessionState((state) => state.backfillFraction !== null);
}

/** The progress line of a sync that reads older nights. */
export function BackfillProgress(): ReactElement {
  const percent = useSessionState((state) => Math.round((state.backfillFraction ?? 1) * 100));
  return (
    <View className="gap-1.5 px-2">
      <AppText aria-hidden variant="caption" color="muted" className="tabular-nums">
        Reading older nights · {percent}%
      </AppText>
      <ProgressBar accessibilityLabel="Reading older nights" percent={percent} />
    </View>
  );
}
