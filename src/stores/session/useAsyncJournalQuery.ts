import { useEffect, useState } from 'react';
import type { JournalView } from '@/services/journal/view';
import { useJournalView } from './useJournalQuery';

type Outcome<Result> = { kind: 'resolved'; result: Result } | { kind: 'rejected'; error: unknown };

/**
 * For a query that yields to the UI. Returns undefined until its first result, and keeps a result
 * while the next one loads. `query` is a module-level function, and `parameter` is compared by
 * identity. A failure goes to the error boundary, as that of `useJournalQuery` does.
 */
export function useAsyncJournalQuery<Parameter, Result>(
  query: (view: JournalView, parameter: Parameter) => Promise<Result>,
  parameter: Parameter,
): Result | undefined {
  const view = useJournalView();
  const [outcome, setOutcome] = useState<Outcome<Result>>();

  useEffect(() => {
    let isCurrent = true;
    query(view, parameter).then(
      (result) => isCurrent && setOutcome({ kind: 'resolved', result }),
      (error: unknown) => isCurrent && setOutcome({ kind: 'rejected', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [view, query, parameter]);

  if (outcome?.kind === 'rejected') throw outcome.error;
  return outcome?.result;
}
