import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider as PaperTheme, type MD3Theme } from 'react-native-paper';
import { COLORS, SIZE, type Colors } from '../../config/theme';

const ColorsContext = createContext<Colors>(COLORS.light);

export const useColors = (): Colors => useContext(ColorsContext);

const paperTheme = (base: MD3Theme, colors: Colors): MD3Theme => ({
  ...base,
  roundness: SIZE.radius / 2,
  colors: {
    ...base.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.accent,
    onPrimaryContainer: colors.onAccent,
    surface: colors.surface,
    onSurface: colors.text,
    outline: colors.outline,
    error: colors.error,
    inverseSurface: colors.brandRaised,
    inverseOnSurface: colors.onBrand,
    inversePrimary: colors.accent,
  },
});

const PAPER = { light: paperTheme(MD3LightTheme, COLORS.light), dark: paperTheme(MD3DarkTheme, COLORS.dark) };

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorsContext value={COLORS[scheme]}>
      <PaperTheme theme={PAPER[scheme]}>{children}</PaperTheme>
    </ColorsContext>
  );
}

/** A hook for styles that depend on the colours. Each scheme's sheet is made once. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(create: (colors: Colors) => T): () => T {
  const sheets = new Map<Colors, T>();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(create(colors)));
    return sheets.get(colors) as T;
  };
}
