import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';

import { createOperationQueue } from './operationQueue.js';

describe('createOperationQueue', () => {
  it('runs at most `concurrency` operations at a time', async () => {
    const enqueue = createOperationQueue(2);
    let activeCount = 0;
    const countActiveOperations = async () => {
      const countAtStart = (activeCount += 1);
      await setImmediate();
      activeCount -= 1;
      return countAtStart;
    };

    const counts = await Promise.all(
      Array.from({ length: 6 }, () => enqueue(countActiveOperations)),
    );

    expect(Math.max(...counts)).toBe(2);
  });

  it('starts waiting operations in order of arrival', async () => {
    const enqueue = createOperationQueue(1);
    const startOrder: number[] = [];

    await Promise.all([1, 2, 3].map(id => enqueue(() => startOrder.push(id))));

    expect(startOrder).toEqual([1, 2, 3]);
  });

  it('continues after an operation fails', async () => {
    const enqueue = createOperationQueue(1);

    await expect(
      enqueue(() => Promise.reject(new Error('Query failed'))),
    ).rejects.toThrow('Query failed');

    expect(await enqueue(() => 'handled')).toBe('handled');
  });
});
