import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { useBottomInset } from './hooks/useBottomInset';

interface Props {
  /** A `HeaderBar`, which reaches under the status bar, and any notice below it. */
  header?: ReactNode;
  /** A `BottomBar`, which reaches under the home bar. */
  footer?: ReactNode;
  /** Pads and scrolls the children. Without it they reach the bottom edge, as a list should. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, scroll, children }: Props) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return (
    <View
      role="main"
      style={[styles.page, { paddingTop: header ? 0 : top, paddingLeft: left, paddingRight: right }]}
    >
      {header}
      {scroll ? (
        <ScrollView
          // Lets a browser's keyboard scroll a page that has no controls.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrolled, !footer && { paddingBottom: bottom + space.lg }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixed}>{children}</View>
      )}
      {footer}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fixed: { ...column, flex: 1 },
  scrolled: { ...column, flexGrow: 1, padding: space.lg },
}));
