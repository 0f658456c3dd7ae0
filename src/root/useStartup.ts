import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import type { Services } from '../services/services';
import { type AppRuntime, createAppRuntime } from '../state/appRuntime';
import { loadActiveFaceFont } from '../state/faces/loadActiveFaceFont';
import { NewerDatabaseError } from '../storage/migrations/migrateDatabase';
import { UI_FONTS } from '../ui/theme/typography';
import type { Failure } from './FailureScreen';

type Startup =
  | { status: 'pending' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; failure: Failure };

/**
 * Android remounts the root in the same process when it recreates the activity. The subscribers of
 * a runtime outlive its mount, so a second runtime would run a second clock on the same draft.
 */
const runtimeByServices = new WeakMap<Services, Promise<AppRuntime>>();

async function getOrCreateRuntime(services: Services): Promise<AppRuntime> {
  const runtimePromise = runtimeByServices.get(services) ?? createAppRuntime(services);
  runtimeByServices.set(services, runtimePromise);
  try {
    return await runtimePromise;
  } catch (error) {
    runtimeByServices.delete(services);
    throw error;
  }
}

async function runStartup(services: Services): Promise<Startup> {
  try {
    // Without its fonts the app still works, in the system font.
    const [runtime] = await Promise.all([
      getOrCreateRuntime(services),
      loadAsync(UI_FONTS).catch(services.logError),
    ]);
    await loadActiveFaceFont(runtime).catch(services.logError);
    return { status: 'ready', runtime };
  } catch (error) {
    services.logError(error);
    return {
      status: 'failed',
      failure: error instanceof NewerDatabaseError ? 'newerDatabase' : 'databaseFailed',
    };
  }
}

/** Runs the startup while the splash screen is visible. */
export function useStartup(services: Services): { startup: Startup; retryStartup: () => void } {
  const [startup, setStartup] = useState<Startup>({ status: 'pending' });
  const isPending = startup.status === 'pending';
  useEffect(() => {
    if (isPending) {
      void runStartup(services).then(setStartup);
    } else {
      services.hideSplashScreen();
    }
  }, [services, isPending]);
  return { startup, retryStartup: () => setStartup({ status: 'pending' }) };
}
