/**
 * Returns a function that runs operations one at a time, in call order. Native
 * modules use thread pools, on which an older write could finish last.
 */
export function createSerialQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return <Result>(operation: () => Promise<Result>): Promise<Result> => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
