type EnqueueOperation = <Result>(
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Runs operations one at a time, in order. A rejection reaches only its own caller. */
export function createOperationQueue(): EnqueueOperation {
  let queueTail: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  };
}
