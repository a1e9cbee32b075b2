import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColor } from '@/components/ui/useColor';
import { useSessionState } from '@/stores/session/SessionContext';

/** Most syncs end sooner than this, and a spinner would only flicker. */
const DELAY_MS = 400;

export function SyncSpinner(): ReactElement | null {
  const isSyncing = useSessionState((state) => state.syncMode !== null);
  return isSyncing ? <DelayedSpinner /> : null;
}

function DelayedSpinner(): ReactElement | null {
  const color = useColor('muted');
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible ? (
    <ActivityIndicator accessible accessibilityLabel="Reading your sleep" color={color} />
  ) : null;
}
