import type { DateKey } from '@/domain/time';
import { useSessionState } from '../session/SessionContext';

export function useFirstNightId(): DateKey | undefined {
  return useSessionState(({ view }) => view.journal.nights.findFirstNightId());
}
