import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { getLocales, type Locale } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { HOUR_MS } from '@/domain/time';

import { StorageWriteError } from '../storage/StorageWriteError';
import { expoFileAccess } from './expoFileAccess';
import type { PickedFile, ShareableFile } from './types';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../../tests/nodeFileSystem'));

const cacheDirectory = fileURLToPath(Paths.cache.uri);
const pickedCopyPath = path.join(cacheDirectory, 'DocumentPicker', 'copy.json');

function writeExport(...texts: string[]) {
  const file = expoFileAccess.createExportFile('journal.json');
  for (const text of texts) file.appendText(text);
  file.close();
  return file;
}

/** Returns the path that the share sheet receives for `file`. */
async function getSharedPath(file: ShareableFile): Promise<string> {
  await file.share();
  return fileURLToPath(jest.mocked(shareAsync).mock.lastCall![0]);
}

function printDiary(regionCode = 'DE') {
  jest.mocked(getLocales).mockReturnValue([{ regionCode } as Locale]);
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const printedPath = path.join(cacheDirectory, 'Print', '4F1C2B7E.pdf');
    fs.mkdirSync(path.dirname(printedPath), { recursive: true });
    fs.writeFileSync(printedPath, '%PDF');
    return { uri: pathToFileURL(printedPath).href, numberOfPages: 1 };
  });
  return expoFileAccess.createPdfFile('diary.pdf', '<p>Diary</p>');
}

async function pickFileWithText(text: string): Promise<PickedFile> {
  fs.mkdirSync(path.dirname(pickedCopyPath), { recursive: true });
  fs.writeFileSync(pickedCopyPath, text);
  const uri = pathToFileURL(pickedCopyPath).href;
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'journal.json', mimeType: 'application/octet-stream', lastModified: 0 }],
  });
  const file = await expoFileAccess.pickFile();
  if (!file) throw new Error('pickFile returned null');
  return file;
}

jest.useFakeTimers();
beforeEach(() => fs.mkdirSync(cacheDirectory, { recursive: true }));
afterEach(() => fs.rmSync(cacheDirectory, { recursive: true }));

describe('createExportFile', () => {
  test('appends text as UTF-8', async () => {
    const filePath = await getSharedPath(writeExport('{"note":', '"Café 😴"}'));

    expect(fs.readFileSync(filePath, 'utf8')).toBe('{"note":"Café 😴"}');
  });

  test('leaves a shared export of the same name intact', async () => {
    const filePath = await getSharedPath(writeExport('[1, 2, 3]'));
    jest.advanceTimersByTime(1000);
    writeExport('[]').discard();

    expect(fs.readFileSync(filePath, 'utf8')).toBe('[1, 2, 3]');
  });

  test.each([
    ['journal.json', 'application/json'],
    ['journal.csv', 'text/csv'],
  ])('shares %s as %s', async (fileName, mimeType) => {
    const file = expoFileAccess.createExportFile(fileName);
    file.close();
    await file.share();

    expect(jest.mocked(shareAsync).mock.lastCall?.[1]).toMatchObject({ mimeType });
  });

  test('deletes a discarded file', async () => {
    const file = writeExport('{');
    file.discard();

    expect(fs.existsSync(await getSharedPath(file))).toBe(false);
  });

  test('throws a refused write as a StorageWriteError', () => {
    const file = writeExport('{');

    expect(() => file.appendText('}')).toThrow(StorageWriteError);
  });

  test('tolerates a second close', () => {
    expect(writeExport('{}').close).not.toThrow();
  });
});

describe('createPdfFile', () => {
  test('shares the printed file under the given name', async () => {
    const filePath = await getSharedPath(await printDiary());

    expect([path.basename(filePath), fs.readFileSync(filePath, 'utf8')]).toEqual([
      'diary.pdf',
      '%PDF',
    ]);
  });

  test.each([
    ['US', { width: 612, height: 792 }],
    ['GB', { width: 595, height: 842 }],
  ])('uses the paper size of region %s', async (regionCode, expectedSize) => {
    await printDiary(regionCode);

    expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]).toMatchObject(expectedSize);
  });
});

describe('deleteExpiredFiles', () => {
  test.each([
    [23, true],
    [25, false],
  ])('after %i hours, an export exists: %p', async (hourCount, isExpected) => {
    const filePath = await getSharedPath(writeExport('{}'));
    jest.advanceTimersByTime(hourCount * HOUR_MS);
    expoFileAccess.deleteExpiredFiles();

    expect(fs.existsSync(filePath)).toBe(isExpected);
  });

  test('succeeds before the first export', () => {
    expect(expoFileAccess.deleteExpiredFiles).not.toThrow();
  });
});

describe('pickFile', () => {
  test('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFileAccess.pickFile()).toBeNull();
  });

  test('measures a file whose size the provider omits', async () => {
    const file = await pickFileWithText('"é"');
    file.close();

    expect(file.sizeBytes).toBe(4);
  });

  test("reads the text of the picker's copy", async () => {
    const file = await pickFileWithText('"é"');

    expect(await file.readText()).toBe('"é"');
  });

  test("deletes the picker's copy on close", async () => {
    (await pickFileWithText('{}')).close();

    expect(fs.existsSync(pickedCopyPath)).toBe(false);
  });

  test('closes a file whose copy is already deleted', async () => {
    const file = await pickFileWithText('{}');
    expoFileAccess.deleteTemporaryFiles();

    expect(file.close).not.toThrow();
  });
});

describe('deleteTemporaryFiles', () => {
  test('deletes exports, PDFs and picked copies, and no other cache file', async () => {
    await printDiary();
    jest.advanceTimersByTime(1000);
    writeExport('{}');
    const pickedFile = await pickFileWithText('{}');
    fs.writeFileSync(path.join(cacheDirectory, 'font.ttf'), '');
    expoFileAccess.deleteTemporaryFiles();

    expect(fs.readdirSync(cacheDirectory)).toEqual(['font.ttf']);
    pickedFile.close();
  });

  test('succeeds when there is nothing to delete', () => {
    expect(expoFileAccess.deleteTemporaryFiles).not.toThrow();
  });
});
