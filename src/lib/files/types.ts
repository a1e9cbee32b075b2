export interface ShareableFile {
  /** Opens the share sheet. Neither platform reports whether the user shared or cancelled. */
  share(): Promise<void>;
}

export interface ExportFile extends ShareableFile {
  /** Appends `text` as UTF-8. Throws a `StorageWriteError` when the write fails. */
  appendText(text: string): void;
  /** Precedes `share`. */
  close(): void;
  /** Deletes the closed file. */
  discard(): void;
}

export interface PickedFile {
  sizeBytes: number;
  /** Decodes the whole file as UTF-8. A byte order mark and invalid bytes can pass through. */
  readText(): Promise<string>;
  /** Deletes any copy that the picker made. */
  close(): void;
}

export interface FileAccess {
  /** `fileName` ends in `.json` or `.csv`. An earlier file of the same name stays intact. */
  createExportFile(fileName: string): ExportFile;
  /** Prints `html` on the paper size of the phone's region. */
  createPdfFile(fileName: string, html: string): Promise<ShareableFile>;
  /** As `deleteTemporaryFiles`, but keeps the last day's exports, which a share target may read. */
  deleteExpiredFiles(): void;
  /** Deletes every export file, and every copy of a picked file, in the app's own directories. */
  deleteTemporaryFiles(): void;
  /** Shows the document picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export type ExportFileFactory = Pick<FileAccess, 'createExportFile'>;
