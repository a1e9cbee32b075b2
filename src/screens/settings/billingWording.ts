import { Platform } from 'react-native';

/** The platform's billing provider, and where its users manage a subscription. */
export const BILLING_WORDING =
  Platform.OS === 'android'
    ? {
        providerName: 'Google Play',
        subscriptionsPath: 'Play Store › your profile › Payments & subscriptions',
      }
    : {
        providerName: 'the App Store',
        subscriptionsPath: 'iPhone Settings › your name › Subscriptions',
      };
