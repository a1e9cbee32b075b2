import type { ExportFile, FileAccess, PickedFile } from '@/lib/files/types';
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
    this.exportFiles.set(fileName, pieces);
    return {
      appendText: (text) => {
        if (this.isDiskFull) throw new StorageWriteError(`No space left to write ${fileName}`);
        pieces.push(text);
      },
      close: () => {},
      share: async () => {
        this.sharedFileNames.push(fileName);
        this.onShare(fileName, pieces);
      },
    };
  }

  deleteTemporaryFiles(): void {
    this.exportFiles.clear();
  }

  async pickFile(): Promise<PickedFile | null> {
    const bytes = await this.chooseBytes();
    return bytes && createPickedFile(bytes);
  }

  /** Returns the text of the only export file. */
  getExportText(): string {
    const [pieces, ...others] = this.exportFiles.values();
    if (!pieces || others.length > 0) {
      throw new Error(`Expected 1 export file, found ${this.exportFiles.size}`);
    }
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
