import type { Logger } from '@/lib/logger/types';

/** Keeps the logged errors in memory. */
export class FakeLogger implements Logger {
  readonly entries: { message: string; cause: unknown }[] = [];
  onError: Logger['logError'] = () => {};

  logError(message: string, cause: unknown): void {
    this.entries.push({ message, cause });
    this.onError(message, cause);
  }
}
