import { memoize } from 'es-toolkit/function';
import Constants from 'expo-constants';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { Locale, Weekday } from '@/domain/locale';

import type { Logger } from '../logger/types';
import type { Device, HapticKind } from './types';

const MONDAY: Weekday = 1;
/** plugins/withAndroidPrivacyLink.js converts Health Connect's privacy intents to this URL. */
const PRIVACY_URL = 'sleepjournal://privacy';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

/** Returns false for a `languageTag` that `Intl` rejects. */
function queryIsDayBeforeMonth(languageTag: string, logger: Logger): boolean {
  try {
    const partTypes = new Intl.DateTimeFormat(languageTag, { month: 'numeric', day: 'numeric' })
      .formatToParts(0)
      .map(({ type }) => type);
    return partTypes.indexOf('day') < partTypes.indexOf('month');
  } catch (error) {
    logger.logError('Reading the date order failed', error);
    return false;
  }
}

export function createExpoDevice(logger: Logger): Device {
  // `Intl` is slow on Hermes.
  const isDayBeforeMonth = memoize((tag: string) => queryIsDayBeforeMonth(tag, logger));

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
    HAPTIC_PLAYERS[kind]().catch((error) => logger.logError('Playing a haptic failed', error));
  }

  function subscribeToPrivacyRequests(listener: () => void): () => void {
    function handleUrl(url: string | null): void {
      if (url === PRIVACY_URL) listener();
    }
    Linking.getInitialURL().then(handleUrl, (error) =>
      logger.logError('Reading the launch URL failed', error),
    );
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }

  const appVersion = Constants.expoConfig?.version ?? 'unknown';
  return { appVersion, getLocale, playHaptic, subscribeToPrivacyRequests };
}
