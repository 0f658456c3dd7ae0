import { useEffect } from 'react';

import { useServices } from './useAppRuntime';

/** Keeps the screen on while `isEnabled` is true and the component is mounted. */
export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake, logError } = useServices();
  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.setKeepAwake(true).catch(logError);
    return () => void keepAwake.setKeepAwake(false).catch(logError);
  }, [isEnabled, keepAwake, logError]);
}
