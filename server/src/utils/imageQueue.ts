import sharp from 'sharp';

import { createOperationQueue } from './operationQueue.js';

// Each uploaded image is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/**
 * Runs the image operations of requests one at a time. A decoded image takes up to 100 MB,
 * so their number, not the number of requests, must bound the memory of the process.
 */
export const enqueueImageOperation = createOperationQueue(1);
