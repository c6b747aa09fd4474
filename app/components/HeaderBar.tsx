import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
  /** Shown below the title, such as tabs. */
  children?: ReactNode;
}

export function HeaderBar({ title, subtitle, onBack, onClose, actions, children }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={styles.row}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={() => onBack()} />}
        {onClose && <IconButton icon={X} label="Close" onPress={() => onClose()} />}
        <View style={[styles.titles, !onBack && !onClose && styles.titlesFirst]}>
          <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children ? <View style={styles.below}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderBottomWidth: 1, borderColor: palette.line },
  row: {
    ...column,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: space.sm,
  },
  titles: { flex: 1, paddingHorizontal: 2 },
  titlesFirst: { paddingLeft: 10 },
  below: { ...column, paddingHorizontal: space.lg, paddingBottom: space.md },
}));
