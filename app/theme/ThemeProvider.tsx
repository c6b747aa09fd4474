import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { palettes, type Palette } from './palette';
import { TITLE_FONT } from './typography';

const PaletteContext = createContext(palettes.light);

/** Apart from the palette, so that only titles are drawn again when their font arrives. */
export const TitleFontReady = createContext(false);

export const usePalette = (): Palette => use(PaletteContext);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const [fontReady] = useFonts({ [TITLE_FONT]: Fraunces_600SemiBold });
  return (
    <PaletteContext value={palette}>
      <TitleFontReady value={fontReady}>{children}</TitleFontReady>
    </PaletteContext>
  );
}
