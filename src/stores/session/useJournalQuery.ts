import { useMemo } from 'react';
import type { JournalView } from '@/services/journal/view';
import { useSessionState } from './SessionContext';

/**
 * Returns `query(view, ...parameters)`, and runs it again when the journal, the date, the locale or
 * a parameter changes. `query` is a module-level function, and `parameters` are JSON values.
 */
export function useJournalQuery<Parameters extends unknown[], Result>(
  query: (view: JournalView, ...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  const view = useSessionState((state) => state.view);
  const parameterKey = JSON.stringify(parameters);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `parameterKey` compares `parameters` by value.
  return useMemo(() => query(view, ...parameters), [view, query, parameterKey]);
}
