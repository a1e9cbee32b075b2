import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSessionState } from '@/stores/session/SessionContext';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

/** True while older nights are unread and can be read, also between two syncs. */
export function useIsBackfilling(): boolean {
  return useSessionState(
    ({ backfill, accessStatus }) => backfill !== null && (accessStatus ?? 'granted') === 'granted',
  );
}

/** The progress line of a backfill. A silent backfill has none. */
export function BackfillProgress(): ReactElement | null {
  const percent = useSessionState(({ backfill }) =>
    backfill && !backfill.isSilent ? Math.round(backfill.fraction * 100) : null,
  );
  const isPaused = useSessionState(({ hasSyncFailed, syncMode }) => hasSyncFailed && !syncMode);
  if (percent === null) return null;

  const label = isPaused ? 'Reading older nights is paused' : 'Reading older nights';
  return (
    <View className="gap-1.5 px-2">
      <AppText aria-hidden variant="caption" color="muted" className="tabular-nums">
        {label} · {percent}%
      </AppText>
      <ProgressBar accessibilityLabel={label} percent={percent} />
    </View>
  );
}
