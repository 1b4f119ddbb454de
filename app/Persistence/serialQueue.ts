/** Starts `operation` once every operation enqueued before it has settled. */
export type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    // The caller receives the rejection. The queue keeps neither the result nor the error.
    lastOperation = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
