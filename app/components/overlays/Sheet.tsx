import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/metrics';
import { useBottomInset } from '../hooks/useBottomInset';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Overlay } from './Overlay';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
}

interface Props extends SheetProps {
  /**
   * `padded` and `rows` (from edge to edge) are as tall as their content, and scroll. `list` is tall and
   * steady, for children that scroll by themselves.
   */
  layout?: 'padded' | 'rows' | 'list';
  /** Pinned below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, onClose, title, subtitle, layout = 'padded', footer, children }: Props) {
  const paddingBottom = useBottomInset();
  const { height } = useWindowDimensions();
  return (
    <Overlay placement="bottom" visible={visible} label={title} onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom }, layout === 'list' && { height: height * 0.85 }]}>
        <View style={styles.header}>
          <View style={styles.fill}>
            <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" tone="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon={X} iconSize={20} tone="muted" label="Dismiss" onPress={() => onClose()} />
        </View>
        {layout === 'list' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout === 'padded' && styles.padded}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  fill: { flex: 1 },
  padded: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
