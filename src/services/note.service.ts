import { xor } from 'es-toolkit/array';
import type { TaggedNight } from '@/domain/findings';
import type { Night } from '@/domain/nights/types';
import { createEmptyNote, noteTextSchema, type NightNote, type Tag } from '@/domain/notes';
import type { DateKey } from '@/domain/time';
import type { Journal } from './journal/journal';
import { readNote, writeNote } from './journal/noteRows';
import { getUpdateTime } from './journal/updateTime';
import type { JournalView } from './journal/view';
import { findOrCreateTag } from './tag.service';

export type NoteChanges = Partial<Omit<NightNote, 'nightId' | 'updatedAt'>>;

/** A note as it is edited. It names tags by label, because a new tag exists only once it is saved. */
export interface NoteDraft {
  tagLabels: string[];
  text: string;
}

export interface NoteWithTags extends NightNote {
  tags: Tag[];
}

export function getNote({ tables }: Journal, nightId: DateKey): NoteWithTags | undefined {
  const note = readNote(tables, nightId);
  return note && { ...note, tags: note.tagIds.flatMap((id) => tables.tags.getRow(id) ?? []) };
}

export function findNote({ journal }: JournalView, nightId: DateKey): NoteWithTags | undefined {
  return getNote(journal, nightId);
}

export function getNoteDraft(journal: Journal, nightId: DateKey): NoteDraft {
  const note = getNote(journal, nightId);
  return { tagLabels: note?.tags.map(({ label }) => label) ?? [], text: note?.text ?? '' };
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

/** Creates the tags of `draft` that do not exist yet. */
export function saveDraft(journal: Journal, nightId: DateKey, draft: NoteDraft, now: number): void {
  const tagIds = draft.tagLabels.map((label) => findOrCreateTag(journal, label, now).id);
  saveNote(journal, nightId, { tagIds, text: draft.text }, now);
}

export function toggleTag(journal: Journal, nightId: DateKey, tagId: string, now: number): void {
  const tagIds = xor(readNote(journal.tables, nightId)?.tagIds ?? [], [tagId]);
  saveNote(journal, nightId, { tagIds }, now);
}

/** Removes the tags and the text. The rating stays. */
export function deleteNote(journal: Journal, nightId: DateKey, now: number): void {
  saveNote(journal, nightId, { tagIds: [], text: '' }, now);
}
