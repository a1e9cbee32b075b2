import { Mutex } from 'es-toolkit/promise';
import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { DailyNotification, NotificationPermission, Notifications } from './types';

const CHANNEL_ID = 'reminders';

/** Idempotent. Android needs a channel before the permission dialog and before scheduling. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports the status `denied` before the first request, so only `canAskAgain` tells
  // whether a dialog can appear. It reports `granted: true` when notifications are switched off.
  return canAskAgain && !granted ? 'notRequested' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  await createChannel();
  const { status } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return status === 'granted' ? 'granted' : 'denied';
}

async function replaceSchedule(notifications: DailyNotification[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  if (notifications.length > 0) await createChannel();
  for (const { id, title, body, minuteOfDay } of notifications) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour: Math.floor(minuteOfDay / 60),
        minute: minuteOfDay % 60,
      },
    });
  }
}

export function createExpoNotifications(): Notifications {
  // Without a handler, a notification that is due while the app is open is discarded.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const scheduleMutex = new Mutex();
  return {
    getPermission,
    requestPermission,
    async setDailyNotifications(notifications) {
      await scheduleMutex.acquire();
      try {
        await replaceSchedule(notifications);
      } finally {
        scheduleMutex.release();
      }
    },
    openSettings: () => Linking.openSettings(),
  };
}
