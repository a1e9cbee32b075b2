import { TestPhone } from '../../tests/logic/TestPhone';
import {
  countTaggedNights,
  createStarterTags,
  deleteTag,
  findOrCreateTag,
  listTags,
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

test("a tag's uses are counted by night", async () => {
  const { phone, coffee } = createTaggedPhone();
  expect(await countTaggedNights(phone.journal, coffee.id)).toBe(2);
});

test('deleting a tag removes it from every note, and a note that held nothing else', async () => {
  const { phone, coffee } = createTaggedPhone();
  await deleteTag(phone.journal, coffee.id);
  expect(phone.journal.tables.notes.listIds()).toEqual(['2026-03-09', '2026-03-10']);
  expect(phone.getNoteContent('2026-03-09')).toEqual({ tagLabels: ['Stress'], text: 'Deadline' });
});
