import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  /** A category's colour, in place of a tone. */
  color?: string;
}

export const Icon = memo(function Icon({ icon: Outline, size = 20, tone = 'text', color }: Props) {
  const palette = usePalette();
  return <Outline aria-hidden size={size} color={color ?? palette[tone]} style={styles.icon} />;
});

// A browser would squeeze a bare SVG in a row, and paint it beneath positioned siblings.
const styles = StyleSheet.create({ icon: { flexShrink: 0, position: 'relative' } });
