import { UK_LOCALE } from '../../dev/FakeDevice';
import { createNight } from '../../tests/logic/nights';
import { isDateInRange } from './time';
import { buildTrend, buildTrendWeek } from './trend';
import { listBands } from './trendBands';
import { listWeeks } from './trendPeriods';

/** From a Monday to the Monday three weeks later. */
const PERIOD = { kind: 'custom', start: '2026-03-02', end: '2026-03-23' };

function listMedians(field, valuesByDate, period = PERIOD) {
  const nights = Object.entries(valuesByDate).map(([id, value]) =>
    createNight({ [field]: value }, id),
  );
  const weeks = listWeeks(period, UK_LOCALE).map((dates) =>
    buildTrendWeek(
      nights.filter(({ id }) => isDateInRange(id, dates)),
      field,
      dates,
    ),
  );
  return listBands(buildTrend(weeks, field, period)).map(({ quartiles }) => quartiles?.median);
}

test('a week without nights is a gap', () => {
  expect(listMedians('deepMin', { '2026-03-02': 40, '2026-03-16': 60 })).toEqual([
    40,
    undefined,
    60,
  ]);
});

test('a last week of one date has no band', () => {
  expect(listMedians('deepMin', { '2026-03-16': 60, '2026-03-23': 5 })).not.toContain(5);
});

test('a last week of one date has a band when no other week has one', () => {
  expect(listMedians('deepMin', { '2026-03-23': 5 })).toContain(5);
});

test('weeks on both sides of noon stay next to each other', () => {
  const onsets = { '2026-03-02': 690, '2026-03-09': 700, '2026-03-16': -710 };
  expect(listMedians('onsetMinutesFromMidnight', onsets)).toEqual([690, 700, 730]);
});

test('over more than two years a band is the median of the nights of four weeks', () => {
  const values = { '2026-03-02': 10, '2026-03-03': 20, '2026-03-29': 90, '2026-03-30': 70 };
  const medians = listMedians('deepMin', values, { ...PERIOD, end: '2029-03-01' });
  expect(medians.slice(0, 2)).toEqual([20, 70]);
});
