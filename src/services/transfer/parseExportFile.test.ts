import { set } from 'es-toolkit/compat';
import { omit } from 'es-toolkit/object';
import { createPickedFile } from '../../../dev/FakeFileAccess';
import { createFilledPhone } from '../../../tests/logic/createFilledPhone';
import { readBackupText, TestPhone } from '../../../tests/logic/TestPhone';
import { readBackup } from './restore.service';

let exportText;

beforeAll(async () => {
  exportText = await (await createFilledPhone()).exportText();
});

function changeField(path, value) {
  return JSON.stringify(set(JSON.parse(exportText), path, value));
}

function sortKeys(_, value) {
  const isObject = value?.constructor === Object;
  return isObject
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => a.localeCompare(b)))
    : value;
}

describe('the same content is read from a file', () => {
  test.each([
    ['with a byte order mark', (text) => `\uFEFF${text}`],
    ['with CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['that is pretty-printed', (text) => JSON.stringify(JSON.parse(text), null, 4)],
    ['with sorted keys', (text) => JSON.stringify(JSON.parse(text), sortKeys)],
    ['with escaped characters', (text) => text.replace('é', '\\u00e9')],
    ['with an unknown key', () => changeField('comment', { author: ['me'] })],
    [
      'with segments in another order',
      () => changeField('segments', JSON.parse(exportText).segments.reverse()),
    ],
  ])('%s', async (_, rewrite) => {
    expect(await readBackupText(rewrite(exportText))).toEqual(await readBackupText(exportText));
  });
});

test('a file without the optional tables and fields is read', async () => {
  const phone = await TestPhone.createWithNights(['2026-03-10']);
  phone.saveNote('2026-03-10', ['Coffee']);
  const text = await phone.exportText();
  const file = omit(JSON.parse(text), [
    'manualNights',
    'exclusions',
    'inclusions',
    'acceptedChanges',
  ]);
  file.nights = file.nights.map((night) => omit(night, ['isManual', 'isPartial', 'naps']));
  file.notes = file.notes.map((note) => omit(note, ['rating']));
  expect(await readBackupText(JSON.stringify(file))).toEqual(await readBackupText(text));
});

test('a note that holds the replacement character is read', async () => {
  const phone = new TestPhone();
  phone.saveNote('2026-03-10', [], 'a\uFFFDb');
  expect((await readBackupText(await phone.exportText())).notes[0].text).toBe('a\uFFFDb');
});

describe('a file is refused', () => {
  test.each([
    ['when it is empty', () => '', 'This file is empty.'],
    ['when it is not JSON', () => 'date,hours\n2026-03-10,7', 'not UTF-8 JSON'],
    ['when text follows the JSON', () => `${exportText}{}`, 'not UTF-8 JSON'],
    ['when it is truncated', () => exportText.slice(0, 2000), 'This file is cut short.'],
    [
      'when only its last brace is missing',
      () => exportText.slice(0, -2),
      'This file is cut short.',
    ],
    ['when it holds ten million brackets', () => '['.repeat(1e7), 'not a Sleep Journal export'],
    ['when it is a list', () => '[{"version":1}]', 'This file is not a Sleep Journal export.'],
    [
      "when it is another program's",
      () => '{"version":3,"items":[]}',
      'This file is not a Sleep Journal export.',
    ],
    [
      'when its version is later',
      () => changeField('version', 2),
      'newer Sleep Journal (export version 2)',
    ],
    [
      'for its later version, although its rows differ and come first',
      () => '{"exportedAt":"","nights":[{"day":1}],"version":2}',
      'newer Sleep Journal (export version 2)',
    ],
  ])('%s', async (_, createText, expectedMessage) => {
    await expect(readBackupText(createText())).rejects.toThrow(expectedMessage);
  });

  test('when it was saved in another encoding', async () => {
    const file = createPickedFile(Buffer.from(exportText, 'latin1'));
    await expect(readBackup(file, () => {})).rejects.toThrow('not UTF-8 JSON');
  });

  test('when it is over 100 MB, without being read', async () => {
    const file = { sizeBytes: 100_000_001, readText: jest.fn(), close: jest.fn() };
    await expect(readBackup(file, () => {})).rejects.toThrow('larger than 100 MB');
    expect(file.readText).not.toHaveBeenCalled();
    expect(file.close).toHaveBeenCalled();
  });

  test.each([
    ['version', '1'],
    ['notes', undefined],
    ['exclusions', {}],
    ['nights[1].inBedStart', '10/03/2026'],
    ['nights[1].metrics.timeInBedMin', -5],
    ['nights[0].isManual', true],
    ['nights[0].id', '2026-03-10'],
    ['segments[2].stage', 'light'],
    ['segments[2].end', '2020-01-01T00:00:00Z'],
    ['segments[2].nightId', '2020-01-01'],
    ['heart[0].bpm', 0],
    ['notes[0].tagIds', ['missing']],
    ['notes[0].text', 'a'.repeat(281)],
    ['tags[0].label', ' '],
    ['manualNights[0].nightId', '2026-03-07T00:00'],
    ['exclusions[0].nightId', '2026-02-30'],
  ])('with a message that names the invalid %s', async (path, value) => {
    await expect(readBackupText(changeField(path, value))).rejects.toThrow(
      `This export is damaged: ${path} is missing or not valid.`,
    );
  });
});

test('reading stops when it is aborted', async () => {
  const controller = new AbortController();
  const file = createPickedFile(new TextEncoder().encode(exportText));
  await expect(readBackup(file, () => controller.abort(), controller.signal)).rejects.toThrow(
    'aborted',
  );
});
