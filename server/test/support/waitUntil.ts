import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls until `checkCondition` is true. A rejection counts as false. */
export async function waitUntil(
  description: string,
  checkCondition: () => Promise<boolean> | boolean,
  timeoutMs = 45_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (
    !(await Promise.resolve()
      .then(checkCondition)
      .catch(() => false))
  ) {
    if (Date.now() > deadline) {
      throw new Error(
        `Timed out after ${timeoutMs} ms waiting until ${description}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
