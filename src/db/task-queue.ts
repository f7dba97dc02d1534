export type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one after another, whether or not the earlier ones failed. */
export function createTaskQueue(): Enqueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
