import { isWeekend, listDates } from '@/domain/time';
import { createPhoneSleep, createWatchSleep } from '../logic/samples';
import { listRecentDates } from '../logic/TestPhone';
import * as app from './driver';

const FEBRUARY_DATES = listDates({ start: '2026-02-01', end: '2026-02-28' });

async function openReports(samples = app.createNights(45), notes = []) {
  const adapters = app.createOnboarded(samples, notes);
  adapters.billing.entitlement = adapters.billing.createEntitlement('yearly');
  await app.launchApp(adapters);
  await app.openTab('Reports');
}

async function launchDuringBackfill() {
  const adapters = app.createOnboarded(app.createNights(120));
  adapters.billing.entitlement = adapters.billing.createEntitlement('yearly');
  adapters.health.delayMs = 1000;
  await app.launchApp(adapters);
  await app.advanceTime(2500);
  return adapters;
}

async function openFebruary(samples = app.createNights(45), notes = []) {
  await openReports(samples, notes);
  await app.press(/^February 2026/);
}

function createSleep(getSleepMin, dates = listRecentDates(45)) {
  return dates.flatMap((date) => createWatchSleep(date, getSleepMin(date)));
}

function tagNights(dates, label) {
  return dates.map((nightId) => ({ nightId, tagLabels: [label] }));
}

describe('the tab', () => {
  test('leads with the latest report, which opens', async () => {
    await openReports(createSleep((date) => (date >= '2026-03-01' ? 450 : 420)));
    app.expectText(
      'Across 7 nights, you typically slept 7h 30m, 30 minutes more than the week before.',
    );
    await app.press(/^Last week · Mar 1 – 7, Longer nights/);
    app.expectText('Weekly report · 7 nights');
  });

  test('shows each habit with its finding, and opens its page', async () => {
    const dates = FEBRUARY_DATES.slice(1, 7);
    const samples = createSleep((date) => (dates.includes(date) ? 360 : 420));
    await openReports(samples, tagNights(dates, 'Coffee'));
    await app.press('Coffee, 1h 00m less sleep · 6 nights with, 31 without, Clear pattern');
    app.expectText('6 of your last 45 nights');
  });

  test('shows the other tags on request', async () => {
    await openReports();
    app.expectNoText('Stress');
    await app.press('Show all 6 tags');
    app.expectText('Stress');
  });

  test('filters by period', async () => {
    await openReports();
    await app.press('Month', 'radio');
    app.expectText('January 2026');
    app.expectNoText('Feb 22 – 28');
  });

  test('names the period of an empty filter', async () => {
    await openReports();
    await app.press('Year', 'radio');
    app.expectText('No yearly report yet');
  });

  test('says when the first report comes', async () => {
    await openReports(app.createNights(1));
    app.expectText('This week’s report comes on Sunday, March 15. It needs at least 4 nights.');
  });

  test('says when the next report comes while no period has enough nights', async () => {
    await openReports(app.createNights(5));
    app.expectText('Not enough nights');
    app.expectText(/^This week’s report comes on Sunday, March 15\./);
  });

  test('shows no figure while history is being read', async () => {
    const adapters = await launchDuringBackfill();
    await app.openTab('Reports');
    app.expectText('Still reading your history');
    app.expectNoText('February 2026');

    adapters.health.delayMs = 0;
    await app.advanceTime(5000);
    app.expectText('February 2026');
  });
});

test('a history read that failed can be tried again from Reports', async () => {
  const adapters = await launchDuringBackfill();
  adapters.health.delayMs = 30_000;
  await app.advanceTime(25_000);
  await app.openTab('Reports');

  adapters.health.delayMs = 0;
  await app.press('Try again');
  await app.advanceTime(1000);
  app.expectText('February 2026');
});

describe('a report', () => {
  test('compares weekends with weekdays', async () => {
    await openFebruary(createSleep((date) => (isWeekend(date) ? 500 : 420)));
    app.expectText('On weekends you slept 1h 20m more.');
  });

  test('says how regular the times were, and gives one focus', async () => {
    await openFebruary();
    app.expectText(/^On 28 of 28 nights you fell asleep .*, and on 28 you woke up .* 6:00\sAM\.$/);
    app.expectText('Keep to your regular bedtime');
  });

  test('shows how the user felt', async () => {
    const notes = [4, 4, 2].map((rating, index) => ({
      nightId: FEBRUARY_DATES[index],
      tagLabels: [],
      rating,
    }));
    await openFebruary(undefined, notes);
    app.expectLabel('Great: 0, Good: 2, Okay: 0, Poor: 1, Awful: 0');
  });

  test('says why the hardest night was hard, and opens it', async () => {
    await openFebruary(createSleep((date) => (date === '2026-02-17' ? 300 : 420)));
    await app.press(/^Hardest night.*You slept 2 hours less than usual\.$/);
    app.expectText('Mon – Tue, Feb 17');
  });

  test('asks for no more nights of a tag, because its period is over', async () => {
    await openFebruary(undefined, tagNights(['2026-02-10'], 'Coffee'));
    app.expectText('1 night · Too few to compare');
  });

  test('opens a tag’s page from its card', async () => {
    const dates = FEBRUARY_DATES.slice(1, 7);
    const samples = createSleep((date) => (dates.includes(date) ? 360 : 420));
    await openFebruary(samples, tagNights(dates, 'Coffee'));
    await app.press(/^Coffee\. Clear pattern: Total sleep was 1 hour lower\./);
    app.expectText('6 of your last 45 nights');
  });

  test('gives no figure for a metric that too few nights have', async () => {
    const samples = FEBRUARY_DATES.flatMap((date, index) =>
      index === 0 ? createWatchSleep(date) : createPhoneSleep(date),
    );
    await openFebruary(samples);
    app.expectLabel('Deep sleep, –, 1 night, too few for a figure');
  });

  test('of a year appears once its nights are read', async () => {
    await openReports(
      createSleep(() => 420, listDates({ start: '2025-08-01', end: '2025-12-31' })),
    );
    await app.press('Year', 'radio');
    await app.press(/^2025/);
    app.expectText('Yearly report · 153 nights');
  });

  test('of a quarter names its best month, and opens it', async () => {
    const dates = listDates({ start: '2025-10-01', end: '2025-12-31' });
    await openReports(createSleep((date) => (date.startsWith('2025-11') ? 450 : 420), dates));
    await app.press('Quarter', 'radio');
    await app.press(/^Oct – Dec 2025/);
    await app.press(/^Best month: November/);
    app.expectText('Monthly report · 30 nights');
  });
});
