import { findTagByLabel, STARTER_TAG_LABELS, tagLabelSchema, type Tag } from '@/domain/notes';
import { processInBatches } from '@/lib/scheduling';
import type { Journal } from './journal/journal';
import { writeNote } from './journal/noteRows';

const NOTE_BATCH_SIZE = 200;

/** Returns the tags in order of creation. */
export function listTags({ tables }: Journal): Tag[] {
  return tables.tags.listRows().sort((a, b) => a.createdAt - b.createdAt);
}

/** Returns the tag with `label`, and creates it when there is none. */
export function findOrCreateTag(journal: Journal, label: string, now: number): Tag {
  const tags = listTags(journal);
  const existing = findTagByLabel(tags, label);
  if (existing) return existing;
  // Strictly increasing times keep tags of the same millisecond in order.
  return createTag(journal, label, Math.max(now, ...tags.map((tag) => tag.createdAt + 1)));
}

/** The caller has checked that no tag has `label`. */
export function createTag({ tables }: Journal, label: string, createdAt: number): Tag {
  const id = `${createdAt.toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
  const tag = { id, label: tagLabelSchema.parse(label), createdAt };
  tables.tags.setRow(id, tag);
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
  journal.tables.tags.setRow(tag.id, { ...tag, label: tagLabelSchema.parse(label) });
}

export async function countTaggedNights({ tables }: Journal, tagId: string): Promise<number> {
  let nightCount = 0;
  await processInBatches(tables.notes.listIds(), NOTE_BATCH_SIZE, (nightIds) => {
    nightCount += nightIds.filter((id) => tables.notes.getRow(id)?.tagIds.includes(tagId)).length;
  });
  return nightCount;
}

/** The first write deletes the tag everywhere, because readers skip the ids of missing tags. */
export async function deleteTag({ tables }: Journal, tagId: string): Promise<void> {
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
