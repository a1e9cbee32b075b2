export interface ExportFile {
  /** Appends `text` as UTF-8. Throws when the write fails. */
  appendText(text: string): void;
  close(): void;
  /** Opens the share sheet for the closed file. */
  share(): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  /** Decodes the whole file as UTF-8. A byte order mark and invalid bytes can pass through. */
  readText(): Promise<string>;
  /** Deletes any copy that the picker made. */
  close(): void;
}

export interface FileAccess {
  createExportFile(fileName: string): ExportFile;
  /** Deletes every export file, and every copy of a picked file, in the app's own directories. */
  deleteTemporaryFiles(): void;
  /** Shows the document picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
