import { describeDayTypes } from '@/domain/reports/dayTypes';
import { explainLowScore } from '@/domain/reports/nightRanking';
import { describeRatings } from '@/domain/reports/ratings';
import { isWeekend, listDates, toDayNumber } from '@/domain/time';
import { createPhoneSleep, createWatchSleep, delaySamples } from '../../tests/logic/samples';
import { TestPhone } from '../../tests/logic/TestPhone';
import { setNightExcluded } from './nightEdit.service';
import { saveNote } from './note.service';
import { getReportInsights } from './reportInsights.service';

const FEBRUARY = { kind: 'month', start: '2026-02-01', end: '2026-02-28' };
const YEAR = { kind: 'year', start: '2025-01-01', end: '2025-12-31' };
const TWO_MONTHS = { start: '2026-01-01', end: '2026-02-28' };
const TAGGED_DATES = listDates(FEBRUARY).filter((_, index) => index % 3 === 0);

function createSleep(date, sleepMin = 420, delayMin = 0) {
  return delaySamples(createWatchSleep(date, sleepMin), delayMin);
}

async function createPhone(createSamples, range = TWO_MONTHS) {
  const phone = new TestPhone();
  phone.setSamples(listDates(range).flatMap((date) => createSamples(date)));
  await phone.sync();
  return phone;
}

async function loadFebruary(createSamples) {
  return getReportInsights((await createPhone(createSamples)).view, FEBRUARY);
}

async function createCoffeePhone() {
  const phone = await createPhone((date) =>
    createSleep(date, TAGGED_DATES.includes(date) ? 340 : 420, (toDayNumber(date) % 7) * 4),
  );
  for (const date of TAGGED_DATES) phone.saveNote(date, ['Coffee']);
  return phone;
}

describe('weekdays and weekends', () => {
  test('compare duration and onset', async () => {
    const { dayTypes } = await loadFebruary((date) =>
      isWeekend(date) ? createSleep(date, 480, 75) : createSleep(date),
    );
    expect(describeDayTypes(dayTypes)).toBe(
      'On weekends you slept 1 hour more and fell asleep 1h 15m later.',
    );
  });

  test('compare time in bed when the watch is off on weekends', async () => {
    const { dayTypes } = await loadFebruary((date) => [
      ...createPhoneSleep(date),
      ...(isWeekend(date) ? [] : createSleep(date)),
    ]);
    expect(dayTypes.rows).toMatchObject([
      { field: 'timeInBedMin', difference: 0 },
      { field: 'bedtimeMinutesFromMidnight', difference: 0 },
    ]);
  });

  test('are not compared with 3 weekend nights in a month', async () => {
    const { dayTypes } = await loadFebruary((date) =>
      isWeekend(date) && date > '2026-02-08' ? [] : createSleep(date),
    );
    expect(dayTypes).toBeNull();
  });
});

test('regularity counts the nights within 30 minutes of the median', async () => {
  const delays = { '2026-02-03': 30, '2026-02-04': 31, '2026-02-05': -45 };
  const { regularity } = await loadFebruary((date) => createSleep(date, 420, delays[date]));
  expect(regularity).toMatchObject({
    nightCount: 28,
    onset: { median: -60, regularNightCount: 26 },
    wake: { median: 360, regularNightCount: 26 },
  });
});

test('ratings compare the nights before good mornings with the other rated ones', async () => {
  const phone = await createCoffeePhone();
  for (const date of listDates({ start: '2026-02-01', end: '2026-02-15' })) {
    saveNote(phone.journal, date, { rating: TAGGED_DATES.includes(date) ? 2 : 4 }, phone.now);
  }
  expect(describeRatings((await getReportInsights(phone.view, FEBRUARY)).ratings)).toBe(
    'You typically slept 7h 00m before 10 Good or Great mornings, and 5h 40m before 5 that you rated lower.',
  );
});

