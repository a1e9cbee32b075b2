import type { AccessProblem } from './healthWording';
import { useLastSyncTime } from './queries';
import { useAppState } from './SessionContext';

export interface AccessState {
  /** Null while access is granted or not yet checked. */
  problem: AccessProblem | null;
  hasSyncedBefore: boolean;
}

export function useAccessState(): AccessState {
  return {
    problem: useAppState(({ accessStatus }) => (accessStatus === 'granted' ? null : accessStatus)),
    hasSyncedBefore: useLastSyncTime() !== null,
  };
}
