import { once } from 'es-toolkit/function';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportFile, FileAccess, PickedFile } from './types';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache subdirectory into which expo-document-picker copies a file on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// The file outlives the share sheet, because an Android app reads it after the sheet has closed.
function createExportFile(fileName: string): ExportFile {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  return {
    appendText: (text) => handle.writeBytes(encoder.encode(text)),
    close: once(() => handle.close()),
    share: () => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }),
  };
}

function deleteTemporaryFiles(): void {
  deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
  deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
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

export const expoFileAccess: FileAccess = { createExportFile, deleteTemporaryFiles, pickFile };
