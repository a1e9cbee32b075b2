import { formatNightTimes } from '@/domain/dateFormat';
import { getPeriod } from '@/domain/periods';
import { listDates } from '@/domain/time';
import { getTodayOverview } from '@/services/today.service';
import { getReport, listReportPeriods } from '@/services/report.service';
import { readNights } from './journalContent';
import { createWatchSample } from './samples';
import { getPastDate, listRecentDates, TestPhone, TODAY } from './TestPhone';

function createSampleWithoutZone(start, end) {
  return { ...createWatchSample('core', start, end), utcOffsetMin: null };
}

async function createBerlinPhone(now, samples) {
  const phone = new TestPhone();
  Object.assign(phone.clock, { time: Date.parse(now), timeZone: 'Europe/Berlin' });
  phone.setSamples(samples);
  await phone.sync();
  return phone;
}

describe.each(['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'])(
  'travel to %s',
  (timeZone) => {
    test.each([
      ['with', createWatchSample('core', '09 23:00', '10 07:00')],
      ['without', createSampleWithoutZone('09 23:00', '10 07:00')],
    ])('does not move a past night %s a recorded zone', async (_, sample) => {
      const phone = await createBerlinPhone('2026-03-10T12:00Z', [sample]);
      const nights = readNights(phone);
      phone.clock.timeZone = timeZone;
      phone.advanceDays(1);
      await phone.sync('full');
      expect(nights).toMatchObject([{ id: TODAY, utcOffsetMin: 60 }]);
      expect(readNights(phone)).toEqual(nights);
    });
  },
);

test('the first night after travel uses the new zone', async () => {
  const homeSample = createSampleWithoutZone('08 23:00', '09 07:00');
  const phone = await createBerlinPhone('2026-03-09T12:00Z', [homeSample]);
  phone.clock.timeZone = 'America/New_York';
  phone.advanceDays(1);
  phone.setSamples([
    homeSample,
    createSampleWithoutZone('2026-03-09T23:00-04:00', '2026-03-10T07:00-04:00'),
  ]);
  await phone.sync();
  expect(phone.listNights()).toMatchObject([
    { id: '2026-03-09', utcOffsetMin: 60, metrics: { onsetMinutesFromMidnight: -60 } },
    { id: '2026-03-10', utcOffsetMin: -240, metrics: { onsetMinutesFromMidnight: -60 } },
  ]);
});

describe.each([
  ['forward', '2026-03-28T23:00+01:00', '2026-03-29T07:00+02:00', 420],
  ['back', '2026-10-24T23:00+02:00', '2026-10-25T07:00+01:00', 540],
])('a night on which clocks go %s', (_, start, end, expectedMin) => {
  test('has its true length and the times that the clocks showed', async () => {
    const phone = await createBerlinPhone(end, [createSampleWithoutZone(start, end)]);
    const { night } = getTodayOverview(phone.view).latest;
    expect(night.metrics.totalSleepMin).toBe(expectedMin);
    expect(formatNightTimes(night, phone.view.locale)).toBe('23:00 – 07:00');
  });

  test('keeps those times after travel', async () => {
    const phone = await createBerlinPhone(end, [createWatchSample('core', start, end)]);
    phone.clock.timeZone = 'Asia/Tokyo';
    await phone.sync();
    expect(formatNightTimes(phone.listNights()[0], phone.view.locale)).toBe('23:00 – 07:00');
  });
});

describe('a clock that is set back by 10 days', () => {
  async function createPhone() {
    const phone = await TestPhone.createWithNights(listRecentDates(20));
    phone.advanceDays(-10);
    await phone.sync();
    return phone;
  }

  test('deletes no night', async () => {
    expect((await createPhone()).listNightIds()).toEqual(listRecentDates(20));
  });

  test('shows no later night or report', async () => {
    const { view } = await createPhone();
    expect(getTodayOverview(view).latest.night.id).toBe(getPastDate(10));
    expect(listReportPeriods(view, ['month'], 10)).toEqual([]);
  });

  test('syncs new nights once it is right again', async () => {
    const phone = await createPhone();
    phone.advanceDays(11);
    phone.setWatchNights([...listRecentDates(20), '2026-03-11']);
    await phone.sync();
    expect(phone.listNights()).toHaveLength(21);
  });
});

test("29 February is a night of February's report", async () => {
  const phone = new TestPhone();
  phone.clock.time = Date.parse('2028-03-01T12:00Z');
  phone.setWatchNights(listDates({ start: '2028-02-01', end: '2028-03-01' }));
  await phone.sync();
  const { view } = phone;
  expect(getReport(view, getPeriod('month', '2028-02-29', view.locale)).nightCount).toBe(29);
});

test('a phone unused for three months gets every night and report', async () => {
  const phone = await TestPhone.createWithNights([TODAY]);
  const nightIds = listDates({ start: TODAY, end: '2026-06-10' });
  phone.advanceDays(92);
  phone.setWatchNights(nightIds);
  phone.relaunch();
  await phone.sync();
  const { view } = phone;
  expect(phone.listNightIds()).toEqual(nightIds);
  expect(
    listReportPeriods(view, ['month'], 10).map((period) => getReport(view, period).nightCount),
  ).toEqual([31, 30, 22]);
});
