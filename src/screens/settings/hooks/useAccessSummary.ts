import type { HealthAccessStatus } from '@/lib/health/types';
import { useLastSyncTime } from '@/stores/health/useAccessState';
import { useMomentText } from '@/stores/session/useMomentText';
import { useSessionState } from '@/stores/session/SessionContext';

const STATUS_LABELS: Record<HealthAccessStatus, string> = {
  granted: 'Connected',
  denied: 'Not allowed',
  unknown: 'No sleep found',
  notRequested: 'Not connected',
  installRequired: 'Needs installing',
  unavailable: 'Not available',
};

export interface AccessSummary {
  statusLabel: string;
  /** "Last read at 7:02 AM", or null before the first read. */
  lastReadText: string | null;
}

export function useAccessSummary(): AccessSummary {
  const statusLabel = useSessionState(({ accessStatus, hasSyncFailed }) => {
    if (hasSyncFailed) return 'Couldn’t be read';
    return accessStatus ? STATUS_LABELS[accessStatus] : 'Checking…';
  });
  const momentText = useMomentText(useLastSyncTime());
  return { statusLabel, lastReadText: momentText && `Last read ${momentText}` };
}
