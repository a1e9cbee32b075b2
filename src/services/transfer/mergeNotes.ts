import { union } from 'es-toolkit/array';
import { omitBy } from 'es-toolkit/object';
import { isNull } from 'es-toolkit/predicate';
import { countCharacters, MAX_NOTE_LENGTH, type NightNote } from '@/domain/notes';
import { sortByUpdateTime } from '../journal/updateTime';

export interface NoteMerge {
  note: NightNote;
  /** True when the two texts together exceed the limit, so that only the local one is kept. */
  isTextSkipped: boolean;
}

/** Keeps the tags and texts of both notes. Of any other field, the later value that is set wins. */
export function mergeNotes(local: NightNote, restored: NightNote): NoteMerge {
  const [earlier, later] = sortByUpdateTime(local, restored);
  const text = joinTexts(earlier.text, later.text);
  const isTextSkipped = countCharacters(text) > MAX_NOTE_LENGTH;
  const note = {
    ...earlier,
    ...omitBy(later, isNull),
    tagIds: union(local.tagIds, restored.tagIds),
    text: isTextSkipped ? local.text : text,
  };
  return { note, isTextSkipped };
}

function joinTexts(earlier: string, later: string): string {
  if (later.includes(earlier)) return later;
  return earlier.includes(later) ? earlier : `${earlier}\n${later}`;
}
