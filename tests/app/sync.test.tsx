import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@/domain/time';
import * as app from './driver';

function queryProgressBar(name = 'Reading older nights') {
  return screen.queryByRole('progressbar', { name });
}

/** Launches with 80 nights, and stops with the recent ones stored and older ones being read. */
async function launchIntoBackfill() {
  const adapters = app.createOnboarded(app.createNights(80));
  adapters.health.delayMs = 1000;
  await app.launchApp(adapters);
  await app.advanceTime(1200);
  return adapters;
}

async function openHealthAccess() {
  await app.openTab('Settings');
  await app.press(/^Health access/);
}

describe('a failed sync', () => {
  test('shows a toast and keeps the stored night', async () => {
    const { health } = await app.launchApp(app.createOnboarded(app.createNights(3)));
    health.isFailing = true;
    await app.pullToRefresh();
    app.expectText('Couldn’t read Apple Health');
    app.expectLabel(/^Duration, 7h 00m/);
  });

  test('shows the banner above the stored night when access was revoked', async () => {
    const { health } = await app.launchApp(app.createOnboarded(app.createNights(3)));
    health.accessStatus = 'unknown';
    await app.returnToForeground();
    app.expectText('New nights aren’t coming in');
    app.expectLabel(/^Duration, 7h 00m/);
  });

  test('is abandoned after 20 seconds', async () => {
    const adapters = app.createOnboarded(app.createNights(3));
    adapters.health.delayMs = 30_000;
    await app.launchApp(adapters);
    app.expectText('Reading your sleep…');
    await app.advanceTime(20_000);
    app.expectText('Apple Health took too long');
  });

  test('names a lack of space for a refused write', async () => {
    const { storage } = await app.launchApp(app.createOnboarded(app.createNights(3)));
    storage.writeLimit = storage.writeCount;
    await app.pullToRefresh();
    app.expectText(/out of space/);
  });

  test('does not name a lack of space for a TypeError', async () => {
    const { health } = await app.launchApp(app.createOnboarded(app.createNights(3)));
    jest.spyOn(health, 'readSleep').mockResolvedValue({ kind: 'success', value: [null] });
    await app.pullToRefresh();
    app.expectText('Couldn’t update your nights');
    app.expectNoText(/out of space/);
  });
});

describe('a backfill', () => {
  test('shows its progress beside last night', async () => {
    await launchIntoBackfill();
    app.expectLabel(/^Duration, 7h 00m/);
    expect(queryProgressBar()).toBeOnTheScreen();
  });

  test('is shown as paused after a failure', async () => {
    const { health } = await launchIntoBackfill();
    health.isFailing = true;
    await app.advanceTime(1000);
    expect(queryProgressBar('Reading older nights is paused')).toBeOnTheScreen();
  });

  test('is not shown after access was revoked', async () => {
    const { health } = await launchIntoBackfill();
    health.accessStatus = 'unknown';
    await app.advanceTime(1000);
    expect(queryProgressBar()).not.toBeOnTheScreen();
  });

  test('shows no progress when it is the weekly one', async () => {
    const { clock, health } = await launchIntoBackfill();
    await app.advanceTime(3000);
    clock.time += 7 * DAY_MS;
    await app.returnToForeground();
    const readSleep = jest.spyOn(health, 'readSleep');
    await app.advanceTime(1200);
    expect(readSleep).toHaveBeenCalled();
    expect(queryProgressBar()).not.toBeOnTheScreen();
  });
});

test('a slow read shows a spinner beside the stored night', async () => {
  const { health } = await app.launchApp(app.createOnboarded(app.createNights(3)));
  health.delayMs = 5000;
  await app.returnToForeground();
  await app.advanceTime(1000);
  app.expectLabel('Reading your sleep');
  app.expectLabel(/^Duration, 7h 00m/);
});

describe('after access is granted in the system settings', () => {
  async function launchDenied() {
    const adapters = app.createOnboarded(app.createNights(3));
    adapters.health.accessStatus = 'denied';
    await app.launchApp(adapters);
    app.expectText(/Allow Sleep and Heart Rate/);
    adapters.health.accessStatus = 'granted';
    return adapters;
  }

  test('a slow read no longer asks for access', async () => {
    (await launchDenied()).health.delayMs = 5000;
    await app.returnToForeground();
    app.expectText('Reading your sleep…');
    app.expectNoText(/Allow Sleep and Heart Rate/);
  });

  test('a failed read no longer asks for access', async () => {
    (await launchDenied()).health.isFailing = true;
    await app.returnToForeground();
    app.expectText('Try again');
    app.expectNoText(/Allow Sleep and Heart Rate/);
  });
});

test('a missing Health Connect is offered for installation', async () => {
  const adapters = app.createOnboarded();
  adapters.health.healthStoreKind = 'healthConnect';
  adapters.health.accessStatus = 'installRequired';
  await app.launchApp(adapters);
  app.expectText('Get Health Connect');
});

test('"Read all history again" shows its progress on Health access', async () => {
  const { health } = await app.launchApp(app.createOnboarded(app.createNights(40)));
  await openHealthAccess();
  health.delayMs = 1000;
  await app.press(/^Read all history again/);
  expect(queryProgressBar()).toBeOnTheScreen();
});
