import { use } from 'react';
import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { tones, type Tone } from '../theme/palette';
import { themedStyles } from '../theme/themedStyles';
import { TitleFontReady } from '../theme/ThemeProvider';
import { textSizes, TITLE_FONT, titleSizes, weights } from '../theme/typography';

interface Props extends TextProps {
  variant?: keyof typeof titleSizes | keyof typeof textSizes;
  tone?: Tone;
  /** Titles have one weight and ignore this. */
  weight?: keyof typeof weights;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'text', weight, align, style, ...props }: Props) {
  const colors = useToneStyles();
  const face =
    variant in titleSizes
      ? styles[use(TitleFontReady) ? 'titleFont' : 'systemSerif']
      : weight && styles[weight];
  return (
    <NativeText
      {...props}
      style={[styles.figures, styles[variant], face, colors[tone], align && styles[align], style]}
    />
  );
}

const useToneStyles = themedStyles((palette) =>
  Object.fromEntries(tones.map((tone) => [tone, { color: palette[tone] }])),
);

const styles = StyleSheet.create({
  ...titleSizes,
  ...textSizes,
  ...weights,
  figures: { fontVariant: ['tabular-nums'] },
  titleFont: { fontFamily: TITLE_FONT },
  systemSerif: { fontFamily: Platform.OS === 'ios' ? 'Georgia' : 'serif', fontWeight: '600' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
