import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Settings } from '../../domain/settings/settings';
import { useShowToast } from '../../ui/screen/toastContext';
import { useAppRuntime } from '../useAppRuntime';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useAppRuntime().settingsStore, (state) => state.settings[key]);
}

/** Returns a function that applies `changes` and tells the user when they were not persisted. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const { services, settingsStore } = useAppRuntime();
  const showToast = useShowToast();
  return useCallback(
    (changes) => {
      settingsStore
        .getState()
        .updateSettings(changes)
        .catch((error: unknown) => {
          services.logError(error);
          showToast({ message: t('common.saveFailed') });
        });
    },
    [services, settingsStore, showToast, t],
  );
}
