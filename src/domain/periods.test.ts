import { UK_LOCALE, US_LOCALE } from '../../dev/FakeDevice';
import {
  formatPeriod,
  getNextPeriod,
  getPeriod,
  getPeriodId,
  listCompletedPeriods,
  PERIOD_KINDS,
} from './periods';

function listPeriodIds(kinds, firstNightId, today, limit = Infinity) {
  return listCompletedPeriods(kinds, firstNightId, today, UK_LOCALE, limit).map(getPeriodId);
}

test.each([
  ['week', '2028-02-14', '2028-02-20', '14 – 20 Feb 2028'],
  ['month', '2028-02-01', '2028-02-29', 'February 2028'],
  ['quarter', '2028-01-01', '2028-03-31', 'Jan – Mar 2028'],
  ['year', '2028-01-01', '2028-12-31', '2028'],
])('the %s of 15 February 2028 runs from %s to %s', (kind, start, end, expectedTitle) => {
  const period = getPeriod(kind, '2028-02-15', UK_LOCALE);
  expect(period).toEqual({ kind, start, end });
  expect(formatPeriod(period, UK_LOCALE)).toBe(expectedTitle);
});

test("a week starts on the phone's first weekday", () => {
  expect(getPeriod('week', '2026-03-08', US_LOCALE)).toMatchObject({
    start: '2026-03-08',
    end: '2026-03-14',
  });
});

test('the month after January is February', () => {
  const january = getPeriod('month', '2026-01-31', UK_LOCALE);
  expect(getNextPeriod(january, UK_LOCALE)).toMatchObject({
    start: '2026-02-01',
    end: '2026-02-28',
  });
});

test('completed periods are listed newest first, from the first night on', () => {
  expect(listPeriodIds(PERIOD_KINDS, '2025-12-28', '2026-01-06')).toEqual([
    'week-2025-12-29',
    'year-2025-01-01',
    'quarter-2025-10-01',
    'month-2025-12-01',
    'week-2025-12-22',
  ]);
});

test('a period is not complete on its last day', () => {
  expect(listPeriodIds(['month'], '2026-03-01', '2026-03-31')).toEqual([]);
});

test('the list stops at its limit', () => {
  expect(listPeriodIds(['month'], '2020-01-01', '2026-03-01', 2)).toEqual([
    'month-2026-02-01',
    'month-2026-01-01',
  ]);
});
