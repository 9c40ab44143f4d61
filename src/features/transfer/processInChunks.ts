import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

/**
 * Calls `processChunk` for consecutive slices of `items`, and lets the screen draw between them.
 * `onProgress` receives the fraction that is done.
 */
export async function processInChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
  processChunk: (chunk: Item[]) => void | Promise<void>,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += chunkSize) {
    if (offset > 0) {
      await yieldToEventLoop();
    }
    await processChunk(items.slice(offset, offset + chunkSize));
    onProgress?.(Math.min(1, (offset + chunkSize) / items.length));
  }
}
