import type { Locale } from '@/domain/locale';
import type { UtcOffsetLookup } from '@/domain/time';

export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  getTime(): number;
  /** The phone's current zone. */
  getUtcOffsetMin: UtcOffsetLookup;
}

export type HapticKind = 'selection' | 'success';

export interface Device {
  readonly appVersion: string;
  getLocale(): Locale;
  /** Never throws: a phone without a haptic engine plays nothing. */
  playHaptic(kind: HapticKind): void;
}
