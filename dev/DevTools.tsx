import { useEffect, useMemo } from 'react';

import { useAppRuntime } from '../src/state/useAppRuntime';
import type { ServiceControls } from './createDevServices';
import { createDevControls } from './devControls';
import { DevMenu } from './DevMenu';

/** Offers the dev controls to people as a menu, and to browser tests as `globalThis.devControls`. */
export function DevTools({ serviceControls }: { serviceControls: ServiceControls }) {
  const runtime = useAppRuntime();
  const controls = useMemo(
    () => createDevControls(runtime, serviceControls),
    [runtime, serviceControls],
  );
  useEffect(() => {
    globalThis.devControls = controls;
  }, [controls]);
  return <DevMenu controls={controls} />;
}
