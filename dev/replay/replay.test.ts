import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listDates } from '@/domain/time';
import { TestPhone } from '../../tests/logic/TestPhone';
import { replaySamples } from './replay';
import { parseSamplesFile } from './samplesFile';

const SAMPLE = {
  stage: 'core',
  start: '2026-03-09T23:15:00+09:00',
  end: '2026-03-10T06:45:00+09:00',
  sourceName: 'Watch',
  deviceType: 'watch',
};

function parseFile(changes) {
  const file = {
    timeZone: 'America/New_York',
    sleepSamples: [SAMPLE],
    heartSamples: [],
    ...changes,
  };
  return parseSamplesFile(new TextEncoder().encode(JSON.stringify(file)));
}

function replayFebruary() {
  const dates = listDates({ start: '2026-02-01', end: '2026-02-26' });
  const sleepSamples = dates.flatMap((date, index) => [
    { ...SAMPLE, start: `${date}T00:00Z`, end: `${date}T07:00Z` },
    {
      ...SAMPLE,
      stage: 'deep',
      start: `${date}T01:00Z`,
      end: `${date}T01:${index < 6 ? 40 : 55}Z`,
    },
  ]);
  const notes = dates.slice(0, 6).map((nightId) => ({ nightId, tagLabels: ['coffee'] }));
  return replaySamples(parseFile({ now: '2026-03-01T12:00Z', sleepSamples, notes }));
}

test('a night is printed with its metrics and reading, in its recorded zone', async () => {
  const heartSamples = [{ time: '2026-03-10T03:00:00+09:00', bpm: 51 }];
  const { nights } = await replaySamples(parseFile({ heartSamples, comment: 'ignored' }));
  expect(nights).toMatchObject([
    {
      id: '2026-03-10',
      source: 'watch',
      hasStages: true,
      isPartial: false,
      naps: [],
      metrics: { totalSleepMin: 450, onsetMinutesFromMidnight: -45, hrLowBpm: 51 },
      score: null,
      reading: {
        headline: expect.any(String),
        paragraph: expect.stringContaining('Building your baseline: 1 of 7 nights.'),
        baselineNights: 0,
        tryTonight: expect.any(String),
      },
    },
  ]);
});

test('a nap is printed with ISO times', async () => {
  const nap = { ...SAMPLE, start: '2026-03-09T18:30+09:00', end: '2026-03-09T19:10+09:00' };
  const { nights } = await replaySamples(parseFile({ sleepSamples: [SAMPLE, nap] }));
  expect(nights).toMatchObject([
    { naps: [{ start: '2026-03-09T09:30:00.000Z', end: '2026-03-09T10:10:00.000Z' }] },
  ]);
});

test('earlier syncs write to the same journal', async () => {
  const oldSample = { ...SAMPLE, start: '2026-01-05T00:00Z', end: '2026-01-05T07:00Z' };
  const earlierSyncs = [{ timeZone: 'UTC', sleepSamples: [oldSample] }];
  const { nights } = await replaySamples(parseFile({ earlierSyncs }));
  expect(nights).toMatchObject([{ id: '2026-01-05' }, { id: '2026-03-10' }]);
});

test('an export is restored into the journal', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'replay-'));
  const restoreFile = join(directory, 'export.json');
  writeFileSync(restoreFile, await (await TestPhone.createWithNights(['2026-03-01'])).exportText());
  const { nights } = await replaySamples(parseFile({ restoreFile }));
  rmSync(directory, { recursive: true });
  expect(nights).toMatchObject([{ id: '2026-03-01' }, { id: '2026-03-10' }]);
});

test('an unreadable export gets a message that names restoreFile', async () => {
  const file = parseFile({ restoreFile: 'missing.json' });
  await expect(replaySamples(file)).rejects.toThrow('restoreFile: ');
});

test('a score is printed with its parts', async () => {
  const { nights } = await replayFebruary();
  expect(nights[25].score).toEqual({
    total: 100,
    durationPts: 50,
    consistencyPts: 30,
    interruptionPts: 20,
    measuredWeight: 100,
  });
});

test('a sustained change is printed as of each night', async () => {
  const sleepSamples = listDates({ start: '2026-01-01', end: '2026-03-10' }).map((date) => ({
    ...SAMPLE,
    start: `${date}T00:00Z`,
    end: `${date}T0${date < '2026-02-15' ? 8 : 6}:00Z`,
  }));
  const { nights } = await replaySamples(parseFile({ sleepSamples }));
  expect([nights[0].change, nights.at(-1).change]).toEqual([
    null,
    { metric: 'totalSleepMin', since: '2026-02-15', difference: -120 },
  ]);
});

test('reports are printed oldest first, with weeks from Monday and with findings', async () => {
  const { reports } = await replayFebruary();
  expect(reports).toMatchObject([
    { period: 'week', start: '2026-01-26', end: '2026-02-01', status: 'insufficient' },
    { period: 'week', start: '2026-02-02', status: 'ready' },
    { period: 'week', start: '2026-02-09' },
    { period: 'week', start: '2026-02-16' },
    {
      period: 'month',
      nightCount: 26,
      tagFindings: [{ tagLabel: 'coffee', metric: 'deepMin', difference: -15, strength: 'strong' }],
    },
  ]);
});

test('the time defaults to 6 hours after the last sample', () => {
  expect(parseFile({}).now).toBe(Date.parse('2026-03-10T12:45:00+09:00'));
});

test.each([
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['sleepSamples', { sleepSamples: undefined }],
  ['sleepSamples[0].stage', { sleepSamples: [{ ...SAMPLE, stage: 'light' }] }],
  ['sleepSamples[0].start', { sleepSamples: [{ ...SAMPLE, start: '2026-03-09T23:15:00' }] }],
  ['heartSamples[0].bpm', { heartSamples: [{ time: SAMPLE.start, bpm: '51' }] }],
  ['earlierSyncs[0].timeZone', { earlierSyncs: [{ sleepSamples: [] }] }],
  ['notes[0].tagLabels[0]', { notes: [{ nightId: '2026-03-10', tagLabels: [''] }] }],
])('a malformed file gets a message that names %s', (path, changes) => {
  expect(() => parseFile(changes)).toThrow(`${path}: `);
});
