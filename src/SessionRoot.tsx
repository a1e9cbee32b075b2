import { memoize } from 'es-toolkit/function';
import { PortalHost } from 'heroui-native/portal';
import { useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Uniwind } from 'uniwind';
import { useStore } from 'zustand';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { useHasOpenOverlay } from '@/components/ui/overlays/overlayStack';
import { ToastHost } from '@/components/ui/overlays/ToastHost';
import type { Adapters } from '@/lib/adapters';
import { RootNavigator } from '@/navigation/RootNavigator';
import { UpdateRequiredScreen } from '@/screens/update/UpdateRequired.screen';
import { createSession, type Session } from '@/stores/session/session';
import { SessionContext } from '@/stores/session/SessionContext';
import { useAppLifecycle } from '@/stores/session/useAppLifecycle';

/**
 * Android mounts the app again in the same process after a change of font size or language. The
 * session is reused, because a second one would share its files with the first one's running sync.
 */
const getSession = memoize(createSession);

/** Opens the journal and shows the app on it. */
export function SessionRoot({ adapters }: { adapters: Adapters }): ReactElement {
  const session = getSession(adapters);
  return session ? <OpenSession session={session} /> : <UpdateRequiredScreen />;
}

function OpenSession({ session }: { session: Session }): ReactElement {
  useAppLifecycle(session);
  const theme = useStore(session.store, (state) => state.settings.theme);
  useLayoutEffect(() => Uniwind.setTheme(theme), [theme]);

  // The inner boundary keeps the session, and a sync that it runs, across "Try again".
  return (
    <SessionContext value={session}>
      <ErrorBoundary logger={session.adapters.logger}>
        <ScreenLayer>
          <RootNavigator />
        </ScreenLayer>
        <PortalHost />
      </ErrorBoundary>
      <ToastHost />
    </SessionContext>
  );
}

function ScreenLayer({ children }: { children: ReactElement }): ReactElement {
  return (
    <View collapsable={false} aria-hidden={useHasOpenOverlay()} className="flex-1 bg-background">
      {children}
    </View>
  );
}
