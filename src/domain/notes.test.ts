import { getLabelKey, noteTextSchema, tagLabelSchema, truncateLabel } from './notes';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each([
  ['case', 'Coffee', 'COFFEE'],
  ['spacing', ' Late   meal ', 'Late meal'],
  ['composition', 'Caf\u00E9', 'Cafe\u0301'],
  ['character width', 'ＴＶ', 'tv'],
  ['sharp s', 'Straße', 'STRASSE'],
  ['capital sharp s', 'STRAẞE', 'straße'],
  ['final sigma', 'ΚΑΦΈΣ', 'καφές'],
  ['emoji style', '\u2615\uFE0F', '\u2615'],
  ['a zero-width space', 'Tea\u200B', 'Tea'],
])('labels that differ in %s are the same', (_, a, b) => {
  expect(getLabelKey(a)).toBe(getLabelKey(b));
});

test.each([
  ['Cafe', 'Café'],
  ['👍🏻', '👍🏿'],
  ['昼寝', '昼食'],
])('"%s" and "%s" are different labels', (a, b) => {
  expect(getLabelKey(a)).not.toBe(getLabelKey(b));
});

test('a label is trimmed and composed', () => {
  expect(tagLabelSchema.parse('  Cafe\u0301\n au lait ')).toBe('Caf\u00E9 au lait');
});

test('a label of 30 emoji is valid', () => {
  expect(tagLabelSchema.safeParse(FAMILY_EMOJI.repeat(30)).success).toBe(true);
});

test.each([
  [' \u200B ', 'Give the tag a name.'],
  ['a'.repeat(31), 'A tag can have up to 30 characters.'],
])('the label "%s" is refused', (label, expectedMessage) => {
  expect(tagLabelSchema.safeParse(label).error.issues[0].message).toBe(expectedMessage);
});

test('truncation keeps whole characters', () => {
  expect(truncateLabel(FAMILY_EMOJI.repeat(31))).toBe(FAMILY_EMOJI.repeat(30));
});

test('a note holds 280 characters and no more', () => {
  expect(noteTextSchema.safeParse(FAMILY_EMOJI.repeat(280)).success).toBe(true);
  expect(noteTextSchema.safeParse('a'.repeat(281)).success).toBe(false);
});
