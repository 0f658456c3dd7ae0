import { createContext, use } from 'react';

import type { Services } from '../services/services';
import type { AppRuntime } from './appRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (runtime === null) {
    throw new Error('useAppRuntime requires an AppRuntimeContext ancestor');
  }
  return runtime;
}

export function useServices(): Services {
  return useAppRuntime().services;
}
