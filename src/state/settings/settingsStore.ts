import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseSettings, type Settings } from '../../domain/settings/settings';
import type { Services } from '../../services/services';
import { readStoredJson } from '../readStoredJson';

export const SETTINGS_STORAGE_KEY = 'settings';

interface SettingsState {
  settings: Settings;
  /** Applies `changes` at once. Rejects when they could not be persisted. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function createSettingsStore(services: Services): Promise<SettingsStore> {
  const storedSettings = parseSettings(await readStoredJson(services, SETTINGS_STORAGE_KEY));
  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings,
    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      return services.keyValueStore.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
    },
  }));
}
