import { PERIOD_KINDS } from '@/domain/periods';
import { listDates } from '@/domain/time';
import { createPhoneSleep, createWatchSleep } from '../../tests/logic/samples';
import { TestPhone } from '../../tests/logic/TestPhone';
import { getReadyReportCount, findLatestReport, getReportPreview } from './reportList.service';

const FEBRUARY = { kind: 'month', start: '2026-02-01', end: '2026-02-28' };
const YEAR = { kind: 'year', start: '2025-01-01', end: '2025-12-31' };

async function createView(samples) {
  const phone = new TestPhone();
  phone.setSamples(samples);
  await phone.sync();
  return phone.view;
}

test('the latest report is the newest one with enough nights', async () => {
  const { view } = await TestPhone.createWithNights(listDates(FEBRUARY));
  expect(findLatestReport(view).period.start).toBe('2026-02-23');
});

test('only reports with enough nights are counted', async () => {
  const { view } = await TestPhone.createWithNights(listDates(FEBRUARY));
  expect(await getReadyReportCount(view, PERIOD_KINDS, new AbortController().signal)).toBe(5);
});

test('a row has a bar for each date, with a gap for a missing night', async () => {
  const week = { kind: 'week', start: '2026-03-02', end: '2026-03-08' };
  const { view } = await TestPhone.createWithNights(['2026-03-02', '2026-03-04']);
  expect(getReportPreview(view, week)).toEqual({
    nightCount: 2,
    measuredNightCount: 2,
    description: 'Not enough nights',
    bars: [480, null, 480, null, null, null, null],
  });
});

test('the row of a phone-only month names time in bed', async () => {
  const view = await createView(listDates(FEBRUARY).flatMap((date) => createPhoneSleep(date)));
  expect(getReportPreview(view, FEBRUARY).description).toBe('8h 00m in bed');
});

test('the row of a mixed month counts all its nights, and those behind its figure', async () => {
  const view = await createView(
    listDates(FEBRUARY).flatMap((date, index) =>
      index < 20 ? createWatchSleep(date) : createPhoneSleep(date),
    ),
  );
  expect(getReportPreview(view, FEBRUARY)).toMatchObject({
    nightCount: 28,
    measuredNightCount: 20,
  });
});

test('the row of a year names its best month', async () => {
  const view = await createView(
    listDates(YEAR).flatMap((date) => createWatchSleep(date, date.includes('-05-') ? 470 : 435)),
  );
  expect(getReportPreview(view, YEAR).description).toBe('Best in May · 7h 15m asleep');
});
