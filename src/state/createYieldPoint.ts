import type { TimeSource } from '../services/timeSource';

const TIME_SLICE_MS = 50;

/**
 * Returns a function for a long loop to await on each iteration. Once per time slice it yields to
 * the event loop, so that React can render progress and handle touches.
 */
export function createYieldPoint(
  timeSource: Pick<TimeSource, 'getMonotonicMs'>,
): () => Promise<void> {
  let sliceStartMs = timeSource.getMonotonicMs();
  return async () => {
    if (timeSource.getMonotonicMs() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = timeSource.getMonotonicMs();
    }
  };
}
