import { UK_LOCALE } from '../../dev/FakeDevice';
import { getPeriod, PERIOD_KINDS } from './periods';
import { listDates, shiftDate } from './time';
import {
  getComparisonPeriod,
  getNextPage,
  getPreviousPage,
  getRecentPeriod,
  listWeeks,
} from './trendPeriods';

const CUSTOM = { kind: 'custom', start: '2026-03-04', end: '2026-03-17' } as const;

test.each([
  ['week', '2027-01-04'],
  ['month', '2026-12-12'],
  ['quarter', '2026-10-11'],
  ['year', '2026-01-11'],
])('the recent %s that ends on 10 January starts on %s', (kind, start) => {
  expect(getRecentPeriod(kind, '2027-01-10')).toMatchObject({ start, end: '2027-01-10' });
});

test.each([
  ['month', '2026-03-01', '2026-02-01'],
  ['month', '2026-01-31', '2026-01-01'],
  ['month', '2026-04-30', '2026-03-01'],
  ['week', '2026-03-08', '2026-02-23'],
])('the page before the recent %s that ends on %s starts on %s', (kind, lastNightId, start) => {
  expect(getPreviousPage(getRecentPeriod(kind, lastNightId), UK_LOCALE).start).toBe(start);
});

test.each(PERIOD_KINDS)('paging back by %s skips no date and is reversible', (kind) => {
  for (const lastNightId of listDates({ start: '2028-01-01', end: '2028-12-31' })) {
    const recent = getRecentPeriod(kind, lastNightId);
    const previous = getPreviousPage(recent, UK_LOCALE);
    expect(previous.end >= shiftDate(recent.start, -1) && previous.end <= lastNightId).toBe(true);
    expect(getNextPage(previous, lastNightId, UK_LOCALE)).toEqual(recent);
  }
});

test('a custom range is compared with as many dates before it', () => {
  expect(getComparisonPeriod(CUSTOM, UK_LOCALE)).toMatchObject({
    start: '2026-02-18',
    end: '2026-03-03',
    minNightCount: 7,
  });
});

test('a month is compared with the calendar month before it', () => {
  expect(getComparisonPeriod(getPeriod('month', '2026-03-10', UK_LOCALE), UK_LOCALE)).toMatchObject(
    {
      start: '2026-02-01',
      name: 'in February',
      minNightCount: 14,
    },
  );
});

test('the weeks of a range are cut at its ends', () => {
  expect(listWeeks(CUSTOM, UK_LOCALE)).toEqual([
    { start: '2026-03-04', end: '2026-03-08' },
    { start: '2026-03-09', end: '2026-03-15' },
    { start: '2026-03-16', end: '2026-03-17' },
  ]);
});
