import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { column, space } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { useBottomInset } from './hooks/useBottomInset';
import { useToastClearance } from './overlays/toastLayout';

interface Props {
  /** On the card colour and under a line, like the header. */
  raised?: boolean;
  /** False while the bar is mounted but out of sight, as on a hidden tab. */
  active?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What is pinned to the foot of a screen. It stays clear of the home bar, and toasts stay clear of it. */
export function BottomBar({ raised, active = true, style, children }: Props) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const onLayout = useToastClearance(active);
  return (
    <View style={[raised ? styles.raised : styles.flat, { paddingBottom }]}>
      <View onLayout={onLayout} style={[styles.content, style]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  flat: { backgroundColor: palette.page },
  raised: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.line },
  content: { ...column, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
}));
