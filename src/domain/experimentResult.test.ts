import { createRandom } from '../../dev/fixtures/random';
import {
  createBaselineSource,
  createNight,
  NIGHT_ID,
  PHONE_ONLY,
  repeatMetrics,
} from '../../tests/logic/nights';
import { describeResult, getExperimentResult, getResultHeadline } from './experimentResult';
import { isWeekend, shiftDate } from './time';

function getResult(metric, earlierMetrics, yesMetrics, yesCount = yesMetrics.length) {
  const yesNights = yesMetrics.map((changes, index) =>
    createNight(changes, shiftDate(NIGHT_ID, index)),
  );
  const experiment = { metric, startNightId: NIGHT_ID };
  return getExperimentResult(experiment, yesCount, yesNights, createBaselineSource(earlierMetrics));
}

test('a result gives the difference and both counts', () => {
  const result = getResult('deepMin', repeatMetrics(40), repeatMetrics(9, { deepMin: 75 }));
  expect(getResultHeadline(result)).toBe('15m more deep sleep');
  expect(describeResult(result)).toBe(
    'Deep sleep: 9 nights when you did it, against 28 before you started.',
  );
});

test('equal nights give no clear difference', () => {
  const result = getResult('deepMin', repeatMetrics(28), repeatMetrics(7));
  expect(getResultHeadline(result)).toBe('No clear difference');
});

test('clock times compare across midnight', () => {
  const result = getResult(
    'onsetMinutesFromMidnight',
    repeatMetrics(28, { onsetMinutesFromMidnight: 15 }),
    repeatMetrics(7, { onsetMinutesFromMidnight: -25 }),
  );
  expect(getResultHeadline(result)).toBe('Falling asleep 40m earlier');
});

test("a day sleeper's clock times compare across noon", () => {
  const result = getResult(
    'onsetMinutesFromMidnight',
    repeatMetrics(28, { onsetMinutesFromMidnight: -700 }),
    repeatMetrics(7, { onsetMinutesFromMidnight: 700 }),
  );
  expect(getResultHeadline(result)).toBe('Falling asleep 40m earlier');
});

test('time in bed is compared when only 6 of the yes nights have total sleep', () => {
  const yesMetrics = [...repeatMetrics(6), ...repeatMetrics(4, PHONE_ONLY)];
  expect(getResult('totalSleepMin', repeatMetrics(28), yesMetrics).comparison).toMatchObject({
    metric: 'timeInBedMin',
    taggedNightCount: 10,
  });
});

test('6 yes answers give no result', () => {
  expect(describeResult(getResult('deepMin', repeatMetrics(28), repeatMetrics(6)))).toBe(
    'You answered yes for 6 nights. A result needs 7.',
  );
});

test('yes answers without recorded sleep give no result', () => {
  expect(getResult('deepMin', repeatMetrics(28), repeatMetrics(3), 10)).toMatchObject({
    kind: 'tooFewRecordedNights',
    nightCount: 3,
  });
});

test('6 earlier nights give no result', () => {
  expect(getResult('deepMin', repeatMetrics(6), repeatMetrics(10))).toMatchObject({
    kind: 'tooFewEarlierNights',
    nightCount: 6,
  });
});

describe('over 400 simulated experiments', () => {
  const TRIAL_COUNT = 400;

  /** Nights resemble the night before, and weekends differ and get more yes answers. */
  function getClearShare(metric, { mean, deviation, weekendShift }, effect) {
    const random = createRandom(15);
    let clearCount = 0;
    for (let trial = 0; trial < TRIAL_COUNT; trial++) {
      const earlierMetrics = [];
      const yesNights = [];
      let noise = 0;
      for (let index = -28; index < 14; index++) {
        const id = shiftDate(NIGHT_ID, index);
        noise = 0.2 * noise + random.getNormal(0, deviation);
        const value = Math.round(mean + noise + (isWeekend(id) ? weekendShift : 0));
        if (index < 0) earlierMetrics.push({ [metric]: value });
        else if (isWeekend(id) || random.isChosen(0.7)) {
          yesNights.push(createNight({ [metric]: value + effect }, id));
        }
      }
      const { comparison } = getExperimentResult(
        { metric, startNightId: NIGHT_ID },
        yesNights.length,
        yesNights,
        createBaselineSource(earlierMetrics),
      );
      if (comparison?.strength === 'strong') clearCount++;
    }
    return clearCount / TRIAL_COUNT;
  }

  const DEEP_SLEEP = { mean: 60, deviation: 14, weekendShift: 10 };

  test.each([
    ['deepMin', DEEP_SLEEP],
    ['totalSleepMin', { mean: 420, deviation: 50, weekendShift: 60 }],
    ['awakenings', { mean: 5, deviation: 1.5, weekendShift: 0 }],
    ['onsetMinutesFromMidnight', { mean: -20, deviation: 35, weekendShift: 60 }],
  ])('no effect on %s is called clear at most 5%% of the time', (metric, distribution) => {
    expect(getClearShare(metric, distribution, 0)).toBeLessThanOrEqual(0.05);
  });

  test('25 more minutes of deep sleep are called clear most of the time', () => {
    expect(getClearShare('deepMin', DEEP_SLEEP, 25)).toBeGreaterThan(0.8);
  });
});
