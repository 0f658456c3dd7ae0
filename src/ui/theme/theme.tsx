import { createContext, type ReactNode, use, useMemo } from 'react';

import { type ColorScheme, getPalette, type Palette } from '../../graphics/palette';
import type { TextDirection } from '../../i18n/languages';

interface ThemeOptions {
  scheme: ColorScheme;
  isColorBlind: boolean;
  direction: TextDirection;
  usesSystemFont: boolean;
}

export interface Theme extends ThemeOptions {
  colors: Palette;
}

export type ColorName = keyof Palette;

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  isColorBlind: false,
  direction: 'ltr',
  usesSystemFont: false,
  colors: getPalette('light', false),
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Sets the theme of `children`. An omitted option is inherited from the enclosing provider. */
export function ThemeProvider({
  children,
  ...options
}: Partial<ThemeOptions> & { children: ReactNode }) {
  const { scheme, isColorBlind, direction, usesSystemFont } = { ...useTheme(), ...options };
  const theme = useMemo(
    () => ({
      scheme,
      isColorBlind,
      direction,
      usesSystemFont,
      colors: getPalette(scheme, isColorBlind),
    }),
    [scheme, isColorBlind, direction, usesSystemFont],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
