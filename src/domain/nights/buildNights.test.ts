import {
  createPhoneSample,
  createRingSample,
  createWatchSample,
  parseTime,
} from '../../../tests/logic/samples';
import { buildNights } from './buildNights';

function measureNights(samples, phoneOffsetMin = 60) {
  return buildNights(samples, () => phoneOffsetMin).map(({ summary, timeline }) => ({
    ...summary,
    ...summary.metrics,
    ...timeline,
    onset: summary.metrics.onsetMinutesFromMidnight,
  }));
}

describe('samples', () => {
  test('zero-length and reversed samples are dropped', () => {
    const nights = measureNights([
      createWatchSample('core', '09 23:00', '10 06:00'),
      createWatchSample('deep', '10 02:00', '10 02:00'),
      createWatchSample('rem', '10 03:00', '10 02:59'),
    ]);
    expect(nights).toMatchObject([
      { id: '2026-03-10', totalSleepMin: 420, deepMin: null, remMin: null },
    ]);
  });

  test('a sample of over 24 hours is dropped', () => {
    expect(measureNights([createWatchSample('core', '09 07:00', '10 07:01')])).toEqual([]);
  });

  test('an awake sample of over 6 hours is dropped', () => {
    const nights = measureNights([
      createRingSample('core', '08 23:00', '09 07:00'),
      createRingSample('awake', '09 07:00', '09 23:00'),
      createRingSample('core', '09 23:00', '10 07:00'),
    ]);
    expect(nights).toMatchObject([{ timeInBedMin: 480 }, { timeInBedMin: 480 }]);
  });

  test('an in-bed sample of over 16 hours is dropped', () => {
    const nights = measureNights([
      createPhoneSample('inBed', '08 23:00', '09 07:00'),
      createPhoneSample('inBed', '09 23:00', '10 07:00'),
      createRingSample('inBed', '08 23:00', '09 21:30'),
    ]);
    expect(nights).toMatchObject([{ timeInBedMin: 480 }, { timeInBedMin: 480 }]);
  });

  test('overlapping uploads of one source count once', () => {
    const nights = measureNights([
      createRingSample('asleepUnspecified', '09 23:00', '10 01:18'),
      createRingSample('asleepUnspecified', '09 23:00', '10 03:40'),
      createRingSample('asleepUnspecified', '09 23:00', '10 06:05'),
    ]);
    expect(nights).toMatchObject([
      { id: '2026-03-10', totalSleepMin: 425, deepMin: null, remMin: null, awakenings: null },
    ]);
  });

  test('stages and waking take precedence over an unspecified sample', () => {
    const nights = measureNights([
      createWatchSample('asleepUnspecified', '09 23:00', '10 06:00'),
      createWatchSample('core', '09 23:00', '10 03:00'),
      createWatchSample('deep', '10 03:00', '10 04:30'),
      createWatchSample('awake', '10 04:30', '10 04:40'),
    ]);
    expect(nights).toMatchObject([
      { id: '2026-03-10', totalSleepMin: 410, deepMin: 90, awakenings: 1 },
    ]);
  });

  test('overlap resolves to awake, then deep, REM, core and unspecified', () => {
    const [night] = measureNights([
      createWatchSample('asleepUnspecified', '10 00:00', '10 05:00'),
      createWatchSample('core', '10 00:00', '10 04:00'),
      createWatchSample('rem', '10 00:00', '10 03:00'),
      createWatchSample('deep', '10 00:00', '10 02:00'),
      createWatchSample('awake', '10 00:00', '10 01:00'),
    ]);
    expect(night.segments.map(({ stage, end }) => [stage, end])).toEqual([
      ['awake', parseTime('10 01:00')],
      ['deep', parseTime('10 02:00')],
      ['rem', parseTime('10 03:00')],
      ['core', parseTime('10 04:00')],
      ['asleepUnspecified', parseTime('10 05:00')],
    ]);
  });
});

