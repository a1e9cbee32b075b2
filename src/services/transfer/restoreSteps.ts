import { isEqual } from 'es-toolkit/predicate';
import type { Experiment } from '@/domain/experiment';
import { getLabelKey, isNoteEmpty, type NightNote, type Tag } from '@/domain/notes';
import type { Table } from '@/lib/storage/Table';
import { getSettings, updateSettings, type Journal } from '../journal/journal';
import type { NightRecord } from '../journal/NightRepository';
import { readNote, writeNote } from '../journal/noteRows';
import { sortByUpdateTime } from '../journal/updateTime';
import { listTags } from '../tag.service';
import type { Backup } from './backup';
import { mergeNotes } from './mergeNotes';
import { completeRecord, mergeRecords } from './mergeRecords';

export type RestoreEffect =
  | 'addedNight'
  | 'extendedNight'
  | 'addedHeartRate'
  | 'addedManualNight'
  | 'addedCorrection'
  | 'changedExclusion'
  | 'addedNote'
  | 'mergedNote'
  | 'skippedText'
  | 'skippedOlderEntry'
  | 'addedTag'
  | 'addedExperiment'
  | 'acceptedChange'
  | 'preferredSource';

export interface RestoreChange {
  effects: RestoreEffect[];
  writeRows?: () => void;
}

/**
 * Compares one row of a backup with the journal as it is at the call. A sync or an edit can write
 * between two tasks, so `writeRows` has to run in the same task.
 */
export type RestoreStep = () => RestoreChange;

const NO_CHANGE: RestoreChange = { effects: [] };

/** Returns the steps in write order: each row follows those that it refers to. */
export function listRestoreSteps(journal: Journal, backup: Backup): RestoreStep[] {
  const { tables } = journal;
  const { newTags, localTagIds } = matchTags(listTags(journal), backup.tags);
  const exclusions = [
    ...backup.exclusions.map((row) => ({ ...row, isExcluded: true })),
    ...backup.inclusions.map((row) => ({ ...row, isExcluded: false })),
  ];
  return [
    ...newTags.map((tag) => (): RestoreChange => ({
      effects: ['addedTag'],
      writeRows: () => tables.tags.setRow(tag.id, tag),
    })),
    ...backup.notes.map((note) => () => {
      const tagIds = note.tagIds.flatMap((id) => localTagIds.get(id) ?? []);
      return planNote(journal, { ...note, tagIds });
    }),
    ...backup.manualNights.map(
      ({ recorded, ...row }) =>
        () =>
          planEntry(tables.manualNights, row.nightId, row, 'addedManualNight'),
    ),
    ...backup.corrections.map(
      (row) => () => planEntry(tables.corrections, row.nightId, row, 'addedCorrection'),
    ),
    ...exclusions.map(
      ({ nightId, ...row }) =>
        () =>
          planEntry(tables.exclusions, nightId, row, 'changedExclusion'),
    ),
    ...backup.experiments.map((row) => () => {
      const avoidedTagId =
        row.avoidedTagId && (localTagIds.get(row.avoidedTagId) ?? row.avoidedTagId);
      return planExperiment(journal, { ...row, avoidedTagId });
    }),
    ...backup.acceptedChanges.map(
      (row) => () => planEntry(tables.acceptedChanges, row.since, row, 'acceptedChange'),
    ),
    ...backup.preferredSources.map((row) => () => planPreferredSource(journal, row.sourceName)),
    ...backup.records.map((record) => () => planRecord(journal, record)),
  ];
}

/** Matches by id before label, so that a tag renamed since the export does not split. */
function matchTags(
  localTags: readonly Tag[],
  restoredTags: readonly Tag[],
): { newTags: Tag[]; localTagIds: Map<string, string> } {
  const tagsById = new Map(localTags.map((tag) => [tag.id, tag]));
  const tagsByLabelKey = new Map(localTags.map((tag) => [getLabelKey(tag.label), tag]));
  const newTags: Tag[] = [];
  const localTagIds = new Map<string, string>();
  for (const tag of restoredTags) {
    const labelKey = getLabelKey(tag.label);
    const match = tagsById.get(tag.id) ?? tagsByLabelKey.get(labelKey);
    if (!match) {
      newTags.push(tag);
      tagsByLabelKey.set(labelKey, tag);
    }
    localTagIds.set(tag.id, (match ?? tag).id);
  }
  return { newTags, localTagIds };
}

function planNote({ tables }: Journal, restored: NightNote): RestoreChange {
  if (isNoteEmpty(restored)) return NO_CHANGE;
  const local = readNote(tables, restored.nightId);
  if (!local) return { effects: ['addedNote'], writeRows: () => writeNote(tables, restored) };

  const { note, isTextSkipped } = mergeNotes(local, restored);
  const effects: RestoreEffect[] = isTextSkipped ? ['skippedText'] : [];
  if (isEqual({ ...note, updatedAt: local.updatedAt }, local)) return { effects };
  return { effects: [...effects, 'mergedNote'], writeRows: () => writeNote(tables, note) };
}

/** Keeps the answers of both sides. Where they differ, the later row wins. */
function planExperiment({ tables }: Journal, restored: Experiment): RestoreChange {
  const local = tables.experiments.getRow(restored.id);
  const [earlier, later] = sortByUpdateTime(local ?? restored, restored);
  const merged = { ...later, answers: { ...earlier.answers, ...later.answers } };
  if (isEqual(merged, local)) return NO_CHANGE;
  return {
    effects: ['addedExperiment'],
    writeRows: () => tables.experiments.setRow(merged.id, merged),
  };
}

/** The row with the later `updatedAt` wins, and on a tie the local one. */
function planEntry<Row extends { updatedAt: number }>(
  table: Table<Row>,
  id: string,
  restored: Row,
  effect: RestoreEffect,
): RestoreChange {
  const local = table.getRow(id);
  if (!local || restored.updatedAt > local.updatedAt) {
    return { effects: [effect], writeRows: () => table.setRow(id, restored) };
  }
  const isSame = isEqual({ ...restored, updatedAt: local.updatedAt }, local);
  return isSame ? NO_CHANGE : { effects: ['skippedOlderEntry'] };
}

/** A source that the user prefers on this phone stays. */
function planPreferredSource(journal: Journal, preferredSourceName: string): RestoreChange {
  if (getSettings(journal).preferredSourceName !== null) return NO_CHANGE;
  return {
    effects: ['preferredSource'],
    writeRows: () => updateSettings(journal, { preferredSourceName }),
  };
}

function planRecord({ nights, tables }: Journal, restored: NightRecord): RestoreChange {
  const { id } = restored.night;
  const night = nights.getRecordedNight(id);
  const timeline = night && tables.timelines.getRow(id);
  if (!night || !timeline) {
    return {
      effects: ['addedNight'],
      writeRows: () => nights.saveRecords([completeRecord(restored)]),
    };
  }

  const merge = mergeRecords({ night, timeline, heart: nights.getHeartSamples(id) }, restored);
  if (!merge) return NO_CHANGE;
  return {
    effects: [merge.hasGainedSleep ? 'extendedNight' : 'addedHeartRate'],
    writeRows: () => nights.saveRecords([merge.record]),
  };
}
