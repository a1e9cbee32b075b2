import { notificationAsync, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';

import { expoDevice } from './expoDevice';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '1.2.3' } },
}));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function getLocaleFor(languageTag: string, calendar: Partial<Calendar> = {}) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag } as Locale]);
  jest
    .mocked(getCalendars)
    .mockReturnValue([
      { calendar: null, timeZone: null, uses24hourClock: null, firstWeekday: null, ...calendar },
    ]);
  return expoDevice.getLocale();
}

test('reports the version of the app config', () => {
  expect(expoDevice.appVersion).toBe('1.2.3');
});

describe('getLocale', () => {
  test.each([true, false])('follows a 24-hour setting of %p', (uses24hourClock) => {
    expect(getLocaleFor('en-US', { uses24hourClock }).uses24HourClock).toBe(uses24hourClock);
  });

  test.each([
    ['Sunday', 1, 0],
    ['Monday', 2, 1],
    ['Saturday', 7, 6],
  ])('converts a week that starts on %s', (_, firstWeekday, expectedWeekday) => {
    expect(getLocaleFor('en-US', { firstWeekday }).firstWeekday).toBe(expectedWeekday);
  });

  test.each([
    ['en-US', false],
    ['ja-JP', false],
    ['en-GB', true],
    ['de-DE', true],
    ['ar-EG', true],
    ['not a tag', false],
  ])('for %s, isDayBeforeMonth is %p', (languageTag, isDayBeforeMonth) => {
    expect(getLocaleFor(languageTag).isDayBeforeMonth).toBe(isDayBeforeMonth);
  });

  test('defaults to a 12-hour clock and Monday when the phone reports neither', () => {
    expect(getLocaleFor('en-US')).toMatchObject({ uses24HourClock: false, firstWeekday: 1 });
  });
});

describe('playHaptic', () => {
  test('plays selection feedback', () => {
    expoDevice.playHaptic('selection');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('plays success feedback', () => {
    expoDevice.playHaptic('success');

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  test('handles the rejection of a phone without a haptic engine', () => {
    const rejection = Promise.reject(new Error('Haptics are unavailable'));
    const catchSpy = jest.spyOn(rejection, 'catch');
    jest.mocked(selectionAsync).mockReturnValueOnce(rejection);
    expoDevice.playHaptic('selection');

    expect(catchSpy).toHaveBeenCalledTimes(1);
  });
});
