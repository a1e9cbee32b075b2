import { createPhoneSleep, createWatchSleep } from '../../tests/logic/samples';
import { getPastDate, listRecentDates, TestPhone } from '../../tests/logic/TestPhone';
import { saveManualNight } from './nightEdit.service';
import { getTrackingMethod } from './trackingMethod.service';

test.each([
  ['no night', [], null],
  [
    'one watch night in the last seven',
    [...createWatchSleep(getPastDate(6)), ...listRecentDates(6).flatMap(createPhoneSleep)],
    'watch',
  ],
  [
    'seven phone-only nights after a watch night',
    [...createWatchSleep(getPastDate(7)), ...listRecentDates(7).flatMap(createPhoneSleep)],
    'phone',
  ],
])('the tracking method with %s', async (_, samples, expectedMethod) => {
  const phone = new TestPhone();
  phone.setSamples(samples);
  await phone.sync();
  expect(getTrackingMethod(phone.view)).toBe(expectedMethod);
});

test.each([
  [2, 'watch'],
  [3, 'manual'],
])(
  'the tracking method after watch nights and %i manual nights is %s',
  async (count, expectedMethod) => {
    const phone = await TestPhone.createWithNights([6, 5, 4, 3].map(getPastDate));
    for (const nightId of listRecentDates(count)) {
      saveManualNight(
        phone.journal,
        { nightId, bedMinute: 23 * 60, wakeMinute: 7 * 60 },
        phone.clock,
      );
    }
    expect(getTrackingMethod(phone.view)).toBe(expectedMethod);
  },
);
