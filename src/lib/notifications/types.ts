export type NotificationPermission = 'granted' | 'denied' | 'notRequested';

export interface DailyNotification {
  id: string;
  title: string;
  body: string;
  /** Local time of day, an integer in 0..1439. */
  minuteOfDay: number;
}

/** Local notifications. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's dialog if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces every scheduled notification with `notifications`. Calls take effect in order. */
  setDailyNotifications(notifications: DailyNotification[]): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
