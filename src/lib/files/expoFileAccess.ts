import { once } from 'es-toolkit/function';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import { PAGE_MARGIN_PT } from '@/domain/diary/diaryStyle';
import { DAY_MS } from '@/domain/time';

import { runNativeWrite } from '../storage/StorageWriteError';
import type { ExportFile, FileAccess, PickedFile, ShareableFile } from './types';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache subdirectories into which expo-document-picker and expo-print write. */
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'Print'];
/** A share target, such as a cloud drive, can read the file long after the sheet has closed. */
const EXPORT_LIFETIME_MS = DAY_MS;

const SHARING_OPTIONS: Record<string, SharingOptions> = {
  '.csv': { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  '.json': { mimeType: 'application/json', UTI: 'public.json' },
  '.pdf': { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

const A4_SIZE_PT = { width: 595, height: 842 };
const LETTER_SIZE_PT = { width: 612, height: 792 };
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Each export has a directory of its own, named by its creation time. */
function createExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true });
  return directory;
}

function shareFile(file: File): Promise<void> {
  return shareAsync(file.uri, SHARING_OPTIONS[file.extension]);
}

function createExportFile(fileName: string): ExportFile {
  return runNativeWrite(fileName, () => {
    const file = new File(createExportDirectory(), fileName);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    const encoder = new TextEncoder();
    return {
      appendText: (text) => runNativeWrite(fileName, () => handle.writeBytes(encoder.encode(text))),
      close: once(() => runNativeWrite(fileName, () => handle.close())),
      discard: () => deleteIfExists(file),
      share: () => shareFile(file),
    };
  });
}

async function createPdfFile(fileName: string, html: string): Promise<ShareableFile> {
  const [{ regionCode }] = getLocales();
  const margin = PAGE_MARGIN_PT;
  const { uri } = await printToFileAsync({
    html,
    ...(LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER_SIZE_PT : A4_SIZE_PT),
    // iOS ignores the margin of `@page`, and Android ignores this option.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise scale the text by the phone's font size.
    textZoom: 100,
  });
  // expo-print names its file with a UUID, which the recipient would see.
  const file = runNativeWrite(fileName, () => new File(createExportDirectory(), fileName));
  await new File(uri).move(file);
  return { share: () => shareFile(file) };
}

function deleteLibraryDirectories(): void {
  for (const name of LIBRARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}

function deleteExpiredFiles(): void {
  deleteLibraryDirectories();
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  for (const entry of directory.exists ? directory.list() : []) {
    const isRecent = Math.abs(Date.now() - Number(entry.name)) < EXPORT_LIFETIME_MS;
    if (!isRecent) entry.delete();
  }
}

function deleteTemporaryFiles(): void {
  deleteLibraryDirectories();
  deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
}

async function pickFile(): Promise<PickedFile | null> {
  // Providers label JSON with many MIME types, so the picker does not filter by type.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;

  const copy = new File(asset.uri);
  return {
    // `asset.size` is absent when the provider does not report it.
    sizeBytes: copy.size,
    readText: () => copy.text(),
    close: () => deleteIfExists(copy),
  };
}

export const expoFileAccess: FileAccess = {
  createExportFile,
  createPdfFile,
  deleteExpiredFiles,
  deleteTemporaryFiles,
  pickFile,
};
