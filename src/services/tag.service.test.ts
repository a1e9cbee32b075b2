import { getPastDate, listRecentDates, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import {
  createStarterTags,
  deleteTag,
  findOrCreateTag,
  getTagUsage,
  listTags,
  listTagsByRecentUse,
  renameTag,
} from './tag.service';

function listLabels({ journal }) {
  return listTags(journal).map(({ label }) => label);
}

function createTaggedPhone() {
  const phone = new TestPhone();
  phone.saveNote('2026-03-08', ['Coffee']);
  phone.saveNote('2026-03-09', ['Coffee', 'Stress'], 'Deadline');
  phone.saveNote('2026-03-10', ['Stress']);
  return { phone, coffee: listTags(phone.journal)[0] };
}

test('starter tags are listed in order of creation', () => {
  const phone = new TestPhone();
  createStarterTags(phone.journal, phone.now);
  expect(listLabels(phone)).toEqual([
    'Coffee',
    'Phone in bed',
    'Alcohol',
    'Late meal',
    'Exercise',
    'Stress',
  ]);
});

test('a journal that has tags gets no starter tags', () => {
  const { phone } = createTaggedPhone();
  createStarterTags(phone.journal, phone.now);
  expect(listLabels(phone)).toEqual(['Coffee', 'Stress']);
});

test('an existing label in another case finds its tag', () => {
  const { phone, coffee } = createTaggedPhone();
  expect(findOrCreateTag(phone.journal, ' COFFEE ', phone.now)).toEqual(coffee);
});

test('a renamed tag shows its new label in notes', () => {
  const { phone, coffee } = createTaggedPhone();
  renameTag(phone.journal, coffee, 'Caffeine');
  expect(phone.getNoteContent('2026-03-08').tagLabels).toEqual(['Caffeine']);
});

test('a tag can be renamed to its own label in another case', () => {
  const { phone, coffee } = createTaggedPhone();
  renameTag(phone.journal, coffee, 'coffee');
  expect(listLabels(phone)).toEqual(['coffee', 'Stress']);
});

test("a tag cannot take another tag's label", () => {
  const { phone, coffee } = createTaggedPhone();
  expect(() => renameTag(phone.journal, coffee, 'stress')).toThrow(RangeError);
});

test("a tag's uses are counted by night", () => {
  const { phone, coffee } = createTaggedPhone();
  expect(getTagUsage(phone.view, coffee.id)).toEqual({ nightCount: 2, hasOlderNotes: false });
});

test('tags are offered by use in the last 60 days, then by latest use', () => {
  const phone = new TestPhone();
  for (const dayCount of [60, 61, 62]) phone.saveNote(getPastDate(dayCount), ['Old']);
  phone.saveNote(getPastDate(5), ['Earlier', 'Twice']);
  phone.saveNote(getPastDate(4), ['Twice']);
  phone.saveNote(getPastDate(1), ['Latest']);
  const labels = listTagsByRecentUse(phone.view, TODAY).map(({ label }) => label);
  expect(labels).toEqual(['Twice', 'Latest', 'Earlier', 'Old']);
});

test('tag queries read as many notes from three years as from one', () => {
  const readCounts = [365, 1095].map((dayCount) => {
    const phone = new TestPhone();
    for (const date of listRecentDates(dayCount)) phone.saveNote(date, ['Coffee']);
    const getRow = jest.spyOn(phone.journal.tables.notes, 'getRow');
    getTagUsage(phone.view, listTagsByRecentUse(phone.view, TODAY)[0].id);
    return getRow.mock.calls.length;
  });
  expect(readCounts[1]).toBe(readCounts[0]);
});

describe('a stored label without a visible character', () => {
  function createPhoneWithInvisibleLabel() {
    const phone = new TestPhone();
    phone.journal.tables.tags.setRow('blank', { id: 'blank', label: '\u2060', createdAt: 0 });
    phone.saveNote(TODAY, ['\u2060'], 'Kept');
    return phone;
  }

  test('can still be saved in a note', () => {
    expect(createPhoneWithInvisibleLabel().getNoteContent(TODAY).tagLabels).toEqual(['\u2060']);
  });

  test('is restored', async () => {
    const newPhone = new TestPhone();
    await newPhone.restoreText(await createPhoneWithInvisibleLabel().exportText());
    expect(newPhone.getNoteContent(TODAY)).toEqual({ tagLabels: ['\u2060'], text: 'Kept' });
  });
});

test('deleting a tag removes it from every note, and a note that held nothing else', async () => {
  const { phone, coffee } = createTaggedPhone();
  await deleteTag(phone.journal, coffee.id);
  expect(phone.journal.tables.notes.listIds()).toEqual(['2026-03-09', '2026-03-10']);
  expect(phone.getNoteContent('2026-03-09')).toEqual({ tagLabels: ['Stress'], text: 'Deadline' });
});
