import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@/domain/time';
import { handleForeground, handleLaunch, handleMinuteTick } from './app.actions';
import type { Session } from './session';

/** Runs the app's work on launch, on return to the foreground and once a minute. */
export function useAppLifecycle(session: Session): void {
  useEffect(() => {
    handleLaunch(session);
    const timer = setInterval(() => handleMinuteTick(session), MINUTE_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleForeground(session);
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [session]);
}
