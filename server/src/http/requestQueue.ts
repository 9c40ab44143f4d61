export type RequestQueue = <Result>(
  handleRequest: () => Result | Promise<Result>,
) => Promise<Result>;

/** Handles at most `concurrency` requests at a time, and the others in order of arrival. */
export function createRequestQueue(concurrency: number): RequestQueue {
  const waitingCallbacks: (() => void)[] = [];
  let activeCount = 0;

  return async handleRequest => {
    if (activeCount < concurrency) {
      activeCount += 1;
    } else {
      await new Promise<void>(resolve => waitingCallbacks.push(resolve));
    }
    try {
      return await handleRequest();
    } finally {
      const startNext = waitingCallbacks.shift();
      if (startNext) {
        startNext();
      } else {
        activeCount -= 1;
      }
    }
  };
}
