import { isEqual } from 'es-toolkit/predicate';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { dateKeySchema, defineRow } from './rowSchema';
import type { DateKey } from './time';

export const MAX_LABEL_LENGTH = 30;
export const MAX_NOTE_LENGTH = 280;

const EMPTY_LABEL_MESSAGE = 'Give the tag a name.';
/** U+2800 is the blank Braille pattern, which Unicode classes as a symbol. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

export const STARTER_TAG_LABELS = [
  'Coffee',
  'Phone in bed',
  'Alcohol',
  'Late meal',
  'Exercise',
  'Stress',
];

export const tagRow = defineRow((instant) =>
  z.object({ id: z.string().min(1), label: z.string().min(1), createdAt: instant }),
);
export type Tag = z.infer<typeof tagRow.stored>;

/** How the user felt after a night. A rating is the index of its label plus 1. */
export const RATING_LABELS = ['Awful', 'Poor', 'Okay', 'Good', 'Great'] as const;

export const noteRow = defineRow((instant) =>
  z.object({
    nightId: dateKeySchema,
    tagIds: z.array(z.string()),
    text: z.string(),
    rating: z.int().min(1).max(RATING_LABELS.length).nullable().default(null),
    updatedAt: instant,
  }),
);
export type NightNote = z.infer<typeof noteRow.stored>;

export function createEmptyNote(nightId: DateKey): NightNote {
  return noteRow.stored.parse({ nightId, tagIds: [], text: '', updatedAt: 0 });
}

/** True when every field of `note` that the user sets has its default. */
export function isNoteEmpty(note: NightNote): boolean {
  return isEqual({ ...note, updatedAt: 0 }, createEmptyNote(note.nightId));
}

/** False for a missing note, and for one that holds only a rating. */
export function hasTagsOrText(note: NightNote | undefined): boolean {
  return note !== undefined && (note.tagIds.length > 0 || note.text !== '');
}

/** Counts characters as a reader does: an emoji or an accented letter is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns a key that is equal for labels that differ only in case, spacing or Unicode form. */
export function getLabelKey(label: string): string {
  // The round trip through upper case folds "ẞ" and "ß" with "ss", and "ς" with "σ".
  const folded = cleanLabel(label).normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
  // Variation selectors only choose between the text and emoji style of one character.
  return folded.replace(/\uFE0E|\uFE0F/g, '').normalize('NFKC');
}

/** Returns the first `maxCount` labels of `tags`, then an item such as "3 more" for the rest. */
export function listTagLabels(tags: readonly Tag[], maxCount: number): string[] {
  const labels = tags.slice(0, maxCount).map(({ label }) => label);
  return tags.length > maxCount ? [...labels, `${tags.length - maxCount} more`] : labels;
}

export function findTagByLabel(tags: readonly Tag[], label: string): Tag | undefined {
  const key = getLabelKey(label);
  return tags.find((tag) => getLabelKey(tag.label) === key);
}

/** Accepts every label that a release has stored. A typed label needs `newLabelSchema`. */
export const tagLabelSchema = z
  .string()
  .overwrite(cleanLabel)
  .min(1, EMPTY_LABEL_MESSAGE)
  .refine(
    (label) => countCharacters(label) <= MAX_LABEL_LENGTH,
    `A tag can have up to ${MAX_LABEL_LENGTH} characters.`,
  );

export const newLabelSchema = tagLabelSchema.regex(VISIBLE_CHARACTER, EMPTY_LABEL_MESSAGE);

export const noteTextSchema = z
  .string()
  .trim()
  .refine(
    (text) => countCharacters(text) <= MAX_NOTE_LENGTH,
    `A note can have up to ${MAX_NOTE_LENGTH} characters.`,
  );

/** Collapses white space and removes zero-width spaces, which pasted text often carries. */
function cleanLabel(label: string): string {
  return label
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}