describe('date', () => {
  test('two sleeps that start on one date are two nights', () => {
    const nights = measureNights([
      createWatchSample('core', '09 00:30', '09 07:00'),
      createWatchSample('core', '09 23:30', '10 07:00'),
    ]);
    expect(nights).toMatchObject([
      { id: '2026-03-09', totalSleepMin: 390, onset: 30 },
      { id: '2026-03-10', totalSleepMin: 450, onset: -30 },
    ]);
  });

  test('day sleep that runs past 14:00 stays whole', () => {
    const nights = measureNights([
      createWatchSample('core', '10 09:00', '10 13:00'),
      createWatchSample('deep', '10 13:00', '10 14:30'),
      createWatchSample('rem', '10 14:30', '10 16:30'),
    ]);
    expect(nights).toMatchObject([
      { id: '2026-03-10', totalSleepMin: 450, deepMin: 90, remMin: 120, onset: 540 },
    ]);
  });

  test('sleep between 14:00 and 18:00 is no night', () => {
    expect(measureNights([createWatchSample('asleepUnspecified', '10 14:00', '10 18:00')])).toEqual(
      [],
    );
  });

  test('sleep that ends before midnight belongs to the next date', () => {
    const nights = measureNights([createWatchSample('core', '09 19:00', '09 23:30')]);
    expect(nights).toMatchObject([{ id: '2026-03-10' }]);
  });

  test('day sleep that ends in the evening belongs to that date', () => {
    const nights = measureNights([createWatchSample('core', '10 14:30', '10 22:00')]);
    expect(nights).toMatchObject([{ id: '2026-03-10' }]);
  });

  test('an onset of 12:30 wraps to -690', () => {
    const nights = measureNights([createWatchSample('core', '10 12:30', '10 17:00')]);
    expect(nights).toMatchObject([{ onset: -690 }]);
  });
});

