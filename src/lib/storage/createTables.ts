import { z } from 'zod';
import { acceptedChangeRow, type AcceptedChange } from '@/domain/change/sustainedChange';
import { cachedEntitlementSchema, type CachedEntitlement } from '@/domain/entitlement';
import { experimentRow, type Experiment } from '@/domain/experiment';
import { correctionRow, type Correction } from '@/domain/nights/correction';
import { exclusionRow, type Exclusion } from '@/domain/nights/exclusion';
import { heartSampleRow, type HeartSample } from '@/domain/nights/heart';
import { manualNightRow, type ManualNight } from '@/domain/nights/manualNight';
import { recordedNightRow, timelineRow } from '@/domain/nights/types';
import type { RecordedNight, Timeline } from '@/domain/nights/types';
import { noteRow, tagRow, type NightNote, type Tag } from '@/domain/notes';
import { settingsSchema, type Settings } from '@/domain/settings';
import { syncStateSchema, type SyncState } from '@/domain/syncState';
import type { Logger } from '../logger/types';
import type { Generation } from './Generation';
import { Table, type TableDefinition } from './Table';

/** What the user loses with an unreadable row. */
export type DataLossKind = 'nights' | 'entries' | 'settings';

export interface Tables {
  settings: Table<Settings>;
  entitlement: Table<CachedEntitlement>;
  tags: Table<Tag>;
  notes: Table<NightNote>;
  experiments: Table<Experiment>;
  manualNights: Table<ManualNight>;
  corrections: Table<Correction>;
  exclusions: Table<Exclusion>;
  acceptedChanges: Table<AcceptedChange>;
  nights: Table<RecordedNight>;
  timelines: Table<Timeline>;
  heart: Table<HeartSample[]>;
  /** The ids of the nights whose heart rate has to be read. */
  heartQueue: Table<true>;
  syncState: Table<SyncState>;
}

export function createTables(
  generation: Generation,
  logger: Logger,
  onDataLoss: (kind: DataLossKind) => void,
): Tables {
  /** `lossKind` is null for a table whose rows the app fetches again by itself. */
  function createTable<Row>(
    lossKind: DataLossKind | null,
    definition: TableDefinition<Row>,
  ): Table<Row> {
    return new Table(generation, definition, (key, cause) => {
      logger.logError(`Reading row "${key}" failed`, cause);
      if (lossKind) onDataLoss(lossKind);
    });
  }

  return {
    settings: createTable('settings', {
      fileName: 'settings',
      keyPrefix: 'settings',
      schema: settingsSchema,
    }),
    entitlement: createTable(null, {
      fileName: 'settings',
      keyPrefix: 'entitlement',
      schema: cachedEntitlementSchema,
    }),
    tags: createTable('entries', {
      fileName: 'settings',
      keyPrefix: 'tag',
      schema: tagRow.stored,
      idField: 'id',
    }),
    notes: createTable('entries', {
      fileName: 'entries',
      keyPrefix: 'note',
      schema: noteRow.stored,
      idField: 'nightId',
    }),
    experiments: createTable('entries', {
      fileName: 'entries',
      keyPrefix: 'experiment',
      schema: experimentRow.stored,
      idField: 'id',
    }),
    manualNights: createTable('entries', {
      fileName: 'entries',
      keyPrefix: 'manual',
      schema: manualNightRow.stored,
      idField: 'nightId',
    }),
    corrections: createTable('entries', {
      fileName: 'entries',
      keyPrefix: 'correction',
      schema: correctionRow.stored,
      idField: 'nightId',
    }),
    exclusions: createTable('entries', {
      fileName: 'entries',
      keyPrefix: 'exclusion',
      schema: exclusionRow.stored,
    }),
    acceptedChanges: createTable('entries', {
      fileName: 'entries',
      keyPrefix: 'acceptedChange',
      schema: acceptedChangeRow.stored,
      idField: 'since',
    }),
    nights: createTable('nights', {
      fileName: 'nights',
      keyPrefix: 'night',
      schema: recordedNightRow.stored,
      idField: 'id',
    }),
    timelines: createTable('nights', {
      fileName: 'timelines',
      keyPrefix: 'timeline',
      schema: timelineRow.stored,
    }),
    heart: createTable('nights', {
      fileName: 'heart',
      keyPrefix: 'heart',
      schema: z.array(heartSampleRow.stored),
    }),
    heartQueue: createTable(null, {
      fileName: 'nights',
      keyPrefix: 'heartQueue',
      schema: z.literal(true),
    }),
    syncState: createTable(null, {
      fileName: 'nights',
      keyPrefix: 'sync',
      schema: syncStateSchema,
    }),
  };
}
