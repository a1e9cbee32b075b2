/** Receives the finished fraction of a long task, in 0..1. */
export type OnProgress = (fraction: number) => void;

/** Ends the current task, so that the UI can handle input and render. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Passes `items` to `processBatch` in batches of `batchSize`, and yields to the UI after each. */
export async function processInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  processBatch: (batch: Item[]) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    processBatch(items.slice(start, start + batchSize));
    await yieldToUi();
  }
}
