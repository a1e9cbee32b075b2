import { saveManualNight } from '@/services/nightEdit.service';
import { getPastDate, TestPhone } from './TestPhone';

export const NIGHT_SLEEPER = { bedMinute: 23 * 60, wakeMinute: 7 * 60 };
export const DAY_SLEEPER = { bedMinute: 9 * 60, wakeMinute: 16 * 60 };

/** Parses "09 23:10": that day of March 2026, in UTC. */
export function parseUtcTime(text: string): number {
  return Date.parse(`2026-03-${text.replace(' ', 'T')}Z`);
}

/** Returns a phone with manual nights up to 9 March, whose clock shows `time`. */
export function createManualPhone(times: typeof NIGHT_SLEEPER, time: string): TestPhone {
  const phone = new TestPhone();
  for (const nightId of [3, 2, 1].map(getPastDate)) {
    saveManualNight(phone.journal, { nightId, ...times }, phone.clock);
  }
  phone.clock.time = parseUtcTime(time);
  return phone;
}