describe('episodes and naps', () => {
  test('two long episodes form one night, without the gap as time in bed', () => {
    const nights = measureNights([
      createWatchSample('core', '09 22:00', '10 01:00'),
      createWatchSample('core', '10 04:00', '10 07:30'),
    ]);
    expect(nights).toMatchObject([
      { id: '2026-03-10', totalSleepMin: 390, timeInBedMin: 390, onset: -120, awakenings: 1 },
    ]);
  });

  test.each([
    ['1h 59m', '10 08:59', 541],
    ['2h', '10 09:00', 480],
  ])('a short sleep after a gap of %s, from %s, gives %d minutes', (_, start, totalSleepMin) => {
    const nights = measureNights([
      createWatchSample('core', '09 23:00', '10 07:00'),
      createWatchSample('core', start, '10 10:00'),
    ]);
    expect(nights).toMatchObject([{ totalSleepMin }]);
  });

  test('an evening nap is listed and counts for no metric', () => {
    const nights = measureNights([
      createWatchSample('asleepUnspecified', '09 18:30', '09 19:40'),
      createWatchSample('core', '09 23:30', '10 07:00'),
    ]);
    expect(nights).toMatchObject([
      {
        id: '2026-03-10',
        totalSleepMin: 450,
        timeInBedMin: 450,
        onset: -30,
        awakenings: 0,
        naps: [{ start: parseTime('09 18:30'), end: parseTime('09 19:40') }],
      },
    ]);
  });

  test('a midday nap counts for no metric', () => {
    const nights = measureNights([
      createWatchSample('core', '09 23:00', '10 07:00'),
      createWatchSample('asleepUnspecified', '10 12:30', '10 13:40'),
    ]);
    expect(nights).toMatchObject([
      { id: '2026-03-10', totalSleepMin: 480, timeInBedMin: 480, awakenings: 0 },
    ]);
  });

  test('a late afternoon sleep is a nap of its own date', () => {
    const nights = measureNights([
      createWatchSample('asleepUnspecified', '09 16:00', '09 18:05'),
      createWatchSample('core', '09 23:00', '10 07:00'),
    ]);
    expect(nights).toMatchObject([{ id: '2026-03-10', totalSleepMin: 480, onset: -60 }]);
  });

  test.each([
    ['5 hours at night joins', '10 01:00', '10 06:00', 300],
    ['over 5 hours at night separates', '10 00:59', '10 06:00', 179],
    ['3 hours that ends after 08:00 separates', '10 05:01', '10 08:01', 421],
  ])('a gap of %s two sleeps', (_, firstEnd, secondStart, totalSleepMin) => {
    const second = createWatchSample('core', secondStart, secondStart);
    const nights = measureNights([
      createWatchSample('core', '09 22:00', firstEnd),
      { ...second, end: second.start + 120 * 60_000 },
    ]);
    expect(nights).toMatchObject([{ totalSleepMin }]);
  });

  test('an evening nap stays apart from a night that starts under 2 hours later', () => {
    const nights = measureNights([
      createWatchSample('asleepUnspecified', '09 20:50', '09 21:10'),
      createWatchSample('core', '09 23:00', '10 07:00'),
    ]);
    expect(nights).toMatchObject([{ totalSleepMin: 480, onset: -60 }]);
  });

  test('a lunchtime nap of over 2 hours adds nothing to the night', () => {
    const nights = measureNights([
      createWatchSample('core', '09 23:00', '10 07:00'),
      createWatchSample('asleepUnspecified', '10 12:00', '10 14:10'),
    ]);
    expect(nights).toMatchObject([{ totalSleepMin: 480, awakenings: 0 }]);
  });

  test('a nap before a night shift stays apart from the day sleep after it', () => {
    const nights = measureNights([
      createWatchSample('asleepUnspecified', '09 17:30', '09 20:00'),
      createWatchSample('core', '10 08:00', '10 15:00'),
    ]);
    expect(nights).toMatchObject([{ id: '2026-03-10', totalSleepMin: 420, onset: 480 }]);
  });

  test('of two long sleeps on one date, the shorter is a nap', () => {
    const nights = measureNights([
      createWatchSample('core', '10 01:00', '10 04:30'),
      createWatchSample('core', '10 11:00', '10 16:00'),
    ]);
    expect(nights).toMatchObject([{ totalSleepMin: 300, naps: [{ end: parseTime('10 04:30') }] }]);
  });

  test("a watch's nap is listed with a phone-only night and does not replace it", () => {
    const nights = measureNights([
      createPhoneSample('inBed', '09 23:00', '10 07:00'),
      createWatchSample('asleepUnspecified', '10 13:00', '10 14:15'),
    ]);
    expect(nights).toMatchObject([
      { source: 'phoneOnly', timeInBedMin: 480, naps: [{ start: parseTime('10 13:00') }] },
    ]);
  });

  test('a nap that two sources recorded is listed once', () => {
    const nights = measureNights([
      createRingSample('asleepUnspecified', '10 12:55', '10 13:40'),
      createWatchSample('core', '09 23:00', '10 07:00'),
      createWatchSample('asleepUnspecified', '10 13:00', '10 13:30'),
    ]);
    expect(nights).toMatchObject([{ naps: [{ start: parseTime('10 13:00') }] }]);
  });

  test("another source's fragment of the night is no nap", () => {
    const nights = measureNights([
      createWatchSample('core', '09 22:00', '10 07:00'),
      createRingSample('asleepUnspecified', '09 22:10', '09 23:30'),
    ]);
    expect(nights).toMatchObject([{ naps: [] }]);
  });

  test('time in bed is never a nap', () => {
    const nights = measureNights([
      createPhoneSample('inBed', '09 23:00', '10 07:00'),
      createPhoneSample('inBed', '10 13:00', '10 15:00'),
    ]);
    expect(nights).toMatchObject([{ timeInBedMin: 480, naps: [] }]);
  });

  test('an evening nap alone is no night', () => {
    expect(measureNights([createWatchSample('asleepUnspecified', '09 18:30', '09 19:40')])).toEqual(
      [],
    );
  });

  test('an evening nap never outweighs a shorter night', () => {
    const nights = measureNights([
      createWatchSample('core', '09 19:00', '09 20:50'),
      createWatchSample('core', '10 04:00', '10 05:00'),
    ]);
    expect(nights).toMatchObject([{ totalSleepMin: 60, onset: 240 }]);
  });
});

