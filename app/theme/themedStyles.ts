import { StyleSheet } from 'react-native';
import type { Palette } from './palette';
import { usePalette } from './ThemeProvider';

/** Makes a hook for styles that are built once for each colour scheme, however many rows use them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const sheets = new Map<Palette, T>();

  function sheetFor(palette: Palette): T {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  }

  return function useStyles() {
    return sheetFor(usePalette());
  };
}
