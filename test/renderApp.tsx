import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler, type ProfilerOnRenderCallback } from 'react';

import type { Budget } from '../src/domain/coaching/budget';
import type { Game } from '../src/domain/game/game';
import type { Settings } from '../src/domain/settings/settings';
import type { TimeControl } from '../src/domain/time-control/timeControl';
import { AppProviders } from '../src/root/AppProviders';
import { SETTINGS_STORAGE_KEY } from '../src/state/settings/settingsStore';
import { saveBudget } from '../src/storage/coaching/budgetRepository';
import { saveTimeControl } from '../src/storage/timeControlRepository';
import { seedGames } from './builders/seedDatabase';
import { seedProEntitlement } from './builders/seedProEntitlement';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { openTestDatabase, type TestDatabase } from './fakes/sqlJsDatabase';

/** The wall-clock time at which every screen test starts: a Saturday, 13:00 in the test zone. */
const TEST_START_DATE = new Date('2027-01-09T12:00:00.000Z');

interface LaunchOptions {
  initialUrl?: string;
  isPro?: boolean;
  /** Runs before the launch, to change the behavior of the fakes. */
  configureServices?: (services: FakeServices) => unknown;
  /** Called on every React commit. */
  onCommit?: ProfilerOnRenderCallback;
}

interface RenderAppOptions extends LaunchOptions {
  games?: readonly Game[];
  controls?: readonly TimeControl[];
  budgets?: readonly Budget[];
  settings?: Partial<Settings>;
}

/** Advances the timers and the fake `TimeSource`, and runs the promises that become ready. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp(
  services: FakeServices,
  { initialUrl, onCommit = () => {} }: LaunchOptions,
) {
  const view = await renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onCommit}>
        <AppProviders services={services}>{children}</AppProviders>
      </Profiler>
    ),
  });
  await advanceTime(0);
  return view;
}

async function launchApp(
  storage: { database: TestDatabase; storedItems: Map<string, string> },
  options: LaunchOptions,
) {
  const { isPro = false, configureServices } = options;
  const services = createFakeServices(storage);
  if (isPro) {
    await seedProEntitlement(services);
  }
  await configureServices?.(services);
  let view = await mountApp(services, options);
  return {
    ...storage,
    services,
    getPathname: view.getPathname,
    /** Mounts the root again in the same process, as Android does when it recreates the activity. */
    async remountApp() {
      await view.unmount();
      view = await mountApp(services, {});
    },
    /** Simulates process death, then launches with new services on the same storage. */
    async relaunchApp(relaunchOptions: LaunchOptions = {}) {
      storage.database.injectFailure(() => true);
      await view.unmount();
      // Clears the pending timers and keeps the current time.
      jest.useFakeTimers({ now: jest.now() });
      storage.database.injectFailure(null);
      return launchApp(storage, relaunchOptions);
    },
  };
}

/** Launches the whole app with fake services, on a database seeded from `options`. */
export async function renderApp({
  games = [],
  controls = [],
  budgets = [],
  settings = {},
  ...launchOptions
}: RenderAppOptions = {}) {
  const database = await openTestDatabase();
  await seedGames(database, games);
  await Promise.all(controls.map((control) => saveTimeControl(database, control)));
  await Promise.all(budgets.map((budget) => saveBudget(database, budget)));
  jest.useFakeTimers({ now: TEST_START_DATE });
  const storedItems = new Map([[SETTINGS_STORAGE_KEY, JSON.stringify(settings)]]);
  return launchApp({ database, storedItems }, launchOptions);
}
