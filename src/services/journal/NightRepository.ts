import sortedIndex from 'es-toolkit/compat/sortedIndex';
import { union } from 'es-toolkit/array';
import { getMetricValue, type MetricField } from '@/domain/metrics';
import type { HeartSample } from '@/domain/nights/heart';
import { buildManualNight } from '@/domain/nights/manualNight';
import { isCounted } from '@/domain/nights/types';
import type { BuiltNight, Night, RecordedNight, Timeline } from '@/domain/nights/types';
import { shiftDate, type DateKey, type DateRange } from '@/domain/time';
import type { Tables } from '@/lib/storage/createTables';

const EMPTY_TIMELINE: Timeline = { segments: [], naps: [] };
const MAX_LOOKBACK_DAYS = 365;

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

  constructor(private readonly tables: Tables) {
    for (const table of [tables.nights, tables.timelines, tables.manualNights, tables.exclusions]) {
      table.subscribe((id) => {
        this.changeCount++;
        this.nightsById.delete(id);
        this.sortedIds = null;
      });
    }
  }

  getNight(id: DateKey): Night | undefined {
    if (!this.nightsById.has(id)) this.nightsById.set(id, this.readNight(id));
    return this.nightsById.get(id);
  }

  getTimeline(id: DateKey): Timeline {
    const recorded = this.tables.nights.getRow(id);
    return this.buildManualNight(id, recorded)?.timeline ?? this.getRecordedTimeline(id);
  }

  getRecordedTimeline(id: DateKey): Timeline {
    return this.tables.timelines.getRow(id) ?? EMPTY_TIMELINE;
  }

  getHeartSamples(id: DateKey): HeartSample[] {
    return this.tables.heart.getRow(id) ?? [];
  }

  /** Returns the ids of the recorded and manual nights, sorted, those of unreadable ones too. */
  listNightIds(): readonly DateKey[] {
    const { nights, manualNights } = this.tables;
    this.sortedIds ??= union(nights.listIds(), manualNights.listIds()).sort();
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
    const oldestId = shiftDate(id, -MAX_LOOKBACK_DAYS);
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
    const isExcluded = this.tables.exclusions.getRow(id)?.isExcluded ?? false;
    const recorded = this.tables.nights.getRow(id);
    const manual = this.buildManualNight(id, recorded);
    const night = manual
      ? { ...manual.summary, origin: 'manual' as const, importedAt: manual.updatedAt }
      : recorded;
    return night && { ...night, isExcluded, isCorrected: false };
  }

  /** Returns undefined when `id` has no manual night, or watch data that supersedes it. */
  private buildManualNight(
    id: DateKey,
    recorded: RecordedNight | undefined,
  ): (BuiltNight & { updatedAt: number }) | undefined {
    const manual = recorded?.source === 'watch' ? undefined : this.tables.manualNights.getRow(id);
    if (!manual) return undefined;
    const built = buildManualNight(manual, recorded ? this.getRecordedTimeline(id).segments : []);
    return built && { ...built, updatedAt: manual.updatedAt };
  }
}
