export interface Logger {
  /** `message` names the operation that failed. It never holds a health value, a note or a tag. */
  logError(message: string, cause: unknown): void;
}
