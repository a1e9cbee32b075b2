import { uniq } from 'es-toolkit/array';
import type { MetricField } from '@/domain/metrics';
import { buildManualNight } from '@/domain/nights/manualNight';
import type { BuiltNight, Night, Timeline } from '@/domain/nights/types';
import type { HeartSample } from '@/domain/samples';
import { fromDayNumber, getEarlierDate, isDateKey, toDayNumber } from '@/domain/time';
import type { DateKey, DateRange } from '@/domain/time';
import type { RecordedNight } from '@/lib/storage/schemas';
import { ONLY_ROW } from '@/lib/storage/Table';
import type { Tables } from '@/lib/storage/tables';
import { NightIndex } from './NightIndex';
import { getSummaryKey, STORED_SUMMARY_KINDS } from './periodSummaryKeys';

const EMPTY_TIMELINE: Timeline = { segments: [], naps: [] };

/** All that is stored of one recorded night. */
export interface NightRecord {
  night: RecordedNight;
  timeline: Timeline;
  heart: HeartSample[];
}

/**
 * The nights as the user sees them: recorded nights combined with manual nights and exclusions.
 * Every write to those three tables goes through `changeNights`.
 */
export class NightRepository {
  /** Increases with every change. */
  changeCount = 0;

  private readonly nightsByDayNumber = new Map<number, Night | undefined>();
  private loadedIndex: NightIndex | null = null;

  constructor(private readonly tables: Tables) {}

  getNight(id: DateKey): Night | undefined {
    const dayNumber = toDayNumber(id);
    return this.index.hasNight(dayNumber) ? this.getNightOfDay(dayNumber) : undefined;
  }

  getTimeline(id: DateKey): Timeline {
    return this.buildManualNight(id)?.timeline ?? this.getRecordedTimeline(id);
  }

  getRecordedTimeline(id: DateKey): Timeline {
    return this.tables.timelines.getRow(id) ?? EMPTY_TIMELINE;
  }

  getHeartSamples(id: DateKey): HeartSample[] {
    return this.tables.heart.getRow(id) ?? [];
  }

  countNights(): number {
    return this.index.countNights();
  }

  /** Returns the nights in `range`, oldest first, excluded ones too. */
  listNights({ start, end }: DateRange): Night[] {
    const nights: Night[] = [];
    const lastDayNumber = toDayNumber(end);
    for (let dayNumber = toDayNumber(start); dayNumber <= lastDayNumber; dayNumber++) {
      const night = this.index.hasNight(dayNumber) && this.getNightOfDay(dayNumber);
      if (night) nights.push(night);
    }
    return nights;
  }

  listCountedNights(range: DateRange): Night[] {
    return this.listNights(range).filter(({ isExcluded }) => !isExcluded);
  }

  /** Returns at most `limit` counted nights before `id` that have `field`, newest first. */
  listCountedNightsBefore(id: DateKey, field: MetricField, limit: number): Night[] {
    const { index } = this;
    const nights: Night[] = [];
    let dayNumber: number | undefined = toDayNumber(id);
    while (nights.length < limit) {
      dayNumber = index.findDayBefore(dayNumber, field);
      if (dayNumber === undefined) break;
      const night = this.getNightOfDay(dayNumber);
      if (night && !night.isExcluded && night.metrics[field] !== null) nights.push(night);
    }
    return nights;
  }

  findNightBefore(id: DateKey): Night | undefined {
    return this.findReadableNight(toDayNumber(id), (day) => this.index.findDayBefore(day));
  }

  findNightAfter(id: DateKey): Night | undefined {
    return this.findReadableNight(toDayNumber(id), (day) => this.index.findDayAfter(day));
  }

  findFirstNightId(): DateKey | undefined {
    const dayNumber = this.index.findDayAfter(-Infinity);
    return dayNumber === undefined ? undefined : fromDayNumber(dayNumber);
  }

  /** Returns the ids of the recorded and manual nights, sorted. Its cost grows with the journal. */
  listNightIds(): DateKey[] {
    const rowIds = [...this.tables.nights.listIds(), ...this.tables.manualNights.listIds()];
    // A corrupt key need not be a date.
    return uniq(rowIds).filter(isDateKey).sort();
  }

