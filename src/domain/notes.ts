import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import type { MetricField } from './metrics';
import type { DateKey } from './time';

export const MAX_LABEL_LENGTH = 30;
export const MAX_NOTE_LENGTH = 280;

export const STARTER_TAG_LABELS = [
  'Coffee',
  'Phone in bed',
  'Alcohol',
  'Late meal',
  'Exercise',
  'Stress',
];

export interface Tag {
  id: string;
  label: string;
  createdAt: number;
}

/** A tip that the user chose to try: the tag that records it and the metric that it targets. */
export interface TriedTip {
  tagId: string;
  metric: MetricField;
}

export interface NightNote {
  nightId: DateKey;
  tagIds: string[];
  text: string;
  triedTip: TriedTip | null;
  updatedAt: number;
}

/** Counts characters as a reader does: an emoji or an accented letter is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function truncateLabel(label: string): string {
  return [...splitGraphemes(label)].slice(0, MAX_LABEL_LENGTH).join('').trim();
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

export const tagLabelSchema = z
  .string()
  .overwrite(cleanLabel)
  .min(1, 'Give the tag a name.')
  .refine(
    (label) => countCharacters(label) <= MAX_LABEL_LENGTH,
    `A tag can have up to ${MAX_LABEL_LENGTH} characters.`,
  );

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
