import { DAY_MS, MINUTE_MS } from '@/domain/time';
import * as app from './driver';

async function openReports(
  configure: (adapters: app.TestAdapters) => void = () => {},
  nightCount = 45,
) {
  const notes = [{ nightId: '2026-02-10', tagLabels: ['Coffee'] }];
  const adapters = app.createOnboarded(app.createNights(nightCount), notes);
  configure(adapters);
  await app.launchApp(adapters);
  await app.openTab('Reports');
  return adapters;
}

function grantYearly({ billing }: app.TestAdapters) {
  billing.entitlement = billing.createEntitlement('yearly');
}

function expectLocked() {
  app.expectText('Restore purchases');
  app.expectNoText('February 2026');
}

describe('paywall', () => {
  test('shows the latest headline and the number of reports that wait', async () => {
    await openReports();
    app.expectText('Last week · Mar 1 – 7');
    app.expectText('A steady week');
    app.expectText('7 reports from your nights are waiting');
  });

  test('marks its sample as one while the user has no report', async () => {
    await openReports(undefined, 2);
    app.expectText('Sample, not your nights');
  });

  test.each([
    ['cancel', 'Purchase cancelled'],
    ['fail', 'Purchase didn’t go through'],
  ] as const)('a purchase in mode %s shows a toast and stays locked', async (mode, toast) => {
    await openReports(({ billing }) => (billing.mode = mode));
    await app.press('Start free trial');
    app.expectText(toast);
    expectLocked();
  });

  test('says when the store is unavailable', async () => {
    await openReports(({ billing }) => (billing.mode = 'unavailable'));
    app.expectText('The store isn’t available');
  });

  test('loads the prices again after a failure', async () => {
    const { billing } = await openReports(({ billing }) => (billing.mode = 'offline'));
    billing.mode = 'working';
    await app.press('Try again');
    app.expectText('$39.99, paid once');
  });

  test('offers no trial to a user who has had one', async () => {
    await openReports(({ billing }) => billing.expireSubscription());
    app.expectText('Subscribe');
    app.expectNoText(/free,|Free trial/);
  });

  test('restores a purchase from another phone', async () => {
    await openReports(
      ({ billing }) => (billing.restorableEntitlement = billing.createEntitlement('lifetime')),
    );
    await app.press('Restore purchases');
    app.expectText('February 2026');
  });
});

describe('cached entitlement', () => {
  test('is honoured offline', async () => {
    const adapters = await openReports(grantYearly);
    adapters.billing.mode = 'offline';
    await app.relaunchApp(adapters);
    await app.openTab('Reports');
    app.expectText('February 2026');
  });

  test('is honoured when the store times out', async () => {
    const { billing } = await openReports(grantYearly);
    billing.expireSubscription();
    billing.delayMs = 15_000;
    await app.returnToForeground();
    await app.advanceTime(16_000);
    app.expectText('February 2026');
  });

  test('locks Reports at its expiry, also offline', async () => {
    const { billing, clock } = await openReports(grantYearly);
    billing.mode = 'offline';
    clock.time += 365 * DAY_MS;
    await app.advanceTime(MINUTE_MS);
    expectLocked();
  });

  test('never expires for a lifetime purchase', async () => {
    const { billing, clock } = await openReports();
    await app.press(/^Lifetime/, 'radio');
    await app.press('Buy lifetime');
    billing.mode = 'offline';
    clock.time += 400 * DAY_MS;
    await app.returnToForeground();
    app.expectText('March 2027');
  });
});
