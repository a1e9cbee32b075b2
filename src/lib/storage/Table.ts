import type { ZodType } from 'zod';
import type { Generation } from './Generation';
import type { FileName, StorageFile } from './types';

/** The row id in a table that holds one row. */
export const SINGLETON_ROW_ID = 'current';

export interface TableDefinition<Row> {
  fileName: FileName;
  /** A row's key is `<keyPrefix>:<id>`. */
  keyPrefix: string;
  schema: ZodType<Row>;
  /** For rows that hold their own id. A row stored under another id is unreadable. */
  idField?: keyof Row;
}

/** Rows of one type, each stored as JSON under its own key and validated on read. */
export class Table<Row> {
  private ids: Set<string> | null = null;
  private readonly listeners: ((id: string) => void)[] = [];

  constructor(
    private readonly generation: Generation,
    private readonly definition: TableDefinition<Row>,
    private readonly onUnreadableRow: (key: string, cause: unknown) => void,
  ) {}

  /** Returns undefined for a missing row and for an unreadable one, which stays in the file. */
  getRow(id: string): Row | undefined {
    const text = this.file.getString(this.getKey(id));
    if (text === undefined) return undefined;
    const { schema, idField } = this.definition;
    try {
      const row = schema.parse(JSON.parse(text));
      if (idField && row[idField] !== id) throw new Error('The row id differs from its key');
      return row;
    } catch (error) {
      this.onUnreadableRow(this.getKey(id), error);
      return undefined;
    }
  }

  /** True for an unreadable row too. */
  hasRow(id: string): boolean {
    return this.file.getString(this.getKey(id)) !== undefined;
  }

  /** True when writing `row` would change nothing. */
  isRowStored(id: string, row: Row): boolean {
    return this.file.getString(this.getKey(id)) === JSON.stringify(row);
  }

  setRow(id: string, row: Row): void {
    this.generation.prepareWrite();
    this.file.setString(this.getKey(id), JSON.stringify(row));
    this.ids?.add(id);
    for (const listener of this.listeners) listener(id);
  }

  removeRow(id: string): void {
    if (!this.hasRow(id)) return;
    this.generation.prepareWrite();
    this.file.removeKey(this.getKey(id));
    this.ids?.delete(id);
    for (const listener of this.listeners) listener(id);
  }

  /** Returns the ids, sorted, those of unreadable rows too. The file is listed once per launch. */
  listIds(): string[] {
    const prefix = this.getKey('');
    this.ids ??= new Set(
      this.file
        .listKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    );
    return [...this.ids].sort();
  }

  /** Returns every readable row. For a table that stays small. */
  listRows(): Row[] {
    return this.listIds().flatMap((id) => this.getRow(id) ?? []);
  }

  /** Calls `listener` with the id of each row that is written or removed. */
  subscribe(listener: (id: string) => void): void {
    this.listeners.push(listener);
  }

  private get file(): StorageFile {
    return this.generation.getFile(this.definition.fileName);
  }

  private getKey(id: string): string {
    return `${this.definition.keyPrefix}:${id}`;
  }
}
