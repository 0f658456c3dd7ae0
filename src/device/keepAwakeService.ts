import type * as KeepAwake from 'expo-keep-awake';

import type { KeepAwakeService } from '../services/deviceStatus';
import { createTaskQueue } from '../storage/createTaskQueue';

const LOCK_TAG = 'chess-clock';

export function createKeepAwakeService(
  keepAwake: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>,
): KeepAwakeService {
  const enqueueTask = createTaskQueue();
  let isLockHeld = false;

  async function updateLock(isEnabled: boolean): Promise<void> {
    if (isEnabled === isLockHeld) {
      return;
    }
    if (isEnabled) {
      await keepAwake.activateKeepAwakeAsync(LOCK_TAG);
    } else {
      await keepAwake.deactivateKeepAwake(LOCK_TAG);
    }
    isLockHeld = isEnabled;
  }

  return { setKeepAwake: (isEnabled) => enqueueTask(() => updateLock(isEnabled)) };
}
