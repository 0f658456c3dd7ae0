/**
 * Returns a function that requests a run of `task`, which must not reject. A run starts after the
 * caller has returned and the previous run has ended. All requests made until then share it.
 */
export function coalesceCalls(task: () => Promise<void>): () => void {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(() => {
        isRunQueued = false;
        return task();
      });
    }
  };
}
