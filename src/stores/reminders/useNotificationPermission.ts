import { useEffect, useState } from 'react';
import type { NotificationPermission } from '@/lib/notifications/types';
import { useSession } from '../session/SessionContext';
import { subscribeToForeground } from '../session/subscribeToForeground';

type PermissionState = [NotificationPermission | null, (value: NotificationPermission) => void];

/** Returns the permission, null until known, and its setter. It is read again on each return to the app. */
export function useNotificationPermission(): PermissionState {
  const { notifications } = useSession().adapters;
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    function readPermission(): void {
      notifications.getPermission().then(setPermission, () => setPermission(null));
    }
    readPermission();
    return subscribeToForeground(readPermission);
  }, [notifications]);

  return [permission, setPermission];
}
