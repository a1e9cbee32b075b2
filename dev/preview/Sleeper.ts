import { getBounds, type Interval } from '@/domain/intervals';
import { HOUR_MS, MINUTE_MS, shiftDate, toInstant, type DateKey } from '@/domain/time';
import { getToday } from '@/services/journal/view';
import type { FakeHealthSource, HealthData } from '../FakeHealthSource';
import { SCENARIOS, type ScenarioName } from '../fixtures/scenarios';
import type { SkippableClock } from './SkippableClock';

/** The scenarios whose later nights are like their earlier ones. The others go on with a watch. */
const HABITUAL_SCENARIOS: ScenarioName[] = [
  'phoneOnlyUser',
  'manualUser',
  'mixedUser',
  'nightWorker',
  'decline',
  'naps',
  'none',
];
const DEFAULT_BED_MINUTE = -60;
const DEFAULT_WAKE_MINUTE = 7 * 60;

/** Lives through the coming nights: moves the clock, and writes each night to the health store. */
export class Sleeper {
  private lastNightId: DateKey;

  constructor(
    private readonly scenario: ScenarioName,
    private readonly clock: SkippableClock,
    private readonly health: FakeHealthSource,
    private data: HealthData,
  ) {
    this.lastNightId = getToday(clock);
  }

  skipToBedtime(): void {
    this.clock.skipTo(this.getBedInterval(this.createNextNight()).start - 10 * MINUTE_MS);
  }

  skipToWaking(): void {
    const night = this.createNextNight();
    this.clock.skipTo(this.getBedInterval(night).end + 10 * MINUTE_MS);
    this.data = {
      sleepSamples: [...this.data.sleepSamples, ...night.sleepSamples],
      heartSamples: [...this.data.heartSamples, ...night.heartSamples],
    };
    this.health.setData(this.data);
    this.lastNightId = this.nextNightId;
  }

  private get nextNightId(): DateKey {
    return shiftDate(this.lastNightId, 1);
  }

  private createNextNight(): HealthData {
    const scenario = HABITUAL_SCENARIOS.includes(this.scenario) ? this.scenario : 'watchNight';
    const { sleepSamples, heartSamples } = SCENARIOS[scenario](
      this.nextNightId,
      this.clock.getUtcOffsetMin,
    );
    const eveningTime = this.getTime(0) - 6 * HOUR_MS;
    return {
      sleepSamples: sleepSamples.filter(({ start }) => start >= eveningTime),
      heartSamples: heartSamples.filter(({ time }) => time >= eveningTime),
    };
  }

  private getBedInterval({ sleepSamples }: HealthData): Interval {
    if (sleepSamples.length > 0) return getBounds(sleepSamples);
    return { start: this.getTime(DEFAULT_BED_MINUTE), end: this.getTime(DEFAULT_WAKE_MINUTE) };
  }

  private getTime(minuteOfNextDate: number): number {
    return toInstant(this.nextNightId, minuteOfNextDate, this.clock.getUtcOffsetMin);
  }
}
