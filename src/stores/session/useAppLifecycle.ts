import { useEffect } from 'react';
import { MINUTE_MS } from '@/domain/time';
import { handleForeground, handleLaunch, handleMinuteTick } from './lifecycle.actions';
import type { Session } from './session';
import { subscribeToForeground } from './subscribeToForeground';

/** Runs the app's work on launch, on return to the foreground and once a minute. */
export function useAppLifecycle(session: Session): void {
  useEffect(() => {
    handleLaunch(session);
    const timer = setInterval(() => handleMinuteTick(session), MINUTE_MS);
    const unsubscribe = subscribeToForeground(() => handleForeground(session));
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [session]);
}
