import { orderBy } from 'es-toolkit/array';
import { findTagByLabel, newLabelSchema, STARTER_TAG_LABELS, type Tag } from '@/domain/notes';
import { listDates, shiftDate, type DateKey } from '@/domain/time';
import { processInBatches } from '@/lib/scheduling';
import { storeAvoidedTagAnswers } from './experiment.service';
import type { Journal } from './journal/journal';
import { writeNote } from './journal/noteRows';
import type { JournalView } from './journal/view';

const NOTE_BATCH_SIZE = 200;
const RECENT_USE_DAY_COUNT = 60;
const COUNTED_NOTE_LIMIT = 365;

export interface TagUsage {
  nightCount: number;
  /** True when notes exist that `nightCount` does not cover. */
  hasOlderNotes: boolean;
}

/** Returns the tags in order of creation. */
export function listTags({ tables }: Journal): Tag[] {
  return tables.tags.listRows().sort((a, b) => a.createdAt - b.createdAt);
}

/** Orders the tags by their uses in the 60 days up to `end`, then by latest use, then by creation. */
export function listTagsByRecentUse({ journal }: JournalView, end: DateKey): Tag[] {
  const usedIds = listDates({ start: shiftDate(end, 1 - RECENT_USE_DAY_COUNT), end }).map(
    (date) => journal.tables.notes.getRow(date)?.tagIds ?? [],
  );
  const usages = listTags(journal).map((tag) => ({
    tag,
    taggedNightCount: usedIds.filter((ids) => ids.includes(tag.id)).length,
    lastUseIndex: usedIds.findLastIndex((ids) => ids.includes(tag.id)),
  }));
  return orderBy(usages, ['taggedNightCount', 'lastUseIndex'], ['desc', 'desc']).map(
    ({ tag }) => tag,
  );
}

/** Returns the tag with `label`, and creates it when there is none. */
export function findOrCreateTag(journal: Journal, label: string, now: number): Tag {
  const tags = listTags(journal);
  const existing = findTagByLabel(tags, label);
  if (existing) return existing;
  // Strictly increasing times keep tags of the same millisecond in order.
  const createdAt = Math.max(now, ...tags.map((tag) => tag.createdAt + 1));
  const id = `${createdAt.toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
  const tag = { id, label: newLabelSchema.parse(label), createdAt };
  journal.tables.tags.setRow(id, tag);
  return tag;
}

/** Leaves a journal that already has tags, such as a restored one, as it is. */
export function createStarterTags(journal: Journal, now: number): void {
  if (listTags(journal).length > 0) return;
  for (const label of STARTER_TAG_LABELS) findOrCreateTag(journal, label, now);
}

export function renameTag(journal: Journal, tag: Tag, label: string): void {
  const owner = findTagByLabel(listTags(journal), label);
  if (owner && owner.id !== tag.id) {
    throw new RangeError(`The label already belongs to tag ${owner.id}`);
  }
  journal.tables.tags.setRow(tag.id, { ...tag, label: newLabelSchema.parse(label) });
}

/** Counts the uses of `tagId` in the latest 365 notes. */
export function getTagUsage({ journal }: JournalView, tagId: string): TagUsage {
  const { notes } = journal.tables;
  const ids = notes.listIds();
  const taggedIds = ids
    .slice(-COUNTED_NOTE_LIMIT)
    .filter((id) => notes.getRow(id)?.tagIds.includes(tagId));
  return { nightCount: taggedIds.length, hasOlderNotes: ids.length > COUNTED_NOTE_LIMIT };
}

/** Removing the tag's row deletes it everywhere, because readers skip the ids of missing tags. */
export async function deleteTag(journal: Journal, tagId: string): Promise<void> {
  const { tables } = journal;
  storeAvoidedTagAnswers(journal, tagId);
  tables.tags.removeRow(tagId);
  await processInBatches(tables.notes.listIds(), NOTE_BATCH_SIZE, (nightIds) => {
    for (const nightId of nightIds) {
      const note = tables.notes.getRow(nightId);
      if (note?.tagIds.includes(tagId)) {
        const tagIds = note.tagIds.filter((id) => id !== tagId);
        writeNote(tables, { ...note, tagIds });
      }
    }
  });
}
