import { TestPhone, TODAY } from '../../tests/logic/TestPhone';
import { deleteNote, getNote, saveDraft, saveNote, toggleTag } from './note.service';

test('a saved note is trimmed and survives a relaunch', () => {
  const phone = new TestPhone();
  phone.saveNote(TODAY, ['Coffee', 'coffee', '昼寝'], ' Long day ');
  phone.relaunch();
  expect(phone.getNoteContent(TODAY)).toEqual({ tagLabels: ['Coffee', '昼寝'], text: 'Long day' });
});

test('an empty draft removes the note', () => {
  const phone = new TestPhone();
  phone.saveNote(TODAY, ['Coffee']);
  phone.saveNote(TODAY, [], ' ');
  expect(phone.journal.tables.notes.listIds()).toEqual([]);
});

test('a note over 280 characters is refused and the stored one stays', () => {
  const phone = new TestPhone();
  phone.saveNote(TODAY, [], 'Short');
  expect(() => phone.saveNote(TODAY, [], 'a'.repeat(281))).toThrow('up to 280 characters');
  expect(phone.getNoteContent(TODAY).text).toBe('Short');
});

test('a deleted note is gone', () => {
  const phone = new TestPhone();
  phone.saveNote(TODAY, ['Coffee']);
  deleteNote(phone.journal, TODAY, phone.now);
  expect(phone.getNoteContent(TODAY)).toBeUndefined();
});

test('deleting a note keeps its rating', () => {
  const { journal, now } = new TestPhone();
  saveNote(journal, TODAY, { rating: 4, text: 'Long day' }, now);
  deleteNote(journal, TODAY, now);
  expect(getNote(journal, TODAY)).toMatchObject({ rating: 4, text: '' });
});

test('saving an empty draft keeps the rating', () => {
  const { journal, now } = new TestPhone();
  saveNote(journal, TODAY, { rating: 2, text: 'Long day' }, now);
  saveDraft(journal, TODAY, { tagLabels: [], text: '' }, now);
  expect(getNote(journal, TODAY).rating).toBe(2);
});

test('toggling a tag leaves the rest of the note', () => {
  const phone = new TestPhone();
  phone.saveNote(TODAY, ['Coffee', 'Stress'], 'Deadline');
  toggleTag(phone.journal, TODAY, getNote(phone.journal, TODAY).tagIds[0], phone.now);
  expect(phone.getNoteContent(TODAY)).toEqual({ tagLabels: ['Stress'], text: 'Deadline' });
});

test('an exported note with the former `triedTip` field restores with its tag', async () => {
  const phone = new TestPhone();
  phone.saveNote(TODAY, ['Cool bedroom']);
  const file = JSON.parse(await phone.exportText());
  file.notes[0].triedTip = { tagId: file.tags[0].id, metric: 'deepMin' };
  phone.erase();
  await phone.restoreText(JSON.stringify(file));
  expect(phone.getNoteContent(TODAY).tagLabels).toEqual(['Cool bedroom']);
});
