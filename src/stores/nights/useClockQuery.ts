import { useShallow } from 'zustand/react/shallow';
import type { Clock } from '@/lib/device/types';
import type { JournalView } from '@/services/journal/view';
import { useSession, useSessionState } from '../session/SessionContext';

/**
 * Returns the result of a `query` that depends on the time of day. It runs on every change of the
 * session, the minute tick included, so it has to be cheap and return a primitive or a flat object.
 */
export function useClockQuery<Result>(query: (view: JournalView, clock: Clock) => Result): Result {
  const { clock } = useSession().adapters;
  return useSessionState(useShallow(({ view }) => query(view, clock)));
}
