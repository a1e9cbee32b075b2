import type { ZodType } from 'zod';
import type { ManualNight } from '@/domain/nights/manualNight';
import type { Timeline } from '@/domain/nights/types';
import type { NightNote, Tag } from '@/domain/notes';
import type { PeriodSummary } from '@/domain/reports/periodSummary';
import type { HeartSample } from '@/domain/samples';
import type { Entitlement } from '@/domain/entitlement';
import type { DateKey } from '@/domain/time';
import { storedReadingSchema, type StoredReading } from './readingSchema';
import * as schemas from './schemas';
import type { StoreName, StoreSet } from './StoreSet';
import { ONLY_ROW, Table } from './Table';

/** What the user loses with an unreadable row. */
export type DataLossKind = 'nights' | 'entries' | 'settings';

export interface Tables {
  settings: Table<schemas.Settings>;
  entitlement: Table<Entitlement & { checkedAt: number }>;
  tags: Table<Tag>;
  notes: Table<NightNote>;
  manualNights: Table<ManualNight>;
  exclusions: Table<schemas.Exclusion>;
  nights: Table<schemas.RecordedNight>;
  timelines: Table<Timeline>;
  heart: Table<HeartSample[]>;
  nightIndex: Table<schemas.NightIndexRow>;
  reading: Table<StoredReading>;
  periodSummaries: Table<PeriodSummary>;
  summaryWatermark: Table<{ date: DateKey }>;
  syncState: Table<schemas.SyncState>;
}

export function createTables(stores: StoreSet, onDataLoss: (kind: DataLossKind) => void): Tables {
  /** `lossKind` is null for a table that the app rebuilds by itself. */
  function createTable<Row>(
    storeName: StoreName,
    name: string,
    schema: ZodType<Row>,
    lossKind: DataLossKind | null,
    getRowId?: (row: Row) => string,
  ): Table<Row> {
    return new Table({
      name,
      schema,
      getRowId,
      isCached: storeName !== 'timelines' && storeName !== 'heart',
      getStoreForRead: () => stores.getStoreForRead(storeName),
      getStoreForWrite: () => {
        // The stored reading derives from the other tables, so it goes before any of them changes.
        if (lossKind !== null) reading.removeRow(ONLY_ROW);
        return stores.getStoreForWrite(storeName);
      },
      onUnreadableRow: () => lossKind && onDataLoss(lossKind),
    });
  }

  const reading = createTable('nights', 'reading', storedReadingSchema, null);
  return {
    reading,
    settings: createTable('settings', 'settings', schemas.settingsSchema, 'settings'),
    entitlement: createTable('settings', 'entitlement', schemas.entitlementSchema, null),
    tags: createTable('settings', 'tag', schemas.tagSchema, 'entries', getId),
    notes: createTable('entries', 'note', schemas.noteSchema, 'entries', getNightId),
    manualNights: createTable(
      'entries',
      'manual',
      schemas.manualNightSchema,
      'entries',
      getNightId,
    ),
    exclusions: createTable('entries', 'exclusion', schemas.exclusionSchema, 'entries'),
    nights: createTable('nights', 'night', schemas.nightSchema, 'nights', getId),
    timelines: createTable('timelines', 'timeline', schemas.timelineSchema, 'nights'),
    heart: createTable('heart', 'heart', schemas.heartSchema, 'nights'),
    nightIndex: createTable('nights', 'index', schemas.nightIndexSchema, null),
    periodSummaries: createTable('nights', 'summary', schemas.periodSummarySchema, null),
    summaryWatermark: createTable('nights', 'watermark', schemas.summaryWatermarkSchema, null),
    syncState: createTable('nights', 'sync', schemas.syncStateSchema, null),
  };
}

function getId({ id }: { id: string }): string {
  return id;
}

function getNightId({ nightId }: { nightId: DateKey }): DateKey {
  return nightId;
}
