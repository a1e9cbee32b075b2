import type { ZodType } from 'zod';
import type { KeyValueStore } from './types';

export interface TableOptions<Row> {
  /** The prefix of the table's keys in its store. */
  name: string;
  schema: ZodType<Row>;
  /** For rows that hold their own id. A row stored under another id is unreadable. */
  getRowId?: (row: Row) => string;
  /** Keeps parsed rows in memory. For small rows that are read often. */
  isCached: boolean;
  getStoreForRead: () => KeyValueStore;
  getStoreForWrite: () => KeyValueStore;
  onUnreadableRow: () => void;
}

/** Rows of one type, each stored as JSON under its own key and validated on read. */
export class Table<Row> {
  private readonly cache = new Map<string, Row | undefined>();
  private readonly prefix: string;

  constructor(private readonly options: TableOptions<Row>) {
    this.prefix = `${options.name}:`;
  }

  /** Returns undefined for a missing row and for an unreadable one, which stays in the store. */
  getRow(id: string): Row | undefined {
    if (this.cache.has(id)) return this.cache.get(id);
    const row = this.readRow(id);
    if (this.options.isCached) this.cache.set(id, row);
    return row;
  }

  /** True for an unreadable row too. */
  hasRow(id: string): boolean {
    return this.getText(id) !== undefined;
  }

  /** True when writing `row` would change nothing. */
  isRowStored(id: string, row: Row): boolean {
    const text = this.getText(id);
    return text !== undefined && text === JSON.stringify(row);
  }

  setRow(id: string, row: Row): void {
    this.options.getStoreForWrite().setString(this.prefix + id, JSON.stringify(row));
    if (this.options.isCached) this.cache.set(id, row);
  }

  removeRow(id: string): void {
    if (this.hasRow(id)) this.options.getStoreForWrite().removeKey(this.prefix + id);
    this.cache.delete(id);
  }

  /** Returns the ids, sorted. Its cost grows with the size of the store. */
  listIds(): string[] {
    return this.options
      .getStoreForRead()
      .listKeys()
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length))
      .sort();
  }

  private getText(id: string): string | undefined {
    return this.options.getStoreForRead().getString(this.prefix + id);
  }

  private readRow(id: string): Row | undefined {
    const text = this.getText(id);
    if (text === undefined) return undefined;
    const row = this.parseRow(text);
    if (row !== undefined && (this.options.getRowId?.(row) ?? id) === id) return row;
    this.options.onUnreadableRow();
    return undefined;
  }

  private parseRow(text: string): Row | undefined {
    try {
      return this.options.schema.parse(JSON.parse(text));
    } catch {
      return undefined;
    }
  }
}

/** The row id in a table that holds one row. */
export const ONLY_ROW = 'current';
