import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { column, radius, space } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  icon?: LucideIcon;
  /** For a notice among cards rather than from edge to edge. */
  rounded?: boolean;
}

export function NoticeStrip({ message, icon = CloudOff, rounded }: Props) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={[styles.strip, rounded && styles.rounded]}>
      <View style={styles.content}>
        <Icon icon={icon} size={16} tone="warning" />
        <Text variant="small" tone="warning" style={styles.message}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { backgroundColor: palette.warningFill },
  rounded: { borderRadius: radius.button },
  content: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  message: { flex: 1 },
}));
