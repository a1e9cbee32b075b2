import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';
import { delay } from 'es-toolkit/promise';
import type { SleepSample } from '@/domain/samples';
import type { HeartSample } from '@/domain/nights/heart';
import { DAY_MS } from '@/domain/time';
import type {
  HealthAccessStatus,
  HealthResult,
  HealthSource,
  HealthStoreKind,
} from '@/lib/health/types';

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
  isFailing = false;
  delayMs = 0;
  readableHistoryStart: number | null = null;
  openedScreens: ('accessSettings' | 'healthApp')[] = [];

  private sleepSamples: SleepSample[] = [];
  private heartSamples: HeartSample[] = [];

  constructor(data: HealthData = { sleepSamples: [], heartSamples: [] }) {
    this.setData(data);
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

  async readHeartRate(from: number, to: number): Promise<HealthResult<HeartSample[]>> {
    if (this.isHeartRateDenied) return { kind: 'denied' };
    return this.respond(() => sliceByTime(this.heartSamples, ({ time }) => time, from, to));
  }

  async getEarliestSleepTime(): Promise<HealthResult<number | null>> {
    const readableFrom = this.readableHistoryStart ?? -Infinity;
    return this.respond(
      () => this.sleepSamples.find(({ end }) => end > readableFrom)?.start ?? null,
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
