import type { Database } from '../../services/database';
import type { TimeSource } from '../../services/timeSource';
import { createYieldPoint } from '../createYieldPoint';

export interface ImportContext {
  database: Database;
  timeSource: Pick<TimeSource, 'getMonotonicMs'>;
  createId: () => string;
  /** Aborting it makes the operation reject and leaves the archive unchanged. */
  signal: AbortSignal;
}

/** Returns a yield point that rejects once `signal` is aborted. */
export function createAbortableYieldPoint({
  timeSource,
  signal,
}: ImportContext): () => Promise<void> {
  const yieldPoint = createYieldPoint(timeSource);
  return async () => {
    await yieldPoint();
    if (signal.aborted) {
      throw new Error('The PGN import was aborted');
    }
  };
}
