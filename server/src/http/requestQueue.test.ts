import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';

import { createRequestQueue } from './requestQueue.js';

describe('createRequestQueue', () => {
  it('handles at most `concurrency` requests at a time', async () => {
    const enqueue = createRequestQueue(2);
    let activeCount = 0;
    const countActiveRequests = async () => {
      const countAtStart = (activeCount += 1);
      await setImmediate();
      activeCount -= 1;
      return countAtStart;
    };

    const counts = await Promise.all(
      Array.from({ length: 6 }, () => enqueue(countActiveRequests)),
    );

    expect(Math.max(...counts)).toBe(2);
  });

  it('starts waiting requests in order of arrival', async () => {
    const enqueue = createRequestQueue(1);
    const startOrder: number[] = [];

    await Promise.all([1, 2, 3].map(id => enqueue(() => startOrder.push(id))));

    expect(startOrder).toEqual([1, 2, 3]);
  });

  it('continues after a request fails', async () => {
    const enqueue = createRequestQueue(1);

    await expect(
      enqueue(() => Promise.reject(new Error('Query failed'))),
    ).rejects.toThrow('Query failed');

    expect(await enqueue(() => 'handled')).toBe('handled');
  });
});
