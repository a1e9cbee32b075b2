import { selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';
import { EventEmitter } from 'node:events';

import { FakeLogger } from '../../../dev/FakeLogger';
import { yieldToUi } from '../scheduling';
import { createExpoDevice } from './expoDevice';

const mockLinkEvents = new EventEmitter();
let mockInitialUrl: string | null = null;

jest.mock('react-native', () => ({
  Linking: {
    getInitialURL: async () => mockInitialUrl,
    addEventListener: (type, listener) => {
      mockLinkEvents.on(type, listener);
      return { remove: () => mockLinkEvents.off(type, listener) };
    },
  },
}));
jest.mock('expo-constants', () => ({}));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function getLocaleFor(languageTag: string, calendar: Partial<Calendar> = {}) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag } as Locale]);
  jest
    .mocked(getCalendars)
    .mockReturnValue([
      { calendar: null, timeZone: null, uses24hourClock: null, firstWeekday: null, ...calendar },
    ]);
  return createExpoDevice(new FakeLogger()).getLocale();
}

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

test('logs the rejection of a phone without a haptic engine', async () => {
  const logger = new FakeLogger();
  const cause = new Error('Haptics are unavailable');
  jest.mocked(selectionAsync).mockRejectedValue(cause);
  createExpoDevice(logger).playHaptic('selection');
  await yieldToUi();

  expect(logger.entries).toEqual([{ message: 'Playing a haptic failed', cause }]);
});

describe('subscribeToPrivacyRequests', () => {
  async function subscribe(initialUrl: string | null) {
    mockInitialUrl = initialUrl;
    const listener = jest.fn();
    createExpoDevice(new FakeLogger()).subscribeToPrivacyRequests(listener);
    await yieldToUi();
    return listener;
  }

  test('reports a launch with the privacy URL', async () => {
    expect(await subscribe('sleepjournal://privacy')).toHaveBeenCalledTimes(1);
  });

  test('reports the privacy URL of a running app', async () => {
    const listener = await subscribe(null);
    mockLinkEvents.emit('url', { url: 'sleepjournal://privacy' });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('ignores any other URL', async () => {
    expect(await subscribe('exp+sleep-journal://expo-development-client')).not.toHaveBeenCalled();
  });
});
