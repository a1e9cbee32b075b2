import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { UK_LOCALE } from '../../dev/FakeDevice';
import { createPhoneSleep, createWatchSleep } from '../logic/samples';
import { getPastDate, TODAY } from '../logic/TestPhone';
import * as app from './driver';

describe('Onboarding', () => {
  test('does not return on the next launch', async () => {
    const adapters = await app.launchApp(app.createInstallation());
    await app.completeOnboarding();
    await app.relaunchApp(adapters);
    app.expectText('No sleep recorded last night.');
  });

  test('creates the starter tags', async () => {
    await app.launchApp(app.createInstallation());
    await app.completeOnboarding();
    await app.openTab('Settings');
    app.expectText('6 tags');
  });

  test.each([
    ['healthKit', 'Open Apple Health'],
    ['healthConnect', 'Open Health Connect'],
  ] as const)('offers the app of %s on the sleep focus page', async (healthStoreKind, label) => {
    const adapters = app.createInstallation();
    adapters.health.healthStoreKind = healthStoreKind;
    await app.launchApp(adapters);
    await app.press('Continue');
    await app.press('Continue');
    await app.press(label);
    expect(adapters.health.openedScreens).toEqual(['healthApp']);
  });
});

describe('Today', () => {
  test('shows time in bed for a phone-only night', async () => {
    await app.launchApp(app.createOnboarded(createPhoneSleep(TODAY)));
    app.expectLabel('Time in bed, 8h 00m, No usual yet');
    app.expectText('A watch would add deep sleep and awakenings.');
  });

  test('offers the newest night when last night is missing', async () => {
    await app.launchApp(app.createOnboarded(createWatchSleep(getPastDate(3))));
    app.expectText('No sleep recorded last night.');
    await app.press(/^Fri – Sat, Mar 7/);
    app.expectText('Stages');
  });

  test('reads a new night on pull to refresh', async () => {
    const { health } = await app.launchApp(app.createOnboarded());
    health.setData({ sleepSamples: app.createNights(1), heartSamples: [] });
    await app.pullToRefresh();
    app.expectLabel(/^Duration, 7h 00m/);
  });

  test('reads a new night on return to the foreground', async () => {
    const { health } = await app.launchApp(app.createOnboarded());
    health.setData({ sleepSamples: app.createNights(1), heartSamples: [] });
    await app.returnToForeground();
    app.expectLabel(/^Duration, 7h 00m/);
  });

  test('follows the date while the app is open', async () => {
    const { clock } = await app.launchApp(app.createOnboarded(app.createNights(3)));
    clock.time += DAY_MS;
    await app.advanceTime(MINUTE_MS);
    app.expectText('Wednesday, March 11');
    app.expectText('No sleep recorded last night.');
  });

  test("follows a change of the phone's clock format", async () => {
    const { device } = await app.launchApp(app.createOnboarded(app.createNights(3)));
    device.locale = UK_LOCALE;
    await app.returnToForeground();
    app.expectText(/You fell asleep at 23:00/);
  });

  test('opens a night from the strip of the last seven', async () => {
    await app.launchApp(app.createOnboarded(app.createNights(20)));
    await app.press('Thursday, March 5, score 100');
    app.expectText('Wed – Thu, Mar 5');
  });
});

describe('storage faults', () => {
  test('an unreadable note is reported, and the night still shows', async () => {
    const adapters = app.createOnboarded(app.createNights(3));
    adapters.storage.openFile('entries-0').setString(`note:${TODAY}`, '{');
    await app.launchApp(adapters);
    app.expectText('Some data couldn’t be read');
    app.expectLabel(/^Duration, 7h 00m/);
  });

  test('data of a later format version asks for an update', async () => {
    const adapters = app.createOnboarded();
    adapters.storage.openFile('meta').setString('formatVersion', '99');
    await app.launchApp(adapters);
    app.expectText('Update Sleep Journal');
  });

  test('a failure to open storage shows the error screen, which can retry', async () => {
    const adapters = app.createOnboarded(app.createNights(3));
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const openFile = jest.spyOn(adapters.storage, 'openFile').mockImplementation(() => {
      throw new Error('I/O error');
    });
    await app.launchApp(adapters);
    openFile.mockRestore();
    consoleError.mockRestore();
    await app.press('Try again');
    app.expectLabel(/^Duration, 7h 00m/);
  });
});
