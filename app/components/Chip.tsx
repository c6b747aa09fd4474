import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, THUMB_SIZE } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const HEIGHT = 26;
const REACH = (THUMB_SIZE - HEIGHT) / 2;
const labelTones = { quiet: 'text', muted: 'muted', warning: 'warning', onBanner: 'onDark' } as const;

interface Props {
  label: string;
  variant?: keyof typeof labelTones;
  icon?: LucideIcon;
  onPress?: () => void;
  /** What a screen reader says for a chip that can be pressed, where the label is not enough. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Chip({ label, variant = 'quiet', icon, style, testID, ...press }: Props) {
  const styles = useStyles();
  const tone = labelTones[variant];
  const face = (
    <View testID={testID} style={[styles.chip, styles[variant], !press.onPress && style]}>
      {icon && <Icon icon={icon} size={14} tone={tone} />}
      <Text variant="caption" weight="medium" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  return press.onPress ? (
    <Tappable {...press} style={[styles.target, style]}>
      {face}
    </Tappable>
  ) : (
    face
  );
}

const useStyles = themedStyles((palette) => ({
  target: { maxWidth: '100%', paddingVertical: REACH, marginVertical: -REACH },
  chip: {
    minHeight: HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontSize: 13 },
  quiet: { backgroundColor: palette.chip },
  muted: { backgroundColor: palette.chip },
  warning: { backgroundColor: palette.warningFill },
  onBanner: { backgroundColor: palette.bannerChip },
}));
