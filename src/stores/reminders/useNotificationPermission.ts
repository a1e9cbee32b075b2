import { useEffect, useState } from 'react';
import type { NotificationPermission } from '@/lib/notifications/types';
import { useSession, useSessionState } from '../session/SessionContext';
import { subscribeToForeground } from '../session/subscribeToForeground';

interface PermissionState {
  /** True when the system shows none of the app's notifications, although the user asked for one. */
  isBlocked: boolean;
  setPermission: (permission: NotificationPermission) => void;
}

/** Reads the permission on each return to the app, and when a reminder is switched on or off. */
export function useNotificationPermission(): PermissionState {
  const { logger, notifications } = useSession().adapters;
  const hasReminder = useSessionState(({ settings }) =>
    Object.values(settings.reminders).some(({ isEnabled }) => isEnabled),
  );
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    function readPermission(): void {
      notifications
        .getPermission()
        .then(setPermission, (error) =>
          logger.logError('Reading the notification permission failed', error),
        );
    }
    readPermission();
    return subscribeToForeground(readPermission);
  }, [logger, notifications, hasReminder]);

  // A revoked permission can read as `notRequested` on Android, as can one after a device transfer.
  const isBlocked = permission === 'denied' || (hasReminder && permission === 'notRequested');
  return { isBlocked, setPermission };
}
