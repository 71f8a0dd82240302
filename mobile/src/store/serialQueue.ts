/** Runs `task` after every earlier task has settled. */
export type SerialQueue = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
