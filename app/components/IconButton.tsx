import type { LucideIcon } from 'lucide-react-native';
import { radius, THUMB_SIZE } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { themedStyles } from '../theme/themedStyles';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  /** On a disc of the main colour. */
  filled?: boolean;
  tone?: Tone;
  iconSize?: number;
}

export function IconButton({ icon, label, filled, tone, iconSize = 24, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Tappable {...props} aria-label={label} style={[styles.button, filled && styles.filled, style]}>
      <Icon icon={icon} size={iconSize} tone={filled ? 'onMain' : tone} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: palette.main },
}));
