import { tzOffset } from '@date-fns/tz';
import { MINUTE_MS } from '@/domain/time';
import type { Clock } from '@/lib/device/types';

/** Offsets change only at a quarter of an hour, so one lookup serves a whole quarter. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

/** A clock that is fixed at `time`, in the IANA zone `timeZone`. */
export class FakeClock implements Clock {
  private readonly offsets = new Map<string, number>();
  private refreshedTimeZone: string;

  constructor(
    public time: number,
    public timeZone = 'UTC',
  ) {
    this.refreshedTimeZone = timeZone;
  }

  getTime(): number {
    return this.time;
  }

  refreshTimeZone(): boolean {
    const hasChanged = this.timeZone !== this.refreshedTimeZone;
    this.refreshedTimeZone = this.timeZone;
    return hasChanged;
  }

  getUtcOffsetMin = (time: number): number => {
    if (this.timeZone === 'UTC') return 0;
    const key = `${this.timeZone} ${Math.floor(time / OFFSET_STEP_MS)}`;
    const offset = this.offsets.get(key) ?? tzOffset(this.timeZone, new Date(time)) + 0;
    this.offsets.set(key, offset);
    return offset;
  };
}
