import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { chartColors, darkColors, lightColors, type Colors } from './colors';

/** From this font scale on, side-by-side layouts stack vertically. */
const LARGE_TEXT_SCALE = 1.4;

export interface Theme {
  colors: Colors;
  chartColors: readonly string[];
  isDark: boolean;
  fontScale: number;
  isLargeText: boolean;
}

function createTheme(isDark: boolean, fontScale: number): Theme {
  return {
    colors: isDark ? darkColors : lightColors,
    chartColors: isDark ? chartColors.dark : chartColors.light,
    isDark,
    fontScale,
    isLargeText: fontScale >= LARGE_TEXT_SCALE,
  };
}

const ThemeContext = createContext(createTheme(false, 1));

/** Provides the theme for the system's colour scheme and text size. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => createTheme(isDark, fontScale), [isDark, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme and shared by all instances. */
export function createStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? buildStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
