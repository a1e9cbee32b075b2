import { getCachedEntitlement } from '@/services/entitlement.service';
import { getSettings } from '@/services/journal/journal';
import { getLastSyncTime } from '@/services/sync/sync.service';
// Every release has to open this journal. Write a migration instead of changing the file.
import storedJournal from './fixtures/journal-v1.json';
import { readJournal } from './journalContent';
import { countReadableRows, launchOnFixture } from './storedJournal';

test('every row of every table is readable', () => {
  expect(countReadableRows(launchOnFixture(storedJournal))).toMatchObject({
    settings: 1,
    entitlement: 1,
    tags: 3,
    notes: 3,
    manualNights: 2,
    corrections: 0,
    exclusions: 1,
    nights: 4,
    timelines: 4,
    heart: 4,
    syncState: 1,
  });
});

test('the nights keep their figures, timelines and heart rate', () => {
  expect(readJournal(launchOnFixture(storedJournal)).nights).toMatchObject([
    {
      id: '2026-02-27',
      source: 'watch',
      metrics: { totalSleepMin: 480, deepMin: 60, hrLowBpm: 52 },
    },
    { id: '2026-03-07', isManual: true, metrics: { timeInBedMin: 480 } },
    { id: '2026-03-08', isManual: true, metrics: { timeInBedMin: 480 } },
    { id: '2026-03-09', isExcluded: true },
    {
      id: '2026-03-10',
      timeline: {
        segments: [{ stage: 'deep' }, { stage: 'core' }],
        naps: [{ start: Date.parse('2026-03-09T18:30Z') }],
      },
      heart: [{ time: Date.parse('2026-03-10T03:00Z'), bpm: 52 }],
    },
  ]);
});

test('the notes keep their tags and text, the tag of a tried tip too', () => {
  expect(readJournal(launchOnFixture(storedJournal)).notes).toMatchObject([
    { nightId: '2026-03-09', tags: [{ label: 'Coffee' }], text: 'Neighbours had a party' },
    { nightId: '2026-03-10', tags: [{ label: 'Coffee' }, { label: 'Café ☕️' }] },
    { nightId: '2026-03-11', tags: [{ label: 'Cool bedroom' }] },
  ]);
});

test('the settings, the purchase and the time of the last sync are kept', () => {
  const { journal } = launchOnFixture(storedJournal);
  expect(getSettings(journal)).toMatchObject({
    onboarded: true,
    theme: 'dark',
    reminders: { morning: { isEnabled: true, minuteOfDay: 450 } },
  });
  expect(getCachedEntitlement(journal).kind).toBe('lifetime');
  expect(getLastSyncTime(journal)).toBe(Date.parse('2026-03-10T12:00Z'));
});
