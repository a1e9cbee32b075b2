import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createExpoNotifications } from './expoNotifications';
import type { DailyNotification } from './types';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MORNING: DailyNotification = {
  id: 'morning',
  title: 'Hello',
  body: 'Ready',
  minuteOfDay: 450,
};
const EVENING: DailyNotification = { ...MORNING, id: 'evening', minuteOfDay: 1439 };

const library = jest.mocked(ExpoNotifications);
const scheduledIds = new Set<string>();

function createPermissionReply(status: string, granted: boolean, canAskAgain: boolean) {
  return {
    status: status as ExpoNotifications.PermissionStatus,
    granted,
    canAskAgain,
    expires: 'never' as const,
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduledIds.clear();
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduledIds.clear());
  library.scheduleNotificationAsync.mockImplementation(async ({ identifier = '' }) => {
    scheduledIds.add(identifier);
    return identifier;
  });
});

describe('getPermission', () => {
  test.each([
    ['after a grant', 'granted', createPermissionReply('granted', true, true)],
    ['on iOS before a request', 'notRequested', createPermissionReply('undetermined', false, true)],
    [
      'on Android 13 before a request',
      'notRequested',
      createPermissionReply('denied', false, true),
    ],
    ['after a final refusal', 'denied', createPermissionReply('denied', false, false)],
    ['when switched off on Android 13', 'denied', createPermissionReply('denied', true, true)],
  ])('%s is %s', async (_, expectedPermission, reply) => {
    library.getPermissionsAsync.mockResolvedValue(reply);

    expect(await createExpoNotifications().getPermission()).toBe(expectedPermission);
  });
});

describe('requestPermission', () => {
  test.each([
    ['granted', createPermissionReply('granted', true, true)],
    ['denied', createPermissionReply('denied', false, true)],
  ])("returns the user's answer, %s", async (expectedPermission, reply) => {
    library.requestPermissionsAsync.mockResolvedValue(reply);

    expect(await createExpoNotifications().requestPermission()).toBe(expectedPermission);
  });

  test('creates a channel before the dialog, on Android only', async () => {
    let channelCountAtDialog;
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtDialog = library.setNotificationChannelAsync.mock.calls.length;
      return createPermissionReply('granted', true, true);
    });
    await createExpoNotifications().requestPermission();

    expect(channelCountAtDialog).toBe(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('setDailyNotifications', () => {
  test('schedules a daily trigger at the local time', async () => {
    await createExpoNotifications().setDailyNotifications([MORNING]);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'morning',
      content: { title: 'Hello', body: 'Ready', sound: true },
      trigger: { type: 'daily', channelId: 'reminders', hour: 7, minute: 30 },
    });
  });

  test('cancels everything for an empty list', async () => {
    const notifications = createExpoNotifications();
    await notifications.setDailyNotifications([MORNING, EVENING]);
    await notifications.setDailyNotifications([]);

    expect([...scheduledIds]).toEqual([]);
  });

  test('applies concurrent calls in order', async () => {
    const notifications = createExpoNotifications();
    await Promise.all([
      notifications.setDailyNotifications([MORNING, EVENING]),
      notifications.setDailyNotifications([MORNING]),
      notifications.setDailyNotifications([EVENING]),
    ]);

    expect([...scheduledIds]).toEqual(['evening']);
  });

  test('applies a call that follows a failed one', async () => {
    const notifications = createExpoNotifications();
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));
    await expect(notifications.setDailyNotifications([MORNING])).rejects.toThrow(
      'Scheduling failed',
    );
    await notifications.setDailyNotifications([EVENING]);

    expect([...scheduledIds]).toEqual(['evening']);
  });
});

test('shows a notification that is due while the app is open', async () => {
  createExpoNotifications();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification({} as ExpoNotifications.Notification)).toMatchObject({
    shouldShowBanner: true,
  });
});

test("openSettings opens the app's page in the system settings", async () => {
  await createExpoNotifications().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
