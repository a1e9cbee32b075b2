import type {
  DailyNotification,
  NotificationPermission,
  Notifications,
} from '@/lib/notifications/types';

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'notRequested';
  /** The permission after the system's dialog. */
  requestOutcome: NotificationPermission = 'granted';
  scheduled: DailyNotification[] = [];
  hasOpenedSettings = false;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'notRequested') this.permission = this.requestOutcome;
    return this.permission;
  }

  async setDailyNotifications(notifications: DailyNotification[]): Promise<void> {
    this.scheduled = notifications;
  }

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }
}
