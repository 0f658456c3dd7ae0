import type * as Iap from 'expo-iap';

import { runWithTimeout } from '../runWithTimeout';

const STORE_TIMEOUT_MS = 15_000;

type CallStore = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that connects, then runs `task` with a timeout. A failure forces a reconnect. */
export function createStoreConnection(iap: Pick<typeof Iap, 'initConnection'>): CallStore {
  let connection: Promise<boolean> | null = null;
  return async (task) => {
    try {
      return await runWithTimeout(STORE_TIMEOUT_MS, async () => {
        connection ??= iap.initConnection();
        if (!(await connection)) {
          throw new Error('initConnection returned false');
        }
        return task();
      });
    } catch (error) {
      connection = null;
      throw error;
    }
  };
}
