import { FakeBilling } from '../../dev/FakeBilling';
import { TestPhone } from '../../tests/logic/TestPhone';
import {
  cacheEntitlement,
  callBilling,
  getCachedEntitlement,
  queryBilling,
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

test('a rejected store call is a failed result', async () => {
  expect(await callBilling(() => Promise.reject(new Error('offline')))).toEqual({ kind: 'failed' });
});

describe('a store that answers after 11 seconds', () => {
  async function getResultKind(run) {
    jest.useFakeTimers();
    const billing = new FakeBilling(new TestPhone().clock);
    billing.delayMs = 11_000;
    const result = run(billing);
    await jest.runAllTimersAsync();
    return (await result).kind;
  }

  test('fails a query', async () => {
    expect(
      await getResultKind((billing) => queryBilling(() => billing.getCurrentEntitlement())),
    ).toBe('failed');
  });

  test('completes a purchase', async () => {
    expect(
      await getResultKind((billing) => callBilling(() => billing.purchaseProduct('lifetime'))),
    ).toBe('success');
  });
});
