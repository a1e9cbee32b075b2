import sortedIndex from 'es-toolkit/compat/sortedIndex';
import { uniq } from 'es-toolkit/array';
import { BASELINE_DAY_COUNT } from '@/domain/baseline';
import { getMetricValue, type MetricField } from '@/domain/metrics';
import type { HeartSample } from '@/domain/nights/heart';
import { EMPTY_TIMELINE } from '@/domain/nights/recordings';
import { resolveHeartSamples, resolveNight, resolveTimeline } from '@/domain/nights/resolveNight';
import type { NightFacts } from '@/domain/nights/resolveNight';
import { isCounted, type Night, type RecordedNight, type Timeline } from '@/domain/nights/types';
import { upgradeNight } from '@/domain/nights/upgradeNight';
import { shiftDate, type DateKey, type DateRange } from '@/domain/time';
import type { Tables } from '@/lib/storage/createTables';
import { SINGLETON_ROW_ID } from '@/lib/storage/Table';

/** All that is stored of one recorded night. */
export interface NightRecord {
  night: RecordedNight;
  timeline: Timeline;
  heart: HeartSample[];
}

/** The nights as the user sees them: recorded nights combined with the user's own entries. */
export class NightRepository {
  /** Increases with every write that changes a night. */
  changeCount = 0;

  private readonly nightsById = new Map<DateKey, Night | undefined>();
  private sortedIds: DateKey[] | null = null;
  /** The setting that `nightsById` was resolved with. Undefined until a night needs it. */
  private preferredSourceName: string | null | undefined;

  constructor(private readonly tables: Tables) {
    const { nights, timelines, heart, manualNights, corrections, exclusions } = tables;
    for (const table of [nights, timelines, heart, manualNights, corrections, exclusions]) {
      table.subscribe((id) => {
        this.changeCount++;
        this.nightsById.delete(id);
        this.sortedIds = null;
      });
    }
    tables.settings.subscribe(() => {
      const previousName = this.preferredSourceName;
      this.preferredSourceName = undefined;
      if (previousName === undefined || previousName === this.getPreferredSourceName()) return;
      this.changeCount++;
      this.nightsById.clear();
    });
  }

  getNight(id: DateKey): Night | undefined {
    if (!this.nightsById.has(id)) this.nightsById.set(id, this.readNight(id));
    return this.nightsById.get(id);
  }

  /** Returns the timeline of `getNight(id)`. */
  getTimeline(id: DateKey): Timeline {
    return resolveTimeline(this.getFacts(id));
  }

  /** Returns the heart rate during the sleep of `getNight(id)`. */
  getSleepHeartSamples(id: DateKey): HeartSample[] {
    return resolveHeartSamples(this.getFacts(id));
  }

  /** Returns the night as the rules build it, before the user's entries and preferred source. */
  getRecordedNight(id: DateKey): RecordedNight | undefined {
    const night = this.tables.nights.getRow(id);
    return night && upgradeNight(night, () => this.getRecordedTimeline(id));
  }

  getRecordedTimeline(id: DateKey): Timeline {
    return this.tables.timelines.getRow(id) ?? EMPTY_TIMELINE;
  }

  /** Returns all of the stored heart rate, which covers the sleep of every source. */
  getHeartSamples(id: DateKey): HeartSample[] {
    return this.tables.heart.getRow(id) ?? [];
  }

  getFacts(id: DateKey): NightFacts {
    return {
      recorded: this.getRecordedNight(id),
      manual: this.tables.manualNights.getRow(id),
      correction: this.tables.corrections.getRow(id),
      getPreferredSourceName: () => this.getPreferredSourceName(),
      getTimeline: () => this.getRecordedTimeline(id),
      getHeartSamples: () => this.getHeartSamples(id),
    };
  }

  /** Returns the ids of recorded, manual and corrected nights, sorted. One may have no night. */
  listNightIds(): readonly DateKey[] {
    const { nights, manualNights, corrections } = this.tables;
    this.sortedIds ??= uniq(
      [nights, manualNights, corrections].flatMap((table) => table.listIds()),
    ).sort();
    return this.sortedIds;
  }

  /** Returns the nights in `range`, oldest first, excluded and partial ones too. */
  listNights({ start, end }: DateRange): Night[] {
    const ids = this.listNightIds();
    return ids
      .slice(sortedIndex(ids, start), sortedIndex(ids, shiftDate(end, 1)))
      .flatMap((id) => this.getNight(id) ?? []);
  }

  listCountedNights(range: DateRange): Night[] {
    return this.listNights(range).filter(isCounted);
  }

  /** Returns at most `limit` counted nights with `field` in the 365 days before `id`, newest first. */
  listCountedNightsBefore(id: DateKey, field: MetricField, limit: number): Night[] {
    const ids = this.listNightIds();
    const oldestId = shiftDate(id, -BASELINE_DAY_COUNT);
    const nights: Night[] = [];
    for (let index = sortedIndex(ids, id) - 1; nights.length < limit; index--) {
      const earlierId = ids[index];
      if (earlierId === undefined || earlierId < oldestId) break;
      const night = this.getNight(earlierId);
      if (night && isCounted(night) && getMetricValue(night, field) !== null) nights.push(night);
    }
    return nights;
  }

  findNightBefore(id: DateKey): Night | undefined {
    const ids = this.listNightIds();
    return this.findReadableNight(ids.slice(0, sortedIndex(ids, id)).reverse());
  }

  findNightAfter(id: DateKey): Night | undefined {
    const ids = this.listNightIds();
    return this.findReadableNight(ids.slice(sortedIndex(ids, shiftDate(id, 1))));
  }

  findFirstNightId(): DateKey | undefined {
    return this.findReadableNight(this.listNightIds())?.id;
  }

  /** Writes the night last, so that a visible night always has its timeline and heart rate. */
  saveRecords(records: readonly NightRecord[]): void {
    for (const { night, timeline, heart } of records) {
      this.tables.heart.setRow(night.id, heart);
      this.tables.timelines.setRow(night.id, timeline);
      this.tables.nights.setRow(night.id, night);
    }
  }

  removeRecords(ids: readonly DateKey[]): void {
    for (const id of ids) {
      this.tables.nights.removeRow(id);
      this.tables.timelines.removeRow(id);
      this.tables.heart.removeRow(id);
    }
  }

  private findReadableNight(ids: readonly DateKey[]): Night | undefined {
    const readableId = ids.find((id) => this.getNight(id));
    return readableId === undefined ? undefined : this.getNight(readableId);
  }

  private readNight(id: DateKey): Night | undefined {
    const night = resolveNight(this.getFacts(id));
    const isExcluded = this.tables.exclusions.getRow(id)?.isExcluded ?? false;
    return night && { ...night, isExcluded };
  }

  private getPreferredSourceName(): string | null {
    if (this.preferredSourceName === undefined) {
      const settings = this.tables.settings.getRow(SINGLETON_ROW_ID);
      this.preferredSourceName = settings?.preferredSourceName ?? null;
    }
    return this.preferredSourceName;
  }
}
