import { setTimeout } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';

import { mapConcurrently } from './concurrency.js';

describe('mapConcurrently', () => {
  it('returns the results in the order of the items', async () => {
    expect(
      await mapConcurrently([9, 1, 5], 2, delay => setTimeout(delay, delay)),
    ).toEqual([9, 1, 5]);
  });

  it('keeps at most `concurrency` calls pending', async () => {
    let pendingCount = 0;

    const pendingCounts = await mapConcurrently(
      [1, 2, 3, 4, 5],
      2,
      async () => {
        const countAtStart = ++pendingCount;
        await setTimeout(1);
        pendingCount--;
        return countAtStart;
      },
    );

    expect(Math.max(...pendingCounts)).toBe(2);
  });
});
