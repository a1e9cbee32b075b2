import { createFakeAdapters } from '../../dev/createFakeAdapters';
import { FakeClock } from '../../dev/FakeClock';
import { TestPhone } from '../../tests/logic/TestPhone';
import {
  cacheEntitlement,
  getCachedEntitlement,
  requestEntitlement,
  requestPurchase,
  requestRestore,
} from './entitlement.service';

afterEach(() => jest.useRealTimers());

test('a fresh installation has no entitlement', () => {
  expect(getCachedEntitlement(new TestPhone().journal)).toEqual({
    pro: false,
    kind: 'none',
    expiresAt: null,
  });
});

test('a cached entitlement survives a relaunch, with the time of its check', () => {
  const phone = new TestPhone();
  cacheEntitlement(phone.journal, { pro: true, kind: 'yearly', expiresAt: 2000 }, 1000);
  phone.relaunch();
  expect(getCachedEntitlement(phone.journal)).toEqual({
    pro: true,
    kind: 'yearly',
    expiresAt: 2000,
    checkedAt: 1000,
  });
});

test('a rejected billing call is logged, and is a failed result', async () => {
  const adapters = createFakeAdapters(new FakeClock(0));
  const cause = new Error('offline');
  adapters.billing.purchaseProduct = () => Promise.reject(cause);
  expect(await requestPurchase(adapters, 'lifetime')).toEqual({ kind: 'failed' });
  expect(adapters.logger.entries).toMatchObject([{ cause }]);
});

test.each([
  ['a query', 11, 'failed', requestEntitlement],
  ['a restore', 59, 'success', requestRestore],
  ['a restore', 61, 'failed', requestRestore],
  ['a purchase', 600, 'success', (adapters) => requestPurchase(adapters, 'lifetime')],
])('%s with a reply after %i seconds is %s', async (_, delaySeconds, expectedKind, request) => {
  jest.useFakeTimers();
  const adapters = createFakeAdapters(new FakeClock(0));
  adapters.billing.delayMs = delaySeconds * 1000;
  const result = request(adapters);
  await jest.runAllTimersAsync();
  expect((await result).kind).toBe(expectedKind);
});
