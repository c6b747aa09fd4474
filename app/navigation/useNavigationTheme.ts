import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { usePalette } from '../theme/ThemeProvider';

/** Keeps the ground behind a sliding screen in the app's colour. */
export function useNavigationTheme(): Theme {
  const { page } = usePalette();
  return useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }), [page]);
}
