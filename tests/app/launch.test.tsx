import { TODAY } from '../logic/TestPhone';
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
