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

  getLocale(): Locale {
    return this.locale;
  }

  playHaptic(kind: HapticKind): void {
    this.playedHaptics.push(kind);
  }
}
