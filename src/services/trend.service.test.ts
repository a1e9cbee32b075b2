import { listDates, shiftDate } from '@/domain/time';
import { getRecentPeriod } from '@/domain/trendPeriods';
import { createPhoneSleep, createWatchSleep, delaySamples } from '../../tests/logic/samples';
import { listRecentDates, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import { getReport } from './report.service';
import { findBatchedTrend, getTrend } from './trend.service';

const FEBRUARY = { kind: 'month', start: '2026-02-01', end: '2026-02-28' } as const;
const SEVEN_YEARS = { kind: 'custom', start: '2019-03-10', end: TODAY } as const;
const LONG_REQUEST = { field: 'timeInBedMin', period: SEVEN_YEARS } as const;

function createNights(start, count, createSleep) {
  return listDates({ start, end: shiftDate(start, count - 1) }).flatMap(createSleep);
}

async function getChange(januaryCount, februaryCount, otherSamples = []) {
  const phone = new TestPhone();
  phone.setSamples([
    ...createNights('2026-01-01', januaryCount, (id) => createWatchSleep(id, 450)),
    ...createNights('2026-02-01', februaryCount, (id) => createWatchSleep(id, 420)),
    ...otherSamples,
  ]);
  await phone.sync();
  return getTrend(phone.view, 'totalSleepMin', FEBRUARY).change;
}

test('two months of 14 nights are compared', async () => {
  expect(await getChange(14, 14)).toEqual({ difference: -30, periodName: 'in January' });
});

test.each([
  [13, 14],
  [14, 13],
])('months of %i and %i nights are not compared', async (januaryCount, februaryCount) => {
  expect(await getChange(januaryCount, februaryCount)).toBeNull();
});

test('nights without the metric do not count towards a comparison', async () => {
  expect(await getChange(13, 14, createNights('2026-01-20', 5, createPhoneSleep))).toBeNull();
});

test('a month has the median and the night count of its report', async () => {
  const phone = new TestPhone();
  phone.setSamples([
    ...createNights('2026-02-01', 20, (id, index) => createWatchSleep(id, 100 + index * 20)),
    ...createNights('2026-02-22', 5, createPhoneSleep),
  ]);
  await phone.sync();
  const expected = { median: 330, nightCount: 16 };
  expect(getTrend(phone.view, 'totalSleepMin', FEBRUARY).summary).toMatchObject(expected);
  expect(getReport(phone.view, FEBRUARY).metrics.totalSleepMin).toMatchObject(expected);
});

test('rotating shifts have no change in sleep onset, as in their report', async () => {
  const phone = new TestPhone();
  phone.setSamples(
    createNights('2026-01-01', 59, (id, index) =>
      delaySamples(createWatchSleep(id), (index % 2) * 480),
    ),
  );
  await phone.sync();
  expect(getTrend(phone.view, 'onsetMinutesFromMidnight', FEBRUARY)).toMatchObject({
    summary: { isScattered: true },
    change: null,
  });
});

test('a night dated after today is not in a trend', async () => {
  const phone = await TestPhone.createWithNights(['2026-03-10', '2026-03-11']);
  const march = { kind: 'month', start: '2026-03-01', end: '2026-03-31' } as const;
  expect(getTrend(phone.view, 'totalSleepMin', march).points).toMatchObject([
    { night: { id: '2026-03-10' } },
  ]);
});

test('a year reads no night before it', async () => {
  const phone = await TestPhone.createWithNights(['2025-03-10', ...listRecentDates(200)]);
  const getNight = jest.spyOn(phone.journal.nights, 'getNight');
  getTrend(phone.view, 'totalSleepMin', getRecentPeriod('year', TODAY));
  expect(getNight).not.toHaveBeenCalledWith('2025-03-10');
});

test('a trend that is loaded in batches equals one that is read at once', async () => {
  const { view } = await TestPhone.createWithNights(['2025-06-01', ...listRecentDates(9)]);
  expect(await findBatchedTrend(view, LONG_REQUEST, new AbortController().signal)).toEqual(
    getTrend(view, 'timeInBedMin', SEVEN_YEARS),
  );
});

test('an aborted load reads no further nights', async () => {
  const phone = await TestPhone.createWithNights([TODAY]);
  const listNights = jest.spyOn(phone.journal.nights, 'listNights');
  const controller = new AbortController();
  const result = findBatchedTrend(phone.view, LONG_REQUEST, controller.signal);
  controller.abort();
  expect(await result).toBeNull();
  expect(listNights).not.toHaveBeenCalled();
});
