type RunningTask = { promise: Promise<void>; controller: AbortController; callerCount: number };

export type SharedTasks = {
  /** Starts the task for `key`, or joins the running one. It is aborted once every caller has aborted. */
  runTask: (
    key: string,
    startTask: (signal: AbortSignal) => Promise<void>,
    callerSignal?: AbortSignal,
  ) => Promise<void>;
  abortAllTasks: () => void;
};

/** Keeps at most one task running per key. */
export function createSharedTasks(): SharedTasks {
  const runningTasks = new Map<string, RunningTask>();

  function getOrStartTask(
    key: string,
    startTask: (signal: AbortSignal) => Promise<void>,
  ): RunningTask {
    const runningTask = runningTasks.get(key);
    if (runningTask && !runningTask.controller.signal.aborted) return runningTask;

    const controller = new AbortController();
    const promise = startTask(controller.signal).finally(() => {
      if (runningTasks.get(key)?.controller === controller) runningTasks.delete(key);
    });
    const task = { promise, controller, callerCount: 0 };
    runningTasks.set(key, task);
    return task;
  }

  return {
    runTask(key, startTask, callerSignal) {
      if (callerSignal?.aborted) return Promise.resolve();

      const task = getOrStartTask(key, startTask);
      task.callerCount += 1;
      callerSignal?.addEventListener("abort", () => {
        task.callerCount -= 1;
        // An effect that re-runs aborts and rejoins in one tick, which must not restart the task.
        void Promise.resolve().then(() => {
          if (task.callerCount === 0) task.controller.abort();
        });
      });
      return task.promise;
    },

    abortAllTasks() {
      for (const task of runningTasks.values()) task.controller.abort();
    },
  };
}
