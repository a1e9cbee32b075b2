import { screen } from '@testing-library/react-native';
import { createPhoneSleep, createWatchSleep } from '../logic/samples';
import { listRecentDates } from '../logic/TestPhone';
import * as app from './driver';

const DATES = listRecentDates(30);
const COFFEE_DATES = DATES.filter((_, index) => index % 5 === 0);
const WATCH_SAMPLES = DATES.flatMap((date) =>
  createWatchSleep(date, COFFEE_DATES.includes(date) ? 360 : 420),
);

async function openCoffeePage({
  taggedDates = COFFEE_DATES,
  samples = WATCH_SAMPLES,
  isPro = false,
}) {
  const notes = taggedDates.map((nightId) => ({ nightId, tagLabels: ['Coffee'] }));
  const adapters = app.createOnboarded(samples, notes);
  if (isPro) adapters.billing.entitlement = adapters.billing.createEntitlement('lifetime');
  await app.launchApp(adapters);
  await app.openTab('Settings');
  await app.press(/^Manage tags/);
  await app.press(/^Coffee/);
}

function getDay(name) {
  return screen.getByRole('checkbox', { name });
}

describe('the calendar', () => {
  test('adds the tag to a night in one tap', async () => {
    await openCoffeePage({});
    await app.press('Mon – Tue, Mar 3', 'checkbox');
    expect(getDay('Mon – Tue, Mar 3')).toBeChecked();
    app.expectText('7 of your last 30 nights');
  });

  test('removes the tag from a night of an earlier month', async () => {
    await openCoffeePage({});
    await app.press('Previous month');
    await app.press('Fri – Sat, Feb 14', 'checkbox');
    app.expectText('5 of your last 30 nights');
  });

  test('offers tonight and no later night', async () => {
    await openCoffeePage({});
    expect(getDay(/^Tue – Wed, Mar 11/)).toBeEnabled();
    expect(getDay('Wed – Thu, Mar 12')).toBeDisabled();
  });
});

describe('a free user', () => {
  test('sees how many nights are still needed', async () => {
    await openCoffeePage({ taggedDates: COFFEE_DATES.slice(0, 3) });
    app.expectText(/^A comparison needs 2 more nights with this tag\./);
  });

  test('sees a link to the paywall instead of the comparison', async () => {
    await openCoffeePage({});
    app.expectNoText(/less sleep|Clear pattern/);
    await app.press('See it with Reports');
    app.expectText('Start free trial');
  });
});

describe('a paying user', () => {
  test('sees the leading finding with its nights', async () => {
    await openCoffeePage({ isPro: true });
    app.expectText('1h 00m less sleep');
    app.expectText('Clear pattern');
    app.expectLabel(
      'Total sleep. With: typically 6h 00m across 6 nights. Without: typically 7h 00m across 24 nights.',
    );
  });

  test('sees the comparison as soon as a tap completes it', async () => {
    await openCoffeePage({ isPro: true, taggedDates: COFFEE_DATES.slice(0, 4) });
    await app.press('Sat – Sun, Mar 1', 'checkbox');
    app.expectText('1h 00m less sleep');
  });

  test('is told which metrics too few nights have', async () => {
    const samples = DATES.flatMap((date) =>
      COFFEE_DATES.slice(0, 2).includes(date) ? createPhoneSleep(date) : createWatchSleep(date),
    );
    await openCoffeePage({ isPro: true, samples });
    app.expectText('No clear difference in time in bed');
    app.expectLabel(
      'Deep sleep, Measured on 4 nights with, 24 without. Needs 5 of each., Not compared',
    );
  });
});