describe('the best nights', () => {
  test('name a tag that they lacked', async () => {
    const { bestNights } = await getReportInsights((await createCoffeePhone()).view, FEBRUARY);
    expect(bestNights.traits).toContainEqual(
      expect.stringMatching(/^None was tagged Coffee, against 10 of the other \d+\.$/),
    );
  });

  test('are not described when every night scores alike', async () => {
    expect((await loadFebruary(createSleep)).bestNights).toBeNull();
  });
});

test('the best night of a watch user is not a phone-only one', async () => {
  const { nightExtremes } = await loadFebruary((date) =>
    isWeekend(date) ? createPhoneSleep(date) : createSleep(date, 420, toDayNumber(date) % 20),
  );
  expect(nightExtremes.best.night.source).toBe('watch');
});

describe('the hardest night', () => {
  test('is explained by its largest loss first', async () => {
    const { nightExtremes } = await loadFebruary((date) =>
      date === '2026-02-12' ? createSleep(date, 380, 80) : createSleep(date),
    );
    expect(explainLowScore(nightExtremes.hardest.score)).toBe(
      'You fell asleep 1h 20m later and slept 40 minutes less than usual.',
    );
  });

  test('is never an excluded night', async () => {
    const lengths = { '2026-02-12': 200, '2026-02-13': 300 };
    const phone = await createPhone((date) => createSleep(date, lengths[date]));
    setNightExcluded(phone.journal, '2026-02-12', true, phone.now);
    const { nightExtremes } = await getReportInsights(phone.view, FEBRUARY);
    expect(nightExtremes.hardest.night.id).toBe('2026-02-13');
  });
});

describe('the focus', () => {
  test('is a tag with a clear adverse pattern', async () => {
    const { focus } = await getReportInsights((await createCoffeePhone()).view, FEBRUARY);
    expect(focus.action).toBe('Try fewer “Coffee” nights, if you can');
  });

  test('is never more nights with a tag', async () => {
    const phone = await createPhone((date) =>
      createSleep(date, TAGGED_DATES.includes(date) ? 500 : 420),
    );
    for (const date of TAGGED_DATES) phone.saveNote(date, ['Alcohol']);
    const { focus } = await getReportInsights(phone.view, FEBRUARY);
    expect(focus.action).toBe('Keep to your regular bedtime');
  });

  test.each([
    ['Allow 30 minutes more for sleep', (date) => createSleep(date, date < '2026-02' ? 480 : 420)],
    [
      'Bring weekend and weekday bedtimes closer',
      (date) => createSleep(date, 420, isWeekend(date) ? 90 : 0),
    ],
    [
      'Aim to be asleep around 23:45',
      (date) => createSleep(date, 420, (toDayNumber(date) % 3) * 45),
    ],
    [
      'Keep one bedtime where your days allow',
      (date) => createSleep(date, 420, (toDayNumber(date) % 2) * 300),
    ],
  ])('can be "%s"', async (expectedAction, createSamples) => {
    expect((await loadFebruary(createSamples)).focus.action).toBe(expectedAction);
  });
});

test('the focus of a quarter is a decline that still holds at its end', async () => {
  const { view } = await createPhone((date) => createSleep(date, date < '2025-11-25' ? 450 : 360), {
    start: '2025-08-01',
    end: '2025-12-31',
  });
  const quarter = { kind: 'quarter', start: '2025-10-01', end: '2025-12-31' };
  expect((await getReportInsights(view, quarter)).focus).toEqual({
    action: 'Work back towards 7h 30m a night',
    reason: 'From about 25 Nov, you slept 1h 30m less than before.',
  });
});

describe('a year with 90 minutes less sleep from 5 May', () => {
  let insights;
  beforeAll(async () => {
    const phone = await createPhone(
      (date) => createSleep(date, (date < '2025-05-05' ? 450 : 360) + (toDayNumber(date) % 5)),
      YEAR,
    );
    insights = await getReportInsights(phone.view, YEAR);
  });

  test('names the change once', () => {
    expect(insights.changes).toMatchObject([{ metric: 'totalSleepMin', since: '2025-05-05' }]);
  });

  test('has its best month before the change and its hardest after it', () => {
    expect(insights.monthExtremes.best.median).toBe(452);
    expect(insights.monthExtremes.hardest.median).toBe(362);
  });
});
