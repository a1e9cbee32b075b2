import { PortalHost } from 'heroui-native/portal';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Uniwind } from 'uniwind';
import { useStore } from 'zustand';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { useHasOpenOverlay } from '@/components/overlays/overlayStack';
import { ToastHost } from '@/components/overlays/ToastHost';
import type { Services } from '@/lib/services';
import { RootNavigator } from '@/navigation/RootNavigator';
import { UpdateRequiredScreen } from '@/screens/update/UpdateRequired.screen';
import { createSession, type Session } from '@/stores/session';
import { SessionContext } from '@/stores/SessionContext';
import { useAppLifecycle } from '@/stores/useAppLifecycle';

/** Opens the journal and shows the app on it. */
export function SessionRoot({ services }: { services: Services }): ReactElement {
  const [session] = useState(() => createSession(services));
  return session ? <OpenSession session={session} /> : <UpdateRequiredScreen />;
}

function OpenSession({ session }: { session: Session }): ReactElement {
  useAppLifecycle(session);
  const theme = useStore(session.store, (state) => state.settings.theme);
  useLayoutEffect(() => Uniwind.setTheme(theme), [theme]);

  // The inner boundary keeps the session, and a sync that it runs, across "Try again".
  return (
    <SessionContext value={session}>
      <ErrorBoundary>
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
