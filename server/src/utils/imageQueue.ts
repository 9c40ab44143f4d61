import sharp from 'sharp';

// Each uploaded image is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

let queueTail: Promise<unknown> = Promise.resolve();

/**
 * Runs the image operations of requests one at a time. A decoded image takes up to 100 MB,
 * so their number, not the number of requests, must bound the memory of the process.
 */
export function enqueueImageOperation<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  const result = queueTail.then(operation);
  queueTail = result.catch(() => undefined);
  return result;
}
