import {
  createManualPhone,
  DAY_SLEEPER,
  NIGHT_SLEEPER,
  parseUtcTime,
} from '../../tests/logic/manualPhone';
import { getPastDate, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import {
  finishBedtime,
  getBedtimeStatus,
  getRiseOutcome,
  startBedtime,
  suggestRise,
} from './bedtime.service';
import { getSettings } from './journal/journal';
import { saveManualNight } from './nightEdit.service';

describe('"Going to bed"', () => {
  test.each([
    ['a night sleeper', '09 21:00', 'offered', NIGHT_SLEEPER],
    ['a night sleeper', '10 01:30', 'offered', NIGHT_SLEEPER],
    ['a night sleeper', '09 12:00', 'hidden', NIGHT_SLEEPER],
    ['a day sleeper', '10 08:30', 'offered', DAY_SLEEPER],
    ['a day sleeper', '09 17:00', 'hidden', DAY_SLEEPER],
    ['a day sleeper who has slept that day', '09 12:30', 'hidden', DAY_SLEEPER],
  ])('for %s at %s is %s', (_, time, status, times) => {
    const { view, clock } = createManualPhone(times, time);
    expect(getBedtimeStatus(view, clock)).toBe(status);
  });

  test('is not offered to a user with a watch', async () => {
    const phone = await TestPhone.createWithNights([getPastDate(1), TODAY]);
    phone.clock.time = parseUtcTime('10 22:00');
    expect(getBedtimeStatus(phone.view, phone.clock)).toBe('hidden');
  });

  test.each([
    ['10 10:00', 'inBed'],
    ['10 10:01', 'forgotten'],
  ])('at 23:00, with a usual 8 hours, is at %s %s', (time, status) => {
    const { journal, view, clock } = createManualPhone(NIGHT_SLEEPER, time);
    startBedtime(journal, parseUtcTime('09 23:00'));
    expect(getBedtimeStatus(view, clock)).toBe(status);
  });

  test('that was forgotten for days suggests the usual time in bed on its own date', () => {
    const { journal, clock } = createManualPhone(NIGHT_SLEEPER, '13 12:00');
    expect(suggestRise(journal, parseUtcTime('09 23:20'), clock)).toEqual({
      nightId: TODAY,
      bedMinute: 23 * 60 + 20,
      wakeMinute: 7 * 60 + 20,
    });
  });

  test('stays open when an earlier night is entered', () => {
    const { journal, clock, now } = createManualPhone(NIGHT_SLEEPER, '09 23:00');
    startBedtime(journal, now);
    saveManualNight(journal, { nightId: getPastDate(5), ...NIGHT_SLEEPER }, clock);
    expect(getSettings(journal).inBedSince).toBe(now);
  });
});

describe('"I’m up"', () => {
  test("saves a day sleeper's sleep under the date of waking", () => {
    const phone = createManualPhone(DAY_SLEEPER, '10 19:30');
    finishBedtime(phone.journal, parseUtcTime('10 12:30'), phone.clock);
    expect(phone.getNight(TODAY).metrics.timeInBedMin).toBe(420);
  });

  test("keeps a watch's record of the same night", async () => {
    const phone = await TestPhone.createWithNights([TODAY]);
    finishBedtime(phone.journal, parseUtcTime('09 23:00'), phone.clock);
    expect(phone.getNight(TODAY).source).toBe('watch');
  });

  test.each([
    ['09 23:00', '09 23:40', 'tooShort'],
    ['09 20:00', '09 21:30', 'tooShort'],
    ['09 08:00', '09 13:00', 'alreadyAdded'],
  ])('from %s to %s is %s', (start, end, outcome) => {
    const { journal, clock } = createManualPhone(NIGHT_SLEEPER, end);
    expect(getRiseOutcome(journal, parseUtcTime(start), clock)).toBe(outcome);
  });
});
