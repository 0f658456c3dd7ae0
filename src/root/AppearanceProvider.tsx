import { type ReactNode, useMemo, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';

import type { Settings } from '../domain/settings/settings';
import { createI18n } from '../i18n/createI18n';
import { createFormatters } from '../i18n/formatters';
import { resolveFormatLocale, resolveLanguage } from '../i18n/resolveLanguage';
import { FormattersContext } from '../i18n/useFormatters';
import type { Services } from '../services/services';
import { ThemeProvider } from '../ui/theme/theme';

interface AppearanceProviderProps {
  services: Services;
  languageTag?: Settings['language'];
  themePreference?: Settings['theme'];
  isColorBlind?: boolean;
  children: ReactNode;
}

/** Android changes its language without restarting the app, so each return reads it again. */
function useDeviceLanguageTags({ appState, locale }: Services): string[] {
  const getJoinedTags = () => locale.getLanguageTags().join(',');
  return useSyncExternalStore(appState.subscribe, getJoinedTags).split(',');
}

/** Provides the language, formatters and theme. An omitted preference follows the device. */
export function AppearanceProvider({
  services,
  languageTag = null,
  themePreference = 'system',
  isColorBlind = false,
  children,
}: AppearanceProviderProps) {
  const deviceTags = useDeviceLanguageTags(services);
  const language = resolveLanguage(languageTag, deviceTags);
  const locale = resolveFormatLocale(language, deviceTags);
  const { direction, usesSystemFont } = language;
  const i18n = useMemo(() => createI18n(language, locale), [language, locale]);
  const formatters = useMemo(
    () =>
      createFormatters({
        t: i18n.t,
        locale,
        direction,
        uses24HourClock: services.locale.uses24HourClock(),
        getEpochMs: services.timeSource.getEpochMs,
      }),
    [i18n, locale, direction, services],
  );
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>
        <ThemeProvider
          scheme={themePreference === 'system' ? systemScheme : themePreference}
          isColorBlind={isColorBlind}
          direction={direction}
          usesSystemFont={usesSystemFont}
        >
          <View style={[styles.root, { direction }]}>{children}</View>
        </ThemeProvider>
      </FormattersContext>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
