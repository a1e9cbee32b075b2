import { getLastSyncTime } from '@/services/sync/sync.service';
import type { AccessProblem } from './healthWording';
import { useSessionState } from '../session/SessionContext';

export interface AccessState {
  /** Null while access is granted or not yet checked. */
  problem: AccessProblem | null;
  hasSyncedBefore: boolean;
}

export function useLastSyncTime(): number | null {
  return useSessionState((state) => getLastSyncTime(state.view.journal));
}

export function useAccessState(): AccessState {
  return {
    problem: useSessionState(({ accessStatus }) =>
      accessStatus === 'granted' ? null : accessStatus,
    ),
    hasSyncedBefore: useSessionState((state) => getLastSyncTime(state.view.journal) !== null),
  };
}