describe('source selection', () => {
  test('a watch is preferred to a ring with more sleep', () => {
    const nights = measureNights([
      createWatchSample('core', '09 23:10', '10 03:00'),
      createWatchSample('deep', '10 03:00', '10 04:00'),
      createWatchSample('rem', '10 04:00', '10 06:50'),
      createRingSample('asleepUnspecified', '09 23:00', '10 07:00'),
    ]);
    expect(nights).toMatchObject([
      { id: '2026-03-10', totalSleepMin: 460, deepMin: 60, remMin: 170, onset: -50, awakenings: 0 },
    ]);
  });

  test('a watch with under two thirds of a ring’s recorded time is left out', () => {
    const nights = measureNights([
      createWatchSample('core', '09 23:00', '10 04:19'),
      createRingSample('asleepUnspecified', '09 23:00', '10 07:00'),
    ]);
    expect(nights).toMatchObject([
      { id: '2026-03-10', source: 'watch', sourceName: 'Ring', totalSleepMin: 480, deepMin: null },
    ]);
  });

  test('a watch with two thirds of a ring’s recorded time, awake included, is kept', () => {
    const nights = measureNights([
      createWatchSample('core', '09 23:00', '10 03:00'),
      createWatchSample('awake', '10 03:00', '10 04:20'),
      createRingSample('asleepUnspecified', '09 23:00', '10 07:00'),
    ]);
    expect(nights).toMatchObject([{ sourceName: 'Watch' }]);
  });

  test.each([
    ['the one with stages', 'asleepUnspecified', '10 08:00', 'Ring'],
    ['the one with more sleep', 'core', '10 06:00', 'Ring'],
    ['the first by name', 'core', '10 07:00', 'Band'],
  ])('of two sources that are no watch, %s is preferred', (_, stage, end, sourceName) => {
    const nights = measureNights([
      createRingSample('core', '09 23:00', '10 07:00'),
      { ...createRingSample(stage, '09 23:00', end), sourceName: 'Band' },
    ]);
    expect(nights).toMatchObject([{ sourceName }]);
  });

  test('a source with more kinds of stages is preferred to one with more sleep', () => {
    const nights = measureNights([
      createRingSample('core', '09 23:00', '10 05:00'),
      createRingSample('rem', '10 05:00', '10 06:30'),
      { ...createRingSample('core', '09 22:50', '10 07:10'), sourceName: 'App' },
    ]);
    expect(nights).toMatchObject([{ sourceName: 'Ring' }]);
  });

  test('the recordings of the other sources and of the phone are kept with the night', () => {
    const [night] = measureNights([
      createWatchSample('core', '09 23:00', '10 07:00'),
      createRingSample('asleepUnspecified', '09 23:00', '10 01:00'),
      createPhoneSample('inBed', '09 22:30', '10 07:00'),
    ]);
    expect(night.otherRecordings).toMatchObject([
      { summary: { sourceName: 'Ring', metrics: { totalSleepMin: 120 } } },
      { summary: { source: 'phoneOnly', metrics: { timeInBedMin: 510 } } },
    ]);
  });

  test('under 1 hour of watch sleep leaves a phone-only night', () => {
    const nights = measureNights([
      createWatchSample('core', '10 01:00', '10 01:59'),
      createPhoneSample('inBed', '09 23:00', '10 07:00'),
    ]);
    expect(nights).toMatchObject([{ source: 'phoneOnly', timeInBedMin: 480 }]);
  });
});

