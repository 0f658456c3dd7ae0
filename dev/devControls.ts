import { router } from 'expo-router';

import type { Budget } from '../src/domain/coaching/budget';
import type { Game } from '../src/domain/game/game';
import type { Settings } from '../src/domain/settings/settings';
import type { TimeControl } from '../src/domain/time-control/timeControl';
import type { AppRuntime } from '../src/state/appRuntime';
import { saveBudget } from '../src/storage/coaching/budgetRepository';
import { saveTimeControl } from '../src/storage/timeControlRepository';
import { seedGames, seedRecords } from '../test/builders/seedDatabase';
import type { ServiceControls } from './createDevServices';
import { SAMPLE_CONTROLS } from './sample-data/sampleControls';
import { generateSampleGames } from './sample-data/sampleGames';

const SAMPLE_BUDGETS = [
  { id: 'sample-budget-1', byMove: 10, maxPctOfBase: 20 },
  { id: 'sample-budget-2', byMove: 20, maxPctOfBase: 45 },
];

interface SeedData {
  games?: readonly Game[];
  controls?: readonly TimeControl[];
  budgets?: readonly Budget[];
}

/** Creates the operations of the dev menu, which browser tests also call. */
export function createDevControls(runtime: AppRuntime, serviceControls: ServiceControls) {
  const { services, database, queryClient, settingsStore } = runtime;

  const { startGame, dispatchCommand } = runtime.liveGameStore.getState().actions;

  async function seedData({ games = [], controls = [], budgets = [] }: SeedData) {
    await seedGames(database, games);
    await Promise.all(controls.map((control) => saveTimeControl(database, control)));
    await Promise.all(budgets.map((budget) => saveBudget(database, budget)));
    await queryClient.invalidateQueries();
  }

  async function loadSampleData() {
    await seedRecords(database, generateSampleGames(services.timeSource.getEpochMs()));
    await seedData({ controls: SAMPLE_CONTROLS, budgets: SAMPLE_BUDGETS });
  }

  return {
    ...serviceControls,
    loadSampleData,
    seedData,
    startGame,
    dispatchCommand,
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
