import type { Locale } from '@/domain/locale';
import type { UtcOffsetLookup } from '@/domain/time';

export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  getTime(): number;
  /** The phone's zone as of the last `refreshTimeZone`. */
  getUtcOffsetMin: UtcOffsetLookup;
  /** Reads the phone's zone again. Returns true when it has changed. */
  refreshTimeZone(): boolean;
}

export type HapticKind = 'selection' | 'success';

export interface Device {
  readonly appVersion: string;
  getLocale(): Locale;
  /** Never throws: a phone without a haptic engine plays nothing. */
  playHaptic(kind: HapticKind): void;
  /**
   * Calls `listener` when the system opens the app to show its privacy policy, at launch too.
   * Returns the function that unsubscribes.
   */
  subscribeToPrivacyRequests(listener: () => void): () => void;
}
