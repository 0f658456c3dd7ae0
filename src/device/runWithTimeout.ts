/** Settles as `task` does, or rejects and aborts its `signal` after `timeoutMs`. */
export function runWithTimeout<Result>(
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => {
      reject(new Error(`The task did not complete within timeoutMs ${timeoutMs}`));
      controller.abort();
    }, timeoutMs);
    task(controller.signal)
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}
