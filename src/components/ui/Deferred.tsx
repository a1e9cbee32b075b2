import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { FadingColumn } from './FadingColumn';

/** Mounts the cards below the first screenful after it is shown, in an interruptible render. */
export function Deferred({ children }: { children: ReactNode }): ReactElement | null {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? <FadingColumn>{children}</FadingColumn> : null;
}
