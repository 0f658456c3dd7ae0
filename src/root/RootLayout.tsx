import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useTheme } from '../ui/theme/theme';

/** The legal pages are modal because iOS can show only another modal above the Paywall. */
const MODAL_ROUTE_NAMES = ['time-control', 'paywall', 'terms', 'privacy'];

/** Puts the tabs under a screen that a deep link opens. */
export const ROUTER_SETTINGS = { anchor: '(tabs)' };

export function RootLayout() {
  const { colors, scheme, direction } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, scheme]);
  return (
    <SafeAreaProvider>
      <LocaleProvider direction={direction}>
        <ThemeProvider value={navigationTheme}>
          <Stack
            screenOptions={({ route }) => ({
              headerShown: false,
              presentation: MODAL_ROUTE_NAMES.includes(route.name) ? 'fullScreenModal' : undefined,
            })}
          />
        </ThemeProvider>
      </LocaleProvider>
    </SafeAreaProvider>
  );
}
