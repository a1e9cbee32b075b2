import type { ExportFile, ExportFileFactory, ShareableFile } from '@/lib/files/types';

/** Creates `fileName` and passes it to `write`. A failure leaves no file. */
export async function writeExportFile(
  files: ExportFileFactory,
  fileName: string,
  write: (file: ExportFile) => Promise<void>,
): Promise<ShareableFile> {
  const file = files.createExportFile(fileName);
  try {
    await write(file).finally(() => file.close());
  } catch (error) {
    file.discard();
    throw error;
  }
  return file;
}
