import { createContext, useContext, useMemo } from 'react';
import type { JournalView } from '@/services/journal/view';
import { useSessionState } from './SessionContext';

/** The view that the enclosing screen shows. Null outside a screen, as in a sheet. */
export const ScreenViewContext = createContext<JournalView | null>(null);

export function useJournalView(): JournalView {
  const screenView = useContext(ScreenViewContext);
  return useSessionState((state) => screenView ?? state.view);
}

/**
 * Returns `query(view, ...parameters)`, and runs it again when the journal, the date, the locale or
 * a parameter changes. `query` is a module-level function, and `parameters` are JSON values.
 */
export function useJournalQuery<Parameters extends unknown[], Result>(
  query: (view: JournalView, ...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  const view = useJournalView();
  const parameterKey = JSON.stringify(parameters);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `parameterKey` compares `parameters` by value.
  return useMemo(() => query(view, ...parameters), [view, query, parameterKey]);
}
