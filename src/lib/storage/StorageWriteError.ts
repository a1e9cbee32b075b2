/** The phone refused a write, most likely for lack of space. */
export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';
}

/** Runs a native `write` to `fileName`, and throws its failure as a `StorageWriteError`. */
export function runNativeWrite<Result>(fileName: string, write: () => Result): Result {
  try {
    return write();
  } catch (cause) {
    throw new StorageWriteError(`Cannot write to file "${fileName}"`, { cause });
  }
}
