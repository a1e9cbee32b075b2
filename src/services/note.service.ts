import type { TaggedNight } from '@/domain/findings';
import type { Night } from '@/domain/nights/types';
import { createEmptyNote, noteTextSchema, type NightNote, type Tag } from '@/domain/notes';
import type { TipTrial } from '@/domain/reading/tips';
import type { DateKey } from '@/domain/time';
import type { Journal } from './journal/journal';
import { readNote, writeNote } from './journal/noteRows';
import { getUpdateTime } from './journal/updateTime';
import { findOrCreateTag } from './tag.service';

export type NoteChanges = Partial<Omit<NightNote, 'nightId' | 'updatedAt'>>;
export type NoteDraft = Pick<NightNote, 'tagIds' | 'text'>;

export interface NoteWithTags extends NightNote {
  tags: Tag[];
}

export function getNote({ tables }: Journal, nightId: DateKey): NoteWithTags | undefined {
  const note = readNote(tables, nightId);
  return note && { ...note, tags: note.tagIds.flatMap((id) => tables.tags.getRow(id) ?? []) };
}

export function attachTagIds({ tables }: Journal, nights: readonly Night[]): TaggedNight[] {
  return nights.map((night) => ({ ...night, tagIds: tables.notes.getRow(night.id)?.tagIds ?? [] }));
}

/** Keeps the fields that `changes` omits, and removes an empty note. The night need not exist. */
export function saveNote(
  { tables }: Journal,
  nightId: DateKey,
  changes: NoteChanges,
  now: number,
): void {
  const previous = readNote(tables, nightId);
  const note = { ...(previous ?? createEmptyNote(nightId)), ...changes };
  const text = noteTextSchema.parse(note.text);
  writeNote(tables, { ...note, text, updatedAt: getUpdateTime(previous, now) });
}

export function deleteNote({ tables }: Journal, nightId: DateKey): void {
  tables.notes.removeRow(nightId);
}

/** Adds the tag of `trial` to the note of `nightId`, whose reading then follows the tip up. */
export function startTipTrial(
  journal: Journal,
  nightId: DateKey,
  trial: TipTrial,
  now: number,
): void {
  const tag = findOrCreateTag(journal, trial.tagLabel, now);
  const tagIds = [...(getNote(journal, nightId)?.tagIds ?? []), tag.id];
  saveNote(journal, nightId, { tagIds, triedTip: { tagId: tag.id, metric: trial.metric } }, now);
}
