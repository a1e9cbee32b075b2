import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';
import { range } from 'es-toolkit/math';
import { delay } from 'es-toolkit/promise';
import type { SleepSample } from '@/domain/samples';
import type { HeartSample } from '@/domain/nights/heart';
import { DAY_MS } from '@/domain/time';
import type {
  HealthAccessStatus,
  HealthResult,
  HealthSource,
  HealthStoreKind,
  OnHeartPage,
} from '@/lib/health/types';

const HEART_RATE_PAGE_SIZE = 1000;

export interface HealthData {
  sleepSamples: SleepSample[];
  heartSamples: HeartSample[];
}

/** Serves fixed samples. The public fields select denial, delay and failure. */
export class FakeHealthSource implements HealthSource {
  healthStoreKind: HealthStoreKind = 'healthKit';
  accessStatus: HealthAccessStatus = 'notRequested';
  /** The status after the permission dialog. */
  requestOutcome: HealthAccessStatus = 'granted';
  isHeartRateDenied = false;
  /** Replaces the fixed heart rate by one generated sample per interval, all day. */
  heartRateIntervalMs: number | null = null;
  isFailing = false;
  delayMs = 0;
  readableHistoryStart: number | null = null;
  openedScreens: ('accessSettings' | 'healthApp')[] = [];

  private sleepSamples: SleepSample[] = [];
  private heartSamples: HeartSample[] = [];

  constructor(data: HealthData = { sleepSamples: [], heartSamples: [] }) {
    this.setData(data);
  }

  get hasReadQuota(): boolean {
    return this.healthStoreKind === 'healthConnect';
  }

  setData({ sleepSamples, heartSamples }: HealthData): void {
    this.sleepSamples = [...sleepSamples].sort((a, b) => a.start - b.start);
    this.heartSamples = [...heartSamples].sort((a, b) => a.time - b.time);
  }

  async requestAccess(): Promise<void> {
    this.accessStatus = this.requestOutcome;
  }

  async getAccessStatus(): Promise<HealthAccessStatus> {
    return this.accessStatus;
  }

  readSleep(from: number, to: number): Promise<HealthResult<SleepSample[]>> {
    const readableFrom = Math.max(from, this.readableHistoryStart ?? from);
    return this.respondSlowly(() =>
      sliceByTime(this.sleepSamples, ({ start }) => start, readableFrom - DAY_MS, to).filter(
        ({ end }) => end > readableFrom,
      ),
    );
  }

  async readHeartRate(
    from: number,
    to: number,
    signal: AbortSignal,
    onPage: OnHeartPage,
  ): Promise<HealthResult<void>> {
    // HealthKit cannot tell a store without any heart rate from a refusal.
    const isEmpty = this.heartSamples.length === 0 && this.heartRateIntervalMs === null;
    if (this.isHeartRateDenied || (isEmpty && this.healthStoreKind === 'healthKit')) {
      return { kind: 'denied' };
    }
    const result = this.respond(() => undefined);
    if (result.kind !== 'success') return result;

    let page = this.readHeartRatePage(from, to);
    onPage(page);
    while (page.length === HEART_RATE_PAGE_SIZE) {
      await delay(0);
      if (signal.aborted) return { kind: 'failed', cause: signal.reason };
      page = this.readHeartRatePage((page.at(-1)?.time ?? to) + 1, to);
      onPage(page);
    }
    return result;
  }

  async getEarliestSleepTime(from: number): Promise<HealthResult<number | null>> {
    const readableFrom = this.readableHistoryStart ?? -Infinity;
    return this.respond(
      () =>
        this.sleepSamples.find(({ start, end }) => start >= from && end > readableFrom)?.start ??
        null,
    );
  }

  async getReadableHistoryStart(): Promise<HealthResult<number | null>> {
    return this.respond(() => this.readableHistoryStart);
  }

  async openAccessSettings(): Promise<void> {
    this.openedScreens.push('accessSettings');
  }

  async openHealthApp(): Promise<void> {
    this.openedScreens.push('healthApp');
  }

  private readHeartRatePage(from: number, to: number): HeartSample[] {
    const intervalMs = this.heartRateIntervalMs;
    if (intervalMs === null) {
      return sliceByTime(this.heartSamples, ({ time }) => time, from, to + 1).slice(
        0,
        HEART_RATE_PAGE_SIZE,
      );
    }
    const firstIndex = Math.ceil(from / intervalMs);
    const endIndex = Math.min(Math.floor(to / intervalMs) + 1, firstIndex + HEART_RATE_PAGE_SIZE);
    return range(firstIndex, endIndex).map((index) => ({
      time: index * intervalMs,
      bpm: 50 + (index % 17),
    }));
  }

  private async respondSlowly<Value>(getValue: () => Value): Promise<HealthResult<Value>> {
    if (this.delayMs > 0) await delay(this.delayMs);
    return this.respond(getValue);
  }

  private respond<Value>(getValue: () => Value): HealthResult<Value> {
    if (this.isFailing) return { kind: 'failed', cause: new Error('isFailing is set') };
    if (this.accessStatus !== 'granted') return { kind: 'denied' };
    return { kind: 'success', value: getValue() };
  }
}

/** Returns the sorted `items` whose time is in `from`..`to`, by binary search. */
function sliceByTime<Item>(
  items: Item[],
  getTime: (item: Item) => number,
  from: number,
  to: number,
): Item[] {
  const getKey = (item: Item | number): number => (typeof item === 'number' ? item : getTime(item));
  return items.slice(sortedIndexBy(items, from, getKey), sortedIndexBy(items, to, getKey));
}
