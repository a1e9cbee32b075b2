import type { ExportFile, FileAccess, PickedFile, ShareableFile } from '@/lib/files/types';
import { StorageWriteError } from '@/lib/storage/StorageWriteError';

/** Keeps export files in memory. */
export class FakeFileAccess implements FileAccess {
  /** The pieces of each export file, by file name. */
  readonly exportFiles = new Map<string, string[]>();
  readonly sharedFileNames: string[] = [];
  isDiskFull = false;
  /** Stands in for the document picker. Null is a cancelled pick. */
  chooseBytes: () => Promise<Uint8Array | null> = async () => null;
  /** Stands in for the share sheet. */
  onShare: (fileName: string, pieces: string[]) => void = () => {};

  createExportFile(fileName: string): ExportFile {
    const pieces: string[] = [];
    this.exportFiles.delete(fileName);
    this.exportFiles.set(fileName, pieces);
    return {
      appendText: (text) => {
        if (this.isDiskFull) throw new StorageWriteError(`No space left to write ${fileName}`);
        pieces.push(text);
      },
      close: () => {},
      discard: () => void this.exportFiles.delete(fileName),
      share: async () => {
        this.sharedFileNames.push(fileName);
        this.onShare(fileName, pieces);
      },
    };
  }

  /** The file holds `html`, because only a phone or a browser can print it. */
  async createPdfFile(fileName: string, html: string): Promise<ShareableFile> {
    const file = this.createExportFile(fileName);
    file.appendText(html);
    return file;
  }

  /** Files in memory never expire. */
  deleteExpiredFiles(): void {}

  deleteTemporaryFiles(): void {
    this.exportFiles.clear();
  }

  async pickFile(): Promise<PickedFile | null> {
    const bytes = await this.chooseBytes();
    return bytes && createPickedFile(bytes);
  }

  /** Returns the text of the latest export file. */
  getExportText(): string {
    const pieces = [...this.exportFiles.values()].pop();
    if (!pieces) throw new Error('Expected an export file, found none');
    return pieces.join('');
  }
}

export function createPickedFile(bytes: Uint8Array): PickedFile {
  return {
    sizeBytes: bytes.length,
    readText: async () => new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes),
    close: () => {},
  };
}
