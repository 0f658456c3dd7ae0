import { router } from 'expo-router';

import type { Budget } from '../src/domain/coaching/budget';
import type { Game } from '../src/domain/game/game';
import type { Settings } from '../src/domain/settings/settings';
import type { TimeControl } from '../src/domain/time-control/timeControl';
import type { AppRuntime } from '../src/state/appRuntime';
import { saveBudget } from '../src/storage/coaching/budgetRepository';
import { saveTimeControl } from '../src/storage/timeControlRepository';
import { seedGames } from '../test/builders/seedDatabase';
import type { ServiceControls } from './createDevServices';

interface SeedData {
  games?: readonly Game[];
  controls?: readonly TimeControl[];
  budgets?: readonly Budget[];
}

/** Creates the operations of the dev menu, which browser tests also call. */
export function createDevControls(runtime: AppRuntime, serviceControls: ServiceControls) {
  const { database, queryClient, settingsStore } = runtime;

  async function seedData({ games = [], controls = [], budgets = [] }: SeedData) {
    await seedGames(database, games);
    await Promise.all(controls.map((control) => saveTimeControl(database, control)));
    await Promise.all(budgets.map((budget) => saveBudget(database, budget)));
    await queryClient.invalidateQueries();
  }

  return {
    ...serviceControls,
    seedData,
    openRoute: (href: string) => router.navigate(href),
    updateSettings: (changes: Partial<Settings>) =>
      settingsStore.getState().updateSettings(changes),
    setDatabaseReadOnly: (isReadOnly: boolean) =>
      database.executeScript(`PRAGMA query_only = ${Number(isReadOnly)}`),
    /** Blocks the database queue until the next launch, which keeps loading states on screen. */
    blockDatabase: () => void database.runTransaction(() => new Promise<never>(() => undefined)),
  };
}

export type DevControls = ReturnType<typeof createDevControls>;

declare global {
  var devControls: DevControls | undefined;
}
