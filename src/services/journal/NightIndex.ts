import { sumBy } from 'es-toolkit/math';
import { METRIC_FIELDS, type MetricField, type Metrics } from '@/domain/metrics';
import type { NightIndexRow } from '@/lib/storage/schemas';

const NO_NIGHT = '-';
const CODE_RADIX = 32;

/** Every night has time in bed and an onset, so those two need no bit. */
const FIELD_BITS: Record<MetricField, number> = {
  timeInBedMin: 0,
  onsetMinutesFromMidnight: 0,
  totalSleepMin: 1,
  deepMin: 2,
  remMin: 4,
  awakenings: 8,
  hrLowBpm: 16,
};

/**
 * Tells which dates have a night, and which metrics it has, without reading any night.
 * `codes` has one character per date: "-" for no night, or its `FIELD_BITS` in base 32.
 */
export class NightIndex {
  private firstDayNumber: number;
  private codes: string;

  constructor(row: NightIndexRow = { firstDayNumber: 0, codes: '' }) {
    this.firstDayNumber = row.firstDayNumber;
    this.codes = row.codes;
  }

  toRow(): NightIndexRow {
    return { firstDayNumber: this.firstDayNumber, codes: this.codes };
  }

  hasNight(dayNumber: number): boolean {
    return (this.codes[dayNumber - this.firstDayNumber] ?? NO_NIGHT) !== NO_NIGHT;
  }

  countNights(): number {
    return this.codes.replace(/-/g, '').length;
  }

  /** Returns the latest day before `dayNumber` whose night has `field`. */
  findDayBefore(dayNumber: number, field: MetricField = 'timeInBedMin'): number | undefined {
    const bit = FIELD_BITS[field];
    const startIndex = Math.min(dayNumber - this.firstDayNumber, this.codes.length) - 1;
    for (let index = startIndex; index >= 0; index--) {
      const code = this.codes.charAt(index);
      if (code !== NO_NIGHT && (parseInt(code, CODE_RADIX) & bit) === bit) {
        return this.firstDayNumber + index;
      }
    }
    return undefined;
  }

  /** Returns the earliest day after `dayNumber` that has a night. */
  findDayAfter(dayNumber: number): number | undefined {
    const startIndex = Math.max(dayNumber - this.firstDayNumber + 1, 0);
    for (let index = startIndex; index < this.codes.length; index++) {
      if (this.codes[index] !== NO_NIGHT) return this.firstDayNumber + index;
    }
    return undefined;
  }

  /** Records the `metrics` of the night on `dayNumber`, or with undefined that it has none. */
  setNight(dayNumber: number, metrics: Metrics | undefined): void {
    if (this.codes === '') this.firstDayNumber = dayNumber;
    if (dayNumber < this.firstDayNumber) {
      this.codes = NO_NIGHT.repeat(this.firstDayNumber - dayNumber) + this.codes;
      this.firstDayNumber = dayNumber;
    }
    const index = dayNumber - this.firstDayNumber;
    const head = this.codes.slice(0, index).padEnd(index, NO_NIGHT);
    this.codes = head + (metrics ? encodeMetrics(metrics) : NO_NIGHT) + this.codes.slice(index + 1);
  }
}

function encodeMetrics(metrics: Metrics): string {
  const presentFields = METRIC_FIELDS.filter((field) => metrics[field] !== null);
  return sumBy(presentFields, (field) => FIELD_BITS[field]).toString(CODE_RADIX);
}
