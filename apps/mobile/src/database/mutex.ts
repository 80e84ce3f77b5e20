export type RunExclusively = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in the order of the calls. It is not reentrant. */
export function createMutex(): RunExclusively {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the failure through `result`.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
