import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useSessionState } from '@/stores/session/SessionContext';
import { ScreenViewContext } from '@/stores/session/useJournalQuery';

/** A `screenLayout` under which a hidden screen's queries wait until it is shown again. */
export function pauseWhileHidden({ children }: { children: ReactNode }): ReactElement {
  return <PausedWhileHidden>{children}</PausedWhileHidden>;
}

function PausedWhileHidden({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const currentView = useSessionState((state) => state.view);
  const [shownView, setShownView] = useState(currentView);
  if (isFocused && shownView !== currentView) setShownView(currentView);
  return <ScreenViewContext value={shownView}>{children}</ScreenViewContext>;
}
