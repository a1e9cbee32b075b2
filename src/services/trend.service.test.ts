import { createWatchSleep } from '../../tests/logic/samples';
import { TestPhone } from '../../tests/logic/TestPhone';
import { getTrend } from './trend.service';

const MARCH = { kind: 'month', start: '2026-03-01', end: '2026-03-31' };

test('a trend states the change of its median from the previous period', async () => {
  const phone = new TestPhone();
  phone.setSamples([
    ...createWatchSleep('2026-02-12', 450),
    ...createWatchSleep('2026-03-05', 420),
  ]);
  await phone.sync();
  expect(getTrend(phone.view, 'totalSleepMin', MARCH)).toMatchObject({ median: 420, change: -30 });
});

test('an empty previous period gives no change', async () => {
  const phone = await TestPhone.createWithNights(['2026-03-05']);
  expect(getTrend(phone.view, 'totalSleepMin', MARCH).change).toBeNull();
});

test('a night dated after today is not in a trend', async () => {
  const phone = await TestPhone.createWithNights(['2026-03-10', '2026-03-11']);
  expect(getTrend(phone.view, 'totalSleepMin', MARCH).points).toMatchObject([
    { nightId: '2026-03-10' },
  ]);
});
