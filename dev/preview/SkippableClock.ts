import type { Clock } from '@/lib/device/types';

/** Runs with `baseClock`, ahead of it by the time that was skipped. */
export class SkippableClock implements Clock {
  private skippedMs = 0;

  constructor(private readonly baseClock: Clock) {}

  getTime(): number {
    return this.baseClock.getTime() + this.skippedMs;
  }

  getUtcOffsetMin = (time: number): number => this.baseClock.getUtcOffsetMin(time);

  refreshTimeZone(): boolean {
    return this.baseClock.refreshTimeZone();
  }

  /** Does nothing when `time` has passed. */
  skipTo(time: number): void {
    this.skippedMs += Math.max(0, time - this.getTime());
  }
}