  /** Writes the night last, so that a visible night always has its timeline and heart rate. */
  saveRecords(records: readonly NightRecord[]): void {
    this.changeNights(
      records.map(({ night }) => night.id),
      () => {
        for (const { night, timeline, heart } of records) {
          this.tables.heart.setRow(night.id, heart);
          this.tables.timelines.setRow(night.id, timeline);
          this.tables.nights.setRow(night.id, night);
        }
      },
    );
  }

  removeRecords(ids: readonly DateKey[]): void {
    this.changeNights(ids, () => {
      for (const id of ids) {
        this.tables.nights.removeRow(id);
        this.tables.timelines.removeRow(id);
        this.tables.heart.removeRow(id);
      }
    });
  }

  /**
   * Runs `writeRows`, which changes the nights `ids`. What derives from those nights is removed
   * first, so an interruption at any write leaves nothing stale: the next read rebuilds it.
   */
  changeNights(ids: readonly DateKey[], writeRows: () => void): void {
    if (ids.length === 0) return;
    const { index } = this;
    this.changeCount++;
    this.invalidateSummaries(ids);
    this.tables.nightIndex.removeRow(ONLY_ROW);
    try {
      writeRows();
    } finally {
      for (const dayNumber of ids.map(toDayNumber)) {
        this.nightsByDayNumber.delete(dayNumber);
        index.setNight(dayNumber, this.getNightOfDay(dayNumber)?.metrics);
      }
    }
    this.tables.nightIndex.setRow(ONLY_ROW, index.toRow());
  }

  /** Stores the index if it had to be rebuilt, so that the next launch need not rebuild it. */
  saveRebuiltIndex(): void {
    if (!this.tables.nightIndex.getRow(ONLY_ROW)) {
      this.tables.nightIndex.setRow(ONLY_ROW, this.index.toRow());
    }
  }

  private get index(): NightIndex {
    this.loadedIndex ??= this.loadIndex();
    return this.loadedIndex;
  }

  private loadIndex(): NightIndex {
    const row = this.tables.nightIndex.getRow(ONLY_ROW);
    const index = new NightIndex(row);
    if (row) return index;
    for (const dayNumber of this.listNightIds().map(toDayNumber)) {
      index.setNight(dayNumber, this.getNightOfDay(dayNumber)?.metrics);
    }
    return index;
  }

  private findReadableNight(
    startDayNumber: number,
    findNextDay: (dayNumber: number) => number | undefined,
  ): Night | undefined {
    for (let day = findNextDay(startDayNumber); day !== undefined; day = findNextDay(day)) {
      const night = this.getNightOfDay(day);
      if (night) return night;
    }
    return undefined;
  }

  private getNightOfDay(dayNumber: number): Night | undefined {
    if (!this.nightsByDayNumber.has(dayNumber)) {
      this.nightsByDayNumber.set(dayNumber, this.readNight(fromDayNumber(dayNumber)));
    }
    return this.nightsByDayNumber.get(dayNumber);
  }

  private readNight(id: DateKey): Night | undefined {
    const isExcluded = this.tables.exclusions.getRow(id)?.isExcluded ?? false;
    const manual = this.buildManualNight(id);
    if (manual) {
      return { ...manual.summary, origin: 'manual', importedAt: manual.updatedAt, isExcluded };
    }
    const recorded = this.tables.nights.getRow(id);
    return recorded && { ...recorded, isExcluded };
  }

  /** Returns undefined when `id` has no manual night, or watch data that takes its place. */
  private buildManualNight(id: DateKey): (BuiltNight & { updatedAt: number }) | undefined {
    const recorded = this.tables.nights.getRow(id);
    const manual = recorded?.source === 'watch' ? undefined : this.tables.manualNights.getRow(id);
    if (!manual) return undefined;
    const built = buildManualNight(manual, recorded ? this.getRecordedTimeline(id).segments : []);
    return built && { ...built, updatedAt: manual.updatedAt };
  }

  private invalidateSummaries(ids: readonly DateKey[]): void {
    const earliestId = ids.reduce(getEarlierDate);
    const watermark = this.tables.summaryWatermark.getRow(ONLY_ROW);
    if (watermark && earliestId < watermark.date) {
      this.tables.summaryWatermark.setRow(ONLY_ROW, { date: earliestId });
    }
    const keys = ids.flatMap((id) => STORED_SUMMARY_KINDS.map((kind) => getSummaryKey(kind, id)));
    for (const key of uniq(keys)) this.tables.periodSummaries.removeRow(key);
  }
}
