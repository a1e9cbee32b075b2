import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { expoFileAccess } from './expoFileAccess';
import type { PickedFile } from './types';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../../tests/nodeFileSystem'));

const cacheDirectory = fileURLToPath(Paths.cache.uri);
const exportPath = path.join(cacheDirectory, 'exports', 'journal.json');
const pickedCopyPath = path.join(cacheDirectory, 'DocumentPicker', 'copy.json');

function writeExport(...texts: string[]) {
  const file = expoFileAccess.createExportFile('journal.json');
  for (const text of texts) file.appendText(text);
  file.close();
  return file;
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

beforeEach(() => fs.mkdirSync(cacheDirectory, { recursive: true }));
afterEach(() => fs.rmSync(cacheDirectory, { recursive: true }));

describe('createExportFile', () => {
  test('appends text as UTF-8', () => {
    writeExport('{"note":', '"Café 😴"}');

    expect(fs.readFileSync(exportPath, 'utf8')).toBe('{"note":"Café 😴"}');
  });

  test('replaces a longer export of the same name', () => {
    writeExport('[1, 2, 3]');
    writeExport('[]');

    expect(fs.readFileSync(exportPath, 'utf8')).toBe('[]');
  });

  test('shares the file as JSON', async () => {
    await writeExport('{}').share();

    expect(shareAsync).toHaveBeenCalledWith(pathToFileURL(exportPath).href, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  test('tolerates a second close', () => {
    expect(writeExport('{}').close).not.toThrow();
  });
});

describe('pickFile', () => {
  test('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFileAccess.pickFile()).toBeNull();
  });

  test('offers files of every MIME type', async () => {
    (await pickFileWithText('{}')).close();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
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
  test('deletes exports and picked copies, and no other cache file', async () => {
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
