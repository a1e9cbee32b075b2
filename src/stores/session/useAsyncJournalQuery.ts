import { useEffect, useEffectEvent, useState } from 'react';
import type { JournalView } from '@/services/journal/view';
import { useJournalView } from './useJournalQuery';

type Outcome<Result> = { kind: 'resolved'; result: Result } | { kind: 'rejected'; error: unknown };

/**
 * For a query that yields to the UI. Returns undefined until its first result, and keeps a result
 * while the next one loads. `query` is a module-level function, and `parameter` is a JSON value.
 * `signal` aborts once the result is no longer needed. A failure goes to the error boundary.
 */
export function useAsyncJournalQuery<Parameter, Result>(
  query: (view: JournalView, parameter: Parameter, signal: AbortSignal) => Promise<Result>,
  parameter: Parameter,
): Result | undefined {
  const view = useJournalView();
  const [outcome, setOutcome] = useState<Outcome<Result>>();
  const parameterKey = JSON.stringify(parameter);
  const runQuery = useEffectEvent((signal: AbortSignal) => query(view, parameter, signal));

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    runQuery(signal).then(
      (result) => !signal.aborted && setOutcome({ kind: 'resolved', result }),
      (error: unknown) => !signal.aborted && setOutcome({ kind: 'rejected', error }),
    );
    return () => controller.abort();
  }, [view, query, parameterKey]);

  if (outcome?.kind === 'rejected') throw outcome.error;
  return outcome?.result;
}
