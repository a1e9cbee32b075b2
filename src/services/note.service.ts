import type { TaggedNight } from '@/domain/findings';
import type { Night } from '@/domain/nights/types';
import { noteTextSchema, type NightNote, type Tag } from '@/domain/notes';
import type { TipTrial } from '@/domain/reading/tips';
import type { DateKey } from '@/domain/time';
import type { Journal } from './journal/journal';
import { readNote, writeNote } from './journal/noteRows';
import { getUpdateTime } from './journal/updateTime';
import { findOrCreateTag } from './tag.service';

export interface NoteDraft {
  tagIds: string[];
  text: string;
}

export interface NoteWithTags extends NightNote {
  tags: Tag[];
}

export function getNote({ tables }: Journal, nightId: DateKey): NoteWithTags | undefined {
  const note = readNote(tables, nightId);
  return note && { ...note, tags: note.tagIds.flatMap((id) => tables.tags.getRow(id) ?? []) };
}

export function attachTagIds({ tables }: Journal, nights: readonly Night[]): TaggedNight[] {
  return nights.map(({ id, metrics }) => ({
    metrics,
    tagIds: tables.notes.getRow(id)?.tagIds ?? [],
  }));
}

/** An empty `draft` removes the note. The night need not exist yet. */
export function saveNote(journal: Journal, nightId: DateKey, draft: NoteDraft, now: number): void {
  const note = getNote(journal, nightId);
  writeNote(journal.tables, {
    nightId,
    tagIds: draft.tagIds,
    text: noteTextSchema.parse(draft.text),
    triedTip: note?.triedTip ?? null,
    updatedAt: getUpdateTime(note, now),
  });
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
  const note = getNote(journal, nightId);
  writeNote(journal.tables, {
    nightId,
    tagIds: [...(note?.tagIds ?? []), tag.id],
    text: note?.text ?? '',
    triedTip: { tagId: tag.id, metric: trial.metric },
    updatedAt: getUpdateTime(note, now),
  });
}
