import { useEffect } from 'react';

import { useAppRuntime } from '../src/state/useAppRuntime';
import type { ServiceControls } from './createDevServices';
import { createDevControls } from './devControls';

export function DevTools({ serviceControls }: { serviceControls: ServiceControls }) {
  const runtime = useAppRuntime();
  useEffect(() => {
    globalThis.devControls = createDevControls(runtime, serviceControls);
  }, [runtime, serviceControls]);
  return null;
}
