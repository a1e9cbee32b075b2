import { uniq } from 'es-toolkit/array';
import { isNoteEmpty, type NightNote } from '@/domain/notes';
import type { DateKey } from '@/domain/time';
import type { Tables } from '@/lib/storage/createTables';

/** Returns the note without the ids of missing tags, or undefined when nothing is left of it. */
export function readNote(tables: Tables, nightId: DateKey): NightNote | undefined {
  const note = tables.notes.getRow(nightId);
  return note && normalizeNote(tables, note);
}

/** Stores `note`, or removes the night's note when `note` is empty. */
export function writeNote(tables: Tables, note: NightNote): void {
  const normalized = normalizeNote(tables, note);
  if (normalized) tables.notes.setRow(note.nightId, normalized);
  else tables.notes.removeRow(note.nightId);
}

function normalizeNote(tables: Tables, note: NightNote): NightNote | undefined {
  const tagIds = uniq(note.tagIds).filter((id) => tables.tags.getRow(id));
  const normalized = { ...note, tagIds };
  return isNoteEmpty(normalized) ? undefined : normalized;
}
