import { memoize } from 'es-toolkit/function';
import Constants from 'expo-constants';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';

import type { Locale, Weekday } from '@/domain/locale';

import type { Device, HapticKind } from './types';

const MONDAY: Weekday = 1;

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

/** Memoized because `Intl` is slow on Hermes. False for a `languageTag` that `Intl` rejects. */
const isDayBeforeMonth = memoize((languageTag: string): boolean => {
  try {
    const partTypes = new Intl.DateTimeFormat(languageTag, { month: 'numeric', day: 'numeric' })
      .formatToParts(0)
      .map(({ type }) => type);
    return partTypes.indexOf('day') < partTypes.indexOf('month');
  } catch {
    return false;
  }
});

function getLocale(): Locale {
  const [{ languageTag }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    uses24HourClock: uses24hourClock ?? false,
    // expo-localization numbers Sunday 1 and Saturday 7.
    firstWeekday: firstWeekday ? ((firstWeekday - 1) as Weekday) : MONDAY,
    isDayBeforeMonth: isDayBeforeMonth(languageTag),
  };
}

function playHaptic(kind: HapticKind): void {
  HAPTIC_PLAYERS[kind]().catch(() => {
    // The call rejects on a phone without a haptic engine.
  });
}

export const expoDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  getLocale,
  playHaptic,
};
