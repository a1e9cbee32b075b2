import { getCachedEntitlement } from '@/services/entitlement.service';
import { getSettings } from '@/services/journal/journal';
import { findBackfillStatus } from '@/services/sync/syncStateRow';
// Every release has to open this journal. Write a migration instead of changing the file.
import storedJournal from './fixtures/journal-v2.json';
import { readJournal } from './journalContent';
import { countReadableRows, launchOnFixture } from './storedJournal';

function readFixture() {
  return readJournal(launchOnFixture(storedJournal));
}

test('every row of every table is readable', () => {
  expect(countReadableRows(launchOnFixture(storedJournal))).toMatchObject({
    settings: 1,
    entitlement: 1,
    tags: 1,
    notes: 1,
    experiments: 1,
    manualNights: 1,
    corrections: 4,
    exclusions: 2,
    acceptedChanges: 1,
    nights: 10,
    timelines: 10,
    heart: 10,
    heartQueue: 3,
    syncState: 1,
  });
});

test.each([
  ['a chosen source', '2026-03-01', { source: 'phoneOnly', isCorrected: true }],
  ['a trim', '2026-03-02', { isCorrected: true, metrics: { totalSleepMin: 420, hrLowBpm: 52 } }],
  ['a confirmation', '2026-03-03', { isPartial: false, metrics: { totalSleepMin: 150 } }],
  ['an undone trim', '2026-03-04', { isCorrected: false, metrics: { totalSleepMin: 480 } }],
  ['own times over a watch', '2026-03-05', { isManual: true, metrics: { timeInBedMin: 270 } }],
  ['a partial recording', '2026-03-06', { isPartial: true }],
  ['an exclusion', '2026-03-07', { isExcluded: true }],
  ['a reverted exclusion', '2026-03-08', { isExcluded: false }],
  ['the preferred source', '2026-03-09', { sourceName: 'Ring', metrics: { totalSleepMin: 460 } }],
  ['a nap', '2026-03-10', { timeline: { naps: [{ start: Date.parse('2026-03-09T19:00Z') }] } }],
])('the night with %s, %s, is kept', (_, nightId, expectedNight) => {
  expect(readFixture().nights.find(({ id }) => id === nightId)).toMatchObject(expectedNight);
});

test('the note keeps its tag, text and rating', () => {
  expect(readFixture().notes).toMatchObject([
    { nightId: '2026-03-10', tags: [{ label: 'Coffee' }], text: 'Dozed on the sofa', rating: 4 },
  ]);
});

test('the experiment keeps its avoided tag and its answer', () => {
  const { experiments, tags } = readFixture();
  expect(experiments).toMatchObject([
    { label: 'No coffee', avoidedTagId: tags[0].id, answers: { '2026-03-11': true } },
  ]);
});

test('the accepted change keeps its date', () => {
  expect(readFixture().acceptedChanges).toMatchObject([{ since: '2026-02-01' }]);
});

test('the settings and the purchase are kept', () => {
  const { journal } = launchOnFixture(storedJournal);
  expect(getSettings(journal)).toMatchObject({
    onboarded: true,
    theme: 'dark',
    savedExportAt: Date.parse('2026-03-11T12:00Z'),
    inBedSince: Date.parse('2026-03-11T12:00Z'),
    reminders: { morning: { isEnabled: true, minuteOfDay: 450 } },
  });
  expect(getCachedEntitlement(journal).kind).toBe('lifetime');
});

test('no backfill is unfinished', () => {
  expect(findBackfillStatus(launchOnFixture(storedJournal).journal)).toBeNull();
});
