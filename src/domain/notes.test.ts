import { getLabelKey, newLabelSchema, noteTextSchema, tagLabelSchema } from './notes';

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

test.each([
  ['a zero-width joiner', '\u200D'],
  ['a word joiner', '\u2060'],
  ['direction marks', '\u200E\u200F'],
  ['a soft hyphen', '\u00AD'],
  ['a Hangul filler', '\u3164'],
  ['a blank Braille pattern', '\u2800'],
  ['a variation selector', '\uFE0F'],
  ['a tag character', '\u{E0041}'],
  ['a control character', '\u0007'],
])('a new label of only %s is refused', (_, label) => {
  expect(newLabelSchema.safeParse(label).error.issues[0].message).toBe('Give the tag a name.');
});

test.each(['?', '7', '昼', FAMILY_EMOJI, '\u200Fقهوة'])('the new label "%s" is valid', (label) => {
  expect(newLabelSchema.parse(label)).toBe(label);
});

test('a note holds 280 characters and no more', () => {
  expect(noteTextSchema.safeParse(FAMILY_EMOJI.repeat(280)).success).toBe(true);
  expect(noteTextSchema.safeParse('a'.repeat(281)).success).toBe(false);
});
