import { screen, within } from '@testing-library/react-native';
import type { SleepSample } from '@/domain/samples';
import { listDates, MINUTE_MS } from '@/domain/time';
import { openSupportedJournal } from '../../dev/openSupportedJournal';
import { createPhoneSleep, createWatchSleep } from '../logic/samples';
import { getPastDate, listRecentDates, TODAY } from '../logic/TestPhone';
import * as app from './driver';

function createEarlierNights(count: number) {
  return listRecentDates(count + 1)
    .slice(0, -1)
    .flatMap((nightId) => createWatchSleep(nightId, 420));
}

function createNightWithDeepSleep(nightId: string, deepMin: number): SleepSample[] {
  const [deep, core] = createWatchSleep(nightId, 420);
  const boundary = deep.start + deepMin * MINUTE_MS;
  return [
    { ...deep, end: boundary },
    { ...core, start: boundary },
  ];
}

async function openFebruaryReport(adapters: app.TestAdapters) {
  adapters.billing.entitlement = adapters.billing.createEntitlement('lifetime');
  await app.launchApp(adapters);
  await app.openTab('Reports');
  await app.press(/^February 2026/);
}

test('denied access: Today shows the empty state with a working Settings button', async () => {
  const adapters = app.createInstallation(app.createNights(20));
  adapters.health.requestOutcome = 'denied';
  await app.launchApp(adapters);
  await app.completeOnboarding();

  app.expectText('No sleep recorded last night.');
  await app.press('Open Settings');
  expect(adapters.health.openedScreens).toEqual(['accessSettings']);
});

test('baseline forming: 3 nights give "3 of 7 nights" and no comparison', async () => {
  await app.launchApp(app.createInstallation(app.createNights(3)));
  await app.completeOnboarding();

  app.expectText(/^Building your baseline: 3 of 7 nights\./);
  app.expectNoText(/than usual|^Usual |^Compared with/);
});

describe('median comparison: 6 hours against a median of 7', () => {
  beforeEach(() =>
    app.launchApp(
      app.createOnboarded([...createEarlierNights(19), ...createWatchSleep(TODAY, 360)]),
    ),
  );

  test('the duration chip shows both values and a down arrow', () => {
    const chip = within(screen.getByRole('button', { name: /^Duration,/ }));
    expect(chip.getByText('6h 00m')).toBeOnTheScreen();
    expect(chip.getByText('Usual 7h 00m')).toBeOnTheScreen();
    expect(chip.getByTestId('arrow-down')).toBeOnTheScreen();
  });

  test('Score Detail shows 42.9 duration points', async () => {
    await app.press(/^Sleep score/);
    app.expectText('42.9 of 50');
  });
});

test('phone-only night: Score Detail leaves interruptions out and rescales over 80', async () => {
  await app.launchApp(
    app.createOnboarded([...createEarlierNights(19), ...createPhoneSleep(TODAY)]),
  );
  await app.press('Sleep score 88 of 100');

  app.expectLabel(/^Duration, 50.0 of 50 points. You were in bed for 8h 00m/);
  app.expectLabel(/^Consistency, 20.0 of 30 points/);
  app.expectLabel(/^Interruptions, Not measured/);
  app.expectText('70.0 ÷ 80 × 100, rounded');
  app.expectText('Includes duration and consistency');
});

test('tag recompute: a saved tag is named by the reading and shown in Night Detail', async () => {
  await app.launchApp(app.createOnboarded(app.createNights(20)));
  await app.press('Add note');
  await app.press('Coffee', 'checkbox');
  await app.press('Save');

  app.expectText(/You tagged this night Coffee\.$/);
  await app.openLastNight();
  app.expectText('Your note');
  app.expectText('Coffee');
});

test('tap-through: the bar of the 12th in a month opens that night', async () => {
  await app.launchApp(app.createOnboarded(app.createNights(40)));
  await app.openTab('Trends');
  await app.press('Month', 'radio');
  await app.press('Previous month');
  await app.press('Thu, Feb 12 · 7h 00m');

  app.expectText('Wed – Thu, Feb 12');
});

test('custom range: a range without nights says so', async () => {
  await app.launchApp(app.createOnboarded(app.createNights(20)));
  await app.openTab('Trends');
  await app.press('Custom', 'radio');
  await app.pickValue('From', '2026-01-01');
  await app.pickValue('To', '2026-01-31');

  app.expectText('No nights in this range.');
});

test('locked reports: the list replaces the paywall after a yearly purchase', async () => {
  await app.launchApp(app.createOnboarded(app.createNights(20)));
  await app.openTab('Reports');
  app.expectText('7 days free, then $14.99 a year');
  app.expectNoText('February 2026');

  await app.press('Start free trial');
  app.expectText('February 2026');
});

test('insufficient month: 10 nights give the notice with the count and the minimum', async () => {
  await openFebruaryReport(app.createOnboarded(app.createNights(20)));

  app.expectText('Not enough nights yet');
  app.expectText('This month has 10 nights, and a report needs at least 14.');
});

test('tag finding: 40 against 55 minutes reads as deep sleep 15 minutes lower', async () => {
  const dates = listDates({ start: '2026-02-01', end: '2026-02-26' });
  const samples = dates.flatMap((date, index) =>
    createNightWithDeepSleep(date, index < 6 ? 40 : 55),
  );
  const notes = dates.slice(0, 6).map((nightId) => ({ nightId, tagLabels: ['Coffee'] }));
  await openFebruaryReport(app.createOnboarded(samples, notes));

  app.expectText('Deep sleep was 15 minutes lower.');
  app.expectText('6 nights with, 20 without');
  app.expectText('Clear pattern');
});

test('export: the shared file has version 1 and as many nights as the database', async () => {
  const { files, storage } = await app.launchApp(app.createOnboarded(app.createNights(20)));
  await app.openTab('Settings');
  await app.press(/^Export JSON/);

  const exported = JSON.parse(files.getExportText());
  expect(files.sharedFileNames).toEqual(['sleep-journal-2026-03-10.json']);
  expect(exported.version).toBe(1);
  expect(exported.nights).toHaveLength(20);
  expect(openSupportedJournal(storage).nights.listNightIds()).toHaveLength(20);
});

test('erase: typing ERASE returns to Onboarding and empties every table', async () => {
  const notes = [{ nightId: getPastDate(1), tagLabels: ['Coffee'], text: 'Private' }];
  const { storage } = await app.launchApp(app.createOnboarded(app.createNights(20), notes));
  await app.eraseAllData();

  app.expectLabel('Page 1 of 4');
  const tableStores = [...storage.files].filter(([fileId]) => fileId !== 'meta');
  expect(tableStores.flatMap(([, values]) => [...values.keys()])).toEqual([]);
});
