import { createPhoneSample, createWatchSample } from '../../tests/logic/samples';
import { getNightBreakdown, listRecordedStages, listStageShares } from './nightBreakdown';
import { buildNights } from './nights/buildNights';

const STAGED_SLEEP = [
  createWatchSample('core', '09 23:20', '10 02:00'),
  createWatchSample('awake', '10 02:00', '10 02:20'),
  createWatchSample('deep', '10 02:20', '10 03:20'),
  createWatchSample('rem', '10 03:20', '10 06:00'),
];
const IN_BED = createPhoneSample('inBed', '09 23:00', '10 07:00');
const AWAKE_BEFORE_ONSET = createWatchSample('awake', '09 23:00', '09 23:20');

function buildNight(samples) {
  const [{ summary, timeline }] = buildNights(samples, () => 60);
  return { summary, timeline, breakdown: getNightBreakdown(summary, timeline) };
}

describe('getNightBreakdown', () => {
  test('measures latency and efficiency against recorded time in bed', () => {
    expect(buildNight([...STAGED_SLEEP, IN_BED]).breakdown).toEqual({
      latencyMin: 20,
      awakeMin: 20,
      efficiencyPercent: (380 / 480) * 100,
    });
  });

  test('has no latency or efficiency without in-bed samples', () => {
    expect(buildNight(STAGED_SLEEP).breakdown).toEqual({
      latencyMin: null,
      awakeMin: 20,
      efficiencyPercent: null,
    });
  });

  test('does not count the time before sleep onset as time awake', () => {
    expect(buildNight([AWAKE_BEFORE_ONSET, ...STAGED_SLEEP]).breakdown.awakeMin).toBe(20);
  });

  test('has no time awake for one unbroken block without stages', () => {
    const block = createWatchSample('asleepUnspecified', '09 23:00', '10 07:00');
    expect(buildNight([block]).breakdown.awakeMin).toBeNull();
  });

  test('has no figure for a phone-only night', () => {
    expect(Object.values(buildNight([IN_BED]).breakdown)).toEqual([null, null, null]);
  });
});

test('stage shares cover the time from sleep onset to final wake', () => {
  const { summary, timeline } = buildNight([AWAKE_BEFORE_ONSET, ...STAGED_SLEEP]);
  expect(listStageShares(summary, timeline.segments)).toEqual([
    { stage: 'awake', minutes: 20, percent: 5 },
    { stage: 'rem', minutes: 160, percent: 40 },
    { stage: 'core', minutes: 160, percent: 40 },
    { stage: 'deep', minutes: 60, percent: 15 },
  ]);
});

test('rounded stage minutes add up to the rounded total sleep', () => {
  const { summary, timeline } = buildNight([
    createWatchSample('deep', '10 00:00:00', '10 01:00:40'),
    createWatchSample('rem', '10 01:00:40', '10 02:01:20'),
    createWatchSample('core', '10 02:01:20', '10 05:02:00'),
  ]);
  const minutes = listStageShares(summary, timeline.segments).map((share) => share.minutes);
  expect(minutes).toEqual([0, 61, 180, 61]);
});

test('omits REM for a source that wrote none', () => {
  const { summary, timeline } = buildNight(STAGED_SLEEP.slice(0, 3));
  expect(listRecordedStages(summary, timeline.segments)).toEqual(['awake', 'core', 'deep']);
});
