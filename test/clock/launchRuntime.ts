import type { Settings } from '../../src/domain/settings/settings';
import type { TimeControl } from '../../src/domain/time-control/timeControl';
import { createAppRuntime } from '../../src/state/appRuntime';
import { SETTINGS_STORAGE_KEY } from '../../src/state/settings/settingsStore';
import { readGameBatches } from '../../src/storage/games/gameRepository';
import { buildTimeControl } from '../builders/buildTimeControl';
import { seedProEntitlement } from '../builders/seedProEntitlement';
import { createFakeServices } from '../fakes/createFakeServices';
import { openTestDatabase, type TestDatabase } from '../fakes/sqlJsDatabase';
import { GAME_ORIGIN, PLAYER_NAMES } from './gameActions';

interface LaunchOptions {
  control?: TimeControl;
  settings?: Partial<Settings>;
  isPro?: boolean;
}

/** Launches the runtime without React, on a phone whose monotonic time has just started at 0. */
async function launchRuntime(database: TestDatabase, options: LaunchOptions) {
  const storedItems = new Map([[SETTINGS_STORAGE_KEY, JSON.stringify(options.settings ?? {})]]);
  const services = createFakeServices({ database, storedItems });
  const bootEpochMs = services.timeSource.getEpochMs();
  services.timeSource.getMonotonicMs = () => services.timeSource.getEpochMs() - bootEpochMs;
  if (options.isPro) {
    await seedProEntitlement(services);
  }
  const { liveGameStore } = await createAppRuntime(services);
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...liveGameStore.getState().actions,
    database,
    services,
    getState: liveGameStore.getState,
    getGame: () => liveGameStore.getState().game,
    /** Lets the pending writes complete, then reads the diary. */
    async listSavedGames() {
      await jest.advanceTimersByTimeAsync(0);
      const { value: records = [] } = await readGameBatches(database).next();
      return records.map((record) => record.game);
    },
    /** Leaves the foreground for `durationMs`, during which no timer runs. */
    suspendApp(durationMs: number) {
      services.appState.setForeground(false);
      services.timeSource.simulateSleep(durationMs);
      services.appState.setForeground(true);
    },
    /** Lets the pending writes complete, then simulates process death and a reboot. */
    async relaunchRuntime() {
      await jest.advanceTimersByTimeAsync(0);
      // Reinstalling the fake timers removes the timeouts of the previous process.
      jest.useFakeTimers({ now: jest.now() });
      database.injectFailure(null);
      return launchRuntime(database, options);
    },
  };
}

/** Launches the runtime with a ready game of Ana against Ben, by default with one minute each. */
export async function launchReadyGame(options: LaunchOptions = {}) {
  const database = await openTestDatabase();
  jest.useFakeTimers({ now: GAME_ORIGIN.epochOffsetMs });
  const app = await launchRuntime(database, options);
  const control = options.control ?? buildTimeControl({ baseMs: 60_000 });
  app.startGame({ control, names: PLAYER_NAMES });
  return app;
}

/** Like `launchReadyGame`, with White's clock started at monotonic time 0. */
export async function launchRunningGame(options: LaunchOptions = {}) {
  const app = await launchReadyGame(options);
  app.dispatchCommand({ type: 'start' });
  return app;
}