describe('time in bed', () => {
  test('in-bed pieces alone form a phone-only night', () => {
    const [night] = buildNights(
      [
        createPhoneSample('inBed', '09 23:00', '10 02:00'),
        createPhoneSample('inBed', '10 02:20', '10 07:00'),
      ],
      () => 60,
    );
    expect(night.summary).toMatchObject({
      id: '2026-03-10',
      source: 'phoneOnly',
      sleepOnset: null,
    });
    expect(night.summary.metrics).toEqual({
      totalSleepMin: null,
      timeInBedMin: 460,
      deepMin: null,
      remMin: null,
      onsetMinutesFromMidnight: -60,
      awakenings: null,
      hrLowBpm: null,
    });
  });

  test('asleep samples of a phone count as time in bed', () => {
    const nights = measureNights([createPhoneSample('asleepUnspecified', '09 23:00', '10 07:00')]);
    expect(nights).toMatchObject([
      { id: '2026-03-10', totalSleepMin: null, timeInBedMin: 480, onset: -60 },
    ]);
  });

  test('under 1 hour in bed is no night', () => {
    expect(measureNights([createPhoneSample('inBed', '10 06:10', '10 06:35')])).toEqual([]);
  });

  test('in-bed time around watch sleep extends time in bed only', () => {
    const nights = measureNights([
      createPhoneSample('inBed', '09 22:40', '10 07:10'),
      createWatchSample('core', '09 23:00', '10 06:00'),
      createWatchSample('deep', '10 06:00', '10 07:00'),
    ]);
    expect(nights).toMatchObject([
      { id: '2026-03-10', totalSleepMin: 480, timeInBedMin: 510, deepMin: 60, onset: -60 },
    ]);
  });

  test('the in-bed samples of a sleep source that was not chosen do not count', () => {
    const nights = measureNights([
      createWatchSample('core', '09 23:00', '10 07:00'),
      createRingSample('inBed', '09 22:30', '10 09:20'),
      createRingSample('asleepUnspecified', '09 23:00', '10 09:20'),
    ]);
    expect(nights).toMatchObject([{ timeInBedMin: 480 }]);
  });

  test.each([
    ['before the sleep is', '09 22:40', true],
    ['with the sleep is not', '09 23:00', false],
  ])('time in bed that starts %s really recorded', (_, start, isInBedRecorded) => {
    const nights = measureNights([
      createWatchSample('inBed', start, '10 07:00'),
      createWatchSample('core', '09 23:00', '10 07:00'),
    ]);
    expect(nights).toMatchObject([{ isInBedRecorded }]);
  });

  test('an in-bed episode apart from the sleep does not count', () => {
    const nights = measureNights([
      createWatchSample('core', '09 23:00', '10 06:00'),
      createPhoneSample('inBed', '10 09:00', '10 12:00'),
    ]);
    expect(nights).toMatchObject([{ timeInBedMin: 420 }]);
  });
});

describe('partial nights', () => {
  test.each([
    ['10 01:59', true],
    ['10 02:00', false],
  ])('sleep from 23:00 to %s within a whole night in bed has isPartial %s', (end, isPartial) => {
    const nights = measureNights([
      createPhoneSample('inBed', '09 22:10', '10 08:00'),
      createWatchSample('core', '09 23:00', end),
    ]);
    expect(nights).toMatchObject([{ source: 'watch', isPartial }]);
  });

  test('under 3 hours in bed is partial', () => {
    const nights = measureNights([createPhoneSample('inBed', '10 06:05', '10 07:35')]);
    expect(nights).toMatchObject([{ timeInBedMin: 90, isPartial: true }]);
  });

  test('little sleep in a long recording is a whole night', () => {
    const nights = measureNights([
      createWatchSample('core', '09 23:30', '10 01:30'),
      createWatchSample('awake', '10 01:30', '10 05:00'),
      createWatchSample('core', '10 05:00', '10 05:20'),
    ]);
    expect(nights).toMatchObject([{ totalSleepMin: 140, isPartial: false }]);
  });
});

