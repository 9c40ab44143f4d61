type OperationQueue = <Result>(
  operation: () => Result | Promise<Result>,
) => Promise<Result>;

/** Runs at most `concurrency` operations at a time, and the others in order of arrival. */
export function createOperationQueue(concurrency: number): OperationQueue {
  const waitingCallbacks: (() => void)[] = [];
  let activeCount = 0;

  return async operation => {
    if (activeCount < concurrency) {
      activeCount += 1;
    } else {
      await new Promise<void>(resolve => waitingCallbacks.push(resolve));
    }
    try {
      return await operation();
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
