import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { Text } from './Text';

interface Props {
  count: number;
  small?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const badgeText = (count: number): string => (count > 99 ? '99+' : String(count));

/** A count of unread things. Nothing is drawn for none. */
export function CountBadge({ count, small, style }: Props) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View
      role="img"
      aria-label={`${badgeText(count)} unread`}
      style={[styles.badge, small && styles.small, style]}
    >
      <Text variant="caption" weight="bold" tone="onDark" maxFontSizeMultiplier={1.3}>
        {badgeText(count)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.dangerFill,
  },
  small: { minWidth: 18, minHeight: 18, paddingHorizontal: 4 },
}));
