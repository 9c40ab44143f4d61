// React Native provides this global but not its type.
declare const performance: { now(): number };

/**
 * Returns a function that gives the time in epoch milliseconds. It starts at `initialTime` or later and
 * follows the phone's clock forward. While that clock is behind, it counts on with `performance.now`,
 * which cannot be set but may stop while the phone sleeps.
 */
export function createMonotonicClock(initialTime: number): () => number {
  let offsetMs = initialTime - performance.now();
  return () => {
    const uptimeMs = performance.now();
    offsetMs = Math.max(offsetMs, Date.now() - uptimeMs);
    return Math.round(uptimeMs + offsetMs);
  };
}
