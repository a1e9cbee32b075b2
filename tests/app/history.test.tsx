import { screen } from '@testing-library/react-native';
import { createWatchSleep } from '../logic/samples';
import { getPastDate, TODAY } from '../logic/TestPhone';
import * as app from './driver';

async function openHistory(...parameters: Parameters<typeof app.createOnboarded>) {
  await app.launchApp(app.createOnboarded(...parameters));
  await app.press('History');
}

test('opens a night of an earlier month', async () => {
  await openHistory(app.createNights(20));
  await app.press('Previous month');
  await app.press('Saturday, February 28, score 100');
  app.expectText('Stages');
});

test('mounts only the first rows of a full month', async () => {
  await openHistory(app.createNights(40));
  await app.press('Previous month');
  expect(screen.getAllByRole('button', { name: /^\w{3} – \w{3}, Feb/ }).length).toBeLessThan(10);
});

test('jumps to a month of an earlier year', async () => {
  await openHistory([...createWatchSleep('2025-06-04'), ...app.createNights(1)]);
  await app.press('March 2026, choose a month');
  await app.press('Previous year');
  await app.press('June 2025', 'radio');
  app.expectLabel(/^Wednesday, June 4, no score/);
});

test('offers no month before the first night or after today', async () => {
  await openHistory(app.createNights(20));
  await app.press('March 2026, choose a month');
  const months = screen.getAllByRole('radio', { name: / 2026$/, disabled: false });
  expect(months.map(({ props }) => props.accessibilityLabel)).toEqual([
    'February 2026',
    'March 2026',
  ]);
});

test('a row shows the rating and marks a note that has only text', async () => {
  const note = { nightId: TODAY, tagLabels: [], text: 'Noisy', rating: 4 };
  await openHistory(app.createNights(1), [note]);
  app.expectLabel('Mon – Tue, Mar 10, 7h 00m · Felt good, has a note');
});

test('a partial night is marked in its row and in the calendar', async () => {
  await openHistory(createWatchSleep(getPastDate(3), 90));
  app.expectLabel('Fri – Sat, Mar 7, 1h 30m · Partial');
  expect(screen.getAllByLabelText(/^Saturday, March 7, partial/)).not.toHaveLength(0);
});

describe('a note on a date without sleep data', () => {
  const NOTE_ROW = /^Thu – Fri, Feb 20, No sleep recorded · Coffee/;

  beforeEach(async () => {
    const note = { nightId: '2026-02-20', tagLabels: ['Coffee'], text: 'Night train' };
    await openHistory(app.createNights(1), [note]);
    await app.press('Previous month');
    await app.press(NOTE_ROW);
  });

  test('can be edited', async () => {
    await app.typeText('Note', 'Night bus');
    await app.press('Save');
    app.expectText(/Night bus/);
  });

  test('can be deleted', async () => {
    await app.press('Delete this note');
    await app.press('Delete note');
    app.expectText('No nights this month');
  });
});
