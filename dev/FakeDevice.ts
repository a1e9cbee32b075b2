import type { Locale } from '@/domain/locale';
import type { Device, HapticKind } from '@/lib/device/types';
import { version } from '../package.json';

export const US_LOCALE: Locale = {
  uses24HourClock: false,
  firstWeekday: 0,
  isDayBeforeMonth: false,
};
export const UK_LOCALE: Locale = { uses24HourClock: true, firstWeekday: 1, isDayBeforeMonth: true };

export class FakeDevice implements Device {
  readonly appVersion = version;
  locale = US_LOCALE;
  playedHaptics: HapticKind[] = [];
  private readonly privacyListeners = new Set<() => void>();

  getLocale(): Locale {
    return this.locale;
  }

  playHaptic(kind: HapticKind): void {
    this.playedHaptics.push(kind);
  }

  subscribeToPrivacyRequests(listener: () => void): () => void {
    this.privacyListeners.add(listener);
    return () => this.privacyListeners.delete(listener);
  }

  /** Stands in for Health Connect's privacy-policy link. */
  requestPrivacyPolicy(): void {
    for (const listener of this.privacyListeners) listener();
  }
}