describe('stages', () => {
  test.each([
    ['core', null, null],
    ['deep', 120, null],
    ['rem', 0, 120],
  ])('core sleep followed by %s has deepMin %s and remMin %s', (stage, deepMin, remMin) => {
    const nights = measureNights([
      createRingSample('core', '09 23:00', '10 05:00'),
      createRingSample(stage, '10 05:00', '10 07:00'),
    ]);
    expect(nights).toMatchObject([{ deepMin, remMin }]);
  });
});

describe('awakenings', () => {
  test('only an unbroken 2 minutes between onset and final wake count', () => {
    const nights = measureNights([
      createWatchSample('awake', '09 22:50', '09 23:00'),
      createWatchSample('core', '09 23:00', '10 01:00'),
      createWatchSample('awake', '10 01:00', '10 01:01:30'),
      createWatchSample('core', '10 01:01:30', '10 03:00'),
      createWatchSample('awake', '10 03:00', '10 03:01'),
      createWatchSample('awake', '10 03:01', '10 03:02'),
      createWatchSample('core', '10 03:02', '10 06:00'),
      createWatchSample('awake', '10 06:00', '10 06:15'),
    ]);
    expect(nights).toMatchObject([
      { id: '2026-03-10', totalSleepMin: 416.5, timeInBedMin: 445, awakenings: 1 },
    ]);
  });

  test('gaps count as waking', () => {
    const nights = measureNights([
      createRingSample('asleepUnspecified', '09 23:00', '10 02:00'),
      createRingSample('asleepUnspecified', '10 02:10', '10 05:00'),
      createRingSample('asleepUnspecified', '10 05:05', '10 07:00'),
    ]);
    expect(nights).toMatchObject([
      { id: '2026-03-10', totalSleepMin: 465, timeInBedMin: 480, deepMin: null, awakenings: 2 },
    ]);
  });

  test('an awake sample and the gap after it are one awakening', () => {
    const nights = measureNights([
      createWatchSample('core', '09 23:00', '10 02:00'),
      createWatchSample('awake', '10 02:00', '10 02:01'),
      createWatchSample('core', '10 02:02', '10 07:00'),
    ]);
    expect(nights).toMatchObject([{ awakenings: 1 }]);
  });

  test('sleep without stages and with only a short break has 0 awakenings', () => {
    const nights = measureNights([
      createRingSample('asleepUnspecified', '09 23:00', '10 02:00'),
      createRingSample('asleepUnspecified', '10 02:01', '10 07:00'),
    ]);
    expect(nights).toMatchObject([{ awakenings: 0 }]);
  });
});

describe('local time', () => {
  test('a night on which clocks go back lasts an hour longer', () => {
    const nights = measureNights([
      createWatchSample('core', '2026-10-24T23:00+02:00', '2026-10-25T07:00+01:00'),
    ]);
    expect(nights).toMatchObject([{ id: '2026-10-25', totalSleepMin: 540, onset: -60 }]);
  });

  test("the recorded offset takes precedence over the phone's zone", () => {
    const sample = createWatchSample('core', '2026-03-09T23:15+09:00', '2026-03-10T06:45+09:00');
    expect(measureNights([sample], -240)).toMatchObject([
      { id: '2026-03-10', totalSleepMin: 450, onset: -45, utcOffsetMin: 540 },
    ]);
  });

  test("a sample without an offset uses the phone's zone", () => {
    const sample = { ...createWatchSample('core', '09 23:00', '10 07:00'), utcOffsetMin: null };
    expect(measureNights([sample], 180)).toMatchObject([{ onset: 60, utcOffsetMin: 180 }]);
  });

  test('onset uses the offset of its own sample', () => {
    const nights = measureNights([
      createWatchSample('awake', '2026-03-29T01:30+01:00', '2026-03-29T03:10+02:00'),
      createWatchSample('core', '2026-03-29T03:10+02:00', '2026-03-29T09:00+02:00'),
    ]);
    expect(nights).toMatchObject([{ onset: 190, utcOffsetMin: 60 }]);
  });
});
