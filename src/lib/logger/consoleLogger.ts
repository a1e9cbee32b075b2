import type { Logger } from './types';

/** Writes to the device's console only. Nothing is stored or sent. */
export const consoleLogger: Logger = {
  logError: (message, cause) => console.warn(`${message}: ${describeCause(cause)}`),
};

function describeCause(cause: unknown): string {
  // Any other value could be the user's data.
  if (!(cause instanceof Error)) return `a thrown ${typeof cause}`;
  // The message of a JSON syntax error quotes the parsed text.
  if (cause instanceof SyntaxError) return cause.name;
  const description = cause.stack ?? `${cause.name}: ${cause.message}`;
  return cause.cause ? `${description}\nCaused by ${describeCause(cause.cause)}` : description;
}
