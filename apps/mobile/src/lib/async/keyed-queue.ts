type EnqueueTask = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Tasks with the same key run one at a time, in order. A rejected task does not stop the next. */
export function createKeyedQueue(): EnqueueTask {
  const lastTasks = new Map<string, Promise<unknown>>();
  return (key, task) => {
    const result = (lastTasks.get(key) ?? Promise.resolve()).then(task);
    const settledTask = Promise.allSettled([result]).then(() => {
      if (lastTasks.get(key) === settledTask) lastTasks.delete(key);
    });
    lastTasks.set(key, settledTask);
    return result;
  };
}
