import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
import { radius, space, THUMB_SIZE } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { usePalette } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const labelTones = {
  main: 'onMain',
  secondary: 'text',
  danger: 'onDark',
  quiet: 'text',
  quietDanger: 'danger',
} as const;

export type ButtonVariant = keyof typeof labelTones;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** A pill that fits inside a row. */
  small?: boolean;
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({ label, variant = 'main', small, icon, busy, onPress, style, ...props }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = labelTones[variant];
  return (
    <Tappable {...props} aria-busy={busy} onPress={busy ? undefined : onPress} style={[styles.target, style]}>
      <View style={[styles.face, small ? styles.pill : styles.block, styles[variant]]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[tone]} />
        ) : (
          icon && <Icon icon={icon} size={small ? 16 : 18} tone={tone} />
        )}
        <Text
          variant={small ? 'small' : 'body'}
          weight="medium"
          tone={tone}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: THUMB_SIZE, justifyContent: 'center' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  block: { flexGrow: 1, minHeight: 48, gap: space.sm, borderRadius: radius.button },
  pill: { minHeight: 38, gap: 6, borderRadius: radius.pill },
  label: { flexShrink: 1 },
  main: { backgroundColor: palette.main },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
  danger: { backgroundColor: palette.dangerFill },
  quiet: {},
  quietDanger: {},
}));
