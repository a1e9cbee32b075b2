import type { NotificationPermission } from '@/lib/notifications/types';
import type { Settings } from '@/domain/settings';
import { commitChange } from '../session/commitChange';
import { updateSettings } from '@/services/journal/journal';
import { listReminderNotifications, type ReminderKind } from '@/services/reminder.service';
import { type Session } from '../session/session';
import { createErrorHandler } from '../session/toasts';

type Reminder = Settings['reminders'][ReminderKind];

/** Asks for the permission if needed, and switches the reminder on only when it is granted. */
export async function enableReminder(
  session: Session,
  kind: ReminderKind,
  minuteOfDay: number,
): Promise<NotificationPermission> {
  const permission = await session.adapters.notifications
    .requestPermission()
    .catch((error): NotificationPermission => {
      session.adapters.logger.logError('Requesting the notification permission failed', error);
      return 'denied';
    });
  if (permission === 'granted')
    await updateReminder(session, kind, { isEnabled: true, minuteOfDay });
  return permission;
}

export async function updateReminder(
  session: Session,
  kind: ReminderKind,
  changes: Partial<Reminder>,
): Promise<void> {
  const { reminders } = session.store.getState().settings;
  commitChange(session, (journal) =>
    updateSettings(journal, {
      reminders: { ...reminders, [kind]: { ...reminders[kind], ...changes } },
    }),
  );
  await scheduleReminders(session);
}

/** Makes the phone's scheduled notifications match the settings. */
export async function scheduleReminders({ adapters, store }: Session): Promise<void> {
  await adapters.notifications
    .setDailyNotifications(listReminderNotifications(store.getState().settings))
    .catch(
      createErrorHandler(
        adapters.logger,
        'Scheduling reminders failed',
        'Couldn’t update reminders',
        'Switch them off and on to try again.',
      ),
    );
}

export async function openNotificationSettings({ adapters }: Session): Promise<void> {
  await adapters.notifications
    .openSettings()
    .catch(
      createErrorHandler(
        adapters.logger,
        'Opening the notification settings failed',
        'Couldn’t open Settings',
        'You can open it from your home screen.',
      ),
    );
}
