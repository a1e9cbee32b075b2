import {
  createManualPhone,
  DAY_SLEEPER,
  NIGHT_SLEEPER,
  parseUtcTime,
} from '../../tests/logic/manualPhone';
import { getPastDate, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import { findMissingNight, suggestNewNight } from './nightSuggestion.service';

describe('the missing night', () => {
  test.each([
    ['a night sleeper', '10 08:00', NIGHT_SLEEPER, { nightId: TODAY, wakeMinute: 420 }],
    ['an early riser', '10 04:47', NIGHT_SLEEPER, { nightId: TODAY, wakeMinute: 285 }],
    ['a day sleeper', '10 17:00', DAY_SLEEPER, { nightId: TODAY, wakeMinute: 960 }],
  ])('of %s at %s has the usual times, up to now', (_, time, times, expected) => {
    const { view, clock } = createManualPhone(times, time);
    expect(findMissingNight(view, clock)).toEqual({ ...times, ...expected });
  });

  test.each([
    ['a night sleeper', '10 02:30', NIGHT_SLEEPER],
    ['a day sleeper', '10 08:00', DAY_SLEEPER],
  ])('is not asked of %s at %s', (_, time, times) => {
    const { view, clock } = createManualPhone(times, time);
    expect(findMissingNight(view, clock)).toBeNull();
  });
});

test.each([
  ['last night', getPastDate(1), TODAY],
  ['an earlier night', getPastDate(5), getPastDate(5)],
])('a new entry at 04:45 for %s, %s, is dated %s', (_, nightId, expectedId) => {
  const phone = new TestPhone();
  phone.clock.time = parseUtcTime('10 04:45');
  expect(suggestNewNight(phone.view, nightId, phone.clock).nightId).toBe(expectedId);
});
