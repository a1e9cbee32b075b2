import type { NotificationPermission } from '@/lib/notifications/types';
import type { Settings } from '@/lib/storage/schemas';
import { updateSettings } from '@/services/journal/journal';
import { listReminderNotifications, type ReminderKind } from '@/services/reminder.service';
import { commitChange, type Session } from './session';
import { showError } from './toasts';

type Reminder = Settings['reminders'][ReminderKind];

/** Asks for the permission if needed, and switches the reminder on only when it is granted. */
export async function enableReminder(
  session: Session,
  kind: ReminderKind,
  minuteOfDay: number,
): Promise<NotificationPermission> {
  const permission = await session.services.notifications
    .requestPermission()
    .catch((): NotificationPermission => 'denied');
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
export async function scheduleReminders({ services, store }: Session): Promise<void> {
  await services.notifications
    .setDailyNotifications(listReminderNotifications(store.getState().settings))
    .catch(() => showError('Couldn’t update reminders', 'Switch them off and on to try again.'));
}

export async function openNotificationSettings({ services }: Session): Promise<void> {
  await services.notifications
    .openSettings()
    .catch(() => showError('Couldn’t open Settings', 'You can open it from your home screen.'));
}
