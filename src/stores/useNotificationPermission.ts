import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { NotificationPermission } from '@/lib/notifications/types';
import { useSession } from './SessionContext';

type PermissionState = [NotificationPermission | null, (value: NotificationPermission) => void];

/** Returns the permission, null until known, and its setter. It is read again on each return to the app. */
export function useNotificationPermission(): PermissionState {
  const { notifications } = useSession().services;
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    function readPermission(): void {
      notifications.getPermission().then(setPermission, () => setPermission(null));
    }
    readPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') readPermission();
    });
    return () => subscription.remove();
  }, [notifications]);

  return [permission, setPermission];
}
