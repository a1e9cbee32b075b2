import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import * as app from './driver';

function launchWithNights() {
  return app.launchApp(app.createOnboarded(app.createNights(10)));
}

async function launchWithReminder() {
  const adapters = await launchWithNights();
  await app.openTab('Settings');
  await app.press(/^Reminders/);
  await app.press('Wind down', 'switch');
  await app.press('Back');
  return adapters;
}

describe('after a change of time zone', () => {
  test('Today shows the date of the new zone', async () => {
    const { clock } = await launchWithNights();
    clock.timeZone = 'Pacific/Honolulu';
    await app.returnToForeground();
    app.expectText('Monday, March 9');
  });

  test('the reminders are scheduled again', async () => {
    const { clock, notifications } = await launchWithReminder();
    notifications.scheduled = [];
    clock.timeZone = 'Asia/Tokyo';
    await app.returnToForeground();
    expect(notifications.scheduled).toMatchObject([{ id: 'windDown' }]);
  });
});

test.each(['denied', 'notRequested'] as const)(
  'Settings says that an enabled reminder is blocked when the permission is %s',
  async (permission) => {
    const { notifications } = await launchWithReminder();
    notifications.permission = permission;
    await app.returnToForeground();
    app.expectText('Notifications are blocked');
  },
);

test('Settings names a reminder as soon as its permission is granted', async () => {
  await launchWithReminder();
  app.expectLabel('Reminders, Wind down');
});

describe('a remount in the same process', () => {
  test('prevents an earlier sync from writing after an erase', async () => {
    const adapters = app.createOnboarded(app.createNights(10));
    adapters.health.delayMs = 5000;
    await app.launchApp(adapters);
    await app.remountApp();
    await app.eraseAllData();
    const { writeCount } = adapters.storage;
    await app.advanceTime(60_000);
    expect(adapters.storage.writeCount).toBe(writeCount);
  });

  test('after an erase deletes no storage file', async () => {
    const { storage } = await launchWithNights();
    await app.eraseAllData();
    await app.remountApp();
    expect(storage.hasFile('nights-0')).toBe(true);
  });
});

describe('the privacy-policy link of Health Connect', () => {
  async function openLink({ device }: app.TestAdapters) {
    act(() => device.requestPrivacyPolicy());
    await app.advanceTime();
  }

  test('opens the Privacy screen', async () => {
    await openLink(await launchWithNights());
    app.expectText('What is read and kept');
  });

  test('opens the Privacy screen before Onboarding', async () => {
    await openLink(await app.launchApp(app.createInstallation()));
    app.expectText('What is read and kept');
  });

  test('in the permission dialog leaves Today beneath the Privacy screen', async () => {
    const adapters = await app.launchApp(app.createInstallation());
    const requestAccess = adapters.health.requestAccess.bind(adapters.health);
    adapters.health.requestAccess = () => {
      adapters.device.requestPrivacyPolicy();
      return requestAccess();
    };
    await app.completeOnboarding();
    await app.press('Back');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('Onboarding with a screen reader', () => {
  beforeEach(() => app.launchApp(app.createInstallation()));

  test('hides the other pages through a View, which supports it natively', () => {
    let element = screen.getByText('A journal, not a doctor', { includeHiddenElements: true });
    while (!element.props['aria-hidden']) element = element.parent!;
    expect(element.type).toBe('View');
  });

  test('announces the next page', async () => {
    await app.press('Continue');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^A journal, not a doctor\. /),
    );
  });
});
