import { delay } from 'es-toolkit/promise';
import { NO_ENTITLEMENT } from '@/domain/entitlement';
import * as app from './driver';

async function openSettings(plan?: 'trial' | 'lifetime') {
  const adapters = app.createOnboarded(app.createNights(10));
  if (plan) adapters.billing.entitlement = adapters.billing.createEntitlement(plan);
  await app.launchApp(adapters);
  await app.openTab('Settings');
  return adapters;
}

async function startTrial() {
  await app.openTab('Reports');
  await app.press('Start free trial');
  await app.openTab('Settings');
}

test('Settings shows the end of a trial and where to manage it', async () => {
  await openSettings('trial');
  app.expectText('Free trial ends on Mar 17');
  app.expectText(/Manage it in .*subscriptions\.$/i);
});

test('Settings mentions no renewal for a lifetime purchase', async () => {
  await openSettings('lifetime');
  app.expectText('Reports are yours for life');
  app.expectNoText(/renews/);
});

test('a restore without a reply fails after a minute', async () => {
  const { billing } = await openSettings();
  billing.delayMs = 600_000;
  await app.press('Restore purchases');
  await app.advanceTime(60_000);
  app.expectText('Restore didn’t go through');
  app.expectNoText('Checking the store…');
});

test('an entitlement reply from before a purchase does not undo it', async () => {
  const { billing } = await openSettings();
  billing.getCurrentEntitlement = async () => {
    await delay(5000);
    return { kind: 'success', value: NO_ENTITLEMENT };
  };
  await app.returnToForeground();
  await startTrial();
  await app.advanceTime(5000);
  app.expectText(/^Free trial ends/);
});

describe('a pending purchase', () => {
  async function startPendingTrial() {
    const { billing } = await openSettings();
    billing.mode = 'pending';
    await startTrial();
    return billing;
  }

  test('is announced and unlocks nothing', async () => {
    await startPendingTrial();
    app.expectText('Purchase pending');
    app.expectNoText(/^Free trial ends/);
  });

  test('unlocks Reports on the next foreground after its confirmation', async () => {
    const billing = await startPendingTrial();
    billing.entitlement = billing.createEntitlement('trial');
    await app.returnToForeground();
    app.expectText(/^Free trial ends/);
  });
});

test('a purchase on a full disk stays in force, and the failed write is logged', async () => {
  const { logger, storage } = await openSettings();
  storage.writeLimit = storage.writeCount;
  await startTrial();
  app.expectText(/^Free trial ends/);
  expect(logger.entries).toMatchObject([{ message: 'Caching the entitlement failed' }]);
});
