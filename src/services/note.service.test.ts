import { listRecentDates, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import { getNightReview } from './night.service';
import { deleteNote, getNote, saveNote, startTipTrial } from './note.service';

const TOMORROW = '2026-03-11';
const TRIAL = { tagLabel: 'Cool bedroom', metric: 'deepMin' };

test('a saved note is trimmed and survives a relaunch', () => {
  const phone = new TestPhone();
  phone.saveNote(TODAY, ['Coffee', 'coffee', '昼寝'], ' Long day ');
  phone.relaunch();
  expect(phone.getNoteContent(TODAY)).toEqual({ tagLabels: ['Coffee', '昼寝'], text: 'Long day' });
});

test('saving a note changes the reading at once', async () => {
  const phone = await TestPhone.createWithNights([TODAY]);
  expect(getNightReview(phone.view, TODAY).reading.paragraph).not.toContain('Coffee');
  phone.saveNote(TODAY, ['Coffee']);
  expect(getNightReview(phone.view, TODAY).reading.paragraph).toContain(
    'You tagged this night Coffee.',
  );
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

test("a tip trial adds its tag to tonight's note", () => {
  const phone = new TestPhone();
  phone.saveNote(TOMORROW, ['Coffee'], 'Espresso at 4');
  startTipTrial(phone.journal, TOMORROW, TRIAL, phone.now);
  expect(phone.getNoteContent(TOMORROW)).toEqual({
    tagLabels: ['Coffee', 'Cool bedroom'],
    text: 'Espresso at 4',
  });
});

test("the next night's reading follows a tip trial up", async () => {
  const phone = await TestPhone.createWithNights(listRecentDates(8));
  startTipTrial(phone.journal, TOMORROW, TRIAL, phone.now);
  phone.advanceDays(1);
  phone.setWatchNights([...listRecentDates(8), TOMORROW]);
  await phone.sync();
  expect(getNightReview(phone.view, TOMORROW).reading.paragraph).toContain(
    'You tried “Cool bedroom” and got 1 hour of deep sleep (the same as usual)',
  );
});

test('editing the text keeps a tip trial', () => {
  const phone = new TestPhone();
  startTipTrial(phone.journal, TOMORROW, TRIAL, phone.now);
  phone.saveNote(TOMORROW, ['Cool bedroom'], 'Window open');
  expect(getNote(phone.journal, TOMORROW).triedTip.metric).toBe('deepMin');
});

test("removing the tip's tag ends the trial", () => {
  const { journal, now } = new TestPhone();
  startTipTrial(journal, TOMORROW, TRIAL, now);
  saveNote(journal, TOMORROW, { tagIds: [], text: 'Too cold' }, now);
  expect(getNote(journal, TOMORROW).triedTip).toBeNull();
});
