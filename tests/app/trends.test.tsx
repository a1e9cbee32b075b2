import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createPhoneSleep, createWatchSleep, delaySamples } from '../logic/samples';
import { getPastDate, listRecentDates, TODAY } from '../logic/TestPhone';
import * as app from './driver';

async function openTrends(...parameters: Parameters<typeof app.createOnboarded>) {
  await app.launchApp(app.createOnboarded(...parameters));
  await app.openTab('Trends');
}

function select(label: string) {
  return app.press(label, 'radio');
}

function listMetricLabels() {
  return screen
    .getAllByRole('radio')
    .map(({ props }) => props.accessibilityLabel)
    .slice(0, -5);
}

/** Sends a gesture at `x`. A value beyond the plot reaches its last week or night. */
async function touchChart(testId: 'chart-tap' | 'chart-scrub', x: number) {
  const events = [{ x }, { x, state: State.ACTIVE }, { x }, { x, state: State.END }];
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await app.advanceTime();
}

describe('the range', () => {
  beforeEach(() => openTrends(app.createNights(75)));

  test.each([
    ['Week', 'Last 7 nights', 7],
    ['Month', 'Last 30 nights', 30],
    ['Quarter', 'Last 3 months', 75],
    ['Year', 'Last 12 months', 75],
  ])('%s opens on "%s"', async (label, title, nightCount) => {
    await select(label);
    app.expectText(title);
    app.expectText(`Median of ${nightCount} nights`);
  });

  test('pages back through calendar periods as far as the first night', async () => {
    await select('Quarter');
    await app.press('Previous quarter');
    app.expectText('Oct – Dec 2025');
    expect(screen.getByRole('button', { name: 'Previous quarter' })).toBeDisabled();
  });

  test('pages forward to the recent nights and no further', async () => {
    await app.press('Previous week');
    await app.press('Next week');
    app.expectText('Last 7 nights');
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  test('stays near the date shown when its length changes', async () => {
    await select('Month');
    await app.press('Previous month');
    await app.press('Previous month');
    await select('Week');
    app.expectText('Jan 25 – 31, 2026');
  });

  test('becomes a custom range of the same dates', async () => {
    await select('Month');
    await app.press('Previous month');
    await select('Custom');
    expect(screen.getByLabelText('From').props.value).toBe('2026-02-01');
    expect(screen.getByLabelText('To').props.value).toBe('2026-02-28');
  });

  test('moves To along when From passes it', async () => {
    await select('Custom');
    await app.pickValue('To', '2026-03-05');
    await app.pickValue('From', '2026-03-08');
    expect(screen.getByLabelText('To').props.value).toBe('2026-03-08');
  });

  test('shows the year of each date when a custom range spans years', async () => {
    await select('Custom');
    await app.pickValue('From', '2025-12-28');
    await app.pickValue('To', '2026-01-03');
    app.expectLabel('Dec 30, 2025 · 7h 00m');
  });
});

describe('the chart of nights', () => {
  test('has a spoken summary', async () => {
    await openTrends([...createWatchSleep(getPastDate(1), 400), ...createWatchSleep(TODAY, 430)]);
    app.expectLabel('Total sleep chart of 2 nights, median 6h 55m, from 6h 40m to 7h 10m');
  });

  test('offers no button for a date without a night', async () => {
    await openTrends([...createWatchSleep(getPastDate(2)), ...createWatchSleep(TODAY)]);
    expect(screen.getAllByRole('button', { name: /^\w{3}, Mar \d+ · / })).toHaveLength(2);
  });

  test('reads out the night under a slide, and opens it from there', async () => {
    await openTrends(app.createNights(7));
    await touchChart('chart-scrub', 0);
    await app.press('Open Wed, Mar 4 · 7h 00m');
    app.expectText('Tue – Wed, Mar 4');
  });

  test('opens no night when a slide that began on a bar ends', async () => {
    await openTrends(app.createNights(7));
    fireEvent(screen.getByLabelText('Tue, Mar 10 · 7h 00m'), 'pressIn');
    await touchChart('chart-scrub', 0);
    await app.press('Tue, Mar 10 · 7h 00m');
    app.expectNoText('Stages');
  });

  test('marks a night with a note', async () => {
    await openTrends(app.createNights(3), [{ nightId: TODAY, tagLabels: [], text: 'Noisy' }]);
    app.expectLabel('Tue, Mar 10 · 7h 00m · Has a note');
  });

  test('marks a partial night and leaves it out of the median', async () => {
    await openTrends([...createWatchSleep(getPastDate(4), 90), ...app.createNights(2)]);
    app.expectLabel('Fri, Mar 6 · 1h 30m · Partial');
    app.expectText('Median of 2 nights');
    app.expectText('Not counted: 1 partial night.');
  });

  test('compares with the nights before', async () => {
    const samples = listRecentDates(14).flatMap((id, index) =>
      createWatchSleep(id, index < 7 ? 400 : 430),
    );
    await openTrends(samples);
    app.expectText('30m more than the 7 nights before');
  });

  test('gives the weekday and weekend times of a day sleeper', async () => {
    await openTrends(delaySamples(app.createNights(8).slice(0, -2), 600));
    await select('Fell asleep');
    app.expectLabel('Weekends, 9:00 AM, Woke up 4:00 PM, 2 nights');
  });
});

test('one weekend night gives no figure for weekends', async () => {
  await openTrends(app.createNights(3));
  await select('Fell asleep');
  app.expectNoText('Weekends');
});

test('rotating shifts are told that no time is typical', async () => {
  await openTrends(
    listRecentDates(7).flatMap((id, index) =>
      delaySamples(createWatchSleep(id), (index % 2) * 480),
    ),
  );
  await select('Fell asleep');
  app.expectText('Your times varied too widely for one to be typical');
});

describe('the chart of weeks', () => {
  beforeEach(async () => {
    await openTrends([...createWatchSleep('2025-06-04', 400), ...app.createNights(10)]);
    await select('Year');
  });

  test('selects the nearest week at a tap, and opens no night', async () => {
    await touchChart('chart-tap', 0);
    app.expectText('Jun 1 – 7, 2025');
    app.expectText('Last 12 months');
  });

  test('opens a night of the selected week', async () => {
    await touchChart('chart-tap', 0);
    await app.press(/^Wednesday, June 4/);
    app.expectText(/^Tue – Wed, Jun 4/);
  });

  test('reaches every week with nights without a gesture', async () => {
    await app.press('Tap a week to see its nights');
    await app.press('Previous week');
    await app.press('Previous week');
    app.expectText('Jun 1 – 7, 2025');
  });

  test('switches to the month of the selected week', async () => {
    await touchChart('chart-tap', 0);
    await select('Month');
    app.expectText('June 2025');
  });

  test('shows a loading state before a range of several years', async () => {
    await select('Custom');
    fireEvent(screen.getByLabelText('From'), 'change', '2016-01-01');
    app.expectText('Reading your nights…');
    await app.advanceTime();
    app.expectText('Median of 11 nights');
  });
});

describe('the metrics', () => {
  test('are time in bed and bedtime without a watch', async () => {
    await openTrends(listRecentDates(5).flatMap(createPhoneSleep));
    expect(listMetricLabels()).toEqual(['Time in bed', 'Bedtime']);
  });

  test('keep bedtime apart from falling asleep for a mixed user', async () => {
    await openTrends([...createPhoneSleep(getPastDate(2)), ...app.createNights(2)]);
    await select('Fell asleep');
    app.expectLabel(/^Fell asleep chart of 2 nights, median 11:00 PM/);
    app.expectText('Not measured on 1 night.');
  });

  test('say why no night has one', async () => {
    await openTrends(app.createNights(3));
    await select('Lowest heart rate');
    app.expectText(
      'To see lowest heart rate, you need a watch worn to bed, and access to heart rate.',
    );
  });
});
