import type { QueryClient } from '@tanstack/react-query';

import type { Database } from '../services/database';
import type { Services } from '../services/services';
import { migrateDatabase } from '../storage/migrations/migrateDatabase';
import { createEntitlementStore, type EntitlementStore } from './entitlement/entitlementStore';
import { cacheGameRecord } from './games/gameQueries';
import type { LiveGameStore } from './live-game/liveGameStore';
import { openLiveGameStore } from './live-game/openLiveGameStore';
import { createQueryClient, invalidateArchiveQueries } from './queryClient';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';

/** The long-lived objects of one launch. */
export interface AppRuntime {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  settingsStore: SettingsStore;
  entitlementStore: EntitlementStore;
  liveGameStore: LiveGameStore;
}

/** Rejects only when the database cannot be opened or migrated. */
export async function createAppRuntime(services: Services): Promise<AppRuntime> {
  // The database comes first, so that a failed startup leaves no subscribed store behind.
  const database = await services.openDatabase();
  await migrateDatabase(database);
  const [settingsStore, entitlementStore] = await Promise.all([
    createSettingsStore(services),
    createEntitlementStore(services),
  ]);
  const queryClient = createQueryClient(services.logError);
  const liveGameStore = await openLiveGameStore({
    services,
    database,
    getSettings: () => settingsStore.getState().settings,
    isPro: () => entitlementStore.getState().entitlement.pro,
    onRecordsSaved(records) {
      records.forEach((record) => cacheGameRecord(queryClient, record));
      void invalidateArchiveQueries(queryClient);
    },
  });
  return { services, database, queryClient, settingsStore, entitlementStore, liveGameStore };
}
