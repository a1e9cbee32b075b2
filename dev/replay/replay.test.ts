import { listDates } from '@/domain/time';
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
  expect(await replaySamples(parseFile({ heartSamples, comment: 'ignored' }))).toEqual({
    nights: [
      {
        id: '2026-03-10',
        source: 'watch',
        hasStages: true,
        metrics: {
          totalSleepMin: 450,
          timeInBedMin: 450,
          deepMin: 0,
          remMin: 0,
          onsetMinutesFromMidnight: -45,
          awakenings: 0,
          hrLowBpm: 51,
        },
        score: null,
        reading: {
          headline: 'Getting to know your sleep',
          paragraph:
            'Building your baseline: 1 of 7 nights. You fell asleep at 23:15, slept 7h 30m and stayed asleep throughout.',
          baselineNights: 0,
          tryTonight: 'Wear your watch to bed again.',
        },
      },
    ],
    reports: [],
  });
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
  ['notes[0].tagLabels[0]', { notes: [{ nightId: '2026-03-10', tagLabels: [''] }] }],
])('a malformed file gets a message that names %s', (path, changes) => {
  expect(() => parseFile(changes)).toThrow(`${path}: `);
});
